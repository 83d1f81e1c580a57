package chat

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/delivery"
	"needlebook/server/internal/model"
	"needlebook/server/internal/notification"
)

var stateByOutcome = map[delivery.Outcome]model.MessageState{
	delivery.OutcomeRetrying:  model.MessageQueued,
	delivery.OutcomeSent:      model.MessageSent,
	delivery.OutcomeDelivered: model.MessageDelivered,
	delivery.OutcomeFailed:    model.MessageFailed,
}

// RecordResult implements delivery.MessageSource.
func (s *Service) RecordResult(tx *gorm.DB, messageID uuid.UUID, result delivery.Result) error {
	columns := map[string]any{
		"state":           stateByOutcome[result.Outcome],
		"attempt_count":   result.AttemptCount,
		"failure_reason":  convertEmptyToNil(result.FailureReason),
		"next_attempt_at": result.NextAttemptAt,
	}
	if result.ProviderID != "" {
		columns["provider_id"] = result.ProviderID
	}
	message, err := updateMessage(tx, messageID, columns)
	if err != nil {
		return err
	}
	if message.Kind == model.MessageAutomation {
		if err := s.Automations.RecordResult(tx, message, result); err != nil {
			return err
		}
	}
	if message.State == model.MessageFailed && !message.IsSuperseded {
		return s.notifyFailure(tx, message, result.FailureReason)
	}
	return nil
}

func (s *Service) notifyFailure(tx *gorm.DB, message model.Message, failureReason string) error {
	thread, err := LoadThread(tx, message.ArtistID, message.RequestID)
	if err != nil {
		return err
	}
	return s.Notifications.Notify(tx, notification.Input{
		ArtistID:  message.ArtistID,
		RequestID: &message.RequestID,
		Kind:      model.NotificationSendFailed,
		Title:     "A message didn't reach " + thread.Client.Name,
		Body:      failureReason,
	})
}
