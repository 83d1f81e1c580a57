package notification

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"needlebook/server/internal/model"
)

const defaultAppointmentReminderMin = 60

// GetPreferences returns the stored preferences, or the defaults.
func (s *Service) GetPreferences(ctx context.Context, artistID uuid.UUID) (model.NotificationPreferences, error) {
	return loadPreferences(s.DB.WithContext(ctx), artistID)
}

// UpdatePreferences replaces the preferences of an artist. MutedKinds must not be nil.
func (s *Service) UpdatePreferences(ctx context.Context, preferences model.NotificationPreferences) (model.NotificationPreferences, error) {
	slices.Sort(preferences.MutedKinds)
	preferences.MutedKinds = slices.Compact(preferences.MutedKinds)
	if err := s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&preferences).Error; err != nil {
		return model.NotificationPreferences{}, fmt.Errorf("save notification preferences of artist %s: %w", preferences.ArtistID, err)
	}
	return preferences, nil
}

func loadPreferences(db *gorm.DB, artistID uuid.UUID) (model.NotificationPreferences, error) {
	preferences := model.NotificationPreferences{
		ArtistID: artistID, IsEmailFallbackEnabled: true, AppointmentReminderMin: defaultAppointmentReminderMin,
	}
	if err := db.Limit(1).Find(&preferences, "artist_id = ?", artistID).Error; err != nil {
		return model.NotificationPreferences{}, fmt.Errorf("load notification preferences of artist %s: %w", artistID, err)
	}
	return preferences, nil
}
