package demo

import (
	"bytes"
	"context"
	"embed"
	"fmt"
	"runtime"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
)

//go:embed artwork/*.jpg
var artworkFiles embed.FS

// upload is one use of a file of artwork/. storeUploads writes the ID of its image to imageID.
type upload struct {
	name    string
	imageID *uuid.UUID
}

// addUploads returns the image IDs for the files with the given base names. The elements are zero
// until storeUploads has run, so only a later step may read them.
func (s *script) addUploads(names ...string) []uuid.UUID {
	imageIDs := make([]uuid.UUID, len(names))
	for index, name := range names {
		s.uploads = append(s.uploads, upload{name: name, imageID: &imageIDs[index]})
	}
	return imageIDs
}

// storeUploads processes every image in parallel, because that is most of the load time. They are
// dated s.now, so that no job erases them as unattached during the script.
func (s *script) storeUploads(ctx context.Context) error {
	defer s.clock.Set(s.clock.Now())
	s.clock.Set(s.now)
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(runtime.GOMAXPROCS(0))
	for _, pending := range s.uploads {
		group.Go(func() error {
			content, err := artworkFiles.ReadFile("artwork/" + pending.name + ".jpg")
			if err != nil {
				return fmt.Errorf("read artwork %s: %w", pending.name, err)
			}
			image, err := s.Media.Store(ctx, s.artist.ID, bytes.NewReader(content))
			if err != nil {
				return fmt.Errorf("store artwork %s: %w", pending.name, err)
			}
			*pending.imageID = image.ID
			return nil
		})
	}
	return group.Wait()
}
