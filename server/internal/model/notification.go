package model

import (
	"time"

	"github.com/google/uuid"
)

// NotificationKind is the event that a notification reports.
type NotificationKind string

// The values of NotificationKind.
const (
	NotificationNewRequest      NotificationKind = "newRequest"
	NotificationReply           NotificationKind = "reply"
	NotificationSlotPicked      NotificationKind = "slotPicked"
	NotificationOfferExpired    NotificationKind = "offerExpired"
	NotificationSendFailed      NotificationKind = "sendFailed"
	NotificationDepositOverdue  NotificationKind = "depositOverdue"
	NotificationDepositReported NotificationKind = "depositReported"
	NotificationConsentSigned   NotificationKind = "consentSigned"
	NotificationHealedPhoto     NotificationKind = "healedPhoto"
	NotificationClientErased    NotificationKind = "clientErased"
)

// Notification is one event in the feed of an artist.
type Notification struct {
	ID uuid.UUID
	// GroupID is shared by the notifications that the feed shows as one entry.
	GroupID   uuid.UUID
	ArtistID  uuid.UUID
	RequestID *uuid.UUID
	Kind      NotificationKind
	Title     string
	Body      string
	IsRead    bool
	// EmailDueAt is nil once the notification is read or the email fallback has handled it.
	EmailDueAt *time.Time
	CreatedAt  time.Time
}

// NotificationPreferences holds the notification settings of an artist.
type NotificationPreferences struct {
	ArtistID uuid.UUID `gorm:"primaryKey"`
	// MutedKinds stay in the feed, but are neither pushed nor emailed.
	MutedKinds             []NotificationKind `gorm:"serializer:json"`
	IsEmailFallbackEnabled bool
	// AppointmentReminderMin is the lead time of the local reminder in the app. 0 turns it off.
	AppointmentReminderMin int
}

// PushInstallation is one installation of the app that displays the notifications of an artist.
type PushInstallation struct {
	ID       uuid.UUID
	ArtistID uuid.UUID
	Token    uuid.UUID
}
