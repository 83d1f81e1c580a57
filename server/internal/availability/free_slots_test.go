package availability_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/availability"
	"needlebook/server/internal/model"
	"needlebook/server/test/testserver"
)

var (
	parseTime     = testserver.ParseTime
	defaultHours  = model.OpeningHours{StartMin: 600, EndMin: 1080}
	oneHourSearch = availability.SlotSearch{DurationMin: 60}
)

// newSchedule returns hours on weekdays, with granularity 60, no notice and a horizon of 7 days.
func newSchedule(t require.TestingT, zone string, hours model.OpeningHours, weekdays ...time.Weekday) availability.Schedule {
	timezone, err := model.ParseTimezone(zone)
	require.NoError(t, err)
	settings := model.AvailabilitySettings{GranularityMin: 60, HorizonDays: 7}
	for _, weekday := range weekdays {
		settings.Rules = append(settings.Rules, model.AvailabilityRule{Weekday: weekday, OpeningHours: hours})
	}
	return availability.Schedule{AvailabilitySettings: settings, Timezone: timezone}
}

// computeLocalStarts formats the free starts of an empty calendar with the UTC offset of the artist.
func computeLocalStarts(schedule availability.Schedule, search availability.SlotSearch, now time.Time) []string {
	var starts []string
	for _, startAt := range availability.ComputeFreeSlots(schedule, nil, search, now) {
		starts = append(starts, startAt.In(schedule.Timezone.Location).Format("01-02 15:04-07"))
	}
	return starts
}

func TestComputeFreeSlots_KeepsWallClockHoursAcrossClockChanges(t *testing.T) {
	t.Parallel()
	schedule := newSchedule(t, "Europe/Berlin", defaultHours, time.Sunday)
	for _, firstStart := range []string{"2027-03-21T09:00:00Z", "2027-03-28T08:00:00Z", "2027-10-24T08:00:00Z", "2027-10-31T09:00:00Z"} {
		expected := parseTime(firstStart)

		actual := availability.ComputeFreeSlots(schedule, nil, oneHourSearch, expected.AddDate(0, 0, -3))

		require.Len(t, actual, 8, firstStart)
		assert.Equal(t, expected, actual[0])
	}
}

func TestComputeFreeSlots_CountsNoticeFromCurrentTimeOfDay(t *testing.T) {
	t.Parallel()
	schedule := newSchedule(t, "Europe/Berlin", defaultHours, time.Saturday, time.Sunday, time.Monday)
	schedule.MinNoticeDays = 2

	actual := computeLocalStarts(schedule, oneHourSearch, parseTime("2027-06-05T16:30:00+02:00"))

	assert.Equal(t, "06-07 17:00+02", actual[0])
}

func TestComputeFreeSlots_CountsNoticeOnWallClockAcrossClockChange(t *testing.T) {
	t.Parallel()
	schedule := newSchedule(t, "Europe/Berlin", defaultHours, time.Monday)
	schedule.MinNoticeDays = 2

	actual := computeLocalStarts(schedule, oneHourSearch, parseTime("2027-03-27T16:00:00+01:00"))

	assert.Equal(t, []string{"03-29 16:00+02", "03-29 17:00+02"}, actual)
}

func TestComputeFreeSlots_ExcludesNowAndIncludesHorizon(t *testing.T) {
	t.Parallel()
	schedule := newSchedule(t, "Europe/Berlin", model.OpeningHours{StartMin: 600, EndMin: 780}, time.Monday)

	actual := computeLocalStarts(schedule, oneHourSearch, parseTime("2027-06-07T11:00:00+02:00"))

	assert.Equal(t, []string{"06-07 12:00+02", "06-14 10:00+02", "06-14 11:00+02"}, actual)
}

func TestComputeFreeSlots_IsEmptyWhenNoticeExceedsHorizon(t *testing.T) {
	t.Parallel()
	schedule := newSchedule(t, "Europe/Berlin", defaultHours, time.Monday)
	schedule.MinNoticeDays = 30

	assert.Empty(t, computeLocalStarts(schedule, oneHourSearch, testserver.StartTime))
}

func TestComputeFreeSlots_FitsWholeDurationInsideHours(t *testing.T) {
	t.Parallel()
	schedule := newSchedule(t, "Europe/Berlin", defaultHours, time.Monday)
	schedule.GranularityMin = 120

	actual := computeLocalStarts(schedule, availability.SlotSearch{DurationMin: 180}, testserver.StartTime)

	assert.Equal(t, []string{"06-07 10:00+02", "06-07 12:00+02", "06-07 14:00+02"}, actual)
}

func TestComputeFreeSlots_StartsGridAtOpeningTime(t *testing.T) {
	t.Parallel()
	schedule := newSchedule(t, "Europe/Berlin", model.OpeningHours{StartMin: 615, EndMin: 780}, time.Monday)

	actual := computeLocalStarts(schedule, oneHourSearch, testserver.StartTime)

	assert.Equal(t, []string{"06-07 10:15+02", "06-07 11:15+02"}, actual)
}

func TestComputeFreeSlots_AllowsSlotThatEndsAtMidnight(t *testing.T) {
	t.Parallel()
	schedule := newSchedule(t, "Europe/Berlin", model.OpeningHours{StartMin: 1320, EndMin: 1440}, time.Monday)

	actual := computeLocalStarts(schedule, oneHourSearch, testserver.StartTime)

	assert.Equal(t, []string{"06-07 22:00+02", "06-07 23:00+02"}, actual)
}

func TestComputeFreeSlots_OmitsSkippedStart(t *testing.T) {
	t.Parallel()
	schedule := newSchedule(t, "Europe/Berlin", model.OpeningHours{StartMin: 60, EndMin: 240}, time.Sunday)

	actual := computeLocalStarts(schedule, oneHourSearch, parseTime("2027-03-25T12:00:00Z"))

	assert.Equal(t, []string{"03-28 01:00+01", "03-28 03:00+02"}, actual)
}

func TestComputeFreeSlots_ListsRepeatedStartAtFirstOccurrence(t *testing.T) {
	t.Parallel()
	schedule := newSchedule(t, "Europe/Berlin", model.OpeningHours{StartMin: 60, EndMin: 240}, time.Sunday)

	actual := computeLocalStarts(schedule, oneHourSearch, parseTime("2027-10-28T12:00:00Z"))

	assert.Equal(t, []string{"10-31 01:00+02", "10-31 02:00+02", "10-31 03:00+01"}, actual)
}

// BenchmarkComputeFreeSlots covers 365 open days, granularity 30, duration 120 and 400 appointments.
func BenchmarkComputeFreeSlots(b *testing.B) {
	const appointmentCount = 400
	schedule := newSchedule(b, "Europe/Berlin", defaultHours, 0, 1, 2, 3, 4, 5, 6)
	schedule.GranularityMin, schedule.HorizonDays = 30, 365
	busy := make([]availability.Interval, appointmentCount)
	for index := range busy {
		dayIndex, hour := index/2*3/2, 11+index%2*4
		startAt := time.Date(2027, time.June, 2+dayIndex, hour, 0, 0, 0, schedule.Timezone.Location)
		busy[index] = availability.Interval{StartAt: startAt, EndAt: startAt.Add(2 * time.Hour)}
	}

	b.ReportAllocs()
	var starts []time.Time
	for b.Loop() {
		starts = availability.ComputeFreeSlots(schedule, busy, availability.SlotSearch{DurationMin: 120}, testserver.StartTime)
	}
	// 200 days have two appointments and one slot. The other 165 have 13 slots.
	require.Len(b, starts, 200+165*13)
}
