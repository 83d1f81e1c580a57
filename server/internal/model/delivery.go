package model

import (
	"time"

	"github.com/google/uuid"
)

// DeliveryState is the stage of a row in the outbox.
type DeliveryState string

// The values of DeliveryState.
const (
	DeliveryPending   DeliveryState = "pending"
	DeliverySent      DeliveryState = "sent"
	DeliveryDelivered DeliveryState = "delivered"
	DeliveryFailed    DeliveryState = "failed"
	DeliveryCancelled DeliveryState = "cancelled"
)

// Delivery is one outbound email or WhatsApp message, across all its attempts.
type Delivery struct {
	ID        uuid.UUID
	Sequence  int64 `gorm:"->"`
	UserID    *uuid.UUID
	ArtistID  *uuid.UUID
	RequestID *uuid.UUID
	// MessageID is nil outside a thread.
	MessageID *uuid.UUID
	Channel   Channel
	State     DeliveryState
	// Envelope is the JSON content of a pending delivery outside a thread.
	Envelope *string
	// IsUrgent puts a one-time code ahead of any backlog.
	IsUrgent           bool
	IsTemplateRequired bool
	AttemptCount       int
	// DueAt is the zero time for a first attempt, which is due whatever the clock of a replica shows.
	DueAt   time.Time
	LeaseID *uuid.UUID
	// LeaseExpiresAt follows the clock of the database, which all replicas share.
	LeaseExpiresAt *time.Time
	ProviderID     *string
	// Recipient is the E.164 number to which a thread message last went by WhatsApp.
	Recipient     *string
	RecipientWaID *string
	// RecipientUserID is the business-scoped WhatsApp ID of Recipient.
	RecipientUserID *string
	CreatedAt       time.Time
}
