// Package importer adds clients and future bookings from a CSV or XLSX file. A file becomes a
// table, each row an Entry, and the entries a plan that is either reported or stored.
package importer

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/artist"
	"needlebook/server/internal/booking"
	"needlebook/server/internal/clock"
	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
)

const (
	maxFileBytes = 10 << 20
	fileLifetime = 24 * time.Hour
)

var errFileUnavailable = apperror.New(apperror.CodeNotFound, "We no longer have this file. Please choose it again.")

// Service stores uploaded files and imports them.
type Service struct {
	DB       *gorm.DB
	Clock    clock.Clock
	Bookings *booking.Service

	// parseMutex limits the memory of a replica to that of one open workbook.
	parseMutex sync.Mutex
}

// File describes an upload, for the artist to map its columns.
type File struct {
	ID       uuid.UUID
	RowCount int
	Columns  []Column
}

// StoreFile parses an upload, and keeps its table in place of the artist's previous one.
func (s *Service) StoreFile(ctx context.Context, artistID uuid.UUID, upload io.Reader) (File, error) {
	content, err := io.ReadAll(http.MaxBytesReader(nil, io.NopCloser(upload), maxFileBytes))
	if err != nil {
		return File{}, apperror.ClassifyUploadError(err)
	}
	data, err := s.parseUpload(content)
	if err != nil {
		return File{}, err
	}
	file := model.ImportFile{ID: database.NewID(), ArtistID: artistID}
	if file.Content, err = encodeTable(data); err != nil {
		return File{}, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := EraseFiles(tx, artistID); err != nil {
			return err
		}
		return tx.Create(&file).Error
	})
	if err != nil {
		return File{}, fmt.Errorf("store import file of artist %s: %w", artistID, err)
	}
	return File{ID: file.ID, RowCount: len(data.rows), Columns: describeColumns(data)}, nil
}

func (s *Service) parseUpload(content []byte) (table, error) {
	s.parseMutex.Lock()
	defer s.parseMutex.Unlock()
	return readTable(content)
}

// PreviewFile reports what CommitFile would do, and stores nothing.
func (s *Service) PreviewFile(ctx context.Context, artistID, fileID uuid.UUID, options Options) (Report, error) {
	data, err := s.loadTable(ctx, artistID, fileID)
	if err != nil {
		return Report{}, err
	}
	db := s.DB.WithContext(ctx)
	owner, err := artist.Load(db, artistID)
	if err != nil {
		return Report{}, err
	}
	planned, err := buildPlan(db, owner, s.Clock.Now(), data, options)
	if err != nil {
		return Report{}, err
	}
	return planned.report, nil
}

// EraseFiles deletes the upload of an artist. The deletion of a client calls it, because any row
// of the upload may name that client.
func EraseFiles(tx *gorm.DB, artistID uuid.UUID) error {
	if err := tx.Delete(&model.ImportFile{}, "artist_id = ?", artistID).Error; err != nil {
		return fmt.Errorf("erase import files of artist %s: %w", artistID, err)
	}
	return nil
}

// EraseExpiredFiles deletes the uploads that are older than fileLifetime.
func (s *Service) EraseExpiredFiles(ctx context.Context) error {
	if err := s.DB.WithContext(ctx).Delete(&model.ImportFile{}, "created_at <= ?", s.Clock.Now().Add(-fileLifetime)).Error; err != nil {
		return fmt.Errorf("erase expired import files: %w", err)
	}
	return nil
}

func (s *Service) loadTable(ctx context.Context, artistID, fileID uuid.UUID) (table, error) {
	file, err := database.LoadOwned[model.ImportFile](s.DB.WithContext(ctx), artistID, fileID)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return table{}, errFileUnavailable
	}
	if err != nil {
		return table{}, err
	}
	return decodeTable(file.Content)
}
