package inbound

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"needlebook/server/internal/client"
	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
)

type whatsappProcessedMessage struct {
	// ProviderIDHash is a hash because a WhatsApp message ID encodes the number of its sender.
	ProviderIDHash string
	SenderHash     string
	IsKeyword      bool
	SentAt         time.Time
	CreatedAt      time.Time
}

// ReceiveWhatsapp applies the content of one webhook. One failure does not stop the rest. It is
// idempotent, so the provider may repeat the webhook after an error.
func (s *Service) ReceiveWhatsapp(ctx context.Context, updates WhatsappUpdates) error {
	var errs []error
	for _, report := range updates.Statuses {
		errs = append(errs, s.Deliveries.ReportStatus(ctx, report))
	}
	for _, message := range updates.Messages {
		errs = append(errs, s.receiveWhatsappMessage(ctx, message))
	}
	return errors.Join(errs...)
}

func (s *Service) receiveWhatsappMessage(ctx context.Context, message WhatsappMessage) error {
	db := s.DB.WithContext(ctx)
	sender, err := s.identifySender(db, message)
	if err != nil || len(sender.numbers) == 0 {
		return err
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := database.LockKey(tx, sender.hash); err != nil {
			return err
		}
		if isNew, err := s.markProcessed(tx, sender, message); err != nil || !isNew {
			return err
		}
		if err := s.routeMessage(tx, sender, message); err != nil {
			return err
		}
		if err := s.applyKeyword(tx, sender, message); err != nil {
			return err
		}
		return s.recordContact(tx, sender, message)
	})
	if err != nil {
		return err
	}
	if err := s.releaseMessages(ctx, db.Where("sender_hash = ?", sender.hash)); err != nil {
		slog.WarnContext(ctx, "held WhatsApp message will be retried", "error", err)
	}
	return nil
}

func (s *Service) markProcessed(tx *gorm.DB, sender whatsappSender, message WhatsappMessage) (isNew bool, err error) {
	_, isKeyword := parseKeyword(message.Body)
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&whatsappProcessedMessage{
		ProviderIDHash: s.Signer.Sign("whatsapp-message", message.ProviderID),
		SenderHash:     sender.hash,
		IsKeyword:      isKeyword,
		SentAt:         message.SentAt,
	})
	if result.Error != nil {
		return false, fmt.Errorf("mark WhatsApp message as processed: %w", result.Error)
	}
	return result.RowsAffected == 1, nil
}

// applyKeyword applies STOP or START, unless the webhook of a later one has overtaken it.
func (s *Service) applyKeyword(tx *gorm.DB, sender whatsappSender, message WhatsappMessage) error {
	isStop, isKeyword := parseKeyword(message.Body)
	if !isKeyword {
		return nil
	}
	var laterCount int64
	err := tx.Model(&whatsappProcessedMessage{}).
		Where("sender_hash = ? AND is_keyword AND sent_at > ?", sender.hash, message.SentAt).Count(&laterCount).Error
	if err != nil {
		return fmt.Errorf("count later keywords: %w", err)
	}
	if laterCount > 0 {
		return nil
	}
	for _, number := range sender.numbers {
		contact := client.Contact{Channel: model.ChannelWhatsapp, Address: number}
		if err := s.Clients.SetOptOut(tx, uuid.Nil, contact, isStop); err != nil {
			return err
		}
	}
	return nil
}
