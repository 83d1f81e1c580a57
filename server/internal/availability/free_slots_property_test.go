package availability_test

import (
	"flag"
	"log"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"needlebook/server/internal/availability"
	"needlebook/server/internal/model"
)

// Every generated time, and every UTC offset, is a multiple of one step.
const (
	stepMin     = 15
	step        = stepMin * time.Minute
	stepsPerDay = 24 * 60 / stepMin
)

// referenceDates holds clock changes of 30, 60 and 120 minutes, some at midnight, then zones
// with a fixed offset, and the last day of a leap year.
var referenceDates = []struct{ zone, date string }{
	{"Europe/Berlin", "2027-03-28"}, {"Europe/Berlin", "2027-10-31"},
	{"America/New_York", "2027-03-14"}, {"America/New_York", "2027-11-07"},
	{"America/Santiago", "2027-04-04"}, {"America/Santiago", "2027-09-05"},
	{"America/Havana", "2027-03-14"}, {"America/Havana", "2027-11-07"},
	{"America/Nuuk", "2027-03-28"}, {"America/Nuuk", "2027-10-31"},
	{"Australia/Lord_Howe", "2027-04-04"}, {"Australia/Lord_Howe", "2027-10-03"},
	{"Pacific/Chatham", "2027-04-04"}, {"Pacific/Chatham", "2027-09-26"},
	{"Antarctica/Troll", "2027-03-28"}, {"Antarctica/Troll", "2027-10-31"},
	{"Asia/Kathmandu", "2027-06-07"}, {"Pacific/Kiritimati", "2027-06-07"}, {"Pacific/Pago_Pago", "2027-06-07"},
	{"Australia/Sydney", "2028-12-31"},
}

// TestMain sets the defaults of rapid. The flags -rapid.seed and -rapid.checks override them.
func TestMain(m *testing.M) {
	for name, value := range map[string]string{"rapid.seed": "20270607", "rapid.checks": "2000", "rapid.nofailfile": "true"} {
		if err := flag.Set(name, value); err != nil {
			log.Fatalf("set flag %s: %v", name, err)
		}
	}
	m.Run()
}

func TestComputeFreeSlots_MatchesBruteForce(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		reference := rapid.SampledFrom(referenceDates).Draw(t, "reference")
		referenceDate := parseTime(reference.date + "T00:00:00Z")
		instants := generateInstants(referenceDate, -2, 2)
		schedule := drawSchedule(t, reference.zone, referenceDate)
		busy := drawBusyIntervals(t, instants)
		now := generateInstants(referenceDate, -9, 1).Draw(t, "now")
		search := availability.SlotSearch{
			DurationMin: stepMin * rapid.IntRange(1, 24).Draw(t, "durationSteps"),
			From:        rapid.Ptr(generateInstants(referenceDate, -4, 0), true).Draw(t, "from"),
			To:          rapid.Ptr(generateInstants(referenceDate, 0, 4), true).Draw(t, "to"),
		}

		expected := computeByBruteForce(schedule, busy, search, now)
		actual := availability.ComputeFreeSlots(schedule, busy, search, now)

		require.Equal(t, expected, actual)
	})
}

func generateInstants(referenceDate time.Time, minDays, maxDays int) *rapid.Generator[time.Time] {
	return rapid.Map(rapid.IntRange(minDays*stepsPerDay, maxDays*stepsPerDay), func(stepCount int) time.Time {
		return referenceDate.Add(time.Duration(stepCount) * step)
	})
}

func drawHours(t *rapid.T) model.OpeningHours {
	startStep := rapid.IntRange(0, stepsPerDay-1).Draw(t, "startStep")
	endStep := rapid.OneOf(rapid.Just(stepsPerDay), rapid.IntRange(startStep+1, stepsPerDay)).Draw(t, "endStep")
	return model.OpeningHours{StartMin: startStep * stepMin, EndMin: endStep * stepMin}
}

func drawSchedule(t *rapid.T, zone string, referenceDate time.Time) availability.Schedule {
	schedule := newSchedule(t, zone, model.OpeningHours{})
	schedule.GranularityMin = rapid.SampledFrom([]int{30, 60, 120}).Draw(t, "granularityMin")
	schedule.MinNoticeDays = rapid.IntRange(0, 8).Draw(t, "minNoticeDays")
	schedule.HorizonDays = rapid.IntRange(7, 10).Draw(t, "horizonDays")
	closedWeekday := time.Weekday(rapid.IntRange(1, 6).Draw(t, "closedWeekday"))
	for weekday := time.Sunday; weekday <= time.Saturday; weekday++ {
		if weekday != closedWeekday {
			schedule.Rules = append(schedule.Rules, model.AvailabilityRule{Weekday: weekday, OpeningHours: drawHours(t)})
		}
	}
	for dayOffset := -1; dayOffset <= 1; dayOffset++ {
		if rapid.Bool().Draw(t, "hasOverride") {
			override := model.DateOverride{Date: referenceDate.AddDate(0, 0, dayOffset), OpeningHours: drawHours(t)}
			schedule.DateOverrides = append(schedule.DateOverrides, override)
		}
	}
	return schedule
}

func drawBusyIntervals(t *rapid.T, instants *rapid.Generator[time.Time]) []availability.Interval {
	starts := rapid.SliceOfN(instants, 0, 8).Draw(t, "busyStarts")
	slices.SortFunc(starts, time.Time.Compare)
	busy := make([]availability.Interval, len(starts))
	for index, startAt := range starts {
		stepCount := rapid.IntRange(1, stepsPerDay).Draw(t, "busySteps")
		busy[index] = availability.Interval{StartAt: startAt, EndAt: startAt.Add(time.Duration(stepCount) * step)}
	}
	return busy
}

// computeByBruteForce visits every instant and reads the wall clock there. Unlike the function
// under test, it never converts a wall-clock time to an instant.
func computeByBruteForce(schedule availability.Schedule, busy []availability.Interval, search availability.SlotSearch, now time.Time) []time.Time {
	noticeWallTime := readWallClock(schedule, now).AddDate(0, 0, schedule.MinNoticeDays)
	horizonWallTime := readWallClock(schedule, now).AddDate(0, 0, schedule.HorizonDays)
	var starts []time.Time
	var latestWallTime time.Time
	for startAt := now.Add(-24 * time.Hour); latestWallTime.Before(horizonWallTime); startAt = startAt.Add(step) {
		wallTime := readWallClock(schedule, startAt)
		if !wallTime.After(latestWallTime) {
			continue
		}
		latestWallTime = wallTime
		isInRange := startAt.After(now) && !wallTime.Before(noticeWallTime) &&
			(search.From == nil || !startAt.Before(*search.From)) && (search.To == nil || startAt.Before(*search.To))
		if isInRange && isFreeGridStart(schedule, busy, startAt, search.DurationMin) {
			starts = append(starts, startAt)
		}
	}
	return starts
}

func isFreeGridStart(schedule availability.Schedule, busy []availability.Interval, startAt time.Time, durationMin int) bool {
	wallTime := readWallClock(schedule, startAt)
	date := time.Date(wallTime.Year(), wallTime.Month(), wallTime.Day(), 0, 0, 0, 0, time.UTC)
	var hours model.OpeningHours
	for _, rule := range schedule.Rules {
		if rule.Weekday == date.Weekday() {
			hours = rule.OpeningHours
		}
	}
	for _, override := range schedule.DateOverrides {
		if override.Date.Equal(date) {
			hours = override.OpeningHours
		}
	}
	sinceOpeningMin := wallTime.Hour()*60 + wallTime.Minute() - hours.StartMin
	if sinceOpeningMin < 0 || sinceOpeningMin%schedule.GranularityMin != 0 {
		return false
	}
	for stepIndex := range durationMin / stepMin {
		instant := startAt.Add(time.Duration(stepIndex) * step)
		isClosed := int(readWallClock(schedule, instant).Sub(date).Minutes()) >= hours.EndMin
		isBusy := slices.ContainsFunc(busy, func(interval availability.Interval) bool {
			return !instant.Before(interval.StartAt) && instant.Before(interval.EndAt)
		})
		if isClosed || isBusy {
			return false
		}
	}
	return true
}

// readWallClock returns the date and time that the clock of the artist shows, labelled as UTC.
func readWallClock(schedule availability.Schedule, instant time.Time) time.Time {
	local := instant.In(schedule.Timezone.Location)
	return time.Date(local.Year(), local.Month(), local.Day(), local.Hour(), local.Minute(), 0, 0, time.UTC)
}
