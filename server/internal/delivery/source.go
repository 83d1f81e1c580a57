package delivery

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ErrObsolete is returned by a MessageSource for a message that must no longer be sent. The
// source has recorded why, and the outbox ends the delivery without reporting a Result.
var ErrObsolete = errors.New("message is obsolete")

// MessageSource is the owner of thread messages. Their envelopes are built anew for each attempt.
type MessageSource interface {
	// PrepareEnvelope runs outside any transaction. It may return ErrObsolete or a *RefusalError.
	PrepareEnvelope(ctx context.Context, messageID uuid.UUID) (Envelope, error)
	// RecordResult runs in the transaction that changes the delivery.
	RecordResult(tx *gorm.DB, messageID uuid.UUID, result Result) error
}

// Outcome is the state of a delivery after an attempt or a provider report.
type Outcome string

// The values of Outcome.
const (
	OutcomeRetrying  Outcome = "retrying"
	OutcomeSent      Outcome = "sent"
	OutcomeDelivered Outcome = "delivered"
	OutcomeFailed    Outcome = "failed"
)

// Result reports a change of a delivery. The outbox has already dropped reports that are
// repeated or out of order.
type Result struct {
	Outcome      Outcome
	AttemptCount int
	ProviderID   string
	// FailureReason is a sentence for the artist, with OutcomeRetrying and OutcomeFailed.
	FailureReason string
	// NextAttemptAt is set with OutcomeRetrying.
	NextAttemptAt *time.Time
}
