package automation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"needlebook/server/internal/chat"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/model"
	"needlebook/server/internal/realtime"
)

const sweepBatchSize = 500

// Outside the WhatsApp window, the reminder template would misdescribe aftercare and the follow-up.
var purposeByKind = map[model.AutomationKind]delivery.Purpose{
	model.AutomationWeek:      delivery.PurposeReminder,
	model.AutomationDay:       delivery.PurposeReminder,
	model.AutomationAftercare: delivery.PurposeNewMessage,
	model.AutomationFollowup:  delivery.PurposeNewMessage,
}

// EnqueueDueSends turns every due send into a queued message, or stores why it is skipped.
// Each batch takes a fixed number of statements. Replicas share the work.
func (s *Service) EnqueueDueSends(ctx context.Context) error {
	for {
		var sends []model.ScheduledSend
		err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
			if sends, err = s.lockDueSends(tx); err != nil || len(sends) == 0 {
				return err
			}
			return s.enqueueBatch(tx, sends)
		})
		if err != nil || len(sends) < sweepBatchSize {
			return err
		}
	}
}

// lockDueSends also locks the requests. A send whose request is being changed waits for the next sweep.
func (s *Service) lockDueSends(tx *gorm.DB) ([]model.ScheduledSend, error) {
	var sends []model.ScheduledSend
	err := tx.Raw(`
		SELECT sends.* FROM scheduled_sends sends JOIN booking_requests requests ON requests.id = sends.request_id
		WHERE sends.state = 'pending' AND sends.message_id IS NULL AND sends.due_at <= ?
		ORDER BY sends.due_at LIMIT ?
		FOR NO KEY UPDATE OF requests, sends SKIP LOCKED`, s.Clock.Now(), sweepBatchSize).Scan(&sends).Error
	if err != nil {
		return nil, fmt.Errorf("lock due sends: %w", err)
	}
	return sends, nil
}

func (s *Service) enqueueBatch(tx *gorm.DB, sends []model.ScheduledSend) error {
	threads, err := loadThreads(tx, sends)
	if err != nil {
		return err
	}
	snapshots, err := s.loadSnapshots(tx, sends, threads)
	if err != nil {
		return err
	}
	var messages []model.Message
	var events []realtime.Event
	for index, current := range snapshots {
		if reason, isSkipped := current.findSkipReason(s.Clock.Now()); isSkipped {
			sends[index].State, sends[index].SkipReason = model.SendSkipped, &reason
			events = append(events, realtime.Event{
				Type: realtime.RequestUpdated, ArtistID: current.thread.ArtistID, ResourceID: current.thread.ID,
			})
			continue
		}
		message := s.buildMessage(current)
		sends[index].MessageID = &message.ID
		messages = append(messages, message)
	}

	if err := s.Chats.Enqueue(tx, messages...); err != nil {
		return err
	}
	// The rows are locked, so this upsert always updates.
	err = tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "id"}},
		DoUpdates: clause.AssignmentColumns([]string{"state", "skip_reason", "message_id"}),
	}).Create(&sends).Error
	if err != nil {
		return fmt.Errorf("update %d due sends: %w", len(sends), err)
	}
	return realtime.PublishAll(tx, events)
}

func (s *Service) buildMessage(current snapshot) model.Message {
	message := s.Chats.NewOutboundMessage(chat.Outgoing{
		Request: current.thread.BookingRequest,
		Kind:    model.MessageAutomation,
		Purpose: purposeByKind[current.send.Kind],
		Body:    current.renderBody(),
	}, current.recipient.Contact.Channel)
	message.AutomationKind = &current.send.Kind
	return message
}

func loadThreads(tx *gorm.DB, sends []model.ScheduledSend) ([]chat.Thread, error) {
	requestIDs := make([]uuid.UUID, len(sends))
	for index, send := range sends {
		requestIDs[index] = send.RequestID
	}
	var threads []chat.Thread
	if err := tx.Scopes(chat.JoinParties).Find(&threads, "booking_requests.id IN ?", requestIDs).Error; err != nil {
		return nil, fmt.Errorf("load threads of %d sends: %w", len(sends), err)
	}
	return threads, nil
}
