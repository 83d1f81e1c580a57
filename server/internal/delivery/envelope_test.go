package delivery_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/delivery"
	"needlebook/server/internal/model"
	"needlebook/server/test/fakechannel"
	"needlebook/server/test/testthread"
)

func TestOutbox_ClearsEnvelopeOfFinishedDelivery(t *testing.T) {
	t.Parallel()
	for _, refusal := range []error{nil, fakechannel.ErrPermanent} {
		outbox := newOutbox(t)
		outbox.channel.SetRefusal(refusal)
		outbox.enqueueEmail(t, delivery.Envelope{Code: "123456"})

		require.NoError(t, outbox.SendDue(t.Context()))

		assert.Nil(t, outbox.loadOnlyDelivery(t).Envelope)
	}
}

func TestOutbox_SendsOnlyCodeToOptedOutContact(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnWhatsapp(t)
	thread.PostWhatsappText("STOP")

	for body, code := range map[string]string{"Notice": "", "Confirm deletion": "123456"} {
		envelope := delivery.Envelope{Channel: model.ChannelWhatsapp, To: "+" + testthread.WaID, Body: body, Code: code}
		require.NoError(t, thread.Services.Deliveries.EnqueueEnvelope(thread.DB, delivery.Owner{}, envelope))
	}
	thread.RunJobs()

	assert.Equal(t, []string{"Confirm deletion"}, listAcceptedBodies(thread.Channel))
}

func TestOutbox_ChecksOptOutBeforeRetry(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnWhatsapp(t)
	sendRefusedText(thread, fakechannel.ErrTransient)
	thread.PostWhatsappText("STOP")

	thread.AdvanceClock(5 * time.Minute)

	assert.Empty(t, listAcceptedBodies(thread.Channel))
}

func TestOutbox_ReferencesFirstAndLatestMailOfThread(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnEmail(t)
	var messageIDs []string
	for range 12 {
		messageIDs = append(messageIDs, thread.GetLastAccepted().ProviderID)
		thread.SendText("Hello")
	}

	assert.Equal(t, append(messageIDs[:1], messageIDs[3:]...), thread.GetLastAccepted().References)
}

func TestOutbox_KeepsWindowClosedUntilClientWrites(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnWhatsapp(t)

	thread.SendText("Hello")

	assert.False(t, thread.GetLastAccepted().IsWindowOpen)
}

func TestOutbox_OpensWindowFor24Hours(t *testing.T) {
	t.Parallel()
	for elapsed, expected := range map[time.Duration]bool{24*time.Hour - time.Second: true, 24 * time.Hour: false} {
		thread := testthread.StartOnWhatsapp(t)
		thread.PostWhatsappText("Hi")
		thread.Clock.Set(thread.Clock.Now().Add(elapsed))

		thread.SendText("Hello")

		assert.Equal(t, expected, thread.GetLastAccepted().IsWindowOpen, elapsed)
	}
}
