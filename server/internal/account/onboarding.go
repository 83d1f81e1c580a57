package account

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/artist"
	"needlebook/server/internal/auth"
	"needlebook/server/internal/automation"
	"needlebook/server/internal/availability"
)

// CompleteOnboarding creates the published profile of a user with its default form, hours and
// automations. Repeating it with the same handle, as after a lost response, returns that profile.
func (s *Service) CompleteOnboarding(ctx context.Context, principal auth.Principal, input artist.CreateInput) (artist.Profile, error) {
	if principal.ArtistID == uuid.Nil {
		return s.createArtist(ctx, principal.UserID, input)
	}
	profile, err := s.Artists.GetProfile(ctx, principal.ArtistID)
	if err == nil && !strings.EqualFold(profile.Handle, strings.TrimSpace(input.Handle)) {
		return artist.Profile{}, artist.ErrProfileExists
	}
	return profile, err
}

func (s *Service) createArtist(ctx context.Context, userID uuid.UUID, input artist.CreateInput) (artist.Profile, error) {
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
