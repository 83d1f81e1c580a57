package model

import (
	"time"

	"github.com/google/uuid"
)

// AutomationKind names one of the four automated messages.
type AutomationKind string

// The values of AutomationKind.
const (
	AutomationWeek      AutomationKind = "week"
	AutomationDay       AutomationKind = "day"
	AutomationAftercare AutomationKind = "aftercare"
	AutomationFollowup  AutomationKind = "followup"
)

// Automation is the setting of one artist for one AutomationKind.
type Automation struct {
	ArtistID uuid.UUID      `gorm:"primaryKey"`
	Kind     AutomationKind `gorm:"primaryKey"`
	Enabled  bool
	Template string
}

// SendState is the state of a scheduled send.
type SendState string

// The values of SendState.
const (
	SendPending SendState = "pending"
	SendSent    SendState = "sent"
	SendSkipped SendState = "skipped"
	SendFailed  SendState = "failed"
)

// SkipReason says why a scheduled send is skipped.
type SkipReason string

// The values of SkipReason.
const (
	SkipAlreadyPast          SkipReason = "alreadyPast"
	SkipAutomationDisabled   SkipReason = "automationDisabled"
	SkipAppointmentCancelled SkipReason = "appointmentCancelled"
	SkipAppointmentStarted   SkipReason = "appointmentStarted"
	SkipOptedOut             SkipReason = "optedOut"
	SkipNoContact            SkipReason = "noContact"
	SkipNoShow               SkipReason = "noShow"
	SkipMessagingDisabled    SkipReason = "messagingDisabled"
	SkipNotLastAppointment   SkipReason = "notLastAppointment"
	SkipConsultation         SkipReason = "consultation"
)

// ScheduledSend is one automated message of one appointment.
type ScheduledSend struct {
	ID            uuid.UUID
	RequestID     uuid.UUID
	AppointmentID uuid.UUID
	Kind          AutomationKind
	DueAt         time.Time
	// State is stored as pending until DueAt. Package automation applies the skip rules on read.
	State      SendState
	Attempts   int
	SkipReason *SkipReason
	// MessageID is set once the send is in the outbox.
	MessageID *uuid.UUID
}
