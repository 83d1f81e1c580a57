package automation_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func TestCancel_SkipsEveryPendingSend(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.SetClock(weekDueAt)
	f.changeRequestStatus("cancelled")
	assert.Equal(t, []string{"sent", "appointmentCancelled", "appointmentCancelled", "appointmentCancelled"}, f.listOutcomes())
}

func TestSkippedSend_ReachesNeitherChannelNorThread(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.changeRequestStatus("cancelled")

	f.server.SetClock(followupDueAt)

	assert.Empty(t, f.listEnvelopes())
	assert.Equal(t, contract.MessageKindStatus, f.artist.ListMessages(f.request.ID)[0].Kind)
}

func TestDisableAutomation_SkipsOnlyItsSend(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.updateAutomation("day", false, "Tomorrow")
	assert.Equal(t, []string{"pending", "automationDisabled", "pending", "pending"}, f.listOutcomes())
}

func TestEnableAutomation_RestoresOnlyFutureSends(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.updateAutomation("week", false, "Next week")
	f.updateAutomation("day", false, "Tomorrow")
	f.server.SetClock(weekDueAt)

	f.updateAutomation("week", true, "Next week")
	f.updateAutomation("day", true, "Tomorrow")

	assert.Equal(t, []string{"automationDisabled", "pending", "pending", "pending"}, f.listOutcomes())
}

func TestStop_SkipsEverySend(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.artist.SetEmailOptOut("maya@example.com", true)
	assert.Equal(t, []string{"optedOut", "optedOut", "optedOut", "optedOut"}, f.listOutcomes())
}

func TestStart_RestoresOnlyFutureSends(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.artist.SetEmailOptOut("maya@example.com", true)
	f.server.SetClock(weekDueAt)

	f.artist.SetEmailOptOut("maya@example.com", false)
	f.server.SetClock(dayDueAt)

	assert.Equal(t, []string{"optedOut", "sent", "pending", "pending"}, f.listOutcomes())
}

func TestReminder_IsSkippedOnceAppointmentHasStarted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.SetClock(appointmentStart)
	assert.Equal(t, []string{"appointmentStarted", "appointmentStarted", "pending", "pending"}, f.listOutcomes())
}

func TestComplete_KeepsAftercareAndFollowup(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.SetClock(appointmentStart.Add(2 * time.Hour))

	f.changeRequestStatus("completed")
	f.server.SetClock(followupDueAt)

	assert.Equal(t, []string{"sent", "sent"}, f.listOutcomes()[2:])
}

func TestNoShow_SkipsAftercareAndFollowup(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.SetClock(appointmentStart.Add(time.Hour))
	f.changeAppointmentStatus(f.appointmentID, testserver.JSON{"to": "cancelled", "isNoShow": true})
	assert.Equal(t, []string{"noShow", "noShow"}, f.listOutcomes()[2:])
}

func TestLaterAppointment_TakesOverFollowup(t *testing.T) {
	t.Parallel()
	for _, kind := range []string{"tattoo", "touchUp"} {
		f := newFixture(t)
		laterID := f.addAppointment(kind)
		assert.Equal(t, []string{"pending", "pending", "pending", "notLastAppointment"}, f.listOutcomes(), kind)
		assert.Equal(t, allPending, listOutcomes(f.artist, laterID), kind)
	}
}

func TestCancelLaterAppointment_RestoresFollowup(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.changeAppointmentStatus(f.addAppointment("touchUp"), testserver.JSON{"to": "cancelled"})
	assert.Equal(t, allPending, f.listOutcomes())
}

func TestPlannedAppointments_SkipFollowupUntilRequestIsCompleted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.artist.Patch(f.requestPath, testserver.JSON{"plannedAppointmentCount": 3}).RequireStatus(http.StatusOK)
	f.server.SetClock(aftercareDueAt)
	require.Equal(t, "notLastAppointment", f.listOutcomes()[3])

	f.changeRequestStatus("completed")

	assert.Equal(t, "pending", f.listOutcomes()[3])
}

func TestConsultation_GetsOnlyReminders(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	consultationID := f.addAppointment("consultation")
	assert.Equal(t, []string{"pending", "pending", "consultation", "consultation"}, listOutcomes(f.artist, consultationID))
	assert.Equal(t, allPending, f.listOutcomes())
}

func TestManualBooking_SkipsSendsWhenClientIsNotMessaged(t *testing.T) {
	t.Parallel()
	for expected, body := range map[string]testserver.JSON{
		"messagingDisabled": {"notifyClient": false, "client": testserver.JSON{"name": "Ben", "email": "ben@example.com"}},
		"noContact":         {"notifyClient": true, "client": testserver.JSON{"name": "Ben"}},
	} {
		artist := testserver.Start(t).CreateArtist()
		body["startAt"], body["durationMin"] = appointmentStart, 60

		request := testserver.Decode[contract.BookingRequest](artist.Post("/requests", body))

		assert.Equal(t, slices.Repeat([]string{expected}, 4), listOutcomes(artist, request.Appointments[0].ID))
	}
}
