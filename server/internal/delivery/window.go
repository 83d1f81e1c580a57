package delivery

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
)

// windowDuration is how long WhatsApp delivers free text after a message from the recipient.
const windowDuration = 24 * time.Hour

// OpenWindow records that the E.164 number sent a WhatsApp message at sentAt.
func (s *Service) OpenWindow(tx *gorm.DB, number string, sentAt time.Time) error {
	err := tx.Exec(`
		INSERT INTO whatsapp_windows (number_hash, expires_at) VALUES (?, ?)
		ON CONFLICT (number_hash) DO UPDATE SET expires_at = greatest(whatsapp_windows.expires_at, excluded.expires_at)`,
		s.hashNumber(number), sentAt.Add(windowDuration)).Error
	if err != nil {
		return fmt.Errorf("open WhatsApp window: %w", err)
	}
	return nil
}

func (s *Service) isWindowOpen(ctx context.Context, number string) (bool, error) {
	var isOpen bool
	err := s.DB.WithContext(ctx).
		Raw("SELECT EXISTS (SELECT FROM whatsapp_windows WHERE number_hash = ? AND expires_at > ?)", s.hashNumber(number), s.Clock.Now()).
		Scan(&isOpen).Error
	if err != nil {
		return false, fmt.Errorf("check WhatsApp window: %w", err)
	}
	return isOpen, nil
}

func (s *Service) hashNumber(number string) string { return s.Signer.Sign("whatsapp-window", number) }
