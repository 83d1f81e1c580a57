package booking

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/availability"
	"needlebook/server/internal/chat"
	"needlebook/server/internal/database"
	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
	"needlebook/server/internal/notification"
)

const rejectionText = "None of these times work for me."

var (
	errOfferWithdrawn = apperror.New(apperror.CodeOfferExpired, "This offer is no longer open.")
	errOfferPicked    = apperror.New(apperror.CodeConflict, "You have already picked a time from this offer.")
)

// ErrStartNotOffered answers a pick of any other time than those of the offer.
var ErrStartNotOffered = apperror.NewFieldError("startAt", "Choose one of the offered times.")

// PickSlot books startAt for the client who holds offerToken. Repeating a successful pick succeeds.
func (s *Service) PickSlot(ctx context.Context, offerToken string, startAt time.Time) error {
	return s.respondToOffer(ctx, offerToken, func(tx *gorm.DB, locked *lockedRequest, offer model.SlotOffer) error {
		switch {
		case offer.State == model.OfferPicked && offer.ChosenStart.Equal(startAt):
			return nil
		case offer.State == model.OfferPicked:
			return errOfferPicked
		case offer.State == model.OfferWithdrawn:
			return errOfferWithdrawn
		case offer.State == model.OfferExpired:
			return ErrOfferExpired
		case !slices.ContainsFunc(offer.Starts, startAt.Equal):
			return ErrStartNotOffered
		}
		appointment, err := s.bookOfferedSlot(tx, locked, offer, buildInterval(startAt, offer.DurationMin))
		if err != nil {
			return err
		}
		err = tx.Model(&offer).Updates(map[string]any{
			"state":                 model.OfferPicked,
			"chosen_start":          startAt,
			"picked_appointment_id": appointment.ID,
		}).Error
		if err != nil {
			return fmt.Errorf("record pick of slot offer %s: %w", offer.ID, err)
		}
		return s.Notifications.Notify(tx, notification.Input{
			ArtistID:  offer.ArtistID,
			RequestID: &offer.RequestID,
			Kind:      model.NotificationSlotPicked,
			Title:     locked.client.Name + " picked a slot",
			Body:      display.NewArtistFormatter(locked.artist).FormatDateTime(startAt),
		})
	})
}

// RejectOffer withdraws an offer for its client and posts note to the thread, once for each offer.
// The note is also kept when the offer closed while the client was writing it.
func (s *Service) RejectOffer(ctx context.Context, offerToken, note string) error {
	note = strings.TrimSpace(note)
	if err := chat.ValidateNote(note); err != nil {
		return err
	}
	return s.respondToOffer(ctx, offerToken, func(tx *gorm.DB, locked *lockedRequest, offer model.SlotOffer) error {
		if offer.State == model.OfferPicked {
			return errOfferPicked
		}
		if err := s.closeOffer(tx, locked, offer, model.OfferWithdrawn); err != nil {
			return err
		}
		return s.Chats.Receive(tx, chat.Incoming{
			ID:      new(uuid.NewSHA1(offer.ID, []byte("rejection"))),
			Request: locked.request,
			Body:    joinParagraphs(rejectionText, note),
		})
	})
}

// respondToOffer runs respond under the locks of the request that offerToken belongs to.
func (s *Service) respondToOffer(ctx context.Context, offerToken string, respond func(*gorm.DB, *lockedRequest, model.SlotOffer) error) error {
	unlocked, err := s.resolveOfferToken(ctx, offerToken)
	if err != nil {
		return err
	}
	return s.mutateOffer(ctx, unlocked, func(tx *gorm.DB, locked *lockedRequest, offer model.SlotOffer) error {
		if locked.artist.DeletionRequestedAt != nil {
			return apperror.ErrNotFound
		}
		return respond(tx, locked, offer)
	})
}

// resolveOfferToken returns the offer of offerToken, after expiring it if that is due.
func (s *Service) resolveOfferToken(ctx context.Context, offerToken string) (model.SlotOffer, error) {
	db := s.DB.WithContext(ctx)
	var offer model.SlotOffer
	if err := db.Take(&offer, "token = ?", offerToken).Error; err != nil {
		return offer, fmt.Errorf("load slot offer by token: %w", err)
	}
	if !s.isExpiryDue(offer) {
		return offer, nil
	}
	if err := s.expireOffer(ctx, offer); err != nil {
		return offer, err
	}
	return database.LoadOwned[model.SlotOffer](db, offer.ArtistID, offer.ID)
}

// bookOfferedSlot moves the appointment of offer, adds one to a confirmed request, or confirms the request.
func (s *Service) bookOfferedSlot(tx *gorm.DB, locked *lockedRequest, offer model.SlotOffer, interval availability.Interval) (model.Appointment, error) {
	if err := s.Availability.CheckPick(tx, locked.artist, interval, offer.AppointmentID); err != nil {
		return model.Appointment{}, err
	}
	if offer.AppointmentID != nil {
		appointment, err := database.LoadOwned[model.Appointment](tx, offer.ArtistID, *offer.AppointmentID)
		if err != nil {
			return appointment, err
		}
		err = s.moveAppointment(tx, locked, &appointment, interval, true)
		return appointment, err
	}
	plan := appointmentPlan{kind: offer.Kind, interval: interval, notifyClient: true, isMessagingEnabled: true}
	if locked.request.Status == model.RequestConfirmed {
		return s.bookAppointment(tx, locked, plan)
	}
	if err := s.transitionRequest(tx, &locked.request, model.RequestConfirmed, nil); err != nil {
		return model.Appointment{}, err
	}
	return s.bookFirstAppointment(tx, locked, plan)
}
