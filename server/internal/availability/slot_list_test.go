package availability_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

const mondayRange = "from=2027-06-07T00:00:00Z&to=2027-06-08T00:00:00Z"

// parseMondayTime returns a wall-clock time in Berlin on Monday 7 June 2027.
func parseMondayTime(timeOfDay string) time.Time {
	return parseTime("2027-06-07T" + timeOfDay + ":00+02:00")
}

func bookAppointment(artist *testserver.Artist, startAt time.Time, durationMin int) contract.BookingRequest {
	return artist.ConfirmRequest(artist.CreateRequest(testserver.RequestOptions{}).ID, startAt, durationMin)
}

func listSlots(artist *testserver.Artist, query string) []contract.Slot {
	return testserver.Decode[contract.SlotList](artist.Get("/slots?" + query)).Items
}

func formatStarts(slots []contract.Slot, utcOffset time.Duration) []string {
	var starts []string
	for _, slot := range slots {
		starts = append(starts, slot.StartAt.UTC().Add(utcOffset).Format("15:04"))
	}
	return starts
}

func listMondayStarts(artist *testserver.Artist, query string) []string {
	return formatStarts(listSlots(artist, mondayRange+"&"+query), 2*time.Hour)
}

func listOfferedStarts(artist *testserver.Artist, query string) []time.Time {
	var starts []time.Time
	for _, slot := range listSlots(artist, query) {
		if slot.IsInOpenOffer {
			starts = append(starts, slot.StartAt)
		}
	}
	return starts
}

func TestListSlots_SpansNoticeToHorizonWithoutRange(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()

	actual := listSlots(artist, "")

	assert.Equal(t, contract.Slot{StartAt: parseTime("2027-06-03T08:00:00Z"), EndAt: parseTime("2027-06-03T09:00:00Z")}, actual[0])
	assert.Equal(t, parseTime("2027-08-28T15:00:00Z"), actual[len(actual)-1].StartAt)
}

func TestListSlots_ReturnsEarliestSlotsUpToLimit(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()

	assert.Equal(t, []string{"10:00", "11:00"}, listMondayStarts(artist, "limit=2"))
}

func TestListSlots_IsEmptyOutsideHorizon(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()

	assert.Empty(t, listSlots(artist, "from=9999-01-01T00:00:00Z"))
	assert.Empty(t, listSlots(artist, "to=0001-01-01T00:00:00Z"))
}

func TestRangeQueries_RejectReversedRange(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	for _, path := range []string{"/slots", "/blocks"} {
		problem := artist.Get(path + "?from=2027-06-08T00:00:00Z&to=2027-06-07T00:00:00Z").DecodeProblem()

		assert.Equal(t, "The end must be after the start.", problem.Detail)
	}
}

func TestListSlots_UsesWallClockOfHalfHourZone(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtistWith(testserver.ArtistOptions{Timezone: "Asia/Kolkata"})
	bookAppointment(artist, parseTime("2027-06-07T13:00:00+05:30"), 60)

	actual := listSlots(artist, mondayRange)

	assert.Equal(t, []string{"10:00", "11:00", "12:00", "14:00", "15:00", "16:00", "17:00"}, formatStarts(actual, 330*time.Minute))
	assert.Equal(t, parseTime("2027-06-07T04:30:00Z"), actual[0].StartAt)
}

func TestListSlots_KeepsBufferAroundAppointmentsButNotBlocks(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	putAvailability(artist, JSON{"bufferMin": 30}).RequireStatus(http.StatusOK)
	bookAppointment(artist, parseMondayTime("12:00"), 60)
	createBlock(artist, newMondayPeriod("16:00", "17:00"))

	assert.Equal(t, []string{"10:00", "14:00", "15:00", "17:00"}, listMondayStarts(artist, ""))
}

func TestListSlots_CountsAppointmentsJustOutsideRange(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	putAvailability(artist, JSON{"bufferMin": 30}).RequireStatus(http.StatusOK)
	bookAppointment(artist, parseMondayTime("10:00"), 60)
	bookAppointment(artist, parseMondayTime("16:00"), 60)

	actual := listSlots(artist, "durationMin=180&from=2027-06-07T09:00:00Z&to=2027-06-07T11:00:01Z")

	assert.Equal(t, []string{"12:00"}, formatStarts(actual, 2*time.Hour))
}

func TestListSlots_ReplacesWeeklyRuleWithDateOverride(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	putAvailability(artist, JSON{"dateOverrides": []JSON{newOverride("2027-06-07", 1140, 1200), newOverride("2027-06-06", 480, 540)}}).
		RequireStatus(http.StatusOK)

	actual := listSlots(artist, "limit=3")

	assert.Equal(t, parseTime("2027-06-06T08:00:00+02:00"), actual[0].StartAt)
	assert.Equal(t, parseTime("2027-06-07T19:00:00+02:00"), actual[1].StartAt)
	assert.Equal(t, parseTime("2027-06-14T10:00:00+02:00"), actual[2].StartAt)
}

func TestListSlots_TreatsMovedAppointmentAsFree(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	moved := bookAppointment(artist, parseMondayTime("10:00"), 120).Appointments[0]
	bookAppointment(artist, parseMondayTime("12:00"), 360)

	assert.Equal(t, []string{"10:00", "11:00"}, listMondayStarts(artist, "appointmentId="+moved.ID.String()))
}

func TestListSlots_IgnoresCalendarOfOtherArtist(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist, otherArtist := server.CreateArtist(), server.CreateArtistWith(testserver.ArtistOptions{Handle: "other-studio"})
	expected := listSlots(artist, mondayRange)

	bookAppointment(otherArtist, parseMondayTime("10:00"), 60)
	createBlock(otherArtist, newMondayPeriod("12:00", "13:00"))
	offerSlot(otherArtist, parseMondayTime("15:00"), 60)

	assert.Equal(t, expected, listSlots(artist, mondayRange))
}

func TestListSlots_MarksStartsOfferedToOtherRequests(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()

	offer := offerSlot(artist, parseMondayTime("11:00"), 60)

	assert.Equal(t, []time.Time{parseMondayTime("11:00")}, listOfferedStarts(artist, ""))
	assert.Empty(t, listOfferedStarts(artist, "requestId="+offer.RequestID.String()))
}

func TestListSlots_DoesNotMarkOfferPastItsExpiry(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	offer := offerSlot(artist, parseMondayTime("11:00"), 60)

	server.Clock.Set(offer.ExpiresAt)

	assert.Empty(t, listOfferedStarts(artist, ""))
}
