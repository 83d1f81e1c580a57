package booking

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
	"needlebook/server/internal/payment"
)

// StatusChangeInput moves a request to the status To.
type StatusChangeInput struct {
	// ID is client-generated. Repeating it changes nothing.
	ID *uuid.UUID
	To model.RequestStatus
	// DeclineReason is never shown to the client.
	DeclineReason string
	// StartAt, DurationMin, Kind and Pricing apply to a confirmation.
	StartAt     time.Time
	DurationMin int
	Kind        model.AppointmentKind
	Pricing     *payment.Pricing
	Message     MessageOptions
}

// ChangeStatus applies a status action of the artist, with its effects on offers, appointments and the client.
func (s *Service) ChangeStatus(ctx context.Context, artistID, requestID uuid.UUID, input StatusChangeInput) (Detail, error) {
	if err := input.Message.validateTemplate("message"); err != nil {
		return Detail{}, err
	}
	err := s.mutateRequest(ctx, artistID, requestID, func(tx *gorm.DB, locked *lockedRequest) error {
		isRepeated, err := database.ContainsID(tx.Model(&model.StatusChange{}).Where("request_id = ?", requestID), input.ID)
		if err != nil || isRepeated {
			return err
		}
		return s.applyStatusChange(tx, locked, input)
	})
	if err != nil {
		return Detail{}, err
	}
	return s.GetDetail(ctx, artistID, requestID)
}

func (s *Service) applyStatusChange(tx *gorm.DB, locked *lockedRequest, input StatusChangeInput) error {
	if input.To == model.RequestSlotOffered {
		return apperror.New(apperror.CodeInvalidTransition, "Use Offer slot to choose the times to send.")
	}
	if err := s.enterStatus(tx, locked, input.To, input.ID); err != nil {
		return err
	}
	switch input.To {
	case model.RequestConfirmed:
		return s.confirmManually(tx, locked, input)
	case model.RequestDeclined:
		locked.request.DeclineReason = trimToOptional(input.DeclineReason)
		_, err := s.postDecline(tx, locked, input.Message)
		return err
	case model.RequestCompleted:
		return s.finishAppointments(tx, locked, input.Message.NotifyClient)
	case model.RequestCancelled:
		if err := releaseFlashDesign(tx, locked.request); err != nil {
			return err
		}
		return s.cancelAppointments(tx, locked, input.Message)
	default:
		return nil
	}
}

// enterStatus transitions the request, and ends the open offer and the deposit reminders that
// belonged to its previous status.
func (s *Service) enterStatus(tx *gorm.DB, locked *lockedRequest, to model.RequestStatus, changeID *uuid.UUID) error {
	wasConfirmed := locked.request.Status == model.RequestConfirmed
	if err := s.transitionRequest(tx, &locked.request, to, changeID); err != nil {
		return err
	}
	if wasConfirmed {
		if err := payment.SupersedeReminders(tx, locked.request.ID); err != nil {
			return err
		}
	}
	return withdrawOpenOffer(tx.Where("request_id = ?", locked.request.ID))
}

func (s *Service) confirmManually(tx *gorm.DB, locked *lockedRequest, input StatusChangeInput) error {
	interval, err := s.checkArtistSlot(tx, locked.artist, input.StartAt, input.DurationMin)
	if err != nil {
		return err
	}
	if err := s.applyPricing(tx, locked, input.Pricing); err != nil {
		return err
	}
	_, err = s.bookFirstAppointment(tx, locked, appointmentPlan{
		kind:               input.Kind,
		interval:           interval,
		notifyClient:       input.Message.NotifyClient,
		isMessagingEnabled: true,
	})
	return err
}

// finishAppointments closes the scheduled appointments of a completed request. One that has not
// started is cancelled, unless the work can only have happened at that appointment.
func (s *Service) finishAppointments(tx *gorm.DB, locked *lockedRequest, notifyClient bool) error {
	appointments, err := loadAppointments(tx, locked.request.ID)
	if err != nil {
		return err
	}
	for index := range appointments {
		appointment := &appointments[index]
		if appointment.Status != model.AppointmentScheduled {
			continue
		}
		closure := AppointmentStatusInput{To: model.AppointmentCompleted}
		if !hasStarted(*appointment, s.Clock.Now()) && slices.ContainsFunc(appointments, isCompletedWork) {
			closure = AppointmentStatusInput{To: model.AppointmentCancelled, Message: MessageOptions{NotifyClient: notifyClient}}
		}
		if err := s.closeAppointment(tx, locked, appointment, closure); err != nil {
			return err
		}
	}
	return s.Automations.SyncSends(tx, locked.request.ID)
}

func isCompletedWork(appointment model.Appointment) bool {
	return appointment.Status == model.AppointmentCompleted && appointment.Kind != model.AppointmentConsultation
}

// cancelAppointments cancels the scheduled appointments of a cancelled request and tells the client.
func (s *Service) cancelAppointments(tx *gorm.DB, locked *lockedRequest, message MessageOptions) error {
	appointments, err := loadAppointments(tx.Where("status = ?", model.AppointmentScheduled), locked.request.ID)
	if err != nil {
		return err
	}
	for index := range appointments {
		err := s.closeAppointment(tx, locked, &appointments[index], AppointmentStatusInput{To: model.AppointmentCancelled})
		if err != nil {
			return err
		}
	}
	if err := s.Automations.SyncSends(tx, locked.request.ID); err != nil {
		return err
	}
	return s.postRequestCancellation(tx, locked, appointments, message)
}

func (s *Service) applyPricing(tx *gorm.DB, locked *lockedRequest, pricing *payment.Pricing) error {
	if pricing == nil {
		return nil
	}
	return s.Payments.ApplyPricing(tx, locked.artist, &locked.request, *pricing)
}
