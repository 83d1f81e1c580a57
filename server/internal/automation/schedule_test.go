package automation_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/test/testserver"
)

func TestConfirm_TwentyDaysAheadSchedulesFourSends(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	assert.Equal(t, allPending, f.listOutcomes())
	assert.Equal(t, []string{"06-14T08:00Z", "06-20T08:00Z", "06-21T16:00Z", "08-02T08:00Z"}, f.listDueTimes())
}

func TestConfirm_ThreeDaysAheadSkipsWeekReminder(t *testing.T) {
	t.Parallel()
	f := newFixtureFor(testserver.Start(t).CreateArtist(), testserver.RequestOptions{}, testserver.ParseTime("2027-06-04T12:00:00Z"))
	assert.Equal(t, []string{"alreadyPast", "pending", "pending", "pending"}, f.listOutcomes())
}

func TestConfirm_CountsLocalDatesAcrossClockChange(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtistWith(testserver.ArtistOptions{Timezone: "America/Los_Angeles"})

	f := newFixtureFor(artist, testserver.RequestOptions{}, testserver.ParseTime("2027-11-08T17:00:00-08:00"))

	assert.Equal(t, []string{"11-01T17:00Z", "11-07T18:00Z", "11-09T05:00Z", "12-20T18:00Z"}, f.listDueTimes())
}

func TestReschedule_RecomputesEverySend(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.SetClock(testserver.ParseTime("2027-03-10T09:00:00Z"))
	f := newFixtureFor(server.CreateArtist(), testserver.RequestOptions{}, testserver.ParseTime("2027-03-29T14:00:00+02:00"))

	f.moveAppointment(testserver.ParseTime("2027-04-06T14:00:00+02:00"))

	assert.Equal(t, allPending, f.listOutcomes())
	assert.Equal(t, []string{"03-30T08:00Z", "04-05T08:00Z", "04-06T16:00Z", "05-18T08:00Z"}, f.listDueTimes())
}

func TestReschedule_RemindsAgainForNewDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.SetClock(weekDueAt)

	f.moveAppointment(appointmentStart.AddDate(0, 0, 7))
	f.server.SetClock(weekDueAt.AddDate(0, 0, 7))

	envelopes := f.listEnvelopes()
	require.Len(t, envelopes, 2)
	assert.Contains(t, envelopes[1].Body, "Monday 28 June at 14:00 (Berlin time)")
}

func TestReschedule_WithinSameDayKeepsSentReminder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.SetClock(weekDueAt)
	f.moveAppointment(appointmentStart.Add(time.Hour))
	assert.Equal(t, []string{"sent", "pending", "pending", "pending"}, f.listOutcomes())
}

func TestListScheduledSends_IsNotFoundForAnotherArtist(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	other := f.server.CreateArtistWith(testserver.ArtistOptions{Handle: "other"})
	assert.Equal(t, http.StatusNotFound, other.Get("/appointments/"+f.appointmentID.String()+"/scheduled-sends").Status)
}
