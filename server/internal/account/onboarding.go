package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/artist"
	"needlebook/server/internal/auth"
	"needlebook/server/internal/automation"
	"needlebook/server/internal/availability"
)

// CompleteOnboarding creates the published profile of a user with its default form, hours and
// automations.
func (s *Service) CompleteOnboarding(ctx context.Context, userID uuid.UUID, input artist.CreateInput) (artist.Profile, error) {
	var profile artist.Profile
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := auth.LockUser(tx, userID); err != nil {
			return err
		}
		created, err := s.Artists.Create(tx, userID, input)
		if err != nil {
			return err
		}
		profile.Artist = created
		if err := s.Forms.CreateDefault(tx, created.ID); err != nil {
			return err
		}
		if err := availability.CreateDefaults(tx, created.ID); err != nil {
			return err
		}
		return automation.CreateDefaults(tx, created.ID)
	})
	if err != nil {
		return artist.Profile{}, fmt.Errorf("onboard user %s: %w", userID, err)
	}
	return profile, nil
}
