package booking

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/artist"
	"needlebook/server/internal/client"
	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
)

// OfferView is the content of the slot pick page.
type OfferView struct {
	Artist  model.Artist
	Client  model.Client
	Request model.BookingRequest
	Offer   model.SlotOffer
	// FreeStarts are the starts of an open offer that can still be picked.
	FreeStarts []time.Time
	// Appointment is the result of the pick, in its current state. It is nil before a pick.
	Appointment *model.Appointment
}

// ClientView is the booking content of the private client page.
type ClientView struct {
	Artist  model.Artist
	Client  model.Client
	Request model.BookingRequest
	// Appointments are in every status, earliest first.
	Appointments []model.Appointment
	OpenOffer    *model.SlotOffer
}

// GetOfferByToken returns an offer in any state, after expiring it if that is due.
func (s *Service) GetOfferByToken(ctx context.Context, offerToken string) (OfferView, error) {
	offer, err := s.resolveOfferToken(ctx, offerToken)
	if err != nil {
		return OfferView{}, err
	}
	db := s.DB.WithContext(ctx)
	view := OfferView{Offer: offer}
	if err := db.Take(&view.Request, "id = ?", offer.RequestID).Error; err != nil {
		return OfferView{}, fmt.Errorf("load request %s: %w", offer.RequestID, err)
	}
	if view.Artist, view.Client, err = loadParticipants(db, view.Request); err != nil {
		return OfferView{}, err
	}
	if offer.PickedAppointmentID != nil {
		appointment, err := database.LoadOwned[model.Appointment](db, offer.ArtistID, *offer.PickedAppointmentID)
		view.Appointment = &appointment
		return view, err
	}
	if offer.State == model.OfferOpen {
		view.FreeStarts, err = s.listFreeStarts(db, view.Artist, offer)
	}
	return view, err
}

// GetClientView returns the request that pageToken opens.
func (s *Service) GetClientView(ctx context.Context, pageToken string) (ClientView, error) {
	db := s.DB.WithContext(ctx)
	var view ClientView
	err := db.Take(&view.Request, "page_token = ?", pageToken).Error
	if err != nil {
		return ClientView{}, fmt.Errorf("load request by page token: %w", err)
	}
	if view.Artist, view.Client, err = loadParticipants(db, view.Request); err != nil {
		return ClientView{}, err
	}
	if view.Appointments, err = loadAppointments(db, view.Request.ID); err != nil {
		return ClientView{}, err
	}
	offers, err := s.loadOfferHistory(db, view.Request.ID)
	view.OpenOffer = offers.openOffer
	return view, err
}

// loadParticipants returns the artist and the client of request. An artist who asked for deletion is not found.
func loadParticipants(db *gorm.DB, request model.BookingRequest) (model.Artist, model.Client, error) {
	owner, err := artist.Load(db, request.ArtistID)
	if err != nil {
		return model.Artist{}, model.Client{}, err
	}
	if owner.DeletionRequestedAt != nil {
		return model.Artist{}, model.Client{}, apperror.ErrNotFound
	}
	requester, err := client.Load(db, request.ArtistID, request.ClientID)
	return owner, requester, err
}
