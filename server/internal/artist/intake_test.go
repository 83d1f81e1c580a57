package artist_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/artist"
	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
	"needlebook/server/test/testserver"
)

func addMinutes(minuteCount int) time.Time {
	return testserver.StartTime.Add(time.Duration(minuteCount) * time.Minute)
}

func updateIntake(t *testing.T, owner *testserver.Artist, input testserver.JSON) model.Artist {
	t.Helper()
	owner.Put("/intake", input).RequireStatus(http.StatusOK)
	row, err := artist.Load(owner.Server.DB, owner.ID)
	require.NoError(t, err)
	return row
}

func TestIntake_IsOpenByDefault(t *testing.T) {
	t.Parallel()

	actual := testserver.Decode[contract.Intake](testserver.Start(t).CreateArtist().Get("/intake"))

	assert.Equal(t, contract.Intake{Mode: "open", IsIntakeOpen: true}, actual)
}

func TestIntake_FollowsItsDates(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.CreateArtist()
	updateIntake(t, owner, testserver.JSON{"mode": "scheduled", "intakeOpensAt": addMinutes(60), "intakeClosesAt": addMinutes(120)})

	for minuteCount, expected := range map[int]bool{59: false, 60: true, 119: true, 120: false} {
		server.Clock.Set(addMinutes(minuteCount))

		assert.Equal(t, expected, testserver.Decode[contract.Intake](owner.Get("/intake")).IsIntakeOpen, "minute %d", minuteCount)
	}
}

func TestUpdateIntake_DiscardsDatesOfSwitchedMode(t *testing.T) {
	t.Parallel()
	owner := testserver.Start(t).CreateArtist()

	response := owner.Put("/intake", testserver.JSON{"mode": "closed", "intakeOpensAt": addMinutes(60)})

	assert.Equal(t, contract.Intake{Mode: "closed"}, testserver.Decode[contract.Intake](response))
}

func TestUpdateIntake_RefusesInvalidSchedule(t *testing.T) {
	t.Parallel()
	owner := testserver.Start(t).CreateArtist()

	for expected, input := range map[string]testserver.JSON{
		"Choose when your books open or close.":        {"mode": "scheduled"},
		"Choose a closing time after your books open.": {"mode": "scheduled", "intakeOpensAt": addMinutes(60), "intakeClosesAt": addMinutes(60)},
	} {
		assert.Equal(t, expected, owner.Put("/intake", input).DecodeProblem().Detail)
	}
}

func TestAcceptsSubmission_AllowsOpenFormFor30MinutesAfterClosing(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		input        testserver.JSON
		updateMinute int
	}{
		"by switch": {testserver.JSON{"mode": "closed"}, 60},
		"by date":   {testserver.JSON{"mode": "scheduled", "intakeClosesAt": addMinutes(60)}, 0},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := testserver.Start(t)
			server.Clock.Set(addMinutes(testCase.updateMinute))

			row := updateIntake(t, server.CreateArtist(), testCase.input)

			assert.True(t, artist.AcceptsSubmission(row, addMinutes(59), addMinutes(90)), "at the end of the grace period")
			assert.False(t, artist.AcceptsSubmission(row, addMinutes(59), addMinutes(91)), "after the grace period")
			assert.False(t, artist.AcceptsSubmission(row, addMinutes(61), addMinutes(62)), "opened after closing")
			assert.False(t, artist.AcceptsSubmission(row, time.Time{}, addMinutes(62)), "without an opening time")
		})
	}
}

func TestAcceptsSubmission_KeepsGracePeriodWhenNextOpeningIsScheduled(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.CreateArtist()
	updateIntake(t, owner, testserver.JSON{"mode": "scheduled", "intakeClosesAt": addMinutes(60)})
	server.Clock.Set(addMinutes(70))

	row := updateIntake(t, owner, testserver.JSON{"mode": "scheduled", "intakeOpensAt": addMinutes(9000)})

	assert.True(t, artist.AcceptsSubmission(row, addMinutes(59), addMinutes(90)))
	assert.False(t, artist.AcceptsSubmission(row, addMinutes(59), addMinutes(91)))
}

func TestAcceptsSubmission_RefusesUnpublishedProfileAtOnce(t *testing.T) {
	t.Parallel()

	assert.False(t, artist.AcceptsSubmission(model.Artist{IntakeMode: model.IntakeOpen}, addMinutes(0), addMinutes(1)))
}
