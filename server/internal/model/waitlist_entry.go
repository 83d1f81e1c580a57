package model

import (
	"time"

	"github.com/google/uuid"
)

// WaitlistEntry is an address that is told when the intake of an artist opens.
type WaitlistEntry struct {
	ID                 uuid.UUID
	ArtistID           uuid.UUID
	Email              string
	Token              string
	ConfirmationCount  int
	ConfirmationSentAt time.Time
	ConfirmedAt        *time.Time
	// NextOpeningNumber is the lowest Artist.IntakeOpeningNumber not yet announced to Email.
	NextOpeningNumber int
	CreatedAt         time.Time
}
