package chat

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/client"
	"needlebook/server/internal/display"
)

const quotaKeyPurpose = "message-quota"

// quota allows limit messages for key in a window that starts with the first of them. It is
// counted in the database, so that it holds across replicas and a rollback refunds it.
type quota struct {
	key    string
	limit  int
	window time.Duration
}

// DeleteExpiredQuotas removes the counters whose window has ended.
func (s *Service) DeleteExpiredQuotas(ctx context.Context) error {
	if err := s.DB.WithContext(ctx).Exec("DELETE FROM message_quotas WHERE window_ends_at <= ?", s.Clock.Now()).Error; err != nil {
		return fmt.Errorf("delete expired message quotas: %w", err)
	}
	return nil
}

// consumeReceiptQuota counts across artists, so that public forms cannot flood one contact.
func (s *Service) consumeReceiptQuota(tx *gorm.DB, artistID uuid.UUID, contact client.Contact) (isAllowed bool, err error) {
	return s.consumeQuota(tx, artistID, quota{key: contact.Address, limit: s.RateLimits.ReceiptsPerHour, window: time.Hour})
}

// consumeDailyQuota returns a refusal with CodeRateLimited once the artist has reached the limit.
func (s *Service) consumeDailyQuota(tx *gorm.DB, artistID uuid.UUID) error {
	var isVerified bool
	err := tx.Raw(`SELECT users.email_verified_at IS NOT NULL
		FROM artists JOIN users ON users.id = artists.auth_user_id WHERE artists.id = ?`, artistID).Scan(&isVerified).Error
	if err != nil {
		return fmt.Errorf("load verification state of artist %s: %w", artistID, err)
	}
	limit, advice := s.RateLimits.UnverifiedMessagesPerDay, "Verify your email address to send more."
	if isVerified {
		limit, advice = s.RateLimits.MessagesPerDay, "Please try again tomorrow."
	}
	isAllowed, err := s.consumeQuota(tx, artistID, quota{key: artistID.String(), limit: limit, window: 24 * time.Hour})
	if err != nil || isAllowed {
		return err
	}
	return apperror.New(apperror.CodeRateLimited,
		fmt.Sprintf("You've reached the limit of %s a day. %s", display.FormatCount(limit, "message"), advice))
}

func (s *Service) consumeQuota(tx *gorm.DB, artistID uuid.UUID, allowance quota) (isAllowed bool, err error) {
	now := s.Clock.Now()
	result := tx.Exec(`
		INSERT INTO message_quotas AS quotas (key_hash, artist_id, used_count, window_ends_at)
		VALUES (@keyHash, @artistID, 1, @windowEndsAt)
		ON CONFLICT (key_hash) DO UPDATE SET
			used_count = CASE WHEN quotas.window_ends_at <= @now THEN 1 ELSE quotas.used_count + 1 END,
			window_ends_at = CASE WHEN quotas.window_ends_at <= @now THEN excluded.window_ends_at ELSE quotas.window_ends_at END
		WHERE quotas.window_ends_at <= @now OR quotas.used_count < @limit`,
		map[string]any{
			"keyHash":      s.Signer.Sign(quotaKeyPurpose, allowance.key),
			"artistID":     artistID,
			"windowEndsAt": now.Add(allowance.window),
			"now":          now,
			"limit":        allowance.limit,
		})
	if result.Error != nil {
		return false, fmt.Errorf("consume message quota of artist %s: %w", artistID, result.Error)
	}
	return result.RowsAffected == 1, nil
}
