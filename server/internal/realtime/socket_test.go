package realtime_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"needlebook/server/internal/chat"
	"needlebook/server/internal/contract"
	"needlebook/server/internal/realtime"
	"needlebook/server/test/testserver"
)

func publishEvent(t *testing.T, db *gorm.DB, eventType realtime.EventType, artistID uuid.UUID) (resourceID uuid.UUID) {
	t.Helper()
	resourceID = uuid.New()
	require.NoError(t, realtime.Publish(db, eventType, artistID, resourceID))
	return resourceID
}

// openDrainedSocket returns a socket on which no event of the earlier set-up is still to arrive.
func openDrainedSocket(t *testing.T, artist *testserver.Artist) *testserver.Socket {
	t.Helper()
	artist.Server.RunJobs()
	socket := artist.OpenSocket()
	markerID := publishEvent(t, artist.Server.DB, realtime.NotificationNew, artist.ID)
	for {
		if socket.ReadEvent().NotificationID == markerID {
			return socket
		}
	}
}

func TestSocket_ClosesOnInvalidFirstFrame(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for frame, expectedCode := range map[string]int{
		`{"accessToken": "invalid"}`: websocket.ClosePolicyViolation,
		"not JSON":                   websocket.ClosePolicyViolation,
		strings.Repeat("x", 5000):    websocket.CloseMessageTooBig,
	} {
		socket := server.DialSocket()
		require.NoError(t, socket.Conn.WriteMessage(websocket.TextMessage, []byte(frame)))
		assert.Equal(t, expectedCode, socket.WaitForClose())
	}
}

func TestSocket_ReportsNewMessageThenItsState(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	request := artist.CreateRequest(testserver.RequestOptions{})
	socket := openDrainedSocket(t, artist)

	message := artist.SendMessage(request.ID, "Hello")

	assert.Equal(t, message.ID, socket.WaitForEvent("message.new").Message.ID)
	assert.Equal(t, contract.MessageStateSent, socket.WaitForEvent("message.state").Message.State)
}

func TestSocket_ReportsRequestWithItsSummary(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	request := artist.CreateRequest(testserver.RequestOptions{})
	socket := openDrainedSocket(t, artist)

	artist.Server.ReceiveReply(request.ID, chat.Incoming{Body: "Hello"})

	assert.True(t, socket.WaitForEvent("request.updated").Request.HasUnreadMessages)
}

func TestSocket_ReportsErasedRequestWithoutSummary(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	socket := artist.OpenSocket()
	requestID := publishEvent(t, artist.Server.DB, realtime.RequestUpdated, artist.ID)
	assert.Equal(t, testserver.SocketEvent{Type: "request.updated", RequestID: requestID}, socket.ReadEvent())
}

func TestSocket_OmitsErasedMessage(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	socket := artist.OpenSocket()

	publishEvent(t, artist.Server.DB, realtime.MessageNew, artist.ID)
	publishEvent(t, artist.Server.DB, realtime.NotificationNew, artist.ID)

	assert.Equal(t, "notification.new", socket.ReadEvent().Type)
}

func TestSocket_ReceivesEventsOfAnotherReplica(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	request := artist.CreateRequest(testserver.RequestOptions{})
	socket := artist.OpenSocket()
	replica := testserver.StartWithEnvironment(t, map[string]string{"DATABASE_URL": artist.Server.Settings.DatabaseURL})

	replica.ReceiveReply(request.ID, chat.Incoming{Body: "Hello"})

	assert.Equal(t, "Hello", socket.WaitForEvent("message.new").Message.Body)
}

func TestSocket_ClosesWhenSessionsAreRevoked(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	socket := artist.OpenSocket()
	publishEvent(t, artist.Server.DB, realtime.SessionsRevoked, artist.ID)
	assert.Equal(t, websocket.ClosePolicyViolation, socket.WaitForClose())
}

func TestSocket_RepeatsReadyAfterListenerReconnects(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	socket := artist.OpenSocket()

	require.NoError(t, artist.Server.DB.Exec(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND query LIKE 'LISTEN %'`).Error)

	assert.Equal(t, "ready", socket.ReadEvent().Type)
}
