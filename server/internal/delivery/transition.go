package delivery

import (
	"cmp"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
)

// retryDelays holds the wait after the first, second and third transient refusal.
var retryDelays = []time.Duration{5 * time.Minute, 30 * time.Minute, 120 * time.Minute}

var errUnreachable = &RefusalError{Class: RefusalTransient, Reason: "The messaging service couldn't be reached."}

var outcomesByState = map[model.DeliveryState]Outcome{
	model.DeliveryPending:   OutcomeRetrying,
	model.DeliverySent:      OutcomeSent,
	model.DeliveryDelivered: OutcomeDelivered,
	model.DeliveryFailed:    OutcomeFailed,
}

// lockDelivery locks the row that condition selects. It locks the request first, as erasure does.
func lockDelivery(tx *gorm.DB, condition string, values ...any) (model.Delivery, error) {
	var row model.Delivery
	requestIDs := tx.Model(&model.Delivery{}).Select("request_id").Where(condition, values...)
	if err := tx.Exec("SELECT FROM booking_requests WHERE id IN (?) FOR KEY SHARE", requestIDs).Error; err != nil {
		return row, fmt.Errorf("lock request of delivery: %w", err)
	}
	err := tx.Clauses(database.ForUpdate).Where(condition, values...).Take(&row).Error
	if err != nil {
		return row, fmt.Errorf("lock delivery: %w", err)
	}
	return row, nil
}

func (s *Service) applyAttempt(tx *gorm.DB, row *model.Delivery, result attempt) error {
	row.AttemptCount++
	row.LeaseID, row.LeaseExpiresAt = nil, nil
	// The client can have changed channel since the message was queued.
	row.Channel = cmp.Or(result.recipient.Channel, row.Channel)
	if row.MessageID != nil && result.recipient.Channel == model.ChannelWhatsapp {
		row.Recipient, row.RecipientWaID, row.RecipientUserID = &result.recipient.Address, nil, nil
	}

	if errors.Is(result.err, ErrObsolete) {
		return s.saveState(tx, row, model.DeliveryCancelled, "")
	}
	if refusal, isRefusal := errors.AsType[*RefusalError](result.err); isRefusal {
		return s.applyRefusal(tx, row, refusal)
	}
	if result.err != nil {
		return s.applyRefusal(tx, row, errUnreachable)
	}
	row.ProviderID = &result.receipt.ProviderID
	if result.receipt.RecipientID != "" {
		row.RecipientWaID = &result.receipt.RecipientID
	}
	return s.saveState(tx, row, model.DeliverySent, "")
}

// applyRefusal schedules the next attempt of row, or fails it.
func (s *Service) applyRefusal(tx *gorm.DB, row *model.Delivery, refusal *RefusalError) error {
	hasContent := row.MessageID != nil || row.Envelope != nil
	switch {
	case hasContent && refusal.Class == RefusalWindowClosed && !row.IsTemplateRequired:
		// The template replaces the refused text, so it uses up no retry and is due at once.
		row.IsTemplateRequired = true
		row.AttemptCount--
		row.DueAt = s.Clock.Now()
	case hasContent && refusal.Class == RefusalTransient && row.AttemptCount <= len(retryDelays):
		row.DueAt = s.Clock.Now().Add(retryDelays[row.AttemptCount-1])
	default:
		return s.saveState(tx, row, model.DeliveryFailed, refusal.Reason)
	}
	return s.saveState(tx, row, model.DeliveryPending, refusal.Reason)
}

// saveState writes the locked row and reports the change to the source of a thread message.
func (s *Service) saveState(tx *gorm.DB, row *model.Delivery, state model.DeliveryState, failureReason string) error {
	row.State = state
	if state != model.DeliveryPending {
		// An envelope can hold a sign-in code.
		row.Envelope = nil
	}
	err := tx.Model(row).Select("channel", "state", "envelope", "is_template_required", "attempt_count", "due_at",
		"lease_id", "lease_expires_at", "provider_id", "recipient", "recipient_wa_id", "recipient_user_id").Updates(row).Error
	if err != nil {
		return fmt.Errorf("update delivery %s: %w", row.ID, err)
	}
	if row.MessageID == nil || state == model.DeliveryCancelled {
		return nil
	}

	// To the source, the template that replaces a first attempt is a retry.
	result := Result{Outcome: outcomesByState[state], AttemptCount: max(1, row.AttemptCount), FailureReason: failureReason}
	if state == model.DeliveryPending {
		result.NextAttemptAt = new(row.DueAt)
	} else if row.ProviderID != nil {
		result.ProviderID = *row.ProviderID
	}
	return s.Source.RecordResult(tx, *row.MessageID, result)
}
