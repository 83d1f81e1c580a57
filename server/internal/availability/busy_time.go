package availability

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/model"
)

// ErrSlotUnavailable refuses a time that is busy or, for a pick, not in the future.
var ErrSlotUnavailable = apperror.New(apperror.CodeSlotUnavailable, "Slot no longer available")

// The status is a literal so that a prepared statement can use the partial GiST index.
const busyIntervalsSQL = `
SELECT start_at - make_interval(mins => @bufferMin) AS start_at, end_at + make_interval(mins => @bufferMin) AS end_at
FROM appointments
WHERE artist_id = @artistID AND status <> 'cancelled' AND id IS DISTINCT FROM @movedAppointmentID
	AND tstzrange(start_at, end_at) && tstzrange(@bufferedFrom, @bufferedTo)
UNION ALL
SELECT start_at, end_at
FROM blocks
WHERE @includesBlocks AND artist_id = @artistID AND tstzrange(start_at, end_at) && tstzrange(@from, @to)
ORDER BY start_at`

// busyFilter selects what counts as busy time besides the appointments that are not cancelled.
type busyFilter struct {
	artistID           uuid.UUID
	movedAppointmentID *uuid.UUID
	bufferMin          int
	includesBlocks     bool
}

// newSlotFilter returns the busy time that applies to both the slot list and a pick.
func newSlotFilter(schedule Schedule, movedAppointmentID *uuid.UUID) busyFilter {
	return busyFilter{
		artistID:           schedule.ArtistID,
		movedAppointmentID: movedAppointmentID,
		bufferMin:          schedule.BufferMin,
		includesBlocks:     true,
	}
}

// CheckPick returns ErrSlotUnavailable unless slot is in the future and overlaps no block,
// appointment or buffer. movedAppointmentID is not busy. A caller that books holds artist.Lock.
func (s *Service) CheckPick(tx *gorm.DB, artist model.Artist, slot Interval, movedAppointmentID *uuid.UUID) error {
	if !slot.StartAt.After(s.Clock.Now()) {
		return ErrSlotUnavailable
	}
	schedule, err := loadSchedule(tx, artist.ID)
	if err != nil {
		return err
	}
	return checkFree(tx, newSlotFilter(schedule, movedAppointmentID), slot)
}

// CheckArtistBooking returns ErrSlotUnavailable when slot overlaps an appointment other than
// movedAppointmentID. Hours, notice, blocks and buffer do not apply. The caller holds artist.Lock.
func (s *Service) CheckArtistBooking(tx *gorm.DB, artist model.Artist, slot Interval, movedAppointmentID *uuid.UUID) error {
	return checkFree(tx, busyFilter{artistID: artist.ID, movedAppointmentID: movedAppointmentID}, slot)
}

func checkFree(db *gorm.DB, filter busyFilter, slot Interval) error {
	busy, err := loadBusyIntervals(db, filter, slot)
	if err != nil {
		return err
	}
	if len(busy) > 0 {
		return ErrSlotUnavailable
	}
	return nil
}

// loadBusyIntervals returns the busy intervals that overlap period, sorted by StartAt.
func loadBusyIntervals(db *gorm.DB, filter busyFilter, period Interval) ([]Interval, error) {
	buffer := convertMinutes(filter.bufferMin)
	var busy []Interval
	err := db.Raw(busyIntervalsSQL, map[string]any{
		"artistID":           filter.artistID,
		"movedAppointmentID": filter.movedAppointmentID,
		"bufferMin":          filter.bufferMin,
		"includesBlocks":     filter.includesBlocks,
		"from":               period.StartAt,
		"to":                 period.EndAt,
		"bufferedFrom":       period.StartAt.Add(-buffer),
		"bufferedTo":         period.EndAt.Add(buffer),
	}).Scan(&busy).Error
	if err != nil {
		return nil, fmt.Errorf("load busy intervals of artist %s: %w", filter.artistID, err)
	}
	return busy, nil
}
