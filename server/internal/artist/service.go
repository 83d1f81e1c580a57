// Package artist manages profiles, handles and intake.
package artist

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/clock"
	"needlebook/server/internal/database"
	"needlebook/server/internal/link"
	"needlebook/server/internal/media"
	"needlebook/server/internal/model"
)

// Service manages profiles, handles and intake.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
	Links link.Builder
	Media *media.Service
	// IsWhatsappAvailable is true when the operator has configured WhatsApp.
	IsWhatsappAvailable bool
}

// Load returns an artist, also after deletion was requested.
func Load(db *gorm.DB, artistID uuid.UUID) (model.Artist, error) {
	var artist model.Artist
	if err := db.Take(&artist, "id = ?", artistID).Error; err != nil {
		return model.Artist{}, fmt.Errorf("load artist %s: %w", artistID, err)
	}
	return artist, nil
}

// Lock is Load with a row lock that serialises the writers of one artist until tx ends. It does
// not block inserts that reference the artist.
func Lock(tx *gorm.DB, artistID uuid.UUID) (model.Artist, error) {
	return Load(tx.Clauses(database.ForNoKeyUpdate), artistID)
}

// RunLocked runs write in a transaction that holds Lock.
func RunLocked(db *gorm.DB, artistID uuid.UUID, write func(*gorm.DB, model.Artist) error) error {
	return db.Transaction(func(tx *gorm.DB) error {
		artist, err := Lock(tx, artistID)
		if err != nil {
			return err
		}
		return write(tx, artist)
	})
}

// GetByHandle ignores case, and does not find an artist who has requested deletion.
func (s *Service) GetByHandle(ctx context.Context, rawHandle string) (model.Artist, error) {
	handle, isValid := normalizeHandle(rawHandle)
	if !isValid {
		return model.Artist{}, apperror.ErrNotFound
	}
	var artist model.Artist
	if err := s.DB.WithContext(ctx).Take(&artist, "handle = ? AND deletion_requested_at IS NULL", handle).Error; err != nil {
		return model.Artist{}, fmt.Errorf("load artist with handle %q: %w", handle, err)
	}
	return artist, nil
}
