// Package inbound matches replies to requests, and applies STOP and START.
package inbound

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"needlebook/server/internal/chat"
	"needlebook/server/internal/client"
	"needlebook/server/internal/clock"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/media"
	"needlebook/server/internal/model"
	"needlebook/server/internal/token"
)

// whatsappRetention exceeds the seven days for which WhatsApp repeats a webhook.
const whatsappRetention = 14 * 24 * time.Hour

// Service matches replies to requests.
type Service struct {
	DB         *gorm.DB
	Clock      clock.Clock
	Signer     token.Signer
	Chats      *chat.Service
	Clients    *client.Service
	Deliveries *delivery.Service
	Media      *media.Service
	Downloader MediaDownloader
}

// DeleteExpired removes old held messages, unanswered questions and processed message IDs.
func (s *Service) DeleteExpired(ctx context.Context) error {
	cutoff := s.Clock.Now().Add(-whatsappRetention)
	err := s.DB.WithContext(ctx).Exec(`
		WITH held AS (DELETE FROM whatsapp_held_messages WHERE created_at <= ?),
		     options AS (DELETE FROM whatsapp_artist_options WHERE selected_at_sequence IS NULL AND created_at <= ?)
		DELETE FROM whatsapp_processed_messages WHERE created_at <= ?`, cutoff, cutoff, cutoff).Error
	if err != nil {
		return fmt.Errorf("delete expired WhatsApp rows: %w", err)
	}
	return nil
}

// findRequest returns gorm.ErrRecordNotFound also for the request of an artist who asked for deletion.
func findRequest(db *gorm.DB, condition string, value any) (model.BookingRequest, error) {
	var request model.BookingRequest
	err := db.Where(condition, value).
		Where("EXISTS (SELECT FROM artists WHERE artists.id = artist_id AND deletion_requested_at IS NULL)").
		Take(&request).Error
	if err != nil {
		return request, fmt.Errorf("find request of reply: %w", err)
	}
	return request, nil
}

// ignoreNotFound discards a reply whose request is unknown or has been erased.
func ignoreNotFound(err error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	return err
}
