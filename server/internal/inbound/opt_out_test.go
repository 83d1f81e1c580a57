package inbound_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"needlebook/server/internal/inbound"
	"needlebook/server/test/testserver"
	"needlebook/server/test/testthread"
)

func TestStop_MustBeWholeMessage(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnWhatsapp(t)
	for body, expected := range map[string]bool{
		"STOP": true, " stop! ": true, "“Stop.”": true, "\u200eStop": true,
		"Don't stop": false, "Stop by at 5": false, "stop 2": false,
	} {
		thread.PostWhatsappText("START")

		thread.PostWhatsappText(body)

		assert.Equal(t, expected, thread.IsOptedOut(), body)
	}
}

func TestStop_IsIgnoredInQuotedHistory(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnEmail(t)

	receiveMail(t, thread, newReply(thread, "Yes please\n\n> Reply STOP to opt out"))

	assert.Equal(t, []string{"Yes please"}, thread.ListReplyBodies())
	assert.False(t, thread.IsOptedOut())
}

func TestStop_AppliesToOneArtistOnEmail(t *testing.T) {
	t.Parallel()
	first := testthread.StartOnEmail(t)
	second := testthread.Create(t, createSecondArtist(first), testserver.RequestOptions{})

	receiveMail(t, first, newReply(first, "Stop\n\nOn 1 Jun 2027, at 09:00, Ink Lab wrote:\n> Hello"))

	assert.True(t, first.IsOptedOut())
	assert.False(t, second.IsOptedOut())
}

func TestStop_AppliesToAllArtistsOnWhatsapp(t *testing.T) {
	t.Parallel()
	first, second := startWithTwoArtists(t)

	first.PostWhatsappText("STOP")

	assert.True(t, first.IsOptedOut())
	assert.True(t, second.IsOptedOut())
}

func TestStop_SurvivesLateWebhookOfEarlierStart(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnWhatsapp(t)
	thread.PostWhatsappText("STOP")

	thread.PostWhatsappMessage("START", testserver.JSON{"timestamp": "60"})

	assert.True(t, thread.IsOptedOut())
}

func TestStart_SurvivesRepeatedStopWebhook(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnWhatsapp(t)
	thread.PostWhatsappMessage("STOP", testserver.JSON{"id": "wamid.stop"})
	thread.PostWhatsappText("START")

	thread.PostWhatsappMessage("STOP", testserver.JSON{"id": "wamid.stop"})

	assert.False(t, thread.IsOptedOut())
}

func TestStart_SurvivesRepeatedStopMail(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnEmail(t)
	stopMail := newReply(thread, "STOP")
	receiveMail(t, thread, stopMail)
	receiveMail(t, thread, newReply(thread, "START"))

	receiveMail(t, thread, stopMail)

	assert.False(t, thread.IsOptedOut())
}

func TestGetSubscription_ChangesNothing(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnEmail(t)

	actual, err := thread.Services.Inbound.GetSubscription(t.Context(), getReplyToken(thread))

	require.NoError(t, err)
	assert.Equal(t, inbound.Subscription{ArtistName: "Ink Lab"}, actual)
	assert.False(t, thread.IsOptedOut())
}

func TestUnsubscribe_OptsClientOut(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnEmail(t)

	require.NoError(t, thread.Services.Inbound.Unsubscribe(t.Context(), getReplyToken(thread)))

	assert.True(t, thread.IsOptedOut())
}

func TestUnsubscribe_RejectsUnknownToken(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnEmail(t)

	require.ErrorIs(t, thread.Services.Inbound.Unsubscribe(t.Context(), ""), gorm.ErrRecordNotFound)
}
