package importer

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/artist"
	"needlebook/server/internal/booking"
	"needlebook/server/internal/model"
	"needlebook/server/internal/realtime"
)

// batchSize keeps a statement under the 65,535 parameters that PostgreSQL accepts.
const batchSize = 1000

// CommitFile stores the valid rows of a file in one transaction. It sends no message.
func (s *Service) CommitFile(ctx context.Context, artistID, fileID uuid.UUID, options Options) (Report, error) {
	data, err := s.loadTable(ctx, artistID, fileID)
	if err != nil {
		return Report{}, err
	}
	var report Report
	err = artist.RunLocked(s.DB.WithContext(ctx), artistID, func(tx *gorm.DB, owner model.Artist) error {
		// The plan rewrites the clients that gain details, so none may change or leave meanwhile.
		if err := tx.Exec("SELECT FROM clients WHERE artist_id = ? FOR NO KEY UPDATE", artistID).Error; err != nil {
			return fmt.Errorf("lock clients of artist %s: %w", artistID, err)
		}
		planned, err := buildPlan(tx, owner, s.Clock.Now(), data, options)
		if err != nil {
			return err
		}
		report = planned.report
		if err := checkOptionsComplete(report); err != nil {
			return err
		}
		if err := saveClients(tx, slices.Collect(maps.Values(planned.clients.unsavedByID))); err != nil {
			return err
		}
		for batch := range slices.Chunk(planned.newBookings, batchSize) {
			if err := s.saveBookings(tx, owner, batch, options.SendReminders); err != nil {
				return err
			}
		}
		return nil
	})
	return report, err
}

func checkOptionsComplete(report Report) error {
	if report.AmbiguousDate != nil {
		return apperror.NewFieldError("dateOrder", fmt.Sprintf("Say whether %s has the day or the month first.", quoteCell(*report.AmbiguousDate)))
	}
	if report.NationalPhoneNumber != nil {
		return apperror.NewFieldError("callingCode", fmt.Sprintf("Give the country code for numbers such as %s.", quoteCell(*report.NationalPhoneNumber)))
	}
	return nil
}

func saveClients(tx *gorm.DB, clients []*model.Client) error {
	for batch := range slices.Chunk(clients, batchSize) {
		err := tx.Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "id"}},
			DoUpdates: clause.AssignmentColumns([]string{"email", "whatsapp_number", "preferred_channel", "notes", "allergies"}),
		}).Create(batch).Error
		if err != nil {
			return fmt.Errorf("save %d imported clients: %w", len(batch), err)
		}
	}
	return nil
}

func (s *Service) saveBookings(tx *gorm.DB, owner model.Artist, batch []booking.ImportedBooking, sendReminders bool) error {
	if err := s.Bookings.InsertImportedBookings(tx, owner, batch, sendReminders); err != nil {
		return err
	}
	origins := make([]model.ImportOrigin, len(batch))
	for index, imported := range batch {
		origins[index] = model.ImportOrigin{RequestID: imported.RequestID, StartAt: imported.StartAt}
	}
	if err := tx.Create(&origins).Error; err != nil {
		return fmt.Errorf("save origins of %d imported bookings: %w", len(batch), err)
	}
	// One event makes the other devices of the artist refetch. One for each row would overflow their sockets.
	return realtime.Publish(tx, realtime.RequestUpdated, owner.ID, batch[0].RequestID)
}
