package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"needlebook/server/internal/model"
)

// CountBookedClients returns the number of clients with an appointment that has not ended.
func (s *Service) CountBookedClients(ctx context.Context, artistID uuid.UUID) (int, error) {
	var clientCount int64
	err := s.DB.WithContext(ctx).Model(&model.Appointment{}).Scopes(s.matchUpcomingAppointments).
		Joins("JOIN booking_requests ON booking_requests.id = appointments.request_id").
		Where("appointments.artist_id = ?", artistID).
		Distinct("booking_requests.client_id").Count(&clientCount).Error
	if err != nil {
		return 0, fmt.Errorf("count booked clients of artist %s: %w", artistID, err)
	}
	return int(clientCount), nil
}

// RequestDeletion revokes the tokens of a user, closes its sockets, removes its pages and stops
// its sends. EraseDeletedAccounts then erases the data.
func (s *Service) RequestDeletion(ctx context.Context, userID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := s.Auth.DeactivateUser(tx, userID); err != nil {
			return err
		}
		var owner model.Artist
		result := tx.Model(&owner).Clauses(clause.Returning{}).Where("auth_user_id = ?", userID).
			Updates(map[string]any{"deletion_requested_at": s.Clock.Now(), "published": false})
		if result.Error != nil {
			return fmt.Errorf("mark artist of user %s for erasure: %w", userID, result.Error)
		}
		if isOnboarded := result.RowsAffected > 0; !isOnboarded {
			return nil
		}
		if err := s.Artists.ReserveHandle(tx, owner.Handle); err != nil {
			return err
		}
		return s.Deliveries.CancelForArtist(tx, owner.ID)
	})
}

// EraseDeletedAccounts deletes each user who requested it. Foreign keys cascade to every other row,
// and a trigger on images queues their files for erasure.
func (s *Service) EraseDeletedAccounts(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	var userIDs []uuid.UUID
	if err := db.Model(&model.User{}).Where("deletion_requested_at IS NOT NULL").Pluck("id", &userIDs).Error; err != nil {
		return fmt.Errorf("list users to erase: %w", err)
	}
	var errs []error
	for _, userID := range userIDs {
		if err := db.Delete(&model.User{}, "id = ?", userID).Error; err != nil {
			errs = append(errs, fmt.Errorf("erase user %s: %w", userID, err))
		}
	}
	return errors.Join(errs...)
}

func (s *Service) matchUpcomingAppointments(db *gorm.DB) *gorm.DB {
	// The status is a literal so that a prepared statement can use the partial index.
	return db.Where("appointments.status = 'scheduled' AND appointments.end_at > ?", s.Clock.Now())
}
