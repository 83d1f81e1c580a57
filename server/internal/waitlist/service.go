// Package waitlist collects confirmed addresses while the intake is closed, and mails them when it opens.
package waitlist

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/artist"
	"needlebook/server/internal/clock"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/link"
	"needlebook/server/internal/model"
)

// Service manages waitlists.
type Service struct {
	DB         *gorm.DB
	Clock      clock.Clock
	Links      link.Builder
	Deliveries *delivery.Service
}

// Subscription is an entry with the artist whose waitlist it is on.
type Subscription struct {
	Entry  model.WaitlistEntry
	Artist model.Artist
}

// GetByToken returns the subscription of a link. It finds none after Unsubscribe.
func (s *Service) GetByToken(ctx context.Context, entryToken string) (Subscription, error) {
	db := s.DB.WithContext(ctx)
	var entry model.WaitlistEntry
	if err := db.Take(&entry, "token = ?", entryToken).Error; err != nil {
		return Subscription{}, fmt.Errorf("load waitlist entry by token: %w", err)
	}
	owner, err := artist.Load(db, entry.ArtistID)
	if err != nil {
		return Subscription{}, err
	}
	if owner.DeletionRequestedAt != nil {
		return Subscription{}, apperror.ErrNotFound
	}
	return Subscription{Entry: entry, Artist: owner}, nil
}

// Confirm activates a subscription. Repeating it changes nothing.
func (s *Service) Confirm(ctx context.Context, entryToken string) (Subscription, error) {
	err := s.DB.WithContext(ctx).Model(&model.WaitlistEntry{}).
		Where("token = ? AND confirmed_at IS NULL", entryToken).Update("confirmed_at", s.Clock.Now()).Error
	if err != nil {
		return Subscription{}, fmt.Errorf("confirm waitlist entry: %w", err)
	}
	return s.GetByToken(ctx, entryToken)
}

// Unsubscribe erases a subscription. An unknown token is not an error, so that it can be repeated.
func (s *Service) Unsubscribe(ctx context.Context, entryToken string) error {
	if err := s.DB.WithContext(ctx).Delete(&model.WaitlistEntry{}, "token = ?", entryToken).Error; err != nil {
		return fmt.Errorf("delete waitlist entry: %w", err)
	}
	return nil
}

// CountConfirmed returns the number of confirmed addresses on the waitlist of an artist.
func (s *Service) CountConfirmed(ctx context.Context, artistID uuid.UUID) (int, error) {
	var entryCount int64
	err := s.DB.WithContext(ctx).Model(&model.WaitlistEntry{}).
		Where("artist_id = ? AND confirmed_at IS NOT NULL", artistID).Count(&entryCount).Error
	if err != nil {
		return 0, fmt.Errorf("count waitlist of artist %s: %w", artistID, err)
	}
	return int(entryCount), nil
}
