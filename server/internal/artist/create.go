package artist

import (
	"cmp"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
)

const (
	defaultCurrency        = "EUR"
	defaultDepositDueHours = 48
)

// ErrProfileExists refuses a second profile for one user.
var ErrProfileExists = apperror.New(apperror.CodeConflict, "You've already set up your profile.")

// CreateInput holds the answers of onboarding. City, Currency and ClockFormat may be empty.
type CreateInput struct {
	DisplayName string
	Handle      string
	Timezone    string
	City        string
	Currency    string
	ClockFormat model.ClockFormat
}

// Create inserts a published profile whose intake is open.
func (s *Service) Create(tx *gorm.DB, userID uuid.UUID, input CreateInput) (model.Artist, error) {
	handle, isHandleValid := normalizeHandle(input.Handle)
	artist := model.Artist{
		ID:              database.NewID(),
		AuthUserID:      userID,
		Handle:          handle,
		StyleTags:       []string{},
		Published:       true,
		ClockFormat:     cmp.Or(input.ClockFormat, model.ClockFormat24),
		DepositDueHours: defaultDepositDueHours,
		IntakeMode:      model.IntakeOpen,
		CreatedAt:       s.Clock.Now(),
	}
	fieldErrors := applyPatch(&artist, Patch{
		DisplayName: &input.DisplayName,
		Timezone:    &input.Timezone,
		City:        &input.City,
		Currency:    new(cmp.Or(input.Currency, defaultCurrency)),
	})
	if !isHandleValid {
		fieldErrors.Add("handle", "Use 3 to 30 lowercase letters, digits and hyphens.")
	}
	if len(fieldErrors) > 0 {
		return model.Artist{}, apperror.NewValidationError(fieldErrors)
	}
	if err := checkHandleNotReserved(tx, handle); err != nil {
		return model.Artist{}, err
	}

	switch err := tx.Create(&artist).Error; {
	case database.ViolatesConstraint(err, "artists_auth_user_id_key"):
		return model.Artist{}, ErrProfileExists
	case database.ViolatesConstraint(err, "artists_handle_key"):
		return model.Artist{}, ErrHandleInUse
	case err != nil:
		return model.Artist{}, fmt.Errorf("insert artist of user %s: %w", userID, err)
	default:
		return artist, nil
	}
}
