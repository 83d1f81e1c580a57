package api

import (
	"context"

	"needlebook/server/internal/booking"
	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
)

// ListAppointments implements GET /appointments.
func (s *Server) ListAppointments(ctx context.Context, request contract.ListAppointmentsRequestObject) (contract.ListAppointmentsResponseObject, error) {
	views, err := s.Bookings.ListAppointments(ctx, getArtistID(ctx), request.Params.From, request.Params.To)
	if err != nil {
		return nil, err
	}
	return contract.ListAppointments200JSONResponse{Items: mapSlice(views, s.encodeAppointment)}, nil
}

// CreateAppointment implements POST /requests/{id}/appointments.
func (s *Server) CreateAppointment(ctx context.Context, request contract.CreateAppointmentRequestObject) (contract.CreateAppointmentResponseObject, error) {
	body := request.Body
	view, err := s.Bookings.AddAppointment(ctx, getArtistID(ctx), request.ID, booking.AppointmentInput{
		ID:           body.ID,
		StartAt:      body.StartAt,
		DurationMin:  body.DurationMin,
		Kind:         model.AppointmentKind(body.Kind),
		NotifyClient: getOrDefault(body.NotifyClient, true),
	})
	if err != nil {
		return nil, err
	}
	return contract.CreateAppointment201JSONResponse(s.encodeAppointment(view)), nil
}

// RescheduleAppointment implements PATCH /appointments/{id}.
func (s *Server) RescheduleAppointment(ctx context.Context, request contract.RescheduleAppointmentRequestObject) (contract.RescheduleAppointmentResponseObject, error) {
	view, err := s.Bookings.RescheduleAppointment(ctx, getArtistID(ctx), request.ID, booking.RescheduleInput{
		StartAt:      request.Body.StartAt,
		EndAt:        request.Body.EndAt,
		NotifyClient: getOrDefault(request.Body.NotifyClient, true),
	})
	if err != nil {
		return nil, err
	}
	return contract.RescheduleAppointment200JSONResponse(s.encodeAppointment(view)), nil
}

// ChangeAppointmentStatus implements POST /appointments/{id}/status-changes.
func (s *Server) ChangeAppointmentStatus(ctx context.Context, request contract.ChangeAppointmentStatusRequestObject) (contract.ChangeAppointmentStatusResponseObject, error) {
	view, err := s.Bookings.ChangeAppointmentStatus(ctx, getArtistID(ctx), request.ID, booking.AppointmentStatusInput{
		To:       model.AppointmentStatus(request.Body.To),
		IsNoShow: getOrDefault(request.Body.IsNoShow, false),
		Message:  decodeMessageOptions(request.Body.NotifyClient, request.Body.Message),
	})
	if err != nil {
		return nil, err
	}
	return contract.ChangeAppointmentStatus200JSONResponse(s.encodeAppointment(view)), nil
}

func decodeAppointmentKind(kind *contract.AppointmentKind) model.AppointmentKind {
	return model.AppointmentKind(getOrDefault(kind, ""))
}

func (s *Server) encodeAppointment(view booking.AppointmentView) contract.Appointment {
	encodeAction := func(action booking.AppointmentAction) contract.AppointmentAction {
		return contract.AppointmentAction(action)
	}
	return contract.Appointment{
		ID:                      view.ID,
		RequestID:               view.RequestID,
		StartAt:                 view.StartAt,
		EndAt:                   view.EndAt,
		Status:                  contract.AppointmentStatus(view.Status),
		IsNoShow:                view.IsNoShow,
		Kind:                    contract.AppointmentKind(view.Kind),
		Timezone:                view.Timezone.String(),
		Ordinal:                 view.Ordinal,
		PlannedAppointmentCount: view.PlannedAppointmentCount,
		ClientName:              view.Request.ClientName,
		Placement:               view.Request.Placement,
		SizeCm:                  view.Request.SizeCm,
		ThumbnailURL:            s.encodeThumbnailURL(view.Request.CoverImageID),
		DepositState:            contract.DepositState(view.DepositState),
		ConsentState:            contract.ConsentState(view.Consent.State),
		ConsentRecordID:         view.Consent.RecordID,
		AllowedActions:          mapSlice(view.AllowedActions, encodeAction),
	}
}
