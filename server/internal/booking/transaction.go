package booking

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/artist"
	"needlebook/server/internal/client"
	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
	"needlebook/server/internal/realtime"
)

// lockedRequest is a request whose row, and the row of its artist, the transaction has locked.
type lockedRequest struct {
	artist  model.Artist
	client  model.Client
	request model.BookingRequest
}

// mutateRequest runs mutate under the artist and request locks, and publishes the change.
func (s *Service) mutateRequest(ctx context.Context, artistID, requestID uuid.UUID, mutate func(*gorm.DB, *lockedRequest) error) error {
	return artist.RunLocked(s.DB.WithContext(ctx), artistID, func(tx *gorm.DB, owner model.Artist) error {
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
	request, err := database.LockOwned[model.BookingRequest](tx, owner.ID, requestID)
	if err != nil {
		return nil, err
	}
	requester, err := client.Load(tx, owner.ID, request.ClientID)
	return &lockedRequest{artist: owner, client: requester, request: request}, err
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
