// Package testthread plays both ends of one thread: the artist through the API, and the client and
// the providers through the inbound entry points.
package testthread

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/test/fakechannel"
	"needlebook/server/test/testserver"
)

// WaID is the default WhatsApp number, in digits.
const WaID = "491701234567"

// Thread is a request whose receipt has been sent.
type Thread struct {
	*testserver.Server
	Artist    *testserver.Artist
	RequestID uuid.UUID

	t testing.TB
}

// StartOnEmail starts a server with one thread, to maya@example.com.
func StartOnEmail(t testing.TB) *Thread {
	t.Helper()
	return Create(t, testserver.Start(t).CreateArtist(), testserver.RequestOptions{})
}

// StartOnWhatsapp starts a server with one thread, to WaID.
func StartOnWhatsapp(t testing.TB) *Thread {
	t.Helper()
	return CreateOnWhatsapp(t, testserver.Start(t).CreateArtist())
}

// CreateOnWhatsapp adds a thread between artist and WaID.
func CreateOnWhatsapp(t testing.TB, artist *testserver.Artist) *Thread {
	t.Helper()
	return Create(t, artist, testserver.RequestOptions{WhatsappNumber: "+" + WaID})
}

// Create adds a thread between artist and the client in options. It turns off the alert mail of
// artist, so that the channel carries only messages to clients.
func Create(t testing.TB, artist *testserver.Artist, options testserver.RequestOptions) *Thread {
	t.Helper()
	preferences := testserver.JSON{"mutedKinds": []string{}, "isEmailFallbackEnabled": false, "appointmentReminderMin": 0}
	artist.Put("/notification-preferences", preferences).RequireStatus(http.StatusOK)
	thread := &Thread{Server: artist.Server, Artist: artist, RequestID: artist.CreateRequest(options).ID, t: t}
	thread.RunJobs()
	return thread
}

// QueueText posts body as the artist, without waiting for its first attempt.
func (thread *Thread) QueueText(body string) contract.Message {
	thread.t.Helper()
	return thread.Artist.SendMessage(thread.RequestID, body)
}

// SendText posts body as the artist and waits for its first attempt.
func (thread *Thread) SendText(body string) {
	thread.t.Helper()
	thread.QueueText(body)
	thread.RunJobs()
}

// GetLastMessage returns the newest message as the app sees it.
func (thread *Thread) GetLastMessage() contract.Message {
	thread.t.Helper()
	return thread.Artist.ListMessages(thread.RequestID)[0]
}

// ListReplyBodies returns the text of the inbound messages, oldest first.
func (thread *Thread) ListReplyBodies() []string {
	thread.t.Helper()
	var bodies []string
	for _, message := range slices.Backward(thread.Artist.ListMessages(thread.RequestID)) {
		if message.Direction == contract.MessageDirectionIn {
			bodies = append(bodies, message.Body)
		}
	}
	return bodies
}

// GetLastAccepted returns the newest envelope that the channel accepted, of any thread.
func (thread *Thread) GetLastAccepted() fakechannel.Accepted {
	thread.t.Helper()
	accepted := thread.Channel.ListAccepted()
	require.NotEmpty(thread.t, accepted)
	return accepted[len(accepted)-1]
}

// IsOptedOut returns the opt-out of the client as the app sees it.
func (thread *Thread) IsOptedOut() bool {
	thread.t.Helper()
	return thread.Artist.GetRequest(thread.RequestID).Client.OptedOut
}
