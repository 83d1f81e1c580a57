package booking

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/artist"
	"needlebook/server/internal/client"
	"needlebook/server/internal/model"
	"needlebook/server/internal/realtime"
)

// errIDInUse answers a client-generated ID that belongs to a row of another request or artist.
var errIDInUse = apperror.New(apperror.CodeConflict, "That couldn't be saved. Please close this screen and try again.")

// lockedRequest is a request whose row, and the row of its artist, the transaction has locked.
type lockedRequest struct {
	artist  model.Artist
	client  model.Client
	request model.BookingRequest
}

// runWithArtistLock runs work in a transaction that serialises the calendar and status writes of artistID.
func (s *Service) runWithArtistLock(ctx context.Context, artistID uuid.UUID, work func(*gorm.DB, model.Artist) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		owner, err := artist.Lock(tx, artistID)
		if err != nil {
			return err
		}
		return work(tx, owner)
	})
}

// mutateRequest runs mutate under the artist and request locks, and publishes the change.
func (s *Service) mutateRequest(ctx context.Context, artistID, requestID uuid.UUID, mutate func(*gorm.DB, *lockedRequest) error) error {
	return s.runWithArtistLock(ctx, artistID, func(tx *gorm.DB, owner model.Artist) error {
		locked, err := lockRequest(tx, owner, requestID)
		if err != nil {
			return err
		}
		if err := mutate(tx, locked); err != nil {
			return err
		}
		return s.saveRequest(tx, locked.request)
	})
}

func lockRequest(tx *gorm.DB, owner model.Artist, requestID uuid.UUID) (*lockedRequest, error) {
	locked := &lockedRequest{artist: owner}
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
		Take(&locked.request, "id = ? AND artist_id = ?", requestID, owner.ID).Error
	if err != nil {
		return nil, fmt.Errorf("lock request %s: %w", requestID, err)
	}
	locked.client, err = client.Load(tx, owner.ID, locked.request.ClientID)
	return locked, err
}

// saveRequest stores DeclineReason and IsShortlisted, advances UpdatedAt and publishes the request.
func (s *Service) saveRequest(tx *gorm.DB, request model.BookingRequest) error {
	err := tx.Model(&request).Updates(map[string]any{
		"decline_reason": request.DeclineReason,
		"is_shortlisted": request.IsShortlisted,
		"updated_at":     s.Clock.Now(),
	}).Error
	if err != nil {
		return fmt.Errorf("update request %s: %w", request.ID, err)
	}
	return realtime.Publish(tx, realtime.RequestUpdated, request.ArtistID, request.ID)
}

// insertWithUniqueID inserts row, or returns errIDInUse when its ID exists.
func insertWithUniqueID[Row any](tx *gorm.DB, row *Row) error {
	result := tx.Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoNothing: true}).Create(row)
	if result.Error != nil {
		return fmt.Errorf("insert %T: %w", row, result.Error)
	}
	if result.RowsAffected == 0 {
		return errIDInUse
	}
	return nil
}

// containsID reports whether query selects a row with the client-generated id, which may be nil.
func containsID(query *gorm.DB, id *uuid.UUID) (bool, error) {
	if id == nil {
		return false, nil
	}
	var rowCount int64
	if err := query.Where("id = ?", *id).Count(&rowCount).Error; err != nil {
		return false, fmt.Errorf("look up client-generated ID %s: %w", *id, err)
	}
	return rowCount > 0, nil
}
