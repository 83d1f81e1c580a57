package delivery_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/model"
	"needlebook/server/test/fakechannel"
	"needlebook/server/test/testserver"
	"needlebook/server/test/testthread"
)

// sendRefusedText has the first attempt of a new message refused. The channel then accepts again.
func sendRefusedText(thread *testthread.Thread, refusal error) {
	thread.Channel.SetRefusal(refusal)
	thread.SendText("Refused")
	thread.Channel.SetRefusal(nil)
}

func TestOutbox_RetriesAfter5And30And120MinutesThenFails(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnEmail(t)
	thread.Channel.SetRefusal(fakechannel.ErrTransient)
	thread.SendText("Hello")

	var actualDelays []time.Duration
	for message := thread.GetLastMessage(); message.NextAttemptAt != nil; message = thread.GetLastMessage() {
		actualDelays = append(actualDelays, message.NextAttemptAt.Sub(thread.Clock.Now()))
		thread.SetClock(*message.NextAttemptAt)
	}

	assert.Equal(t, []time.Duration{5 * time.Minute, 30 * time.Minute, 120 * time.Minute}, actualDelays)
	assert.Equal(t, contract.MessageStateFailed, thread.GetLastMessage().State)
}

func TestOutbox_DoesNotRetryEarly(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnEmail(t)
	sendRefusedText(thread, fakechannel.ErrTransient)

	thread.AdvanceClock(5*time.Minute - time.Second)

	assert.Equal(t, contract.MessageStateQueued, thread.GetLastMessage().State)
}

func TestOutbox_RetriesUnclassifiedError(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnEmail(t)
	sendRefusedText(thread, errors.New("connection reset"))

	thread.AdvanceClock(5 * time.Minute)

	assert.Equal(t, contract.MessageStateSent, thread.GetLastMessage().State)
}

func TestOutbox_SchedulesRetryAfterPanic(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnEmail(t)
	thread.Channel.SetInterceptor(func(context.Context, delivery.Envelope) error { panic("channel defect") })

	thread.SendText("Hello")

	assert.Equal(t, new(testserver.StartTime.Add(5*time.Minute)), thread.GetLastMessage().NextAttemptAt)
}

func TestOutbox_FailsPermanentRefusalAtOnce(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnEmail(t)

	sendRefusedText(thread, fakechannel.ErrPermanent)

	message := thread.GetLastMessage()
	assert.Equal(t, contract.MessageStateFailed, message.State)
	assert.Equal(t, new("This contact cannot receive messages."), message.FailureReason)
}

func TestEnqueueMessage_RestartsOnlyFailedDelivery(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnEmail(t)
	sendRefusedText(thread, fakechannel.ErrPermanent)
	message := delivery.MessageRef{
		ArtistID: thread.Artist.ID, RequestID: thread.RequestID, MessageID: thread.GetLastMessage().ID, Channel: model.ChannelEmail,
	}

	for range 2 {
		require.NoError(t, thread.Services.Deliveries.EnqueueMessage(thread.DB, message))
		thread.RunJobs()
	}

	assert.Equal(t, []string{"Refused"}, listAcceptedBodies(thread.Channel))
}

func TestCancelForArtist_StopsRetries(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnEmail(t)
	sendRefusedText(thread, fakechannel.ErrTransient)

	require.NoError(t, thread.Services.Deliveries.CancelForArtist(thread.DB, thread.Artist.ID))
	thread.AdvanceClock(5 * time.Minute)

	assert.Empty(t, listAcceptedBodies(thread.Channel))
}
