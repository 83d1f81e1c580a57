package booking

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/database"
	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
	"needlebook/server/internal/payment"
	"needlebook/server/internal/token"
)

const offerLifetime = 72 * time.Hour

// OfferInput offers one to three starts to the client of a request.
type OfferInput struct {
	// ID is client-generated. Repeating it returns the first offer.
	ID          *uuid.UUID
	Starts      []time.Time
	DurationMin int
	// Kind defaults to a tattoo. An offer for an appointment takes the kind of that appointment.
	Kind model.AppointmentKind
	// AppointmentID is the appointment that a pick moves.
	AppointmentID *uuid.UUID
	Pricing       *payment.Pricing
}

// CreateOffer sends an offer to the client, replacing the open one.
func (s *Service) CreateOffer(ctx context.Context, artistID, requestID uuid.UUID, input OfferInput) (model.SlotOffer, error) {
	offer := s.buildOffer(artistID, requestID, input)
	err := s.mutateRequest(ctx, artistID, requestID, func(tx *gorm.DB, locked *lockedRequest) error {
		isRepeated, err := database.ContainsID(tx.Model(&model.SlotOffer{}).Where("request_id = ?", requestID), input.ID)
		if err != nil || isRepeated {
			return err
		}
		if err := s.prepareRequestForOffer(tx, locked); err != nil {
			return err
		}
		if err := s.checkOffer(tx, locked, &offer); err != nil {
			return err
		}
		if err := s.applyPricing(tx, locked, input.Pricing); err != nil {
			return err
		}
		if err := database.InsertUnique(tx, &offer); err != nil {
			return err
		}
		return s.postOffer(tx, locked, offer)
	})
	if err != nil {
		return model.SlotOffer{}, err
	}
	return database.LoadOwned[model.SlotOffer](s.DB.WithContext(ctx), artistID, offer.ID)
}

// WithdrawOffer closes an open offer. It succeeds without a change on one that is withdrawn or expired.
func (s *Service) WithdrawOffer(ctx context.Context, artistID, offerID uuid.UUID) error {
	unlocked, err := database.LoadOwned[model.SlotOffer](s.DB.WithContext(ctx), artistID, offerID)
	if err != nil {
		return err
	}
	return s.mutateOffer(ctx, unlocked, func(tx *gorm.DB, locked *lockedRequest, offer model.SlotOffer) error {
		if offer.State == model.OfferPicked {
			return apperror.New(apperror.CodeInvalidTransition, "The client has already picked a time from this offer.")
		}
		return s.closeOffer(tx, locked, offer, model.OfferWithdrawn)
	})
}

func (s *Service) buildOffer(artistID, requestID uuid.UUID, input OfferInput) model.SlotOffer {
	starts := make([]time.Time, len(input.Starts))
	for index, startAt := range input.Starts {
		starts[index] = normalizeInstant(startAt)
	}
	slices.SortFunc(starts, time.Time.Compare)
	return model.SlotOffer{
		ID:            database.ResolveID(input.ID),
		ArtistID:      artistID,
		RequestID:     requestID,
		AppointmentID: input.AppointmentID,
		Kind:          cmp.Or(input.Kind, model.AppointmentTattoo),
		State:         model.OfferOpen,
		Starts:        slices.CompactFunc(starts, time.Time.Equal),
		DurationMin:   input.DurationMin,
		Token:         token.Generate(),
		ExpiresAt:     s.Clock.Now().Add(offerLifetime),
	}
}

// prepareRequestForOffer withdraws the open offer and moves an unconfirmed request to slotOffered.
func (s *Service) prepareRequestForOffer(tx *gorm.DB, locked *lockedRequest) error {
	if status := locked.request.Status; status == model.RequestSlotOffered || status == model.RequestConfirmed {
		return withdrawOpenOffer(tx.Where("request_id = ?", locked.request.ID))
	}
	return s.transitionRequest(tx, &locked.request, model.RequestSlotOffered, nil)
}

// checkOffer refuses an offer that the client could not receive or pick. It gives an offer for an
// appointment the kind of that appointment.
func (s *Service) checkOffer(tx *gorm.DB, locked *lockedRequest, offer *model.SlotOffer) error {
	if _, err := s.Clients.ResolveContact(tx, locked.client); err != nil {
		return err
	}
	if err := checkFlashDesignAvailable(tx, locked.request); err != nil {
		return err
	}
	if offer.AppointmentID != nil {
		appointment, err := database.LoadOwned[model.Appointment](tx.Where("request_id = ?", offer.RequestID), offer.ArtistID, *offer.AppointmentID)
		if err != nil {
			return err
		}
		if appointment.Status != model.AppointmentScheduled {
			return errAppointmentClosed
		}
		offer.Kind = appointment.Kind
	}

	freeStarts, err := s.listFreeStarts(tx, locked.artist, *offer)
	if err != nil {
		return err
	}
	for _, startAt := range offer.Starts {
		if err := validateInterval(buildInterval(startAt, offer.DurationMin), "durationMin"); err != nil {
			return err
		}
		if !slices.ContainsFunc(freeStarts, startAt.Equal) {
			return apperror.New(apperror.CodeSlotUnavailable,
				display.NewArtistFormatter(locked.artist).FormatDateTime(startAt)+" is no longer available. Choose another time.")
		}
	}
	return nil
}

// listFreeStarts returns the starts of offer that a pick would get now.
func (s *Service) listFreeStarts(db *gorm.DB, owner model.Artist, offer model.SlotOffer) ([]time.Time, error) {
	var freeStarts []time.Time
	for _, startAt := range offer.Starts {
		err := s.Availability.CheckPick(db, owner, buildInterval(startAt, offer.DurationMin), offer.AppointmentID)
		if apperror.HasCode(err, apperror.CodeSlotUnavailable) {
			continue
		}
		if err != nil {
			return nil, err
		}
		freeStarts = append(freeStarts, startAt)
	}
	return freeStarts, nil
}

// mutateOffer runs mutate with the state that the offer unlocked has under the locks of its request.
func (s *Service) mutateOffer(ctx context.Context, unlocked model.SlotOffer, mutate func(*gorm.DB, *lockedRequest, model.SlotOffer) error) error {
	return s.mutateRequest(ctx, unlocked.ArtistID, unlocked.RequestID, func(tx *gorm.DB, locked *lockedRequest) error {
		offer, err := database.LoadOwned[model.SlotOffer](tx, unlocked.ArtistID, unlocked.ID)
		if err != nil {
			return err
		}
		return mutate(tx, locked, offer)
	})
}

// closeOffer gives an open offer its final state, and returns a request that waited on it to consultation.
func (s *Service) closeOffer(tx *gorm.DB, locked *lockedRequest, offer model.SlotOffer, state model.SlotOfferState) error {
	if offer.State != model.OfferOpen {
		return nil
	}
	if err := tx.Model(&offer).Update("state", state).Error; err != nil {
		return fmt.Errorf("set state of slot offer %s to %s: %w", offer.ID, state, err)
	}
	if locked.request.Status != model.RequestSlotOffered {
		return nil
	}
	return s.transitionRequest(tx, &locked.request, model.RequestConsultation, nil)
}

// withdrawOpenOffer withdraws the open offer that query selects, if any, and leaves its request alone.
func withdrawOpenOffer(query *gorm.DB) error {
	err := query.Model(&model.SlotOffer{}).Where("state = ?", model.OfferOpen).Update("state", model.OfferWithdrawn).Error
	if err != nil {
		return fmt.Errorf("withdraw open slot offer: %w", err)
	}
	return nil
}
