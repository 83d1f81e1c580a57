package booking

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/availability"
	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
)

var (
	errAppointmentClosed = apperror.New(apperror.CodeInvalidTransition, "This appointment has already been completed or cancelled.")
	errNoShowBeforeStart = apperror.New(apperror.CodeInvalidTransition, "You can mark a no-show once the appointment has started.")
)

// RescheduleInput moves an appointment to [StartAt, EndAt).
type RescheduleInput struct {
	StartAt      time.Time
	EndAt        time.Time
	NotifyClient bool
}

// AppointmentStatusInput completes or cancels one appointment.
type AppointmentStatusInput struct {
	To model.AppointmentStatus
	// IsNoShow qualifies a cancellation, and suppresses its message.
	IsNoShow bool
	Message  MessageOptions
}

// RescheduleAppointment moves a scheduled appointment. Repeating its current times changes nothing.
func (s *Service) RescheduleAppointment(ctx context.Context, artistID, appointmentID uuid.UUID, input RescheduleInput) (AppointmentView, error) {
	interval := availability.Interval{StartAt: normalizeInstant(input.StartAt), EndAt: normalizeInstant(input.EndAt)}
	return s.mutateAppointment(ctx, artistID, appointmentID, func(tx *gorm.DB, locked *lockedRequest, appointment *model.Appointment) error {
		if err := validateInterval(interval, "endAt"); err != nil {
			return err
		}
		if appointment.Status != model.AppointmentScheduled {
			return errAppointmentClosed
		}
		if appointment.StartAt.Equal(interval.StartAt) && appointment.EndAt.Equal(interval.EndAt) {
			return nil
		}
		if err := s.Availability.CheckArtistBooking(tx, locked.artist, interval, &appointmentID); err != nil {
			return err
		}
		if err := withdrawOpenOffer(tx.Where("appointment_id = ?", appointmentID)); err != nil {
			return err
		}
		return s.moveAppointment(tx, locked, appointment, interval, input.NotifyClient)
	})
}

// ChangeAppointmentStatus completes or cancels one appointment. Its request stays confirmed, even
// after the last one, so that it can take a touch-up or a new date.
func (s *Service) ChangeAppointmentStatus(ctx context.Context, artistID, appointmentID uuid.UUID, input AppointmentStatusInput) (AppointmentView, error) {
	if input.IsNoShow && input.To != model.AppointmentCancelled {
		return AppointmentView{}, apperror.NewFieldError("isNoShow", "Only a cancelled appointment can be a no-show.")
	}
	if err := input.Message.validateTemplate("message"); err != nil {
		return AppointmentView{}, err
	}
	return s.mutateAppointment(ctx, artistID, appointmentID, func(tx *gorm.DB, locked *lockedRequest, appointment *model.Appointment) error {
		switch {
		case appointment.Status == input.To && appointment.IsNoShow == input.IsNoShow:
			return nil
		case appointment.Status != model.AppointmentScheduled:
			return errAppointmentClosed
		case input.IsNoShow && !hasStarted(*appointment, s.Clock.Now()):
			return errNoShowBeforeStart
		}
		if err := s.closeAppointment(tx, locked, appointment, input); err != nil {
			return err
		}
		return s.Automations.SyncSends(tx, appointment.RequestID)
	})
}

// mutateAppointment runs mutate under the locks of the request of an appointment, and returns the result.
func (s *Service) mutateAppointment(
	ctx context.Context, artistID, appointmentID uuid.UUID, mutate func(*gorm.DB, *lockedRequest, *model.Appointment) error,
) (AppointmentView, error) {
	unlocked, err := database.LoadOwned[model.Appointment](s.DB.WithContext(ctx), artistID, appointmentID)
	if err != nil {
		return AppointmentView{}, err
	}
	err = s.mutateRequest(ctx, artistID, unlocked.RequestID, func(tx *gorm.DB, locked *lockedRequest) error {
		appointment, err := database.LoadOwned[model.Appointment](tx, artistID, appointmentID)
		if err != nil {
			return err
		}
		return mutate(tx, locked, &appointment)
	})
	if err != nil {
		return AppointmentView{}, err
	}
	return s.getAppointmentView(ctx, artistID, appointmentID)
}

// moveAppointment gives appointment a checked interval, in the current zone and studio of the artist.
func (s *Service) moveAppointment(
	tx *gorm.DB, locked *lockedRequest, appointment *model.Appointment, interval availability.Interval, notifyClient bool,
) error {
	appointment.StartAt, appointment.EndAt = interval.StartAt, interval.EndAt
	appointment.Timezone, appointment.Address = locked.artist.Timezone, locked.artist.StudioAddress
	appointment.Revision++
	if err := updateAppointment(tx, appointment); err != nil {
		return err
	}
	var body string
	if notifyClient {
		body = formatReschedule(locked, *appointment)
	}
	if err := s.postAppointmentUpdate(tx, locked, *appointment, body); err != nil {
		return err
	}
	return s.Automations.SyncSends(tx, appointment.RequestID)
}

// closeAppointment ends a scheduled appointment. The caller synchronises the scheduled sends.
func (s *Service) closeAppointment(tx *gorm.DB, locked *lockedRequest, appointment *model.Appointment, input AppointmentStatusInput) error {
	appointment.Status, appointment.IsNoShow = input.To, input.IsNoShow
	if input.To == model.AppointmentCancelled {
		appointment.Revision++
	}
	if err := updateAppointment(tx, appointment); err != nil {
		return err
	}
	if err := withdrawOpenOffer(tx.Where("appointment_id = ?", appointment.ID)); err != nil {
		return err
	}
	var body string
	if input.To == model.AppointmentCancelled && !input.IsNoShow {
		body = input.Message.renderBody(defaultTemplates.AppointmentCancellation, locked, appointment)
	}
	return s.postAppointmentUpdate(tx, locked, *appointment, body)
}

func updateAppointment(tx *gorm.DB, appointment *model.Appointment) error {
	err := tx.Select("status", "is_no_show", "start_at", "end_at", "timezone", "address", "revision").Updates(appointment).Error
	if err != nil {
		return fmt.Errorf("update appointment %s: %w", appointment.ID, err)
	}
	return nil
}
