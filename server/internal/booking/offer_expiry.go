package booking

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/model"
	"needlebook/server/internal/notification"
)

// ErrOfferExpired answers a pick on an offer whose lifetime has ended.
var ErrOfferExpired = apperror.New(apperror.CodeOfferExpired, "Offer expired")

// ExpireOffers expires every open offer that is due. One failure does not stop the others.
func (s *Service) ExpireOffers(ctx context.Context) error {
	var offers []model.SlotOffer
	err := s.DB.WithContext(ctx).
		Joins("JOIN artists ON artists.id = slot_offers.artist_id AND artists.deletion_requested_at IS NULL").
		Find(&offers, "state = 'open' AND expires_at <= ?", s.Clock.Now()).Error
	if err != nil {
		return fmt.Errorf("list slot offers due for expiry: %w", err)
	}
	var errs []error
	for _, offer := range offers {
		// An offer that is not found was erased after the query.
		if err := s.expireOffer(ctx, offer); err != nil && !errors.Is(err, gorm.ErrRecordNotFound) {
			errs = append(errs, fmt.Errorf("expire slot offer %s: %w", offer.ID, err))
		}
	}
	return errors.Join(errs...)
}

func (s *Service) expireOffer(ctx context.Context, unlocked model.SlotOffer) error {
	return s.mutateOffer(ctx, unlocked, func(tx *gorm.DB, locked *lockedRequest, offer model.SlotOffer) error {
		if !s.isExpiryDue(offer) {
			return nil
		}
		if err := s.closeOffer(tx, locked, offer, model.OfferExpired); err != nil {
			return err
		}
		return s.Notifications.Notify(tx, notification.Input{
			ArtistID:  offer.ArtistID,
			RequestID: &offer.RequestID,
			Kind:      model.NotificationOfferExpired,
			Title:     "Offer expired",
			Body:      locked.client.Name + " didn't pick a time. You can offer new ones.",
		})
	})
}

func (s *Service) isExpiryDue(offer model.SlotOffer) bool {
	return offer.State == model.OfferOpen && !offer.ExpiresAt.After(s.Clock.Now())
}
