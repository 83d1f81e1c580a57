package media

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"path/filepath"

	"github.com/google/uuid"

	"needlebook/server/internal/apperror"
)

const (
	directoryMode = 0o750
	fileMode      = 0o640
)

// variant is the name of one size of an image, on disk and in its URL.
type variant string

const (
	variantImage     variant = "image.jpg"
	variantThumbnail variant = "thumbnail.jpg"
)

var errStorageUnavailable = apperror.New(apperror.CodeUnavailable, "We can't save photos right now. Please try again in a few minutes.")

func wrapStorageError(err error) error {
	return fmt.Errorf("%w: write to MEDIA_DIR: %w", errStorageUnavailable, err)
}

// getStagingRoot is inside s.Directory, because a rename is atomic only within one file system.
func (s *Service) getStagingRoot() string { return filepath.Join(s.Directory, "staging") }

// getImageDirectory shards images by the first byte of their ID.
func (s *Service) getImageDirectory(imageID uuid.UUID) string {
	name := imageID.String()
	return filepath.Join(s.Directory, name[:2], name)
}

func (s *Service) getFilePath(imageID uuid.UUID, name variant) string {
	return filepath.Join(s.getImageDirectory(imageID), string(name))
}

func writeDurably(path string, content []byte) error {
	file, err := os.OpenFile(filepath.Clean(path), os.O_WRONLY|os.O_CREATE|os.O_EXCL, fileMode)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}

// renameDurably moves a directory into its shard, and syncs every directory entry that leads to its files.
func renameDurably(sourceDirectory, targetDirectory string) error {
	shardDirectory := filepath.Dir(targetDirectory)
	if err := os.MkdirAll(shardDirectory, directoryMode); err != nil {
		return err
	}
	if err := os.Rename(sourceDirectory, targetDirectory); err != nil {
		return err
	}
	return errors.Join(syncDirectory(targetDirectory), syncDirectory(shardDirectory), syncDirectory(filepath.Dir(shardDirectory)))
}

func syncDirectory(path string) error {
	directory, err := os.Open(filepath.Clean(path))
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

// removeStagedPath only logs a failure, because the staging sweep tries again.
func removeStagedPath(ctx context.Context, path string) {
	if err := os.RemoveAll(path); err != nil {
		slog.WarnContext(ctx, "staged upload was not removed", "error", err)
	}
}
