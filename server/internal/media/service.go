// Package media processes, stores and serves images.
package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/clock"
	"needlebook/server/internal/link"
	"needlebook/server/internal/model"
)

// MaxUploadBytes is the size limit of one uploaded image.
const MaxUploadBytes = 10 << 20

var errFileTooLarge = apperror.New(apperror.CodeTooLarge, "That photo is too large. The limit is 10 MB.")

// Service processes, stores and serves images.
type Service struct {
	DB        *gorm.DB
	Clock     clock.Clock
	Links     link.Builder
	Directory string
	Processor *Processor
}

// Store processes source and saves it as a private image, which is erased unless Attach follows
// within 24 hours. When Store returns, the files are on stable storage.
func (s *Service) Store(ctx context.Context, artistID uuid.UUID, source io.Reader) (model.Image, error) {
	// The ID is fully random, because it authorises a public form to attach the image.
	stored := model.Image{ID: uuid.New(), ArtistID: artistID, CreatedAt: s.Clock.Now()}
	stagingDirectory := filepath.Join(s.getStagingRoot(), stored.ID.String())
	if err := os.MkdirAll(stagingDirectory, directoryMode); err != nil {
		return model.Image{}, wrapStorageError(err)
	}
	defer removeStagedPath(ctx, stagingDirectory)

	if err := s.stageVariants(ctx, stagingDirectory, source); err != nil {
		return model.Image{}, err
	}
	// The row precedes the rename, so that a crash leaves no file that the sweeps cannot find.
	if err := s.DB.WithContext(ctx).Create(&stored).Error; err != nil {
		return model.Image{}, fmt.Errorf("insert image %s: %w", stored.ID, err)
	}
	if err := renameDurably(stagingDirectory, s.getImageDirectory(stored.ID)); err != nil {
		return model.Image{}, wrapStorageError(err)
	}
	return stored, nil
}

// stageVariants spools source to disk, so that an upload that waits for the processor holds no memory.
func (s *Service) stageVariants(ctx context.Context, stagingDirectory string, source io.Reader) (err error) {
	spool, err := os.CreateTemp(stagingDirectory, "upload")
	if err != nil {
		return wrapStorageError(err)
	}
	defer func() {
		if cleanupErr := errors.Join(spool.Close(), os.Remove(spool.Name())); cleanupErr != nil {
			err = errors.Join(err, wrapStorageError(cleanupErr))
		}
	}()

	byteCount, err := io.Copy(spool, io.LimitReader(source, MaxUploadBytes+1))
	if err != nil {
		return classifyCopyError(err)
	}
	if byteCount > MaxUploadBytes {
		return errFileTooLarge
	}
	contentByVariant, err := s.Processor.encodeVariants(ctx, io.NewSectionReader(spool, 0, byteCount))
	if err != nil {
		return err
	}
	for name, content := range contentByVariant {
		if err := writeDurably(filepath.Join(stagingDirectory, string(name)), content); err != nil {
			return wrapStorageError(err)
		}
	}
	return nil
}

// classifyCopyError tells a failure to write the spool file from a failure to read the upload.
func classifyCopyError(err error) error {
	if _, isFileError := errors.AsType[*os.PathError](err); isFileError {
		return wrapStorageError(err)
	}
	return apperror.ClassifyUploadError(err)
}

// ReadJPEG returns the full-size variant of an image.
func (s *Service) ReadJPEG(imageID uuid.UUID) ([]byte, error) {
	content, err := os.ReadFile(s.getFilePath(imageID, variantImage))
	if err != nil {
		return nil, fmt.Errorf("read image %s: %w", imageID, err)
	}
	return content, nil
}
