package delivery_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/delivery"
	"needlebook/server/internal/model"
)

func TestMeasureOldestDueAge_CountsFromEnqueue(t *testing.T) {
	t.Parallel()
	outbox := newOutbox(t)
	outbox.enqueueEmail(t, delivery.Envelope{})
	outbox.clock.Set(outbox.clock.Now().Add(90 * time.Second))

	actual, err := outbox.MeasureOldestDueAge(t.Context())

	require.NoError(t, err)
	assert.Equal(t, 90*time.Second, actual)
}

func TestMeasureOldestDueAge_IsZeroWithoutDueDelivery(t *testing.T) {
	t.Parallel()
	actual, err := newOutbox(t).MeasureOldestDueAge(t.Context())

	require.NoError(t, err)
	assert.Zero(t, actual)
}

func TestDeleteExpired_KeepsOnlyPendingEnvelopeDelivery(t *testing.T) {
	t.Parallel()
	outbox := newOutbox(t)
	outbox.enqueueEmail(t, delivery.Envelope{})
	require.NoError(t, outbox.SendDue(t.Context()))
	outbox.enqueueEmail(t, delivery.Envelope{})
	outbox.clock.Set(outbox.clock.Now().AddDate(0, 0, 7))

	require.NoError(t, outbox.DeleteExpired(t.Context()))

	assert.Equal(t, model.DeliveryPending, outbox.loadOnlyDelivery(t).State)
}
