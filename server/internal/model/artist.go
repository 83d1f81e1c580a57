package model

import (
	"time"

	"github.com/google/uuid"
)

// ClockFormat selects a 12-hour or a 24-hour clock.
type ClockFormat string

// The values of ClockFormat.
const (
	ClockFormat12 ClockFormat = "h12"
	ClockFormat24 ClockFormat = "h24"
)

// IntakeMode says whether a switch or dates decide if submissions are accepted.
type IntakeMode string

// The values of IntakeMode.
const (
	IntakeOpen      IntakeMode = "open"
	IntakeClosed    IntakeMode = "closed"
	IntakeScheduled IntakeMode = "scheduled"
)

// Artist is a profile, and the owner of every other business row.
type Artist struct {
	ID                  uuid.UUID
	AuthUserID          uuid.UUID
	DisplayName         string
	Handle              string
	Timezone            Timezone
	City                string
	Bio                 string
	AvatarImageID       *uuid.UUID
	StyleTags           []string `gorm:"serializer:json"`
	Policies            string
	Published           bool
	StudioAddress       string
	Currency            string
	ClockFormat         ClockFormat
	PaymentInstructions string
	DepositDueHours     int
	IntakeMode          IntakeMode
	IntakeOpensAt       *time.Time
	IntakeClosesAt      *time.Time
	// IntakeClosedAt is the last closing at the time that the intake setting was saved.
	IntakeClosedAt *time.Time
	// IntakeOpeningNumber identifies the current or scheduled opening. It only increases.
	IntakeOpeningNumber int
	CreatedAt           time.Time
	DeletionRequestedAt *time.Time
}

// Faq is one question and answer on the public profile.
type Faq struct {
	ID       uuid.UUID
	ArtistID uuid.UUID
	Question string
	Answer   string
	Position int
}
