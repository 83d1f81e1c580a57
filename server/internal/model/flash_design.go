package model

import (
	"time"

	"github.com/google/uuid"
)

// FlashDesign is a ready design that clients can request.
type FlashDesign struct {
	ID           uuid.UUID
	ArtistID     uuid.UUID
	ImageID      uuid.UUID
	Title        string
	SizeCm       float64
	PriceMinor   int64
	Currency     string
	DurationMin  int
	IsRepeatable bool
	IsTaken      bool
	ArchivedAt   *time.Time
	CreatedAt    time.Time
}
