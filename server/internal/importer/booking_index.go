package importer

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/availability"
	"needlebook/server/internal/model"
)

// bookingKey identifies a booking across imports.
type bookingKey struct {
	normalizedName string
	startUnix      int64
}

// busyInterval is a stored appointment or, with a rowNumber, an earlier row of the file.
type busyInterval struct {
	availability.Interval
	clientName string
	rowNumber  int
}

// bookingIndex finds the duplicates and overlaps of a row in the calendar of one artist.
type bookingIndex struct {
	isKnown map[bookingKey]bool
	// busyIntervals are disjoint and sorted by start.
	busyIntervals []busyInterval
}

func newBookingKey(clientName string, startAt time.Time) bookingKey {
	return bookingKey{normalizedName: normalizeCell(clientName), startUnix: startAt.Unix()}
}

func loadBookingIndex(db *gorm.DB, artistID uuid.UUID, now time.Time) (*bookingIndex, error) {
	var appointments []struct {
		availability.Interval
		Status        model.AppointmentStatus
		ClientName    string
		OriginStartAt *time.Time
	}
	err := db.Raw(`
		SELECT appointments.start_at, appointments.end_at, appointments.status,
			clients.name AS client_name, import_origins.start_at AS origin_start_at
		FROM appointments
		JOIN booking_requests ON booking_requests.id = appointments.request_id
		JOIN clients ON clients.id = booking_requests.client_id
		LEFT JOIN import_origins ON import_origins.request_id = appointments.request_id
		WHERE appointments.artist_id = ? AND GREATEST(appointments.end_at, import_origins.start_at) > ?
		ORDER BY appointments.start_at`, artistID, now).Scan(&appointments).Error
	if err != nil {
		return nil, fmt.Errorf("load future appointments of artist %s: %w", artistID, err)
	}

	index := &bookingIndex{isKnown: map[bookingKey]bool{}}
	for _, appointment := range appointments {
		if appointment.OriginStartAt != nil {
			index.isKnown[newBookingKey(appointment.ClientName, *appointment.OriginStartAt)] = true
		}
		if appointment.Status != model.AppointmentCancelled {
			index.addInterval(busyInterval{Interval: appointment.Interval, clientName: appointment.ClientName})
		}
	}
	return index, nil
}

func (i *bookingIndex) containsBooking(clientName string, startAt time.Time) bool {
	return i.isKnown[newBookingKey(clientName, startAt)]
}

// checkOverlap returns a row error that names what interval overlaps, or nil.
func (i *bookingIndex) checkOverlap(interval availability.Interval) error {
	nextIndex := i.findInsertionIndex(interval.EndAt)
	if nextIndex == 0 {
		return nil
	}
	switch previous := i.busyIntervals[nextIndex-1]; {
	case !previous.EndAt.After(interval.StartAt):
		return nil
	case previous.rowNumber > 0:
		return newRowError("This booking overlaps the one for %s in row %d.", previous.clientName, previous.rowNumber)
	default:
		return newRowError("This booking overlaps your appointment with %s.", previous.clientName)
	}
}

func (i *bookingIndex) addInterval(busy busyInterval) {
	i.isKnown[newBookingKey(busy.clientName, busy.StartAt)] = true
	i.busyIntervals = slices.Insert(i.busyIntervals, i.findInsertionIndex(busy.StartAt), busy)
}

// findInsertionIndex returns the number of busy intervals that start before instant.
func (i *bookingIndex) findInsertionIndex(instant time.Time) int {
	index, _ := slices.BinarySearchFunc(i.busyIntervals, instant, func(busy busyInterval, target time.Time) int {
		return busy.StartAt.Compare(target)
	})
	return index
}
