package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
	"needlebook/server/internal/notification"
	"needlebook/server/internal/realtime"
)

// Thread is a request with the two parties of its messages.
type Thread struct {
	model.BookingRequest
	Artist model.Artist
	Client model.Client
}

// TableName implements schema.Tabler.
func (Thread) TableName() string { return "booking_requests" }

// JoinParties is a GORM scope that fills Artist and Client of a Thread in the same statement.
func JoinParties(db *gorm.DB) *gorm.DB { return db.InnerJoins("Artist").InnerJoins("Client") }

// LoadThread returns the thread of requestID.
func LoadThread(db *gorm.DB, artistID, requestID uuid.UUID) (Thread, error) {
	var thread Thread
	err := db.Scopes(JoinParties).
		Take(&thread, "booking_requests.id = ? AND booking_requests.artist_id = ?", requestID, artistID).Error
	if err != nil {
		return Thread{}, fmt.Errorf("load thread of request %s: %w", requestID, err)
	}
	return thread, nil
}

// ListMessages returns a page of the thread of requestID, newest first, with the offers.
func (s *Service) ListMessages(
	ctx context.Context, artistID, requestID uuid.UUID, page database.PageRequest,
) (database.Page[model.Message], error) {
	db := s.DB.WithContext(ctx)
	query := db.Preload("Offer").Where("request_id = ? AND artist_id = ?", requestID, artistID)
	if page.Cursor != "" {
		sequence, err := database.DecodeCursor[int64](page.Cursor)
		if err != nil {
			return database.Page[model.Message]{}, err
		}
		query = query.Where("sequence < ?", sequence)
	}
	var messages []model.Message
	if err := query.Order("sequence DESC").Limit(page.Limit + 1).Find(&messages).Error; err != nil {
		return database.Page[model.Message]{}, fmt.Errorf("list messages of request %s: %w", requestID, err)
	}
	if len(messages) == 0 {
		// Only an empty result needs a second statement to tell an unknown request apart.
		_, err := LoadThread(db, artistID, requestID)
		return database.Page[model.Message]{}, err
	}
	return database.NewPage(messages, page.Limit, func(message model.Message) int64 { return message.Sequence })
}

// GetMessage returns one message with its offer.
func (s *Service) GetMessage(ctx context.Context, artistID, messageID uuid.UUID) (model.Message, error) {
	return loadMessage(s.DB.WithContext(ctx).Where("artist_id = ?", artistID), messageID)
}

// MarkRead clears the unread state of a thread and of its reply notifications.
func (s *Service) MarkRead(ctx context.Context, artistID, requestID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		thread, err := lockThread(tx, artistID, requestID)
		if err != nil {
			return err
		}
		if err := setUnread(tx, thread, false); err != nil {
			return err
		}
		return notification.MarkRepliesRead(tx, artistID, requestID)
	})
}

// lockThread locks the request row, so that the messages of a thread commit in sequence order.
func lockThread(tx *gorm.DB, artistID, requestID uuid.UUID) (Thread, error) {
	locking := clause.Locking{Strength: database.ForNoKeyUpdate.Strength, Table: clause.Table{Name: clause.CurrentTable}}
	return LoadThread(tx.Clauses(locking), artistID, requestID)
}

func loadMessage(db *gorm.DB, messageID uuid.UUID) (model.Message, error) {
	var message model.Message
	if err := db.Preload("Offer").Take(&message, "id = ?", messageID).Error; err != nil {
		return model.Message{}, fmt.Errorf("load message %s: %w", messageID, err)
	}
	return message, nil
}

func setUnread(tx *gorm.DB, thread Thread, hasUnreadMessages bool) error {
	if thread.HasUnreadMessages == hasUnreadMessages {
		return nil
	}
	err := tx.Exec("UPDATE booking_requests SET has_unread_messages = ? WHERE id = ?", hasUnreadMessages, thread.ID).Error
	if err != nil {
		return fmt.Errorf("set unread state of request %s: %w", thread.ID, err)
	}
	return realtime.Publish(tx, realtime.RequestUpdated, thread.ArtistID, thread.ID)
}
