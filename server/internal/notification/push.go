package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
)

// maxPushCount bounds what a phone displays at once. Older entries stay in the feed.
const maxPushCount = 20

// RegisterInstallation records an installation of the app. Repeating it changes nothing.
func (s *Service) RegisterInstallation(ctx context.Context, artistID, token uuid.UUID) error {
	installation := model.PushInstallation{ID: database.NewID(), ArtistID: artistID, Token: token}
	if err := s.DB.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&installation).Error; err != nil {
		return fmt.Errorf("register push installation of artist %s: %w", artistID, err)
	}
	return nil
}

// ClaimEntries returns the unread, unmuted entries that the installation has not claimed before,
// newest first. A group that has grown is returned again, under the same GroupID.
func (s *Service) ClaimEntries(ctx context.Context, artistID, token uuid.UUID) ([]Entry, error) {
	var entries []Entry
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		groupIDs, err := claimGroups(tx, artistID, token)
		if err != nil || len(groupIDs) == 0 {
			return err
		}
		preferences, err := loadPreferences(tx, artistID)
		if err != nil {
			return err
		}
		filter := tx.Where("group_id IN ?", groupIDs)
		if len(preferences.MutedKinds) > 0 {
			filter = filter.Where("kind NOT IN ?", preferences.MutedKinds)
		}
		entries, err = loadEntries(tx, filter, maxPushCount)
		return err
	})
	return entries, err
}

func claimGroups(tx *gorm.DB, artistID, token uuid.UUID) ([]uuid.UUID, error) {
	// The lock orders a claim from the socket and one from background fetch.
	var installation model.PushInstallation
	err := tx.Clauses(database.ForUpdate).
		Take(&installation, "artist_id = ? AND token = ?", artistID, token).Error
	if err != nil {
		return nil, fmt.Errorf("lock push installation of artist %s: %w", artistID, err)
	}
	var groupIDs []uuid.UUID
	err = tx.Raw(`
		WITH unclaimed AS (
			SELECT id, group_id FROM notifications
			WHERE artist_id = @ArtistID AND NOT is_read AND NOT EXISTS (
				SELECT FROM push_claims WHERE notification_id = notifications.id AND installation_id = @ID)
			FOR KEY SHARE
		), claimed AS (
			INSERT INTO push_claims (notification_id, installation_id) SELECT id, @ID FROM unclaimed
		)
		SELECT DISTINCT group_id FROM unclaimed`, installation).Scan(&groupIDs).Error
	if err != nil {
		return nil, fmt.Errorf("claim notifications for installation %s: %w", installation.ID, err)
	}
	return groupIDs, nil
}
