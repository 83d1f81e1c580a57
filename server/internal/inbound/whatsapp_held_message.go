package inbound

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
)

// whatsappHeldMessage waits outside any thread: for its sender to select an artist, while
// RequestID is nil, and then for the download of its photo.
type whatsappHeldMessage struct {
	ID               uuid.UUID
	SenderHash       string
	RequestID        *uuid.UUID
	ProviderID       string
	Body             string
	MediaID          string
	UnsupportedLabel string
	CreatedAt        time.Time
}

func newHeldMessage(sender whatsappSender, message WhatsappMessage, requestID *uuid.UUID) whatsappHeldMessage {
	return whatsappHeldMessage{
		ID:               database.NewID(),
		SenderHash:       sender.hash,
		RequestID:        requestID,
		ProviderID:       message.ProviderID,
		Body:             sanitizeText(message.Body, maxBodyLength),
		MediaID:          message.MediaID,
		UnsupportedLabel: message.UnsupportedLabel,
	}
}

func (m whatsappHeldMessage) buildReply() reply {
	content := reply{providerID: m.ProviderID, body: m.Body}
	if m.UnsupportedLabel != "" {
		content.unsupportedLabels = []string{m.UnsupportedLabel}
	}
	return content
}

// appendToThread holds a message with a photo, because no download may run inside tx.
func (s *Service) appendToThread(tx *gorm.DB, sender whatsappSender, message WhatsappMessage, requestID uuid.UUID) error {
	request, err := findRequest(tx, "id = ?", requestID)
	if err != nil {
		return ignoreNotFound(err)
	}
	held := newHeldMessage(sender, message, &requestID)
	if held.MediaID != "" {
		return holdMessage(tx, held)
	}
	return s.Chats.Receive(tx, held.buildReply().buildIncoming(request, model.ChannelWhatsapp))
}

func holdMessage(tx *gorm.DB, held whatsappHeldMessage) error {
	if err := tx.Create(&held).Error; err != nil {
		return fmt.Errorf("hold WhatsApp message: %w", err)
	}
	return nil
}

func assignHeldMessages(tx *gorm.DB, sender whatsappSender, requestID uuid.UUID) error {
	err := tx.Model(&whatsappHeldMessage{}).
		Where("sender_hash = ? AND request_id IS NULL", sender.hash).Update("request_id", requestID).Error
	if err != nil {
		return fmt.Errorf("assign held messages to request %s: %w", requestID, err)
	}
	return nil
}

// ReleaseHeldMessages retries the held messages whose request is known.
func (s *Service) ReleaseHeldMessages(ctx context.Context) error {
	return s.releaseMessages(ctx, s.DB.WithContext(ctx))
}

// releaseMessages moves the held messages that query selects and that have a request to their threads.
func (s *Service) releaseMessages(ctx context.Context, query *gorm.DB) error {
	var heldMessages []whatsappHeldMessage
	if err := query.Order("id").Find(&heldMessages, "request_id IS NOT NULL").Error; err != nil {
		return fmt.Errorf("list held messages: %w", err)
	}
	var errs []error
	for _, held := range heldMessages {
		if err := ignoreNotFound(s.releaseMessage(ctx, held)); err != nil {
			errs = append(errs, fmt.Errorf("release held message %s: %w", held.ID, err))
		}
	}
	return errors.Join(errs...)
}

func (s *Service) releaseMessage(ctx context.Context, held whatsappHeldMessage) error {
	db := s.DB.WithContext(ctx)
	request, err := findRequest(db, "id = ?", held.RequestID)
	if err != nil {
		return err
	}
	content := held.buildReply()
	if held.MediaID != "" {
		if err := s.downloadImage(ctx, request.ArtistID, &content, held.MediaID); err != nil {
			return err
		}
	}
	return db.Transaction(func(tx *gorm.DB) error {
		if err := s.Chats.Receive(tx, content.buildIncoming(request, model.ChannelWhatsapp)); err != nil {
			return err
		}
		return tx.Delete(&held).Error
	})
}

func (s *Service) downloadImage(ctx context.Context, artistID uuid.UUID, content *reply, mediaID string) error {
	image, err := s.Downloader.DownloadMedia(ctx, mediaID)
	if errors.Is(err, ErrMediaUnavailable) {
		content.unsupportedLabels = append(content.unsupportedLabels, "Photo that has expired or is over 10 MB")
		return nil
	}
	if err != nil {
		return err
	}
	return s.storeImages(ctx, artistID, content, image)
}
