package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/artist"
	"needlebook/server/internal/database"
	"needlebook/server/internal/importer"
	"needlebook/server/internal/model"
	"needlebook/server/internal/realtime"
)

// DeleteClient erases a client of an artist with all requests, consent records and files. The
// ledger keeps its amounts. The client is not messaged.
func (s *Service) DeleteClient(ctx context.Context, artistID, clientID uuid.UUID) error {
	return artist.RunLocked(s.DB.WithContext(ctx), artistID, func(tx *gorm.DB, _ model.Artist) error {
		var requests []model.BookingRequest
		if err := tx.Clauses(database.ForUpdate).Order("id").Find(&requests, "artist_id = ? AND client_id = ?", artistID, clientID).Error; err != nil {
			return fmt.Errorf("lock requests of client %s: %w", clientID, err)
		}
		for _, request := range requests {
			if err := s.deleteRequest(tx, request); err != nil {
				return err
			}
		}
		if err := database.DeleteOwned[model.Client](tx, artistID, clientID); err != nil {
			return err
		}
		return importer.EraseFiles(tx, artistID)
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
