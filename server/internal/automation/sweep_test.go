package automation_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/model"
	"needlebook/server/test/fakechannel"
	"needlebook/server/test/testserver"
)

func TestSweep_SendsEachAutomationAtItsDueTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expectedKinds := []contract.AutomationKind{"week", "day", "aftercare", "followup"}

	for index, dueAt := range []time.Time{weekDueAt, dayDueAt, aftercareDueAt, followupDueAt} {
		f.server.SetClock(dueAt.Add(-time.Second))
		require.Len(t, f.listEnvelopes(), index)
		f.server.SetClock(dueAt)
		assert.Equal(t, &expectedKinds[index], f.artist.ListMessages(f.request.ID)[0].AutomationKind)
	}

	assert.Equal(t, []string{"sent", "sent", "sent", "sent"}, f.listOutcomes())
}

func TestSweep_RendersPlainTextWithoutHTMLEntities(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtistWith(testserver.ArtistOptions{DisplayName: "Ink & Iron"})
	f := newFixtureFor(artist, testserver.RequestOptions{Name: "O'Neil"}, appointmentStart)
	f.updateAutomation("week", true, "{client_name} <3 {artist_name}: {date}, {time}")

	f.server.SetClock(weekDueAt)

	assert.Equal(t, "O'Neil <3 Ink & Iron: Monday 21 June, 14:00 (Berlin time)", f.listEnvelopes()[0].Body)
}

func TestSweep_CallsChannelOnceWhenSendOutlastsInterval(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sendStarted, sendReleased := make(chan struct{}, 8), make(chan struct{})
	f.server.Channel.SetInterceptor(func(context.Context, delivery.Envelope) error {
		sendStarted <- struct{}{}
		<-sendReleased
		return nil
	})
	f.server.Clock.Set(weekDueAt)
	require.NoError(t, f.server.Services.Automations.EnqueueDueSends(t.Context()))
	<-sendStarted

	f.server.Clock.Set(weekDueAt.Add(time.Minute))
	err := f.server.Services.Automations.EnqueueDueSends(t.Context())
	close(sendReleased)
	f.server.RunJobs()

	require.NoError(t, err)
	assert.Len(t, f.listEnvelopes(), 1)
}

func TestSweep_ConcurrentRunsSendOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.Clock.Set(weekDueAt)

	var sweeps errgroup.Group
	for range 3 {
		sweeps.Go(func() error { return f.server.Services.Automations.EnqueueDueSends(t.Context()) })
	}
	require.NoError(t, sweeps.Wait())
	f.server.RunJobs()

	assert.Len(t, f.listEnvelopes(), 1)
}

func TestRetry_IsDroppedAfterCancellation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.refuseWeekReminder(fakechannel.ErrTransient)

	f.changeRequestStatus("cancelled")
	f.server.AdvanceClock(5 * time.Minute)

	assert.Empty(t, f.listEnvelopes())
	assert.Equal(t, "appointmentCancelled", f.listOutcomes()[0])
}

func TestRetry_IsDroppedAfterReschedule(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.refuseWeekReminder(fakechannel.ErrTransient)

	f.moveAppointment(appointmentStart.AddDate(0, 0, 7))
	f.server.AdvanceClock(5 * time.Minute)

	assert.Empty(t, f.listEnvelopes())
	assert.Equal(t, allPending, f.listOutcomes())
}

func TestRetry_RendersCurrentTemplate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.refuseWeekReminder(fakechannel.ErrTransient)

	f.updateAutomation("week", true, "New text, {client_name}")
	f.server.AdvanceClock(5 * time.Minute)

	assert.Equal(t, "New text, Maya", f.listEnvelopes()[0].Body)
	assert.Equal(t, "New text, Maya", f.artist.ListMessages(f.request.ID)[0].Body)
}

func TestSend_FailsAfterFourAttempts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.Channel.SetRefusal(fakechannel.ErrTransient)

	for _, elapsedMin := range []time.Duration{0, 5, 35, 155} {
		f.server.SetClock(weekDueAt.Add(elapsedMin * time.Minute))
	}

	send := f.artist.ListScheduledSends(f.appointmentID)[0]
	assert.Equal(t, contract.ScheduledSendStateFailed, send.State)
	assert.Equal(t, 4, send.Attempts)
}

func TestManualRetry_MarksFailedSendAsSent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.refuseWeekReminder(fakechannel.ErrPermanent)

	f.artist.Post("/messages/"+f.artist.ListMessages(f.request.ID)[0].ID.String()+"/retry", nil).RequireStatus(http.StatusOK)
	f.server.RunJobs()

	assert.Equal(t, "sent", f.listOutcomes()[0])
}

func TestDayReminder_LinksToUnsignedConsentForm(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.artist.EnableConsent("I agree.")

	f.server.SetClock(dayDueAt)

	reminder := f.listEnvelopes()[1]
	assert.Equal(t, &model.MessageAction{Label: "Sign your consent form", URL: reminder.BookingURL + "/consent"}, reminder.Action)
}

func TestDayReminder_HasNoLinkOnceConsentIsSigned(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.artist.EnableConsent("I agree.")
	f.server.SignConsentForm(f.request.ID)

	f.server.SetClock(dayDueAt)

	reminder := f.listEnvelopes()[1]
	assert.Contains(t, reminder.Body, "see you tomorrow")
	assert.Nil(t, reminder.Action)
}

func TestDayReminder_HasNoLinkWhenConsentIsNotRequired(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.SetClock(dayDueAt)
	assert.Nil(t, f.listEnvelopes()[1].Action)
}

func TestFollowup_LinksToHealedPhotoUpload(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.server.SetClock(followupDueAt)

	followup := f.listEnvelopes()[1]
	assert.Equal(t, &model.MessageAction{Label: "Share a healed photo", URL: followup.BookingURL + "/healed"}, followup.Action)
}
