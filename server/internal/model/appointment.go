package model

import (
	"time"

	"github.com/google/uuid"
)

// AppointmentKind is the work done at an appointment.
type AppointmentKind string

// The values of AppointmentKind.
const (
	AppointmentTattoo       AppointmentKind = "tattoo"
	AppointmentConsultation AppointmentKind = "consultation"
	AppointmentTouchUp      AppointmentKind = "touchUp"
)

// AppointmentStatus is the state of one appointment.
type AppointmentStatus string

// The values of AppointmentStatus.
const (
	AppointmentScheduled AppointmentStatus = "scheduled"
	AppointmentCompleted AppointmentStatus = "completed"
	AppointmentCancelled AppointmentStatus = "cancelled"
)

// Appointment occupies [StartAt, EndAt) in the calendar of an artist.
type Appointment struct {
	ID        uuid.UUID
	ArtistID  uuid.UUID
	RequestID uuid.UUID
	Kind      AppointmentKind
	Status    AppointmentStatus
	// IsNoShow qualifies the cancelled status.
	IsNoShow bool
	// IsMessagingEnabled is false when the artist chose not to send automated messages.
	IsMessagingEnabled bool
	StartAt            time.Time
	EndAt              time.Time
	Timezone           Timezone
	Address            string
	// Revision counts reschedules and the cancellation. It is the iCalendar SEQUENCE.
	Revision  int
	UpdatedAt time.Time
}
