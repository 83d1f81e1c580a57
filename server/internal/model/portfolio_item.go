package model

import (
	"time"

	"github.com/google/uuid"
)

// PortfolioItem is one image of the public gallery.
type PortfolioItem struct {
	ID        uuid.UUID
	ArtistID  uuid.UUID
	ImageID   uuid.UUID
	Caption   string
	StyleTag  string
	Placement string
	// IsHealed marks a healed photo, whose image belongs to the request of a client.
	IsHealed bool
	// Position is the ascending sort key. It can be negative.
	Position  int
	CreatedAt time.Time
}
