package waitlist

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"needlebook/server/internal/artist"
	"needlebook/server/internal/model"
)

const announcementBatchSize = 500

// AnnounceOpenings mails each confirmed address once per opening of a published profile.
func (s *Service) AnnounceOpenings(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	var owners []model.Artist
	err := db.Find(&owners, `published AND deletion_requested_at IS NULL AND intake_mode <> ? AND EXISTS (
		SELECT FROM waitlist_entries
		WHERE artist_id = artists.id AND confirmed_at IS NOT NULL AND next_opening_number <= artists.intake_opening_number)`,
		model.IntakeClosed).Error
	if err != nil {
		return fmt.Errorf("list artists with an unannounced opening: %w", err)
	}

	var errs []error
	for _, owner := range owners {
		if artist.IsIntakeOpen(owner, s.Clock.Now()) {
			errs = append(errs, s.announceOpening(db, owner))
		}
	}
	return errors.Join(errs...)
}

// announceOpening marks entries and queues their mail in one transaction, so that neither a crash
// nor a second replica repeats a mail.
func (s *Service) announceOpening(db *gorm.DB, owner model.Artist) error {
	for {
		var entries []model.WaitlistEntry
		err := db.Transaction(func(tx *gorm.DB) (err error) {
			if entries, err = claimEntries(tx, owner); err != nil {
				return err
			}
			for _, entry := range entries {
				if err := s.enqueueAnnouncement(tx, Subscription{Entry: entry, Artist: owner}); err != nil {
					return err
				}
			}
			return nil
		})
		if err != nil || len(entries) < announcementBatchSize {
			return err
		}
	}
}

func claimEntries(tx *gorm.DB, owner model.Artist) ([]model.WaitlistEntry, error) {
	var entries []model.WaitlistEntry
	err := tx.Raw(`
		UPDATE waitlist_entries SET next_opening_number = ?
		WHERE id IN (
			SELECT id FROM waitlist_entries
			WHERE artist_id = ? AND confirmed_at IS NOT NULL AND next_opening_number <= ?
			LIMIT ? FOR UPDATE SKIP LOCKED)
		RETURNING *`,
		owner.IntakeOpeningNumber+1, owner.ID, owner.IntakeOpeningNumber, announcementBatchSize).Scan(&entries).Error
	if err != nil {
		return nil, fmt.Errorf("claim waitlist entries of artist %s: %w", owner.ID, err)
	}
	return entries, nil
}
