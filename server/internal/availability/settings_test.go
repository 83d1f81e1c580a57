package availability_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

type JSON = testserver.JSON

func newRule(weekday, startMin, endMin int) JSON {
	return JSON{"weekday": weekday, "startMin": startMin, "endMin": endMin}
}

func newOverride(date string, startMin, endMin int) JSON {
	return JSON{"date": date, "startMin": startMin, "endMin": endMin}
}

// putAvailability saves Monday 10:00-18:00, granularity 60 and no notice, with fields replaced.
func putAvailability(artist *testserver.Artist, fields JSON) testserver.Response {
	body := JSON{"rules": []JSON{newRule(1, 600, 1080)}, "granularityMin": 60, "minNoticeDays": 0, "horizonDays": 90}
	maps.Copy(body, fields)
	return artist.Put("/availability", body)
}

func getAvailability(artist *testserver.Artist) contract.Availability {
	return testserver.Decode[contract.Availability](artist.Get("/availability"))
}

func TestGetAvailability_DefaultsToMondayToSaturday(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	expected := contract.Availability{GranularityMin: 60, MinNoticeDays: 2, HorizonDays: 90, DateOverrides: []contract.DateOverride{}}
	for weekday := 1; weekday <= 6; weekday++ {
		expected.Rules = append(expected.Rules, contract.AvailabilityRule{Weekday: weekday, StartMin: 600, EndMin: 1080})
	}

	assert.Equal(t, expected, getAvailability(artist))
}

func TestUpdateAvailability_StoresZeroValues(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	putAvailability(artist, JSON{"minNoticeDays": 5, "bufferMin": 30, "dateOverrides": []JSON{newOverride("2027-06-09", 0, 60)}}).
		RequireStatus(http.StatusOK)

	putAvailability(artist, JSON{"rules": []JSON{}, "bufferMin": 0, "dateOverrides": []JSON{}}).RequireStatus(http.StatusOK)

	assert.JSONEq(t, `{"rules":[],"dateOverrides":[],"granularityMin":60,"minNoticeDays":0,"horizonDays":90,"bufferMin":0}`,
		artist.Get("/availability").Body)
}

func TestUpdateAvailability_KeepsOmittedOptionalFields(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	putAvailability(artist, JSON{"bufferMin": 30, "dateOverrides": []JSON{newOverride("2027-06-09", 0, 60)}}).RequireStatus(http.StatusOK)

	actual := testserver.Decode[contract.Availability](putAvailability(artist, nil))

	assert.Equal(t, 30, actual.BufferMin)
	assert.Len(t, actual.DateOverrides, 1)
}

func TestUpdateAvailability_MarksOnlyCallerAsSaved(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist, otherArtist := server.CreateArtist(), server.CreateArtistWith(testserver.ArtistOptions{Handle: "other-studio"})

	putAvailability(artist, nil).RequireStatus(http.StatusOK)

	settings, err := server.Services.Availability.GetSettings(t.Context(), artist.ID)
	require.NoError(t, err)
	assert.Equal(t, &testserver.StartTime, settings.SavedAt)
	otherSettings, err := server.Services.Availability.GetSettings(t.Context(), otherArtist.ID)
	require.NoError(t, err)
	assert.Nil(t, otherSettings.SavedAt)
}

func TestUpdateAvailability_RejectsInvalidInputWithoutSaving(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	expected := getAvailability(artist)
	for expectedField, fields := range map[string]JSON{
		"rules.0.endMin":         {"rules": []JSON{newRule(1, 600, 600)}},
		"rules.1.weekday":        {"rules": []JSON{newRule(1, 600, 720), newRule(1, 780, 900)}},
		"dateOverrides.0.endMin": {"dateOverrides": []JSON{newOverride("2027-06-09", 720, 600)}},
		"dateOverrides.1.date":   {"dateOverrides": []JSON{newOverride("2027-06-09", 0, 60), newOverride("2027-06-09", 60, 120)}},
		"granularityMin":         {"granularityMin": 45},
		"horizonDays":            {"horizonDays": 366},
	} {
		problem := putAvailability(artist, fields).RequireStatus(http.StatusUnprocessableEntity).DecodeProblem()

		assert.Equal(t, expectedField, (*problem.Errors)[0].Field)
		assert.Equal(t, expected, getAvailability(artist))
	}
}

func TestGetAvailability_OmitsOverridesBeforeTodayInArtistZone(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtistWith(testserver.ArtistOptions{Timezone: "America/Los_Angeles"})
	putAvailability(artist, JSON{"dateOverrides": []JSON{newOverride("2027-06-09", 0, 60), newOverride("2027-06-08", 0, 60)}}).
		RequireStatus(http.StatusOK)

	server.Clock.Set(parseTime("2027-06-09T23:00:00-07:00"))

	actual := getAvailability(artist).DateOverrides
	require.Len(t, actual, 1)
	assert.Equal(t, "2027-06-09", actual[0].Date.String())
}
