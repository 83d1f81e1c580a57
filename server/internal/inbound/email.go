package inbound

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"needlebook/server/internal/model"
)

// ReceiveEmail applies a bounce, or adds mail to the thread of each valid reply address that it
// has. It discards any other mail. It is idempotent, and every error is transient.
func (s *Service) ReceiveEmail(ctx context.Context, mail Email) error {
	if mail.Bounce != nil {
		return s.Deliveries.ReportStatus(ctx, *mail.Bounce)
	}
	if mail.IsAutomatic {
		return nil
	}
	for _, address := range mail.Recipients {
		replyToken, isReplyAddress := s.Deliveries.ParseReplyAddress(address)
		if !isReplyAddress {
			continue
		}
		if err := ignoreNotFound(s.receiveEmailReply(ctx, replyToken, mail)); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) receiveEmailReply(ctx context.Context, replyToken string, mail Email) error {
	db := s.DB.WithContext(ctx)
	thread, err := findThread(db, replyToken)
	if err != nil {
		return err
	}
	content := reply{
		providerID:        sanitizeText(mail.MessageID, maxIdentifierLength),
		body:              mail.Body,
		unsupportedLabels: mail.UnsupportedLabels,
	}

	// Chats.Receive drops a repeat too, but its photos and its keyword must not be applied again.
	var repeatCount int64
	err = db.Model(&model.Message{}).
		Where("direction = 'in' AND provider_id = ? AND request_id = ?", content.providerID, thread.ID).Count(&repeatCount).Error
	if err != nil {
		return fmt.Errorf("check for repeated mail in request %s: %w", thread.ID, err)
	}
	if repeatCount > 0 {
		return nil
	}

	if err := s.storeImages(ctx, thread.ArtistID, &content, mail.Images...); err != nil {
		return err
	}
	incoming := content.buildIncoming(thread.BookingRequest, model.ChannelEmail)
	if contact, _ := getEmailContact(thread.Client); contact.Address != mail.From {
		incoming.SenderAddress = sanitizeText(mail.From, maxIdentifierLength)
	}
	return db.Transaction(func(tx *gorm.DB) error {
		if err := s.Chats.Receive(tx, incoming); err != nil {
			return err
		}
		if isStop, isKeyword := parseKeyword(mail.Body); isKeyword {
			return s.setEmailOptOut(tx, thread.Client, isStop)
		}
		return nil
	})
}
