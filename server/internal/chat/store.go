package chat

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"needlebook/server/internal/delivery"
	"needlebook/server/internal/model"
	"needlebook/server/internal/realtime"
)

// Enqueue appends outbound messages to their threads and to the outbox, in a fixed number of
// statements. The caller holds the lock of each request and has checked that its client is reachable.
func (s *Service) Enqueue(tx *gorm.DB, messages ...model.Message) error {
	if len(messages) == 0 {
		return nil
	}
	if err := appendMessages(tx, messages...); err != nil {
		return err
	}
	refs := make([]delivery.MessageRef, len(messages))
	for index, message := range messages {
		refs[index] = buildMessageRef(message)
	}
	return s.Deliveries.EnqueueMessages(tx, refs)
}

func buildMessageRef(message model.Message) delivery.MessageRef {
	return delivery.MessageRef{
		ArtistID: message.ArtistID, RequestID: message.RequestID, MessageID: message.ID, Channel: message.Channel,
	}
}

// appendMessages stores messages, moves their threads to the top of the chats list and publishes
// them. A receipt is only stored: no app has its thread open yet.
func appendMessages(tx *gorm.DB, messages ...model.Message) error {
	if err := tx.Omit(clause.Associations).Create(&messages).Error; err != nil {
		return fmt.Errorf("create %d messages: %w", len(messages), err)
	}
	var listedIDs []uuid.UUID
	var events []realtime.Event
	for _, message := range messages {
		if message.Kind != model.MessageReceipt {
			listedIDs = append(listedIDs, message.ID)
			events = append(events, realtime.Event{Type: realtime.MessageNew, ArtistID: message.ArtistID, ResourceID: message.ID})
		}
	}
	if len(listedIDs) == 0 {
		return nil
	}
	err := tx.Exec(`
		INSERT INTO chats (request_id, artist_id, last_message_sequence)
		SELECT request_id, artist_id, max(sequence) FROM messages WHERE id IN ? GROUP BY request_id, artist_id
		ON CONFLICT (request_id) DO UPDATE SET last_message_sequence = excluded.last_message_sequence`, listedIDs).Error
	if err != nil {
		return fmt.Errorf("update chats of %d messages: %w", len(listedIDs), err)
	}
	return realtime.PublishAll(tx, events)
}

// updateMessage changes columns of a message, publishes the change and returns the new row.
func updateMessage(db *gorm.DB, messageID uuid.UUID, columns map[string]any) (model.Message, error) {
	var message model.Message
	result := db.Model(&message).Clauses(clause.Returning{}).Where("id = ?", messageID).Updates(columns)
	if result.Error != nil {
		return model.Message{}, fmt.Errorf("update message %s: %w", messageID, result.Error)
	}
	if result.RowsAffected == 0 {
		return model.Message{}, fmt.Errorf("update message %s: %w", messageID, gorm.ErrRecordNotFound)
	}
	return message, realtime.Publish(db, realtime.MessageState, message.ArtistID, message.ID)
}

func hasMessage(db *gorm.DB, condition string, arguments ...any) (bool, error) {
	var count int64
	if err := db.Model(&model.Message{}).Where(condition, arguments...).Count(&count).Error; err != nil {
		return false, fmt.Errorf("look up repeated message: %w", err)
	}
	return count > 0, nil
}
