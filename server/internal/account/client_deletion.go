package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/artist"
	"needlebook/server/internal/model"
	"needlebook/server/internal/realtime"
)

var lockForUpdate = clause.Locking{Strength: clause.LockingStrengthUpdate}

// DeleteClient erases a client of an artist with all requests, consent records and files. The
// ledger keeps its amounts. The client is not messaged.
func (s *Service) DeleteClient(ctx context.Context, artistID, clientID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := artist.Lock(tx, artistID); err != nil {
			return err
		}
		var requests []model.BookingRequest
		if err := tx.Clauses(lockForUpdate).Order("id").Find(&requests, "artist_id = ? AND client_id = ?", artistID, clientID).Error; err != nil {
			return fmt.Errorf("lock requests of client %s: %w", clientID, err)
		}
		for _, request := range requests {
			if err := s.deleteRequest(tx, request); err != nil {
				return err
			}
		}
		result := tx.Delete(&model.Client{}, "artist_id = ? AND id = ?", artistID, clientID)
		if result.Error != nil {
			return fmt.Errorf("delete client %s: %w", clientID, result.Error)
		}
		if result.RowsAffected == 0 {
			return apperror.ErrNotFound
		}
		return nil
	})
}

// deleteRequest needs the locks on the artist and on request. Foreign keys cascade to its answers,
// appointments, messages, pending sends and images.
func (s *Service) deleteRequest(tx *gorm.DB, request model.BookingRequest) error {
	if err := s.Bookings.ReleaseRequest(tx, request); err != nil {
		return err
	}
	if err := tx.Delete(&request).Error; err != nil {
		return fmt.Errorf("delete request %s: %w", request.ID, err)
	}
	return realtime.Publish(tx, realtime.RequestUpdated, request.ArtistID, request.ID)
}
