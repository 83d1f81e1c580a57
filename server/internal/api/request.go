package api

import (
	"context"
	"time"

	"needlebook/server/internal/booking"
	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
)

// ListRequests implements GET /requests.
func (s *Server) ListRequests(ctx context.Context, request contract.ListRequestsRequestObject) (contract.ListRequestsResponseObject, error) {
	params := request.Params
	page, err := s.Bookings.ListRequests(ctx, getArtistID(ctx), decodeRequestFilter(params),
		booking.Sort(getOrDefault(params.Sort, "")), decodePageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListRequests200JSONResponse{
		Items:      mapSlice(page.Items, s.encodeRequestSummary),
		NextCursor: encodeCursor(page.NextCursor),
	}, nil
}

// GetRequestCounts implements GET /request-counts.
func (s *Server) GetRequestCounts(ctx context.Context, _ contract.GetRequestCountsRequestObject) (contract.GetRequestCountsResponseObject, error) {
	counts, err := s.Bookings.CountRequests(ctx, getArtistID(ctx))
	if err != nil {
		return nil, err
	}
	return contract.GetRequestCounts200JSONResponse{
		New:             counts.ByStatus[model.RequestNew],
		Consultation:    counts.ByStatus[model.RequestConsultation],
		SlotOffered:     counts.ByStatus[model.RequestSlotOffered],
		Confirmed:       counts.ByStatus[model.RequestConfirmed],
		Completed:       counts.ByStatus[model.RequestCompleted],
		Declined:        counts.ByStatus[model.RequestDeclined],
		Cancelled:       counts.ByStatus[model.RequestCancelled],
		UnreadChatCount: counts.UnreadChatCount,
	}, nil
}

// GetRequest implements GET /requests/{id}.
func (s *Server) GetRequest(ctx context.Context, request contract.GetRequestRequestObject) (contract.GetRequestResponseObject, error) {
	detail, err := s.Bookings.GetDetail(ctx, getArtistID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.GetRequest200JSONResponse(s.encodeRequest(detail)), nil
}

// UpdateRequest implements PATCH /requests/{id}.
func (s *Server) UpdateRequest(ctx context.Context, request contract.UpdateRequestRequestObject) (contract.UpdateRequestResponseObject, error) {
	detail, err := s.Bookings.UpdateRequest(ctx, getArtistID(ctx), request.ID, booking.RequestPatch(*request.Body))
	if err != nil {
		return nil, err
	}
	return contract.UpdateRequest200JSONResponse(s.encodeRequest(detail)), nil
}

// CreateManualBooking implements POST /requests.
func (s *Server) CreateManualBooking(ctx context.Context, request contract.CreateManualBookingRequestObject) (contract.CreateManualBookingResponseObject, error) {
	body := request.Body
	selection := booking.ClientSelection{ExistingID: body.ClientID, New: mapOptional(body.Client, decodeClientInput)}
	detail, err := s.Bookings.CreateManualBooking(ctx, getArtistID(ctx), selection, booking.ManualBooking{
		ID:                      body.ID,
		Idea:                    getOrDefault(body.Idea, ""),
		Placement:               getOrDefault(body.Placement, ""),
		StartAt:                 body.StartAt,
		DurationMin:             body.DurationMin,
		Kind:                    decodeAppointmentKind(body.Kind),
		PlannedAppointmentCount: getOrDefault(body.PlannedAppointmentCount, 1),
		Pricing:                 mapOptional(body.Pricing, decodePricing),
		NotifyClient:            body.NotifyClient,
	})
	if err != nil {
		return nil, err
	}
	return contract.CreateManualBooking201JSONResponse(s.encodeRequest(detail)), nil
}

// ChangeRequestStatus implements POST /requests/{id}/status-changes.
func (s *Server) ChangeRequestStatus(ctx context.Context, request contract.ChangeRequestStatusRequestObject) (contract.ChangeRequestStatusResponseObject, error) {
	body := request.Body
	detail, err := s.Bookings.ChangeStatus(ctx, getArtistID(ctx), request.ID, booking.StatusChangeInput{
		ID:            body.ID,
		To:            model.RequestStatus(body.To),
		DeclineReason: getOrDefault(body.DeclineReason, ""),
		StartAt:       getOrDefault(body.StartAt, time.Time{}),
		DurationMin:   getOrDefault(body.DurationMin, 0),
		Kind:          decodeAppointmentKind(body.Kind),
		Pricing:       mapOptional(body.Pricing, decodePricing),
		Message:       decodeMessageOptions(body.NotifyClient, body.Message),
	})
	if err != nil {
		return nil, err
	}
	return contract.ChangeRequestStatus200JSONResponse(s.encodeRequest(detail)), nil
}

// GetStatusMessageTemplates implements GET /status-message-templates.
func (s *Server) GetStatusMessageTemplates(ctx context.Context, request contract.GetStatusMessageTemplatesRequestObject) (contract.GetStatusMessageTemplatesResponseObject, error) {
	templates, err := s.Bookings.GetStatusMessageTemplates(ctx, getArtistID(ctx), request.Params.RequestID)
	if err != nil {
		return nil, err
	}
	return contract.GetStatusMessageTemplates200JSONResponse{
		Decline:                 templates.Decline,
		Cancellation:            templates.Cancellation,
		AppointmentCancellation: templates.AppointmentCancellation,
	}, nil
}

// CreateSlotOffer implements POST /requests/{id}/slot-offers.
func (s *Server) CreateSlotOffer(ctx context.Context, request contract.CreateSlotOfferRequestObject) (contract.CreateSlotOfferResponseObject, error) {
	body := request.Body
	offer, err := s.Bookings.CreateOffer(ctx, getArtistID(ctx), request.ID, booking.OfferInput{
		ID:            body.ID,
		Starts:        body.Starts,
		DurationMin:   body.DurationMin,
		Kind:          decodeAppointmentKind(body.Kind),
		AppointmentID: body.AppointmentID,
		Pricing:       mapOptional(body.Pricing, decodePricing),
	})
	if err != nil {
		return nil, err
	}
	return contract.CreateSlotOffer201JSONResponse(encodeSlotOffer(offer)), nil
}

// WithdrawSlotOffer implements DELETE /slot-offers/{id}.
func (s *Server) WithdrawSlotOffer(ctx context.Context, request contract.WithdrawSlotOfferRequestObject) (contract.WithdrawSlotOfferResponseObject, error) {
	if err := s.Bookings.WithdrawOffer(ctx, getArtistID(ctx), request.ID); err != nil {
		return nil, err
	}
	return contract.WithdrawSlotOffer204Response{}, nil
}
