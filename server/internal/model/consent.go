package model

import (
	"time"

	"github.com/google/uuid"
)

// ConsentSettings says whether an artist asks for consent. Without a row, they do not.
type ConsentSettings struct {
	ArtistID  uuid.UUID `gorm:"primaryKey"`
	IsEnabled bool
}

// ConsentRecord is what a client signed for one appointment. Its immutable form version holds
// the text and the questions.
type ConsentRecord struct {
	ID       uuid.UUID
	ArtistID uuid.UUID
	// RequestID and AppointmentID are nil once the client has deleted the request.
	RequestID     *uuid.UUID
	AppointmentID *uuid.UUID
	FormVersionID uuid.UUID
	// AppointmentStartAt and Timezone are those of the appointment at SignedAt.
	AppointmentStartAt time.Time
	Timezone           Timezone
	SignerName         string
	// DateOfBirth is midnight UTC of that date.
	DateOfBirth time.Time
	IsUnderage  bool
	// Answers is keyed by question ID.
	Answers map[uuid.UUID]AnswerValue `gorm:"serializer:json"`
	// SignaturePath is SVG path data. It is empty when SignerName is the signature.
	SignaturePath string
	SignedAt      time.Time
	IDCheckedAt   *time.Time
	EraseAt       *time.Time
}
