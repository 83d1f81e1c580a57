// Package healedphoto collects photos of healed tattoos from clients, with their permission to
// post them and their requests for a touch-up.
package healedphoto

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/chat"
	"needlebook/server/internal/clock"
	"needlebook/server/internal/database"
	"needlebook/server/internal/media"
	"needlebook/server/internal/model"
	"needlebook/server/internal/notification"
	"needlebook/server/internal/portfolio"
	"needlebook/server/internal/realtime"
)

var errPostingNotPermitted = apperror.New(apperror.CodeConflict, "Your client hasn't given permission to post this photo.")

// Service stores and publishes healed photos.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Chats         *chat.Service
	Media         *media.Service
	Notifications *notification.Service
	Portfolio     *portfolio.Service
}

// Photo is a healed photo as the artist sees it.
type Photo struct {
	model.HealedPhoto
	IsInPortfolio bool
}

// ListPhotos returns the healed photos of a request, oldest first.
func (s *Service) ListPhotos(ctx context.Context, artistID, requestID uuid.UUID) ([]Photo, error) {
	db := s.DB.WithContext(ctx)
	if _, err := database.LoadOwned[model.BookingRequest](db, artistID, requestID); err != nil {
		return nil, err
	}
	var photos []Photo
	err := db.Raw(`
		SELECT *, EXISTS (SELECT FROM portfolio_items WHERE image_id = healed_photos.image_id) AS is_in_portfolio
		FROM healed_photos WHERE request_id = ? ORDER BY id`, requestID).Scan(&photos).Error
	if err != nil {
		return nil, fmt.Errorf("list healed photos of request %s: %w", requestID, err)
	}
	return photos, nil
}

// PublishPhoto adds a photo to the portfolio, once, if the client permitted it.
func (s *Service) PublishPhoto(ctx context.Context, artistID, photoID uuid.UUID) (model.PortfolioItem, error) {
	var item model.PortfolioItem
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		photo, err := database.LoadOwned[model.HealedPhoto](tx, artistID, photoID)
		if err != nil {
			return err
		}
		if !photo.IsPostingPermitted {
			return errPostingNotPermitted
		}
		if item, err = s.Portfolio.AddHealedImage(tx, artistID, photo.ImageID); err != nil {
			return err
		}
		return realtime.Publish(tx, realtime.RequestUpdated, artistID, photo.RequestID)
	})
	return item, err
}
