package automation

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"needlebook/server/internal/chat"
	"needlebook/server/internal/consent"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/model"
	"needlebook/server/internal/realtime"
)

var stateByOutcome = map[delivery.Outcome]model.SendState{
	delivery.OutcomeRetrying:  model.SendPending,
	delivery.OutcomeSent:      model.SendSent,
	delivery.OutcomeDelivered: model.SendSent,
	delivery.OutcomeFailed:    model.SendFailed,
}

// PrepareContent implements chat.AutomationSource.
func (s *Service) PrepareContent(ctx context.Context, thread chat.Thread, message model.Message) (chat.AutomatedContent, error) {
	db := s.DB.WithContext(ctx)
	var sends []model.ScheduledSend
	if err := db.Find(&sends, "message_id = ?", message.ID).Error; err != nil {
		return chat.AutomatedContent{}, fmt.Errorf("load scheduled send of message %s: %w", message.ID, err)
	}
	if len(sends) == 0 {
		// A reschedule has started the send over, without this message.
		return chat.AutomatedContent{IsSkipped: true}, nil
	}
	snapshots, err := s.loadSnapshots(db, sends, []chat.Thread{thread})
	if err != nil {
		return chat.AutomatedContent{}, err
	}
	current := snapshots[0]
	if reason, isSkipped := current.findSkipReason(s.Clock.Now()); isSkipped {
		err := updateSend(db, message, map[string]any{"state": model.SendSkipped, "skip_reason": reason})
		return chat.AutomatedContent{IsSkipped: true}, err
	}
	action, err := s.buildAction(db, current)
	return chat.AutomatedContent{Body: current.renderBody(), Action: action}, err
}

// RecordResult implements chat.AutomationSource.
func (s *Service) RecordResult(tx *gorm.DB, message model.Message, result delivery.Result) error {
	return updateSend(tx, message, map[string]any{"state": stateByOutcome[result.Outcome], "attempts": result.AttemptCount})
}

// buildAction returns nil for a message without a link of its own.
func (s *Service) buildAction(db *gorm.DB, current snapshot) (*model.MessageAction, error) {
	switch current.send.Kind {
	case model.AutomationFollowup:
		return &model.MessageAction{Label: "Share a healed photo", URL: s.Links.BuildHealedPhotoURL(current.thread.PageToken)}, nil
	case model.AutomationDay:
		statuses, err := consent.LoadStates(db, current.thread.ArtistID, []model.Appointment{current.appointment})
		if err != nil || statuses[current.appointment.ID].State != consent.StateUnsigned {
			return nil, err
		}
		return &model.MessageAction{Label: "Sign your consent form", URL: s.Links.BuildConsentURL(current.thread.PageToken)}, nil
	default:
		return nil, nil
	}
}

func updateSend(db *gorm.DB, message model.Message, columns map[string]any) error {
	if err := db.Model(&model.ScheduledSend{}).Where("message_id = ?", message.ID).Updates(columns).Error; err != nil {
		return fmt.Errorf("update scheduled send of message %s: %w", message.ID, err)
	}
	return realtime.Publish(db, realtime.RequestUpdated, message.ArtistID, message.RequestID)
}
