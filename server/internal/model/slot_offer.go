package model

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// SlotOfferState says whether an offer can still be picked.
type SlotOfferState string

// The values of SlotOfferState.
const (
	OfferOpen      SlotOfferState = "open"
	OfferPicked    SlotOfferState = "picked"
	OfferExpired   SlotOfferState = "expired"
	OfferWithdrawn SlotOfferState = "withdrawn"
)

// SlotOffer lists the starts from which a client picks one. It holds no time.
type SlotOffer struct {
	ID        uuid.UUID
	ArtistID  uuid.UUID
	RequestID uuid.UUID
	// AppointmentID is the appointment that a pick moves. When nil, a pick creates one.
	AppointmentID *uuid.UUID
	Kind          AppointmentKind
	State         SlotOfferState
	Starts        []time.Time `gorm:"serializer:json"`
	DurationMin   int
	Token         string
	ExpiresAt     time.Time
	ChosenStart   *time.Time
	// PickedAppointmentID is the appointment that the pick created or moved.
	PickedAppointmentID *uuid.UUID
	CreatedAt           time.Time
}

// GetPickDeadline returns ExpiresAt, or the last start if that is earlier.
func (o SlotOffer) GetPickDeadline() time.Time {
	if lastStart := slices.MaxFunc(o.Starts, time.Time.Compare); lastStart.Before(o.ExpiresAt) {
		return lastStart
	}
	return o.ExpiresAt
}
