package consent

import (
	"context"
	"fmt"
	"net/url"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/artist"
	"needlebook/server/internal/database"
	"needlebook/server/internal/form"
	"needlebook/server/internal/link"
	"needlebook/server/internal/model"
	"needlebook/server/internal/realtime"
)

const printLinkLifetime = 15 * time.Minute

// Record is a signed record with the version that it was signed on.
type Record struct {
	model.ConsentRecord
	Artist      model.Artist
	FormVersion model.FormVersion
}

// ListAnswers returns every question that the client saw, in order, with the answer given.
func (r Record) ListAnswers() []form.Answer {
	answers := make([]form.Answer, len(r.FormVersion.Questions))
	for index, question := range r.FormVersion.Questions {
		answers[index] = form.Answer{Question: question, Value: r.Answers[question.ID]}
	}
	return answers
}

type recordCursor struct {
	SignedAt time.Time
	ID       uuid.UUID
}

// ListRecords returns a page of the records of an artist, newest first, without answers or signatures.
func (s *Service) ListRecords(ctx context.Context, artistID uuid.UUID, page database.PageRequest) (database.Page[model.ConsentRecord], error) {
	query := s.DB.WithContext(ctx).Omit("answers", "signature_path").Where("artist_id = ?", artistID)
	if page.Cursor != "" {
		cursor, err := database.DecodeCursor[recordCursor](page.Cursor)
		if err != nil {
			return database.Page[model.ConsentRecord]{}, err
		}
		query = query.Where("(signed_at, id) < (?, ?)", cursor.SignedAt, cursor.ID)
	}
	var records []model.ConsentRecord
	if err := query.Order("signed_at DESC, id DESC").Limit(page.Limit + 1).Find(&records).Error; err != nil {
		return database.Page[model.ConsentRecord]{}, fmt.Errorf("list consent records of artist %s: %w", artistID, err)
	}
	return database.NewPage(records, page.Limit, func(record model.ConsentRecord) recordCursor {
		return recordCursor{SignedAt: record.SignedAt, ID: record.ID}
	})
}

// GetRecord returns one record of an artist.
func (s *Service) GetRecord(ctx context.Context, artistID, recordID uuid.UUID) (Record, error) {
	return s.loadRecord(ctx, s.DB.Where("artist_id = ?", artistID), recordID)
}

// SetIDChecked records or withdraws the artist's check of the signer's identity document.
func (s *Service) SetIDChecked(ctx context.Context, artistID, recordID uuid.UUID, isChecked bool) (Record, error) {
	record, err := s.GetRecord(ctx, artistID, recordID)
	if err != nil || isChecked == (record.IDCheckedAt != nil) {
		return record, err
	}
	record.IDCheckedAt = nil
	if isChecked {
		record.IDCheckedAt = new(s.Clock.Now())
	}
	return record, s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Model(&model.ConsentRecord{}).Where("id = ?", recordID).Update("id_checked_at", record.IDCheckedAt).Error; err != nil {
			return fmt.Errorf("update ID check of consent record %s: %w", recordID, err)
		}
		if record.RequestID == nil {
			return nil
		}
		return realtime.Publish(tx, realtime.RequestUpdated, artistID, *record.RequestID)
	})
}

// CreatePrintLink signs a short-lived link to the printable page of a record.
func (s *Service) CreatePrintLink(ctx context.Context, artistID, recordID uuid.UUID) (link.Signed, error) {
	if _, err := s.GetRecord(ctx, artistID, recordID); err != nil {
		return link.Signed{}, err
	}
	return s.Links.SignPath("/consent-records/"+recordID.String(), s.Clock.Now().Add(printLinkLifetime)), nil
}

// GetPrintableRecord returns the record whose ID is in the path of requestURL, a link from CreatePrintLink.
func (s *Service) GetPrintableRecord(ctx context.Context, requestURL *url.URL, recordID uuid.UUID) (Record, error) {
	if err := s.Links.VerifySignature(requestURL); err != nil {
		return Record{}, err
	}
	return s.loadRecord(ctx, s.DB, recordID)
}

func (s *Service) loadRecord(ctx context.Context, scope *gorm.DB, recordID uuid.UUID) (Record, error) {
	var record Record
	err := scope.WithContext(ctx).Where("id = ?", recordID).Take(&record.ConsentRecord).Error
	if err != nil {
		return Record{}, fmt.Errorf("load consent record %s: %w", recordID, err)
	}
	if record.Artist, err = artist.Load(s.DB.WithContext(ctx), record.ArtistID); err != nil {
		return Record{}, err
	}
	if record.Artist.DeletionRequestedAt != nil {
		return Record{}, apperror.ErrNotFound
	}
	record.FormVersion, err = s.Forms.GetVersion(ctx, record.ArtistID, record.FormVersionID)
	return record, err
}
