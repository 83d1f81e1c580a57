package waitlist

import (
	"context"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/artist"
	"needlebook/server/internal/contact"
	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
	"needlebook/server/internal/token"
)

// Anyone can enter any address, so these limits bound the confirmation mail that it receives.
const (
	confirmationInterval          = time.Hour
	maxConfirmationsPerEntry      = 3
	maxUnconfirmedEntriesPerEmail = 5
	unconfirmedLifetime           = 7 * 24 * time.Hour
)

// Subscribe mails a confirmation link to rawEmail. It also succeeds, without mail, for a confirmed
// address and past a limit, so that its result does not reveal who is on a waitlist.
func (s *Service) Subscribe(ctx context.Context, owner model.Artist, rawEmail string) error {
	if !owner.Published {
		return artist.ErrNotAcceptingRequests
	}
	email, err := contact.NormalizeEmail(rawEmail)
	if err != nil {
		return apperror.NewFieldError("email", apperror.Classify(err).Detail)
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The first subscription of an address has no row to lock.
		if err := database.LockKey(tx, "waitlist:"+email); err != nil {
			return err
		}
		var entries []model.WaitlistEntry
		if err := tx.Find(&entries, "email = ? AND (artist_id = ? OR confirmed_at IS NULL)", email, owner.ID).Error; err != nil {
			return fmt.Errorf("load waitlist entries of address: %w", err)
		}
		ownIndex := slices.IndexFunc(entries, func(entry model.WaitlistEntry) bool { return entry.ArtistID == owner.ID })
		switch {
		case ownIndex >= 0:
			return s.resendConfirmation(tx, Subscription{Entry: entries[ownIndex], Artist: owner})
		case len(entries) < maxUnconfirmedEntriesPerEmail:
			return s.insertEntry(tx, owner, email)
		default:
			return nil
		}
	})
}

// DeleteUnconfirmed erases the addresses whose last confirmation mail has expired.
func (s *Service) DeleteUnconfirmed(ctx context.Context) error {
	cutoff := s.Clock.Now().Add(-unconfirmedLifetime)
	err := s.DB.WithContext(ctx).Delete(&model.WaitlistEntry{}, "confirmed_at IS NULL AND confirmation_sent_at <= ?", cutoff).Error
	if err != nil {
		return fmt.Errorf("delete unconfirmed waitlist entries: %w", err)
	}
	return nil
}

func (s *Service) insertEntry(tx *gorm.DB, owner model.Artist, email string) error {
	now := s.Clock.Now()
	entry := model.WaitlistEntry{
		ID:                 database.NewID(),
		ArtistID:           owner.ID,
		Email:              email,
		Token:              token.Generate(),
		ConfirmationCount:  1,
		ConfirmationSentAt: now,
		CreatedAt:          now,
	}
	if err := tx.Create(&entry).Error; err != nil {
		return fmt.Errorf("insert waitlist entry of artist %s: %w", owner.ID, err)
	}
	return s.enqueueConfirmation(tx, Subscription{Entry: entry, Artist: owner})
}

func (s *Service) resendConfirmation(tx *gorm.DB, subscription Subscription) error {
	entry, now := subscription.Entry, s.Clock.Now()
	if entry.ConfirmedAt != nil || entry.ConfirmationCount >= maxConfirmationsPerEntry ||
		now.Sub(entry.ConfirmationSentAt) < confirmationInterval {
		return nil
	}
	changes := map[string]any{"confirmation_count": entry.ConfirmationCount + 1, "confirmation_sent_at": now}
	if err := tx.Model(&entry).Updates(changes).Error; err != nil {
		return fmt.Errorf("update waitlist entry %s: %w", entry.ID, err)
	}
	return s.enqueueConfirmation(tx, subscription)
}
