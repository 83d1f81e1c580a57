package demo

import (
	"bytes"
	"context"
	"embed"
	"fmt"

	"github.com/google/uuid"
)

//go:embed artwork/*.jpg
var artworkFiles embed.FS

// storeArtwork uploads the files of artwork/ with the given base names.
func (s *script) storeArtwork(ctx context.Context, names ...string) ([]uuid.UUID, error) {
	var imageIDs []uuid.UUID
	for _, name := range names {
		content, err := artworkFiles.ReadFile("artwork/" + name + ".jpg")
		if err != nil {
			return nil, fmt.Errorf("read artwork %s: %w", name, err)
		}
		image, err := s.Media.Store(ctx, s.artist.ID, bytes.NewReader(content))
		if err != nil {
			return nil, fmt.Errorf("store artwork %s: %w", name, err)
		}
		imageIDs = append(imageIDs, image.ID)
	}
	return imageIDs, nil
}
