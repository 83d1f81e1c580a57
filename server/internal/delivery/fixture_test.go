package delivery_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/semaphore"

	"needlebook/server/internal/database"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/model"
	"needlebook/server/test/fakechannel"
	"needlebook/server/test/fakeclock"
	"needlebook/server/test/testdatabase"
	"needlebook/server/test/testserver"
)

// outbox is a service without a running worker.
type outbox struct {
	*delivery.Service
	channel *fakechannel.FakeChannel
	clock   *fakeclock.FakeClock
}

func newOutbox(t *testing.T) outbox {
	t.Helper()
	channel, clock := &fakechannel.FakeChannel{}, fakeclock.New(testserver.StartTime)
	pool, err := database.OpenPool(t.Context(), testdatabase.Create(t), 4, nil)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, pool.Close()) })
	db, err := database.OpenGORM(pool, clock)
	require.NoError(t, err)
	channels := map[model.Channel]delivery.MessageChannel{model.ChannelEmail: channel}
	service := &delivery.Service{DB: db, Clock: clock, Channels: channels, Connections: semaphore.NewWeighted(2)}
	return outbox{Service: service, channel: channel, clock: clock}
}

func (o outbox) enqueueEmail(t *testing.T, envelope delivery.Envelope) {
	t.Helper()
	envelope.Channel = model.ChannelEmail
	require.NoError(t, o.EnqueueEnvelope(o.DB, delivery.Owner{}, envelope))
}

func (o outbox) loadOnlyDelivery(t *testing.T) model.Delivery {
	t.Helper()
	var rows []model.Delivery
	require.NoError(t, o.DB.Find(&rows).Error)
	require.Len(t, rows, 1)
	return rows[0]
}

// sendBlocker reports each send, and blocks those with one body until release or the end of the test.
type sendBlocker struct {
	startedSends chan delivery.Envelope
	release      func()
}

func blockSends(t *testing.T, channel *fakechannel.FakeChannel, blockedBody string) sendBlocker {
	ctx, release := context.WithCancel(t.Context())
	blocker := sendBlocker{startedSends: make(chan delivery.Envelope, 1000), release: release}
	channel.SetInterceptor(func(sendCtx context.Context, envelope delivery.Envelope) error {
		blocker.startedSends <- envelope
		if envelope.Body == blockedBody {
			<-ctx.Done()
		}
		return sendCtx.Err()
	})
	return blocker
}

func (b sendBlocker) waitForSend(body string) delivery.Envelope {
	for {
		if envelope := <-b.startedSends; envelope.Body == body {
			return envelope
		}
	}
}

// listAcceptedBodies leaves out receipts.
func listAcceptedBodies(channel *fakechannel.FakeChannel) []string {
	var bodies []string
	for _, accepted := range channel.ListAccepted() {
		if accepted.Purpose != delivery.PurposeReceipt {
			bodies = append(bodies, accepted.Body)
		}
	}
	return bodies
}
