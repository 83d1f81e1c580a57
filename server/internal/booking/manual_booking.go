package booking

import (
	"context"
	"errors"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/artist"
	"needlebook/server/internal/client"
	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
	"needlebook/server/internal/payment"
	"needlebook/server/internal/realtime"
)

// ManualBooking is a confirmed request with one appointment, entered by the artist.
type ManualBooking struct {
	// ID is the client-generated ID of the request.
	ID        *uuid.UUID
	Idea      string
	Placement string
	// StartAt may be in the past.
	StartAt     time.Time
	DurationMin int
	// Kind defaults to a tattoo.
	Kind model.AppointmentKind
	// PlannedAppointmentCount defaults to 1.
	PlannedAppointmentCount int
	Pricing                 *payment.Pricing
	// NotifyClient sends the confirmation and allows the automated messages.
	NotifyClient bool
}

// ClientSelection names the client of a manual booking. Exactly one field is set.
type ClientSelection struct {
	ExistingID *uuid.UUID
	New        *client.Input
}

// CreateManualBooking books an existing or a new client. Repeating input.ID returns the first request.
func (s *Service) CreateManualBooking(ctx context.Context, artistID uuid.UUID, selection ClientSelection, input ManualBooking) (Detail, error) {
	if (selection.ExistingID == nil) == (selection.New == nil) {
		return Detail{}, apperror.NewFieldError("clientId", "Choose a client or add a new one.")
	}
	input.ID = new(database.ResolveID(input.ID))
	err := artist.RunLocked(s.DB.WithContext(ctx), artistID, func(tx *gorm.DB, owner model.Artist) error {
		isRepeated, err := database.ContainsID(tx.Model(&model.BookingRequest{}).Where("artist_id = ?", artistID), input.ID)
		if err != nil || isRepeated {
			return err
		}
		bookedClient, err := s.resolveClient(tx, artistID, selection)
		if err != nil {
			return err
		}
		return s.insertManualBooking(tx, owner, bookedClient, input)
	})
	if err != nil {
		return Detail{}, err
	}
	return s.GetDetail(ctx, artistID, *input.ID)
}

func (s *Service) insertManualBooking(tx *gorm.DB, owner model.Artist, bookedClient model.Client, input ManualBooking) error {
	interval, err := s.checkArtistSlot(tx, owner, input.StartAt, input.DurationMin)
	if err != nil {
		return err
	}
	request := s.buildRequest(*input.ID, owner, model.SourceArtist)
	request.ClientID = bookedClient.ID
	request.Idea = strings.TrimSpace(input.Idea)
	request.Placement = trimToOptional(input.Placement)
	request.PlannedAppointmentCount = max(1, input.PlannedAppointmentCount)
	if err := database.InsertUnique(tx, &request); err != nil {
		return err
	}
	if err := s.transitionRequest(tx, &request, model.RequestConfirmed, nil); err != nil {
		return err
	}

	locked := &lockedRequest{artist: owner, client: bookedClient, request: request}
	if err := s.applyPricing(tx, locked, input.Pricing); err != nil {
		return err
	}
	_, err = s.bookFirstAppointment(tx, locked, appointmentPlan{
		kind:               input.Kind,
		interval:           interval,
		notifyClient:       input.NotifyClient,
		isMessagingEnabled: input.NotifyClient,
	})
	if err != nil {
		return err
	}
	return realtime.Publish(tx, realtime.RequestUpdated, owner.ID, request.ID)
}

func (s *Service) resolveClient(tx *gorm.DB, artistID uuid.UUID, selection ClientSelection) (model.Client, error) {
	if selection.ExistingID != nil {
		return client.Load(tx, artistID, *selection.ExistingID)
	}
	inserted, err := s.Clients.Insert(tx, artistID, *selection.New)
	if refusal, ok := errors.AsType[*apperror.Error](err); ok && len(refusal.Fields) > 0 {
		fields := slices.Clone(refusal.Fields)
		for index := range fields {
			fields[index].Field = "client." + fields[index].Field
		}
		return inserted, apperror.NewValidationError(fields)
	}
	return inserted, err
}
