// Package form manages versioned sets of questions and validates their answers.
package form

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"
	"gorm.io/gorm"

	"needlebook/server/internal/artist"
	"needlebook/server/internal/clock"
	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
)

// Service manages form versions.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
	// QuestionCache is keyed by version ID. The questions of a version never change.
	QuestionCache *lru.Cache[uuid.UUID, []model.Question]
}

// CreateDefault saves the first booking form of an artist.
func (s *Service) CreateDefault(tx *gorm.DB, artistID uuid.UUID) error {
	_, err := s.CreateVersion(tx, artistID, model.FormBooking, "", listDefaultQuestions())
	return err
}

// SaveBookingForm saves questions as the current version of the booking form.
func (s *Service) SaveBookingForm(ctx context.Context, artistID uuid.UUID, questions []model.Question) (model.FormVersion, error) {
	var version model.FormVersion
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		version, err = s.CreateVersion(tx, artistID, model.FormBooking, "", questions)
		return err
	})
	return version, err
}

// CreateVersion validates questions and saves them, in order, as the current version. It takes artist.Lock.
func (s *Service) CreateVersion(
	tx *gorm.DB, artistID uuid.UUID, purpose model.FormPurpose, text string, questions []model.Question,
) (model.FormVersion, error) {
	questions, err := NormalizeQuestions(questions)
	if err != nil {
		return model.FormVersion{}, err
	}
	for index := range questions {
		questions[index].ID = database.NewID()
	}
	if _, err := artist.Lock(tx, artistID); err != nil {
		return model.FormVersion{}, err
	}

	var previousNumber int
	err = tx.Raw("UPDATE form_versions SET is_current = false WHERE artist_id = ? AND purpose = ? AND is_current RETURNING version",
		artistID, purpose).Scan(&previousNumber).Error
	if err != nil {
		return model.FormVersion{}, fmt.Errorf("supersede %s form of artist %s: %w", purpose, artistID, err)
	}
	version := model.FormVersion{
		ID:        database.NewID(),
		ArtistID:  artistID,
		Purpose:   purpose,
		Version:   previousNumber + 1,
		Text:      text,
		IsCurrent: true,
		CreatedAt: s.Clock.Now(),
		Questions: questions,
	}
	if err := tx.Create(&version).Error; err != nil {
		return model.FormVersion{}, fmt.Errorf("insert %s form of artist %s: %w", purpose, artistID, err)
	}
	return version, nil
}

// GetCurrent returns the current version of a form. Its Questions are shared and must not be modified.
func (s *Service) GetCurrent(ctx context.Context, artistID uuid.UUID, purpose model.FormPurpose) (model.FormVersion, error) {
	var version model.FormVersion
	err := s.DB.WithContext(ctx).Take(&version, "artist_id = ? AND purpose = ? AND is_current", artistID, purpose).Error
	if err != nil {
		return model.FormVersion{}, fmt.Errorf("load current %s form of artist %s: %w", purpose, artistID, err)
	}
	version.Questions, err = s.LoadQuestions(s.DB.WithContext(ctx), version.ID)
	return version, err
}

// GetVersion returns a version of either purpose. Its Questions are shared and must not be modified.
func (s *Service) GetVersion(ctx context.Context, artistID, versionID uuid.UUID) (model.FormVersion, error) {
	var version model.FormVersion
	err := s.DB.WithContext(ctx).Take(&version, "id = ? AND artist_id = ?", versionID, artistID).Error
	if err != nil {
		return model.FormVersion{}, fmt.Errorf("load form version %s: %w", versionID, err)
	}
	version.Questions, err = s.LoadQuestions(s.DB.WithContext(ctx), version.ID)
	return version, err
}

// LoadQuestions returns the shared, ordered questions of a version. It does not check the owner,
// so versionID must come from a row of the artist.
func (s *Service) LoadQuestions(db *gorm.DB, versionID uuid.UUID) ([]model.Question, error) {
	questions, isCached := s.QuestionCache.Get(versionID)
	if isCached {
		return questions, nil
	}
	if err := db.Order("position").Find(&questions, "form_version_id = ?", versionID).Error; err != nil {
		return nil, fmt.Errorf("load questions of form version %s: %w", versionID, err)
	}
	s.QuestionCache.Add(versionID, questions)
	return questions, nil
}
