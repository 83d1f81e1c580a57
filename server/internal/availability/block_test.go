package availability_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func newMondayPeriod(startTime, endTime string) JSON {
	return JSON{"startAt": parseMondayTime(startTime), "endAt": parseMondayTime(endTime)}
}

func createBlock(artist *testserver.Artist, body JSON) contract.Block {
	return testserver.Decode[contract.Block](artist.Post("/blocks", body))
}

func listMondayBlocks(artist *testserver.Artist) []contract.Block {
	return testserver.Decode[contract.BlockList](artist.Get("/blocks?" + mondayRange)).Items
}

func TestCreateBlock_RemovesOverlappingSlots(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()

	createBlock(artist, newMondayPeriod("11:00", "16:30"))

	assert.Equal(t, []string{"10:00", "17:00"}, listMondayStarts(artist, ""))
}

func TestCreateBlock_CoversExactlyOneLocalDay(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtistWith(testserver.ArtistOptions{Timezone: "America/Los_Angeles"})
	putAvailability(artist, JSON{"rules": []JSON{newRule(0, 0, 1440), newRule(1, 0, 1440), newRule(2, 0, 1440)}}).RequireStatus(http.StatusOK)

	block := createBlock(artist, JSON{"startAt": "2027-06-07T00:00:00-07:00", "endAt": "2027-06-08T00:00:00-07:00"})

	assert.Equal(t, parseTime("2027-06-07T07:00:00Z"), block.StartAt)
	assert.Equal(t, parseTime("2027-06-08T07:00:00Z"), block.EndAt)
	assert.Equal(t, []contract.Slot{
		{StartAt: parseTime("2027-06-07T06:00:00Z"), EndAt: parseTime("2027-06-07T07:00:00Z")},
		{StartAt: parseTime("2027-06-08T07:00:00Z"), EndAt: parseTime("2027-06-08T08:00:00Z")},
	}, listSlots(artist, "from=2027-06-07T06:00:00Z&to=2027-06-08T08:00:00Z"))
}

func TestCreateBlock_KeepsAndCountsOverlappingAppointment(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	request := bookAppointment(artist, parseMondayTime("12:00"), 60)
	bookAppointment(artist, parseMondayTime("14:00"), 60)

	block := createBlock(artist, newMondayPeriod("10:00", "14:00"))

	assert.Equal(t, 1, block.OverlappingAppointmentCount)
	actual := testserver.Decode[contract.BookingRequest](artist.Get("/requests/" + request.ID.String()))
	assert.Equal(t, contract.AppointmentStatusScheduled, actual.Appointments[0].Status)
}

func TestCreateBlock_ReturnsFirstBlockForRepeatedID(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	body := newMondayPeriod("10:00", "12:00")
	body["id"] = uuid.New()
	expected := createBlock(artist, body)

	body["note"] = "Second attempt"
	actual := createBlock(artist, body)

	assert.Equal(t, expected, actual)
	assert.Equal(t, []contract.Block{expected}, listMondayBlocks(artist))
}

func TestCreateBlock_RejectsInvalidPeriod(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	for _, testCase := range []struct{ startAt, endAt, expectedField string }{
		{"2027-06-07T10:00:00Z", "2027-06-07T09:00:00Z", "endAt"},
		{"2027-06-07T10:00:00Z", "2027-06-07T10:00:00.000000001Z", "endAt"},
		{"2027-06-07T10:00:00Z", "9999-12-31T23:00:00-05:00", "endAt"},
		{"0027-06-07T10:00:00Z", "2027-06-07T11:00:00Z", "startAt"},
	} {
		problem := artist.Post("/blocks", JSON{"startAt": testCase.startAt, "endAt": testCase.endAt}).
			RequireStatus(http.StatusUnprocessableEntity).DecodeProblem()

		assert.Equal(t, testCase.expectedField, (*problem.Errors)[0].Field)
	}
}

func TestUpdateBlock_ReplacesPeriodAndNote(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	body := newMondayPeriod("10:00", "12:00")
	body["note"] = "Dentist"
	block := createBlock(artist, body)

	artist.Put("/blocks/"+block.ID.String(), newMondayPeriod("12:00", "18:00")).RequireStatus(http.StatusOK)

	expected := contract.Block{ID: block.ID, StartAt: parseMondayTime("12:00"), EndAt: parseMondayTime("18:00")}
	assert.Equal(t, []contract.Block{expected}, listMondayBlocks(artist))
}

func TestDeleteBlock_FreesSlots(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	block := createBlock(artist, newMondayPeriod("10:00", "18:00"))

	artist.Delete("/blocks/" + block.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Len(t, listMondayStarts(artist, ""), 8)
}

func TestListBlocks_ReturnsOnlyBlocksThatOverlapRange(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	expected := createBlock(artist, JSON{"startAt": "2027-05-01T00:00:00Z", "endAt": "2027-07-01T00:00:00Z"})
	createBlock(artist, JSON{"startAt": "2027-06-06T00:00:00Z", "endAt": "2027-06-07T00:00:00Z"})

	assert.Equal(t, []contract.Block{expected}, listMondayBlocks(artist))
}

func TestBlocks_AreIsolatedFromOtherArtists(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist, otherArtist := server.CreateArtist(), server.CreateArtistWith(testserver.ArtistOptions{Handle: "other-studio"})
	block := createBlock(artist, newMondayPeriod("10:00", "12:00"))
	body := newMondayPeriod("14:00", "15:00")
	body["id"] = block.ID

	otherArtist.Post("/blocks", body).RequireStatus(http.StatusNotFound)
	otherArtist.Put("/blocks/"+block.ID.String(), body).RequireStatus(http.StatusNotFound)
	otherArtist.Delete("/blocks/" + block.ID.String()).RequireStatus(http.StatusNotFound)

	assert.Empty(t, listMondayBlocks(otherArtist))
	assert.Equal(t, []contract.Block{block}, listMondayBlocks(artist))
}
