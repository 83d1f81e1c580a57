package booking

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/availability"
	"needlebook/server/internal/model"
)

// ImportedBooking is a confirmed request with one appointment, read from a file.
type ImportedBooking struct {
	availability.Interval
	RequestID  uuid.UUID
	ClientID   uuid.UUID
	Kind       model.AppointmentKind
	Idea       string
	Placement  string
	PriceMinor *int64
	// DepositMinor has been paid. It is nil or positive.
	DepositMinor *int64
}

// InsertImportedBookings stores at most 1,000 bookings in a fixed number of statements and
// messages nobody. The caller holds artist.Lock and has checked that no interval overlaps another.
func (s *Service) InsertImportedBookings(tx *gorm.DB, owner model.Artist, bookings []ImportedBooking, isMessagingEnabled bool) error {
	statusPath, err := findStatusPath(model.RequestNew, model.RequestConfirmed)
	if err != nil {
		return err
	}
	var (
		requestIDs   []uuid.UUID
		requests     []model.BookingRequest
		changes      []model.StatusChange
		appointments []model.Appointment
	)
	for _, booking := range bookings {
		request := s.buildRequest(booking.RequestID, owner, model.SourceImport)
		changes = append(changes, buildStatusChanges(request, statusPath, request.SubmittedAt)...)
		request.Status = model.RequestConfirmed
		request.ClientID = booking.ClientID
		request.Idea, request.Placement = booking.Idea, trimToOptional(booking.Placement)
		request.PriceMinor, request.DepositMinor = booking.PriceMinor, booking.DepositMinor
		requestIDs, requests = append(requestIDs, request.ID), append(requests, request)
		appointments = append(appointments, buildAppointment(owner, request.ID, appointmentPlan{
			kind:               booking.Kind,
			interval:           booking.Interval,
			isMessagingEnabled: isMessagingEnabled,
		}))
	}
	for _, rows := range []any{&requests, &changes, &appointments} {
		if err := tx.Create(rows).Error; err != nil {
			return fmt.Errorf("insert imported %T of artist %s: %w", rows, owner.ID, err)
		}
	}
	if err := s.Payments.RecordImportedDeposits(tx, owner, requests); err != nil {
		return err
	}
	return s.Automations.SyncSends(tx, requestIDs...)
}
