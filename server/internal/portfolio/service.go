// Package portfolio manages the public gallery and the flash designs of an artist.
package portfolio

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/artist"
	"needlebook/server/internal/clock"
	"needlebook/server/internal/media"
	"needlebook/server/internal/model"
)

// Service manages portfolio items and flash designs.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
	Media *media.Service
}

// runLocked runs write in a transaction that holds artist.Lock.
func (s *Service) runLocked(ctx context.Context, artistID uuid.UUID, write func(*gorm.DB, model.Artist) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		owner, err := artist.Lock(tx, artistID)
		if err != nil {
			return err
		}
		return write(tx, owner)
	})
}
