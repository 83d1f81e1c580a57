package calendar_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func createFeed(artist *testserver.Artist) string {
	return *testserver.Decode[contract.CalendarFeed](artist.Post("/calendar-feed", nil)).URL
}

func getFeedURL(artist *testserver.Artist) *string {
	return testserver.Decode[contract.CalendarFeed](artist.Get("/calendar-feed")).URL
}

func downloadFeed(artist *testserver.Artist) testserver.Response {
	return artist.Server.GetPage(createFeed(artist)).RequireStatus(http.StatusOK)
}

func TestGetCalendarFeed_IsOffByDefault(t *testing.T) {
	t.Parallel()

	assert.Nil(t, getFeedURL(testserver.Start(t).CreateArtist()))
}

func TestCreateCalendarFeed_RevokesPreviousAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	previousURL := createFeed(artist)

	feedURL := createFeed(artist)

	assert.Equal(t, &feedURL, getFeedURL(artist))
	server.GetPage(feedURL).RequireStatus(http.StatusOK)
	server.GetPage(previousURL).RequireStatus(http.StatusNotFound)
}

func TestDeleteCalendarFeed_RevokesAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	feedURL := createFeed(artist)

	artist.Delete("/calendar-feed").RequireStatus(http.StatusNoContent)

	assert.Nil(t, getFeedURL(artist))
	server.GetPage(feedURL).RequireStatus(http.StatusNotFound)
}

func TestFeed_IsRevokedByAccountDeletion(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	feedURL := createFeed(artist)

	artist.Post("/account/deletion", nil).RequireStatus(http.StatusAccepted)

	server.GetPage(feedURL).RequireStatus(http.StatusNotFound)
}

func TestFeed_IsNotFoundWithoutExactAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	feedURL := createFeed(server.CreateArtist())

	for _, target := range []string{"/calendars/.ics", "/calendars/unknown.ics", strings.TrimSuffix(feedURL, ".ics")} {
		server.GetPage(target).RequireStatus(http.StatusNotFound)
	}
}

func TestFeed_IsServedAsUncachedCalendar(t *testing.T) {
	t.Parallel()

	response := downloadFeed(testserver.Start(t).CreateArtist())

	assert.Equal(t, "text/calendar; charset=utf-8", response.Header.Get("Content-Type"))
	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
	assert.Contains(t, response.Body, "\r\nREFRESH-INTERVAL;VALUE=DURATION:PT1H\r\n")
}

func TestFeed_HasOneComponentWhenEmpty(t *testing.T) {
	t.Parallel()

	actual := parseProperties(t, downloadFeed(testserver.Start(t).CreateArtist()).Body)

	assert.Equal(t, []string{"VCALENDAR", "VTIMEZONE", "STANDARD"}, actual["BEGIN"])
}

func TestFeed_ListsCurrentAppointmentsOfItsArtist(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	bookAppointment(server.CreateArtistWith(testserver.ArtistOptions{Handle: "other-studio"}), mondayNoon)
	cancelRequest(artist, bookAppointment(artist, mondayNoon))
	moveAppointment(artist, bookAppointment(artist, mondayNoon), mondayNoon.AddDate(0, 0, 1))

	actual := parseProperties(t, downloadFeed(artist).Body)

	assert.Equal(t, []string{"Tattoo with Maya Okafor"}, actual["SUMMARY"])
	assert.Equal(t, []string{"20270608T100000Z"}, actual["DTSTART"])
	assert.Equal(t, []string{"1"}, actual["SEQUENCE"])
}

func TestFeed_KeepsNinetyDaysOfHistory(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	bookAppointment(artist, mondayNoon)
	bookAppointment(artist, mondayNoon.AddDate(0, 0, 2))

	server.Clock.Set(mondayNoon.AddDate(0, 0, 91))

	assert.Equal(t, []string{"20270609T100000Z"}, parseProperties(t, downloadFeed(artist).Body)["DTSTART"])
}

func TestFeed_HoldsNoEmailAddress(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	request := bookAppointment(artist, mondayNoon)

	actual := unfoldLines(downloadFeed(artist).Body)

	assert.NotContains(t, actual, artist.Email)
	assert.NotContains(t, actual, *request.Client.Email)
}

func TestFeed_KeepsNamesAndPlacementAsText(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	bookAppointment(artist, mondayNoon)
	const text, expected = "A;\rEND:VEVENT", `A\;\nEND:VEVENT`
	// The rows are written directly, so that the result does not depend on input validation.
	for _, statement := range []string{"UPDATE clients SET name = ?", "UPDATE booking_requests SET placement = ?", "UPDATE artists SET display_name = ?"} {
		require.NoError(t, server.DB.Exec(statement, text).Error)
	}

	actual := parseProperties(t, downloadFeed(artist).Body)

	assert.Equal(t, []string{"Tattoo with " + expected}, actual["SUMMARY"])
	assert.Equal(t, []string{"Placement: " + expected}, actual["DESCRIPTION"])
	assert.Equal(t, []string{expected + " (Needlebook)"}, actual["X-WR-CALNAME"])
}
