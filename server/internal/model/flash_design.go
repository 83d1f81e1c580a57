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
	// IsTaken is computed by the database: the design is a one-off and has been booked.
	IsTaken    bool `gorm:"->"`
	ArchivedAt *time.Time
	CreatedAt  time.Time
}
