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
	"needlebook/server/internal/availability"
	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
	"needlebook/server/internal/portfolio"
)

// The bounds of the duration and the start of an appointment.
const (
	minDuration = 15 * time.Minute
	maxDuration = 24 * time.Hour
	minYear     = 2000
	maxYear     = 2100
)

// AppointmentInput adds an appointment to a confirmed request.
type AppointmentInput struct {
	// ID is client-generated. Repeating it returns the first appointment.
	ID           *uuid.UUID
	StartAt      time.Time
	DurationMin  int
	Kind         model.AppointmentKind
	NotifyClient bool
}

// appointmentPlan describes an appointment whose interval has been checked under the artist lock.
type appointmentPlan struct {
	id *uuid.UUID
	// kind defaults to a tattoo.
	kind               model.AppointmentKind
	interval           availability.Interval
	notifyClient       bool
	isMessagingEnabled bool
}

// AddAppointment books a further appointment for a confirmed request.
func (s *Service) AddAppointment(ctx context.Context, artistID, requestID uuid.UUID, input AppointmentInput) (AppointmentView, error) {
	appointmentID := database.ResolveID(input.ID)
	err := s.mutateRequest(ctx, artistID, requestID, func(tx *gorm.DB, locked *lockedRequest) error {
		existing, err := loadAppointments(tx, requestID)
		if err != nil || slices.ContainsFunc(existing, func(other model.Appointment) bool { return other.ID == appointmentID }) {
			return err
		}
		if locked.request.Status != model.RequestConfirmed {
			return newTransitionError(locked.request.Status)
		}
		interval, err := s.checkArtistSlot(tx, locked.artist, input.StartAt, input.DurationMin)
		if err != nil {
			return err
		}
		wasMessagingEnabled := slices.ContainsFunc(existing, func(other model.Appointment) bool { return other.IsMessagingEnabled })
		_, err = s.bookAppointment(tx, locked, appointmentPlan{
			id:                 &appointmentID,
			kind:               input.Kind,
			interval:           interval,
			notifyClient:       input.NotifyClient,
			isMessagingEnabled: input.NotifyClient || wasMessagingEnabled,
		})
		return err
	})
	if err != nil {
		return AppointmentView{}, err
	}
	return s.getAppointmentView(ctx, artistID, appointmentID)
}

// bookFirstAppointment completes a confirmation, whether the client picked the time or the artist set it.
func (s *Service) bookFirstAppointment(tx *gorm.DB, locked *lockedRequest, plan appointmentPlan) (model.Appointment, error) {
	if designID := locked.request.FlashDesignID; designID != nil {
		if err := portfolio.TakeFlashDesign(tx, *designID); err != nil {
			return model.Appointment{}, err
		}
	}
	if err := s.Payments.StartDepositTerm(tx, locked.artist, &locked.request); err != nil {
		return model.Appointment{}, err
	}
	return s.bookAppointment(tx, locked, plan)
}

func (s *Service) bookAppointment(tx *gorm.DB, locked *lockedRequest, plan appointmentPlan) (model.Appointment, error) {
	appointment := buildAppointment(locked.artist, locked.request.ID, plan)
	if err := database.InsertUnique(tx, &appointment); err != nil {
		return appointment, err
	}
	if plan.notifyClient {
		if err := s.postConfirmation(tx, locked, appointment); err != nil {
			return appointment, err
		}
	}
	return appointment, s.Automations.SyncSends(tx, locked.request.ID)
}

func buildAppointment(owner model.Artist, requestID uuid.UUID, plan appointmentPlan) model.Appointment {
	return model.Appointment{
		ID:                 database.ResolveID(plan.id),
		ArtistID:           owner.ID,
		RequestID:          requestID,
		Kind:               cmp.Or(plan.kind, model.AppointmentTattoo),
		Status:             model.AppointmentScheduled,
		IsMessagingEnabled: plan.isMessagingEnabled,
		StartAt:            plan.interval.StartAt,
		EndAt:              plan.interval.EndAt,
		Timezone:           owner.Timezone,
		Address:            owner.StudioAddress,
	}
}

// checkArtistSlot returns the interval of a time that the artist sets. It may be past or outside
// the hours, but overlaps no appointment.
func (s *Service) checkArtistSlot(tx *gorm.DB, owner model.Artist, startAt time.Time, durationMin int) (availability.Interval, error) {
	interval := buildInterval(startAt, durationMin)
	if err := validateInterval(interval, "durationMin"); err != nil {
		return interval, err
	}
	return interval, s.Availability.CheckArtistBooking(tx, owner, interval, nil)
}

func buildInterval(startAt time.Time, durationMin int) availability.Interval {
	startAt = normalizeInstant(startAt)
	return availability.Interval{StartAt: startAt, EndAt: startAt.Add(time.Duration(durationMin) * time.Minute)}
}

// normalizeInstant drops the fraction of a second, so that a start equals its RFC 3339 form value.
func normalizeInstant(instant time.Time) time.Time { return instant.UTC().Truncate(time.Second) }

// validateInterval reports a duration that is out of bounds on durationField.
func validateInterval(interval availability.Interval, durationField string) error {
	if year := interval.StartAt.Year(); year < minYear || year > maxYear {
		return apperror.NewFieldError("startAt", fmt.Sprintf("Choose a date and time between %d and %d.", minYear, maxYear))
	}
	if duration := interval.EndAt.Sub(interval.StartAt); duration < minDuration || duration > maxDuration {
		return apperror.NewFieldError(durationField, "An appointment lasts between 15 minutes and 24 hours.")
	}
	return nil
}
