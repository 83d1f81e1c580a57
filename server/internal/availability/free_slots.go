package availability

import (
	"slices"
	"time"

	"needlebook/server/internal/model"
	"needlebook/server/internal/wallclock"
)

// Schedule is the settings of an artist with the time zone in which they apply.
type Schedule struct {
	model.AvailabilitySettings
	Timezone model.Timezone
}

// SlotSearch selects the slots of DurationMin that start in [From, To). A nil bound is open.
type SlotSearch struct {
	DurationMin int
	From        *time.Time
	To          *time.Time
}

// ComputeFreeSlots returns, in ascending order, the starts on the grid of schedule that match
// search, respect notice and horizon at now, and whose slot overlaps no interval of busy.
// busy must be sorted by StartAt and already include the buffer. Its intervals may overlap.
func ComputeFreeSlots(schedule Schedule, busy []Interval, search SlotSearch, now time.Time) []time.Time {
	startRange := schedule.computeStartRange(search, now)
	if startRange.IsEmpty() {
		return nil
	}
	firstDate, _ := wallclock.SplitInstant(startRange.StartAt, schedule.Timezone.Location)
	lastDate, _ := wallclock.SplitInstant(startRange.EndAt, schedule.Timezone.Location)
	// The inner loop compares Unix nanoseconds, which costs far less than comparing time.Time values.
	fromNanos, toNanos := startRange.StartAt.UnixNano(), startRange.EndAt.UnixNano()
	durationNanos := convertMinutes(search.DurationMin).Nanoseconds()

	var starts []time.Time
	for date := firstDate; !date.After(lastDate); date = date.Add(wallclock.DayLength) {
		hours, isOpen := schedule.findHours(date)
		if !isOpen {
			continue
		}
		day := wallclock.NewDay(date, schedule.Timezone.Location)
		closesAt, _ := day.ResolveTime(convertMinutes(hours.EndMin))
		lastStartNanos := min(closesAt.UnixNano()-durationNanos, toNanos-1)
		for startMin := hours.StartMin; startMin < hours.EndMin; startMin += schedule.GranularityMin {
			startAt, isSkipped := day.ResolveTime(convertMinutes(startMin))
			startNanos := startAt.UnixNano()
			if startNanos > lastStartNanos {
				break
			}
			if isSkipped || startNanos < fromNanos {
				continue
			}
			// Starts ascend, so an interval that has ended cannot overlap a later slot.
			for len(busy) > 0 && busy[0].EndAt.UnixNano() <= startNanos {
				busy = busy[1:]
			}
			if len(busy) == 0 || startNanos+durationNanos <= busy[0].StartAt.UnixNano() {
				starts = append(starts, startAt)
			}
		}
	}
	return starts
}

// computeStartRange intersects the range of search with the future, the notice and the horizon.
func (s Schedule) computeStartRange(search SlotSearch, now time.Time) Interval {
	// The added nanoseconds exclude now from the half-open result, and include the horizon.
	lowerBounds := []time.Time{now.Add(time.Nanosecond), wallclock.AddDays(now, s.MinNoticeDays, s.Timezone.Location)}
	upperBounds := []time.Time{wallclock.AddDays(now, s.HorizonDays, s.Timezone.Location).Add(time.Nanosecond)}
	if search.From != nil {
		lowerBounds = append(lowerBounds, *search.From)
	}
	if search.To != nil {
		upperBounds = append(upperBounds, *search.To)
	}
	return Interval{
		StartAt: slices.MaxFunc(lowerBounds, time.Time.Compare),
		EndAt:   slices.MinFunc(upperBounds, time.Time.Compare),
	}
}

// findHours returns the hours on date. DateOverrides is sorted by date.
func (s Schedule) findHours(date time.Time) (hours model.OpeningHours, isOpen bool) {
	overrideIndex, hasOverride := slices.BinarySearchFunc(s.DateOverrides, date,
		func(override model.DateOverride, target time.Time) int { return override.Date.Compare(target) })
	if hasOverride {
		return s.DateOverrides[overrideIndex].OpeningHours, true
	}
	weekday := date.Weekday()
	for _, rule := range s.Rules {
		if rule.Weekday == weekday {
			return rule.OpeningHours, true
		}
	}
	return model.OpeningHours{}, false
}
