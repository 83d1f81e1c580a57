package availability

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/model"
)

// SlotQuery is a search of the stored calendar. A DurationMin of 0 means the granularity.
type SlotQuery struct {
	SlotSearch
	// Limit is the maximum number of slots, or 0 for all.
	Limit int
	// RequestID is the request whose own offer does not set IsInOpenOffer.
	RequestID *uuid.UUID
	// MovedAppointmentID does not count as busy.
	MovedAppointmentID *uuid.UUID
}

// Slot is a free interval.
type Slot struct {
	Interval
	// IsInOpenOffer is true when an open offer lists the same start.
	IsInOpenOffer bool
}

// ListSlots returns the free slots that match query, earliest first.
func (s *Service) ListSlots(ctx context.Context, artistID uuid.UUID, query SlotQuery) ([]Slot, error) {
	if query.From != nil && query.To != nil && !query.To.After(*query.From) {
		return nil, errEmptyRange
	}
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	schedule, err := loadSchedule(db, artistID)
	if err != nil {
		return nil, err
	}
	query.DurationMin = cmp.Or(query.DurationMin, schedule.GranularityMin)
	duration := convertMinutes(query.DurationMin)

	startRange := schedule.computeStartRange(query.SlotSearch, now)
	if startRange.IsEmpty() {
		return nil, nil
	}
	busy, err := loadBusyIntervals(db, newSlotFilter(schedule, query.MovedAppointmentID),
		Interval{StartAt: startRange.StartAt, EndAt: startRange.EndAt.Add(duration)})
	if err != nil {
		return nil, err
	}
	isOfferedByUnixTime, err := loadOfferedStarts(db, artistID, query.RequestID, now)
	if err != nil {
		return nil, err
	}

	starts := ComputeFreeSlots(schedule, busy, query.SlotSearch, now)
	if query.Limit > 0 {
		starts = starts[:min(query.Limit, len(starts))]
	}
	slots := make([]Slot, len(starts))
	for index, startAt := range starts {
		slots[index] = Slot{
			Interval:      Interval{StartAt: startAt, EndAt: startAt.Add(duration)},
			IsInOpenOffer: isOfferedByUnixTime[startAt.Unix()],
		}
	}
	return slots, nil
}

func loadOfferedStarts(db *gorm.DB, artistID uuid.UUID, excludedRequestID *uuid.UUID, now time.Time) (map[int64]bool, error) {
	var offers []model.SlotOffer
	err := db.Select("starts").
		Where("artist_id = ? AND state = ? AND expires_at > ?", artistID, model.OfferOpen, now).
		Where("request_id IS DISTINCT FROM ?", excludedRequestID).
		Find(&offers).Error
	if err != nil {
		return nil, fmt.Errorf("load open offers of artist %s: %w", artistID, err)
	}
	isOfferedByUnixTime := map[int64]bool{}
	for _, offer := range offers {
		for _, startAt := range offer.Starts {
			isOfferedByUnixTime[startAt.Unix()] = true
		}
	}
	return isOfferedByUnixTime, nil
}
