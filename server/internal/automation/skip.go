package automation

import (
	"errors"
	"time"

	"needlebook/server/internal/client"
	"needlebook/server/internal/model"
)

// findSkipReason returns the first rule that stops the send at now.
func (s snapshot) findSkipReason(now time.Time) (reason model.SkipReason, isSkipped bool) {
	isReminder := s.send.Kind == model.AutomationWeek || s.send.Kind == model.AutomationDay
	hasStarted := s.appointment.Status == model.AppointmentCompleted || !now.Before(s.appointment.StartAt)
	switch {
	case s.appointment.IsNoShow:
		return model.SkipNoShow, true
	case s.appointment.Status == model.AppointmentCancelled || s.thread.Status == model.RequestCancelled:
		return model.SkipAppointmentCancelled, true
	case !s.appointment.IsMessagingEnabled || s.thread.Artist.DeletionRequestedAt != nil:
		return model.SkipMessagingDisabled, true
	case isReminder && hasStarted:
		return model.SkipAppointmentStarted, true
	case !isReminder && s.appointment.Kind == model.AppointmentConsultation:
		return model.SkipConsultation, true
	case s.send.Kind == model.AutomationFollowup && !s.isLastAppointment():
		return model.SkipNotLastAppointment, true
	case !s.automation.Enabled:
		return model.SkipAutomationDisabled, true
	case errors.Is(s.recipient.Refusal, client.ErrOptedOut):
		return model.SkipOptedOut, true
	case s.recipient.Refusal != nil:
		return model.SkipNoContact, true
	default:
		return "", false
	}
}

// isLastAppointment is false while a later tattoo or touch-up is booked, or while a request that
// is not completed has fewer tattoo appointments than the several that are planned.
func (s snapshot) isLastAppointment() bool {
	tattooCount := 0
	for _, other := range s.requestAppointments {
		if other.Status == model.AppointmentCancelled || other.Kind == model.AppointmentConsultation {
			continue
		}
		if other.StartAt.After(s.appointment.StartAt) {
			return false
		}
		if other.Kind == model.AppointmentTattoo {
			tattooCount++
		}
	}
	return s.thread.Status == model.RequestCompleted || max(tattooCount, 1) >= s.thread.PlannedAppointmentCount
}
