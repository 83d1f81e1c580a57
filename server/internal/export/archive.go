package export

import (
	"archive/zip"
	"bytes"
	"context"
	"database/sql"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/model"
)

const signatureSVGFormat = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 600 200">` +
	`<path d="%s" fill="none" stroke="#000" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/></svg>`

// archive is the ZIP of one artist while it is being written.
type archive struct {
	writer    *zip.Writer
	artist    model.Artist
	createdAt time.Time
}

// WriteArchive streams the archive of owner to output. The CSV files come from one snapshot and
// are compressed in memory, so that a slow download holds no database connection.
func (s *Service) WriteArchive(ctx context.Context, owner model.Artist, output io.Writer) error {
	var pending bytes.Buffer
	target := archive{writer: zip.NewWriter(&pending), artist: owner, createdAt: s.Clock.Now().In(owner.Timezone.Location)}
	var imageIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := target.addCSVFiles(tx); err != nil {
			return err
		}
		if err := target.addSignatures(tx); err != nil {
			return err
		}
		return tx.Model(&model.Image{}).Where("artist_id = ? AND attached_at IS NOT NULL", owner.ID).Order("id").Pluck("id", &imageIDs).Error
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	if err != nil {
		return fmt.Errorf("export rows of artist %s: %w", owner.ID, err)
	}

	for _, imageID := range imageIDs {
		if err := s.addPhoto(ctx, target, imageID); err != nil {
			return fmt.Errorf("export image %s: %w", imageID, err)
		}
		if _, err := pending.WriteTo(output); err != nil {
			return fmt.Errorf("send archive: %w", err)
		}
	}
	if err := target.writer.Close(); err != nil {
		return fmt.Errorf("close archive: %w", err)
	}
	_, err = pending.WriteTo(output)
	return err
}

func (s *Service) addPhoto(ctx context.Context, target archive, imageID uuid.UUID) error {
	content, err := s.Media.ReadJPEG(imageID)
	if errors.Is(err, fs.ErrNotExist) {
		slog.WarnContext(ctx, "export omits an image that has no file", "imageId", imageID)
		return nil
	}
	if err != nil {
		return err
	}
	entry, err := target.createEntry("photos/"+imageID.String()+".jpg", zip.Store)
	if err != nil {
		return err
	}
	_, err = entry.Write(content)
	return err
}

func (a archive) addSignatures(tx *gorm.DB) error {
	var records []model.ConsentRecord
	if err := tx.Select("id", "signature_path").Find(&records, "artist_id = ? AND signature_path <> ''", a.artist.ID).Error; err != nil {
		return fmt.Errorf("load signatures: %w", err)
	}
	for _, record := range records {
		entry, err := a.createEntry("signatures/"+record.ID.String()+".svg", zip.Deflate)
		if err != nil {
			return err
		}
		if _, err := fmt.Fprintf(entry, signatureSVGFormat, record.SignaturePath); err != nil {
			return fmt.Errorf("write signature of record %s: %w", record.ID, err)
		}
	}
	return nil
}

func (a archive) createEntry(name string, method uint16) (io.Writer, error) {
	entry, err := a.writer.CreateHeader(&zip.FileHeader{Name: name, Method: method, Modified: a.createdAt})
	if err != nil {
		return nil, fmt.Errorf("create archive entry %s: %w", name, err)
	}
	return entry, nil
}
