package wallclock_test

import (
	"testing"
	"time"
	_ "time/tzdata"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/wallclock"
)

func TestResolveTime_DefinesTimesAroundTransitions(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		name, zone, date  string
		minuteOfDay       int
		expected          string
		expectedIsSkipped bool
	}{
		{"ordinary time", "Europe/Berlin", "2027-06-07", 600, "2027-06-07T08:00:00Z", false},
		{"end of a 23-hour day", "Europe/Berlin", "2027-03-28", 1440, "2027-03-28T22:00:00Z", false},
		{"skipped east of UTC", "Europe/Berlin", "2027-03-28", 150, "2027-03-28T01:00:00Z", true},
		{"skipped west of UTC", "America/New_York", "2027-03-14", 150, "2027-03-14T07:00:00Z", true},
		{"skipped midnight", "America/Santiago", "2027-09-05", 0, "2027-09-05T04:00:00Z", true},
		{"repeated east of UTC", "Europe/Berlin", "2027-10-31", 150, "2027-10-31T00:30:00Z", false},
		{"repeated west of UTC", "America/New_York", "2027-11-07", 90, "2027-11-07T05:30:00Z", false},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			location, err := time.LoadLocation(testCase.zone)
			require.NoError(t, err)
			date, err := time.Parse(time.DateOnly, testCase.date)
			require.NoError(t, err)

			actual, isSkipped := wallclock.NewDay(date, location).ResolveTime(time.Duration(testCase.minuteOfDay) * time.Minute)

			assert.Equal(t, testCase.expected, actual.Format(time.RFC3339))
			assert.Equal(t, testCase.expectedIsSkipped, isSkipped)
		})
	}
}
