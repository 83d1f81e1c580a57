package automation_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/database"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/model"
	"needlebook/server/test/testserver"
)

// insertBookings stores bookingCount confirmed requests whose week reminders share weekDueAt.
func insertBookings(t testing.TB, artist *testserver.Artist, bookingCount int) {
	t.Helper()
	zone, err := model.ParseTimezone("Europe/Berlin")
	require.NoError(t, err)
	var clients []model.Client
	var requests []model.BookingRequest
	var appointments []model.Appointment
	var requestIDs []uuid.UUID
	for index := range bookingCount {
		id, startAt := database.NewID(), appointmentStart.Add(time.Duration(index)*time.Second)
		requestIDs = append(requestIDs, id)
		clients = append(clients, model.Client{
			ID: id, ArtistID: artist.ID, Name: "Maya", Email: new(id.String() + "@example.com"), PreferredChannel: new(model.ChannelEmail),
		})
		requests = append(requests, model.BookingRequest{
			ID: id, ArtistID: artist.ID, ClientID: id, Status: model.RequestConfirmed, PageToken: id.String(), ReplyToken: id.String(),
		})
		appointments = append(appointments, model.Appointment{
			ID: id, ArtistID: artist.ID, RequestID: id, Kind: model.AppointmentTattoo, Status: model.AppointmentScheduled,
			IsMessagingEnabled: true, StartAt: startAt, EndAt: startAt.Add(time.Second), Timezone: zone,
		})
	}
	db := artist.Server.DB
	for _, rows := range []any{&clients, &requests, &appointments} {
		require.NoError(t, db.CreateInBatches(rows, 1000).Error)
	}
	require.NoError(t, artist.Server.Services.Automations.SyncSends(db, requestIDs...))
}

func TestSweep_ContinuesPastOneBatch(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	insertBookings(t, server.CreateArtist(), 501)
	server.SetClock(weekDueAt)
	assert.Equal(t, 501, server.Channel.CountAttempts())
}

// BenchmarkSweep hands 10,000 sends that are due at one instant to a channel with 100 ms latency.
func BenchmarkSweep(b *testing.B) {
	const sendCount = 10_000
	for b.Loop() {
		b.StopTimer()
		server := testserver.StartWithEnvironment(b, map[string]string{"DATABASE_MAX_CONNECTIONS": "20"})
		insertBookings(b, server.CreateArtist(), sendCount)
		server.Channel.SetInterceptor(func(context.Context, delivery.Envelope) error {
			time.Sleep(100 * time.Millisecond)
			return nil
		})
		server.Clock.Set(weekDueAt)
		b.StartTimer()

		startedAt := time.Now()
		require.NoError(b, server.Services.Automations.EnqueueDueSends(b.Context()))
		b.ReportMetric(time.Since(startedAt).Seconds(), "enqueue-s")
		server.RunJobs()
		require.Equal(b, sendCount, server.Channel.CountAttempts())
	}
}
