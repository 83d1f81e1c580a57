package booking

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/consent"
	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
	"needlebook/server/internal/payment"
)

const maxListedAppointmentCount = 10_000

// AppointmentView is an appointment with what the calendar shows beside it.
type AppointmentView struct {
	model.Appointment
	Request Summary
	// Ordinal is the result of ComputeOrdinal.
	Ordinal                 int
	PlannedAppointmentCount int
	DepositState            payment.DepositState
	Consent                 consent.Status
	AllowedActions          []AppointmentAction
}

// ListAppointments returns the appointments that overlap [from, to), earliest first. Of the
// cancelled ones it returns only no-shows.
func (s *Service) ListAppointments(ctx context.Context, artistID uuid.UUID, from, to time.Time) ([]AppointmentView, error) {
	if !to.After(from) {
		return nil, apperror.NewFieldError("to", "The end must be after the start.")
	}
	db := s.DB.WithContext(ctx)
	var appointments []model.Appointment
	// The lower bound on start_at follows from maxDuration. It keeps the index scan inside the range.
	err := db.Where("artist_id = ? AND start_at > ? AND start_at < ? AND end_at > ?", artistID, from.Add(-maxDuration), to, from).
		Where("status <> ? OR is_no_show", model.AppointmentCancelled).
		Order("start_at, id").Limit(maxListedAppointmentCount + 1).Find(&appointments).Error
	if err != nil {
		return nil, fmt.Errorf("list appointments of artist %s: %w", artistID, err)
	}
	if len(appointments) > maxListedAppointmentCount {
		return nil, apperror.NewFieldError("to", "That period has more than 10,000 appointments. Choose a shorter one.")
	}
	return s.loadAppointmentViews(db, artistID, appointments)
}

func (s *Service) getAppointmentView(ctx context.Context, artistID, appointmentID uuid.UUID) (AppointmentView, error) {
	db := s.DB.WithContext(ctx)
	appointment, err := database.LoadOwned[model.Appointment](db, artistID, appointmentID)
	if err != nil {
		return AppointmentView{}, err
	}
	views, err := s.loadAppointmentViews(db, artistID, []model.Appointment{appointment})
	if err != nil {
		return AppointmentView{}, err
	}
	if len(views) == 0 {
		return AppointmentView{}, apperror.ErrNotFound
	}
	return views[0], nil
}

// requestContext is what the view of an appointment needs of its request.
type requestContext struct {
	summary           Summary
	appointments      []model.Appointment
	depositState      payment.DepositState
	isClientReachable bool
}

func (s *Service) loadAppointmentViews(db *gorm.DB, artistID uuid.UUID, appointments []model.Appointment) ([]AppointmentView, error) {
	if len(appointments) == 0 {
		return nil, nil
	}
	requestIDs := make([]uuid.UUID, len(appointments))
	for index, appointment := range appointments {
		requestIDs[index] = appointment.RequestID
	}
	contextsByRequestID, err := s.loadRequestContexts(db, artistID, requestIDs)
	if err != nil {
		return nil, err
	}
	return s.buildAppointmentViews(db, artistID, appointments, contextsByRequestID)
}

func (s *Service) loadRequestContexts(db *gorm.DB, artistID uuid.UUID, requestIDs []uuid.UUID) (map[uuid.UUID]requestContext, error) {
	var summaries []Summary
	if err := database.MatchOwnedIDs(joinClientNames(db), artistID, requestIDs).Find(&summaries).Error; err != nil {
		return nil, fmt.Errorf("load %d requests: %w", len(requestIDs), err)
	}
	requests := make([]model.BookingRequest, len(summaries))
	clientIDs := make([]uuid.UUID, len(summaries))
	for index, summary := range summaries {
		requests[index], clientIDs[index] = summary.BookingRequest, summary.ClientID
	}
	var clients []model.Client
	if err := db.Omit("notes", "allergies").Find(&clients, "id IN ?", clientIDs).Error; err != nil {
		return nil, fmt.Errorf("load %d clients: %w", len(clientIDs), err)
	}
	contactsByClientID, err := s.Clients.ResolveContacts(db, clients)
	if err != nil {
		return nil, err
	}
	depositStates, err := s.Payments.LoadDepositStates(db, requests)
	if err != nil {
		return nil, err
	}

	var appointments []model.Appointment
	err = db.Select("request_id", "kind", "status", "start_at").Find(&appointments, "request_id IN ?", requestIDs).Error
	if err != nil {
		return nil, fmt.Errorf("load appointments of %d requests: %w", len(requestIDs), err)
	}
	appointmentsByRequestID := make(map[uuid.UUID][]model.Appointment, len(summaries))
	for _, appointment := range appointments {
		appointmentsByRequestID[appointment.RequestID] = append(appointmentsByRequestID[appointment.RequestID], appointment)
	}

	contextsByRequestID := make(map[uuid.UUID]requestContext, len(summaries))
	for _, summary := range summaries {
		contextsByRequestID[summary.ID] = requestContext{
			summary:           summary,
			appointments:      appointmentsByRequestID[summary.ID],
			depositState:      depositStates[summary.ID],
			isClientReachable: contactsByClientID[summary.ClientID].Refusal == nil,
		}
	}
	return contextsByRequestID, nil
}

// buildAppointmentViews omits an appointment whose request was erased after the appointment was read.
func (s *Service) buildAppointmentViews(
	db *gorm.DB, artistID uuid.UUID, appointments []model.Appointment, contextsByRequestID map[uuid.UUID]requestContext,
) ([]AppointmentView, error) {
	consentStatuses, err := consent.LoadStates(db, artistID, appointments)
	if err != nil {
		return nil, err
	}
	views := make([]AppointmentView, 0, len(appointments))
	for _, appointment := range appointments {
		request, exists := contextsByRequestID[appointment.RequestID]
		if !exists {
			continue
		}
		views = append(views, AppointmentView{
			Appointment:             appointment,
			Request:                 request.summary,
			Ordinal:                 ComputeOrdinal(request.appointments, appointment),
			PlannedAppointmentCount: CountPlannedAppointments(request.summary.BookingRequest, request.appointments),
			DepositState:            request.depositState,
			Consent:                 consentStatuses[appointment.ID],
			AllowedActions:          listAppointmentActions(appointment, request.isClientReachable, s.Clock.Now()),
		})
	}
	return views, nil
}

// loadAppointments returns the appointments of a request, earliest first.
func loadAppointments(db *gorm.DB, requestID uuid.UUID) ([]model.Appointment, error) {
	var appointments []model.Appointment
	if err := db.Order("start_at, id").Find(&appointments, "request_id = ?", requestID).Error; err != nil {
		return nil, fmt.Errorf("load appointments of request %s: %w", requestID, err)
	}
	return appointments, nil
}
