package media

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"gorm.io/gorm"

	"needlebook/server/internal/model"
)

const (
	unattachedLifetime = 24 * time.Hour
	erasureBatchSize   = 500
)

// EraseUnusedFiles erases expired unattached uploads, the files of deleted images, and the
// staged files of uploads that a crash interrupted.
func (s *Service) EraseUnusedFiles(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	cutoff := s.Clock.Now().Add(-unattachedLifetime)
	if err := db.Delete(&model.Image{}, "attached_at IS NULL AND created_at <= ?", cutoff).Error; err != nil {
		return fmt.Errorf("delete unattached images: %w", err)
	}
	return errors.Join(s.eraseQueuedFiles(db), s.eraseStagedFiles(ctx))
}

// eraseQueuedFiles takes no lock, because erasure is idempotent. An image whose files cannot be
// removed stays queued and blocks no other.
func (s *Service) eraseQueuedFiles(db *gorm.DB) error {
	var batch []model.ImageErasure
	var lastRemovalErr error
	err := db.FindInBatches(&batch, erasureBatchSize, func(*gorm.DB, int) error {
		var completed []model.ImageErasure
		for _, erasure := range batch {
			if err := os.RemoveAll(s.getImageDirectory(erasure.ImageID)); err != nil {
				lastRemovalErr = err
				continue
			}
			completed = append(completed, erasure)
		}
		if len(completed) == 0 {
			return nil
		}
		return db.Delete(&completed).Error
	}).Error
	if err := errors.Join(err, lastRemovalErr); err != nil {
		return fmt.Errorf("erase queued image files: %w", err)
	}
	return nil
}

func (s *Service) eraseStagedFiles(ctx context.Context) error {
	entries, err := os.ReadDir(s.getStagingRoot())
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("list staged uploads: %w", err)
	}
	for _, entry := range entries {
		// Info fails for an upload that has completed since ReadDir. Modification times come from
		// the system clock, so the business clock does not apply.
		if info, err := entry.Info(); err == nil && time.Since(info.ModTime()) > unattachedLifetime {
			removeStagedPath(ctx, filepath.Join(s.getStagingRoot(), entry.Name()))
		}
	}
	return nil
}
