package booking

import (
	"slices"
	"time"

	"needlebook/server/internal/model"
)

// RequestAction is something that the artist can do with a request.
type RequestAction string

// The values of RequestAction.
const (
	ActionMoveToConsultation RequestAction = "moveToConsultation"
	ActionOfferSlot          RequestAction = "offerSlot"
	ActionWithdrawOffer      RequestAction = "withdrawOffer"
	ActionConfirm            RequestAction = "confirm"
	ActionDecline            RequestAction = "decline"
	ActionComplete           RequestAction = "complete"
	ActionCancel             RequestAction = "cancel"
	ActionAddAppointment     RequestAction = "addAppointment"
	ActionSendMessage        RequestAction = "sendMessage"
)

// AppointmentAction is something that the artist can do with one appointment.
type AppointmentAction string

// The values of AppointmentAction.
const (
	AppointmentActionReschedule AppointmentAction = "reschedule"
	AppointmentActionOfferSlot  AppointmentAction = "offerSlot"
	AppointmentActionComplete   AppointmentAction = "complete"
	AppointmentActionCancel     AppointmentAction = "cancel"
	AppointmentActionMarkNoShow AppointmentAction = "markNoShow"
)

var actionsByStatus = map[model.RequestStatus][]RequestAction{
	model.RequestNew:          {ActionMoveToConsultation, ActionOfferSlot, ActionConfirm, ActionDecline},
	model.RequestConsultation: {ActionOfferSlot, ActionConfirm, ActionDecline},
	model.RequestSlotOffered:  {ActionOfferSlot, ActionConfirm, ActionDecline},
	model.RequestConfirmed:    {ActionOfferSlot, ActionAddAppointment, ActionComplete, ActionCancel},
}

func listRequestActions(status model.RequestStatus, hasOpenOffer, isClientReachable bool) []RequestAction {
	actions := slices.Clone(actionsByStatus[status])
	if hasOpenOffer {
		actions = append(actions, ActionWithdrawOffer)
	}
	if !isClientReachable {
		return slices.DeleteFunc(actions, func(action RequestAction) bool { return action == ActionOfferSlot })
	}
	return append(actions, ActionSendMessage)
}

func listAppointmentActions(appointment model.Appointment, isClientReachable bool, now time.Time) []AppointmentAction {
	if appointment.Status != model.AppointmentScheduled {
		return nil
	}
	actions := []AppointmentAction{AppointmentActionReschedule}
	if isClientReachable {
		actions = append(actions, AppointmentActionOfferSlot)
	}
	actions = append(actions, AppointmentActionComplete, AppointmentActionCancel)
	if hasStarted(appointment, now) {
		actions = append(actions, AppointmentActionMarkNoShow)
	}
	return actions
}

func hasStarted(appointment model.Appointment, now time.Time) bool {
	return !appointment.StartAt.After(now)
}
