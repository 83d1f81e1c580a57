package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/delivery"
	"needlebook/server/test/fakechannel"
	"needlebook/server/test/testserver"
)

var appointmentStart = testserver.ParseTime("2027-06-21T12:00:00Z")

func TestTransientRefusal_KeepsMessageQueuedUntilItsRetry(t *testing.T) {
	t.Parallel()
	message := newFixture(t).sendRefusedMessage(fakechannel.ErrTransient)
	assert.Equal(t, contract.MessageStateQueued, message.State)
	assert.Equal(t, new(testserver.ParseTime("2027-06-01T07:05:00Z")), message.NextAttemptAt)
	assert.False(t, message.CanRetry)
}

func TestTransientRefusal_FailsWithRetryAfterThreeRetries(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.Channel.SetRefusal(fakechannel.ErrTransient)
	f.artist.SendMessage(f.request.ID, "Hello")

	for _, delay := range []time.Duration{0, 5 * time.Minute, 30 * time.Minute, 120 * time.Minute} {
		require.Equal(t, contract.MessageStateQueued, f.getLatestMessage().State)
		f.server.AdvanceClock(delay)
	}

	message := f.getLatestMessage()
	assert.Equal(t, contract.MessageStateFailed, message.State)
	assert.Equal(t, new("The service did not accept the message."), message.FailureReason)
	assert.Nil(t, message.NextAttemptAt)
	assert.True(t, message.CanRetry)
}

func TestFailure_NotifiesArtist(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.sendRefusedMessage(fakechannel.ErrPermanent)

	actual := f.artist.ListNotifications()[0]
	assert.Equal(t, contract.NotificationKindSendFailed, actual.Kind)
	assert.Equal(t, "A message didn't reach Maya Okafor", actual.Title)
	assert.Equal(t, "This contact cannot receive messages.", actual.Body)
}

func TestRetryMessage_DeliversOnceWhenRepeated(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	failed := f.sendRefusedMessage(fakechannel.ErrPermanent)

	retried := testserver.Decode[contract.Message](f.retryMessage(failed))
	f.retryMessage(failed).RequireStatus(http.StatusOK)

	assert.Equal(t, contract.MessageStateQueued, retried.State)
	assert.Nil(t, retried.FailureReason)
	assert.Len(t, f.listEnvelopes(delivery.PurposeNewMessage), 1)
}

func TestAutomaticRetry_UsesCurrentChannelOfClient(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendRefusedMessage(fakechannel.ErrTransient)
	f.artist.Patch("/clients/"+f.request.ClientID.String(), testserver.JSON{
		"whatsappNumber": "+4915112345678", "preferredChannel": "whatsapp", "hasWhatsappConsent": true,
	}).RequireStatus(http.StatusOK)

	f.server.AdvanceClock(5 * time.Minute)

	assert.Equal(t, "+4915112345678", f.listEnvelopes(delivery.PurposeNewMessage)[0].To)
	assert.Equal(t, contract.ChannelWhatsapp, f.getLatestMessage().Channel)
}

func TestAutomaticRetry_FailsAfterOptOut(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendRefusedMessage(fakechannel.ErrTransient)
	f.artist.SetEmailOptOut("maya@example.com", true)

	f.server.AdvanceClock(5 * time.Minute)

	assert.Empty(t, f.listEnvelopes(delivery.PurposeNewMessage))
	assert.Contains(t, *f.getLatestMessage().FailureReason, "opted out")
}

func TestAutomaticRetry_DropsWithdrawnOffer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.refuseFirstAttempt(fakechannel.ErrTransient, func() { f.artist.OfferSlots(f.request.ID, 60, appointmentStart) })
	f.artist.Delete("/slot-offers/" + f.getLatestMessage().Offer.ID.String()).RequireStatus(http.StatusNoContent)

	f.server.AdvanceClock(5 * time.Minute)

	assert.Empty(t, f.listEnvelopes(delivery.PurposeOffer))
	assert.Equal(t, new("Not sent, because it was out of date."), f.getLatestMessage().FailureReason)
}

func TestAutomaticRetry_DropsConfirmationAfterCancellation(t *testing.T) {
	t.Parallel()
	for isClientNotified, expectedCount := range map[bool]int{true: 1, false: 0} {
		f := newFixture(t)
		f.refuseFirstAttempt(fakechannel.ErrTransient, func() { f.artist.ConfirmRequest(f.request.ID, appointmentStart, 60) })
		f.artist.Post(f.requestPath+"/status-changes", testserver.JSON{"to": "cancelled", "notifyClient": isClientNotified}).
			RequireStatus(http.StatusOK)

		f.server.AdvanceClock(5 * time.Minute)

		assert.Len(t, f.listEnvelopes(delivery.PurposeAppointmentUpdate), expectedCount, "notifyClient %t", isClientNotified)
	}
}

func TestRetryMessage_RejectsSupersededMessage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.refuseFirstAttempt(fakechannel.ErrPermanent, func() { f.artist.OfferSlots(f.request.ID, 60, appointmentStart) })
	replaced := f.getLatestMessage()
	f.artist.OfferSlots(f.request.ID, 120, appointmentStart)

	assert.Equal(t, "This message is out of date, so it can't be sent again.", f.retryMessage(replaced).DecodeProblem().Detail)
}
