package delivery_test

import (
	"context"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"needlebook/server/internal/delivery"
	"needlebook/server/internal/model"
	"needlebook/server/test/fakechannel"
	"needlebook/server/test/testthread"
)

// startWorker returns a function that cancels the worker, calls afterCancel and waits for the worker.
func startWorker(t *testing.T, service *delivery.Service, afterCancel func()) (stopWorker func()) {
	ctx, cancel := context.WithCancel(t.Context())
	var group sync.WaitGroup
	group.Go(func() { delivery.NewWorker(service).Run(ctx) })
	return func() {
		cancel()
		afterCancel()
		group.Wait()
	}
}

func TestWorker_SendsOnNotificationWithoutSweep(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnEmail(t)
	blocker := blockSends(t, thread.Channel, "Hello")

	thread.QueueText("Hello")

	assert.Equal(t, "maya@example.com", blocker.waitForSend("Hello").To)
}

func TestWorker_KeepsThreadOrderOfFirstAttempts(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnEmail(t)
	blocker := blockSends(t, thread.Channel, "1")
	for _, body := range []string{"1", "2", "3", "4"} {
		thread.QueueText(body)
	}

	blocker.release()
	thread.RunJobs()

	assert.Equal(t, []string{"1", "2", "3", "4"}, listAcceptedBodies(thread.Channel))
}

func TestWorker_SendsPastMessageAwaitingRetry(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnEmail(t)
	sendRefusedText(thread, fakechannel.ErrTransient)

	thread.SendText("Later")

	assert.Equal(t, []string{"Later"}, listAcceptedBodies(thread.Channel))
}

func TestWorker_IsolatesSaturatedChannel(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnWhatsapp(t)
	blocker := blockSends(t, thread.Channel, "Blocked")
	for range 100 {
		outbox{Service: thread.Services.Deliveries}.enqueueEmail(t, delivery.Envelope{Body: "Blocked"})
	}

	thread.QueueText("Hello")

	assert.Equal(t, model.ChannelWhatsapp, blocker.waitForSend("Hello").Channel)
}

func TestWorker_SendsCodeAheadOfBacklog(t *testing.T) {
	t.Parallel()
	outbox := newOutbox(t)
	blocker := blockSends(t, outbox.channel, "Blocked")
	for range 100 {
		outbox.enqueueEmail(t, delivery.Envelope{Body: "Blocked"})
	}
	outbox.enqueueEmail(t, delivery.Envelope{Body: "Sign in", Code: "123456"})

	t.Cleanup(startWorker(t, outbox.Service, blocker.release))

	assert.Equal(t, "123456", blocker.waitForSend("Sign in").Code)
}

func TestWorker_FinishesAndRecordsSendAtShutdown(t *testing.T) {
	t.Parallel()
	outbox := newOutbox(t)
	blocker := blockSends(t, outbox.channel, "Slow")
	outbox.enqueueEmail(t, delivery.Envelope{Body: "Slow"})
	stopWorker := startWorker(t, outbox.Service, blocker.release)
	blocker.waitForSend("Slow")

	stopWorker()

	assert.Equal(t, model.DeliverySent, outbox.loadOnlyDelivery(t).State)
}

func TestWorker_RenewsLeaseDuringSlowSend(t *testing.T) {
	t.Parallel()
	outbox := newOutbox(t)
	blocker := blockSends(t, outbox.channel, "Slow")
	outbox.enqueueEmail(t, delivery.Envelope{Body: "Slow"})
	t.Cleanup(startWorker(t, outbox.Service, blocker.release))
	blocker.waitForSend("Slow")
	firstExpiry := *outbox.loadOnlyDelivery(t).LeaseExpiresAt

	assert.Eventually(t, func() bool { return outbox.loadOnlyDelivery(t).LeaseExpiresAt.After(firstExpiry) },
		time.Minute, 200*time.Millisecond)
}

func TestSendDue_MakesOneCallForSendThatOutlastsInterval(t *testing.T) {
	t.Parallel()
	outbox := newOutbox(t)
	blocker := blockSends(t, outbox.channel, "Slow")
	var sweeps errgroup.Group

	for _, body := range []string{"Slow", "Next"} {
		outbox.enqueueEmail(t, delivery.Envelope{Body: body})
		sweeps.Go(func() error { return outbox.SendDue(t.Context()) })
		blocker.waitForSend(body)
		outbox.clock.Set(outbox.clock.Now().Add(24 * time.Hour))
	}
	blocker.release()

	require.NoError(t, sweeps.Wait())
	assert.ElementsMatch(t, []string{"Slow", "Next"}, listAcceptedBodies(outbox.channel))
}

func TestSendDue_SendsEachDeliveryOnceAcrossConcurrentSweeps(t *testing.T) {
	t.Parallel()
	outbox := newOutbox(t)
	var expected []string
	for index := range 200 {
		expected = append(expected, strconv.Itoa(index))
		outbox.enqueueEmail(t, delivery.Envelope{Body: expected[index]})
	}

	var sweeps errgroup.Group
	for range 3 {
		sweeps.Go(func() error { return outbox.SendDue(t.Context()) })
	}

	require.NoError(t, sweeps.Wait())
	assert.ElementsMatch(t, expected, listAcceptedBodies(outbox.channel))
}

func TestSendDue_TakesOverExpiredLease(t *testing.T) {
	t.Parallel()
	outbox := newOutbox(t)
	outbox.enqueueEmail(t, delivery.Envelope{Body: "Hello"})
	require.NoError(t, outbox.DB.Exec("UPDATE deliveries SET lease_id = gen_random_uuid(), lease_expires_at = now()").Error)

	require.NoError(t, outbox.SendDue(t.Context()))

	assert.Equal(t, []string{"Hello"}, listAcceptedBodies(outbox.channel))
}

func TestSendDue_FailsDeliveryOnUnconfiguredChannel(t *testing.T) {
	t.Parallel()
	outbox := newOutbox(t)
	require.NoError(t, outbox.EnqueueEnvelope(outbox.DB, delivery.Owner{}, delivery.Envelope{Channel: model.ChannelWhatsapp}))

	require.NoError(t, outbox.SendDue(t.Context()))

	assert.Equal(t, model.DeliveryFailed, outbox.loadOnlyDelivery(t).State)
}
