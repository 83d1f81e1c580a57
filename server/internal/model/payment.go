package model

import (
	"time"

	"github.com/google/uuid"
)

// PaymentKind is the type of a ledger entry.
type PaymentKind string

// The values of PaymentKind.
const (
	PaymentReceived PaymentKind = "payment"
	PaymentRefund   PaymentKind = "refund"
	// PaymentForfeit is an amount that the artist keeps and that no longer counts towards the price.
	PaymentForfeit PaymentKind = "forfeit"
)

// Payment is one ledger entry.
type Payment struct {
	ID uuid.UUID
	// Sequence orders the ledger, because ID can be client-generated. The database assigns it.
	Sequence int64 `gorm:"->"`
	ArtistID uuid.UUID
	// RequestID is nil, and Note is empty, once the request has been erased.
	RequestID   *uuid.UUID
	Kind        PaymentKind
	AmountMinor int64
	Currency    string
	Note        string
	RecordedAt  time.Time
	// IsImported marks a deposit that was paid on an unknown date before RecordedAt.
	IsImported bool
}
