package consent

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/form"
	"needlebook/server/internal/model"
)

// Form is the current consent form of an artist, or the starter form before the first save.
type Form struct {
	model.FormVersion
	IsEnabled bool
}

// FormInput replaces the consent form.
type FormInput struct {
	IsEnabled bool
	Text      string
	Questions []model.Question
}

// GetForm returns the consent form of an artist.
func (s *Service) GetForm(ctx context.Context, artistID uuid.UUID) (Form, error) {
	var settings model.ConsentSettings
	err := s.DB.WithContext(ctx).Take(&settings, "artist_id = ?", artistID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Form{FormVersion: buildStarterForm()}, nil
	}
	if err != nil {
		return Form{}, fmt.Errorf("load consent settings of artist %s: %w", artistID, err)
	}
	version, err := s.Forms.GetCurrent(ctx, artistID, model.FormConsent)
	return Form{FormVersion: version, IsEnabled: settings.IsEnabled}, err
}

// UpdateForm saves input, as a new version if its text or questions differ from the current ones.
func (s *Service) UpdateForm(ctx context.Context, artistID uuid.UUID, input FormInput) (Form, error) {
	input, err := normalizeFormInput(input)
	if err != nil {
		return Form{}, err
	}
	saved, err := s.GetForm(ctx, artistID)
	if err != nil {
		return Form{}, err
	}
	saved.IsEnabled = input.IsEnabled
	isChanged := saved.Version == 0 || saved.Text != input.Text || !slices.EqualFunc(saved.Questions, input.Questions, isSameQuestion)

	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if isChanged {
			if saved.FormVersion, err = s.Forms.CreateVersion(tx, artistID, model.FormConsent, input.Text, input.Questions); err != nil {
				return err
			}
		}
		settings := model.ConsentSettings{ArtistID: artistID, IsEnabled: input.IsEnabled}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&settings).Error; err != nil {
			return fmt.Errorf("save consent settings of artist %s: %w", artistID, err)
		}
		return nil
	})
	return saved, err
}

func normalizeFormInput(input FormInput) (FormInput, error) {
	var fieldErrors apperror.FieldErrors
	if input.Text = strings.TrimSpace(input.Text); input.Text == "" {
		fieldErrors.Add("text", "Enter the text that your clients sign.")
	}
	for index, question := range input.Questions {
		if question.Type == model.QuestionImage {
			fieldErrors.Add(fmt.Sprintf("questions.%d.type", index), "A consent form can't ask for photos.")
		}
	}
	if len(fieldErrors) > 0 {
		return FormInput{}, apperror.NewValidationError(fieldErrors)
	}
	var err error
	input.Questions, err = form.NormalizeQuestions(input.Questions)
	return input, err
}

// isSameQuestion compares what a client sees of two questions.
func isSameQuestion(first, second model.Question) bool {
	return first.Label == second.Label && first.Type == second.Type && first.Required == second.Required &&
		slices.Equal(first.Options, second.Options)
}
