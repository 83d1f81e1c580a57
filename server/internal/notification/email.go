package notification

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/delivery"
	"needlebook/server/internal/model"
)

// SendDueEmails queues one email for each artist with a notification unread after emailDelay.
// It covers their newer unread ones too, so that no artist gets more than one per emailDelay.
func (s *Service) SendDueEmails(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	var artistIDs []uuid.UUID
	err := db.Model(&model.Notification{}).Where("email_due_at <= ?", s.Clock.Now()).Distinct().Pluck("artist_id", &artistIDs).Error
	if err != nil {
		return fmt.Errorf("list artists with due notification email: %w", err)
	}
	var errs []error
	for _, artistID := range artistIDs {
		errs = append(errs, db.Transaction(func(tx *gorm.DB) error { return s.sendDigest(tx, artistID) }))
	}
	return errors.Join(errs...)
}

func (s *Service) sendDigest(tx *gorm.DB, artistID uuid.UUID) error {
	// A second replica waits for these rows and then finds none.
	var notifications []model.Notification
	err := tx.Raw(`
		WITH taken AS (
			UPDATE notifications SET email_due_at = NULL
			WHERE artist_id = ? AND NOT is_read AND email_due_at IS NOT NULL RETURNING *
		) SELECT * FROM taken ORDER BY id`, artistID).Scan(&notifications).Error
	if err != nil {
		return fmt.Errorf("take unread notifications of artist %s: %w", artistID, err)
	}
	preferences, err := loadPreferences(tx, artistID)
	if err != nil {
		return err
	}
	notifications = slices.DeleteFunc(notifications, func(notification model.Notification) bool {
		return slices.Contains(preferences.MutedKinds, notification.Kind)
	})
	if !preferences.IsEmailFallbackEnabled || len(notifications) == 0 {
		return nil
	}

	var user model.User
	if err := tx.Take(&user, "id = (SELECT auth_user_id FROM artists WHERE id = ?)", artistID).Error; err != nil {
		return fmt.Errorf("load user of artist %s: %w", artistID, err)
	}
	if user.EmailVerifiedAt == nil || user.DeletionRequestedAt != nil {
		return nil
	}
	content := buildDigest(notifications)
	return s.Deliveries.EnqueueEnvelope(tx,
		delivery.Owner{UserID: &user.ID, ArtistID: &artistID, RequestID: content.requestID},
		delivery.Envelope{
			Channel:     model.ChannelEmail,
			To:          user.Email,
			Purpose:     delivery.PurposeSystem,
			SenderName:  delivery.ProductName,
			Subject:     content.subject,
			Body:        content.body,
			IsAutomated: true,
		})
}
