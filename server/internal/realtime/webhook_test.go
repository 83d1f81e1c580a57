package realtime_test

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"needlebook/server/test/testserver"
	"needlebook/server/test/testthread"
)

func TestWhatsappReply_ReachesSocketWithoutRefetch(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnWhatsapp(t)
	socket := thread.Artist.OpenSocket()

	thread.PostWhatsappText("Friday works")

	actual := socket.WaitForEvent("message.new").Message
	assert.Equal(t, thread.RequestID, actual.RequestID)
	assert.Equal(t, "Friday works", actual.Body)
}

// BenchmarkWebhookToSocket measures the time from a webhook to its frame, with 2,000 sockets open.
func BenchmarkWebhookToSocket(b *testing.B) {
	thread := testthread.StartOnWhatsapp(b)
	for index := range 1000 {
		artist := thread.CreateArtistWith(testserver.ArtistOptions{Handle: fmt.Sprint("artist-", index)})
		artist.OpenSocket()
		artist.OpenSocket()
	}
	socket := thread.Artist.OpenSocket()

	var latencies []time.Duration
	for b.Loop() {
		startedAt := time.Now()
		thread.PostWhatsappText("Friday works")
		socket.WaitForEvent("message.new")
		latencies = append(latencies, time.Since(startedAt))
	}

	slices.Sort(latencies)
	b.ReportMetric(latencies[len(latencies)/2].Seconds()*1000, "p50-ms")
	b.ReportMetric(latencies[len(latencies)*99/100].Seconds()*1000, "p99-ms")
}
