package model

import (
	"time"

	"github.com/google/uuid"
)

// Channel is the medium by which a client is messaged.
type Channel string

// The values of Channel.
const (
	ChannelWhatsapp Channel = "whatsapp"
	ChannelEmail    Channel = "email"
)

// Client is a person known to one artist.
type Client struct {
	ID       uuid.UUID
	ArtistID uuid.UUID
	Name     string
	Email    *string
	// WhatsappNumber is in E.164 form.
	WhatsappNumber *string
	// PreferredChannel is nil for a client who cannot be messaged.
	PreferredChannel   *Channel
	WhatsappConsentAt  *time.Time
	Notes              string
	Allergies          string
	IsSubmissionDenied bool
	CreatedAt          time.Time
}
