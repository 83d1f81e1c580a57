package realtime_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/realtime"
)

func startWithTimeouts(t *testing.T, timeouts realtime.Timeouts) fixture {
	t.Helper()
	service := realtime.NewService(fakeAuthenticator{}, fakeEncoder(encodeResourceID))
	service.Timeouts = timeouts
	return startService(t, service)
}

func TestSocket_ClosesWithoutFirstFrame(t *testing.T) {
	t.Parallel()
	conn := startWithTimeouts(t, realtime.Timeouts{Authentication: time.Millisecond, PingInterval: time.Hour, Pong: time.Hour}).dialSocket()

	_, _, err := conn.ReadMessage()

	assert.True(t, websocket.IsCloseError(err, websocket.ClosePolicyViolation), err)
}

func TestSocket_ClosesWithoutPong(t *testing.T) {
	t.Parallel()
	conn := startWithTimeouts(t, realtime.Timeouts{Authentication: time.Hour, PingInterval: time.Hour, Pong: time.Millisecond}).dialSocket()

	err := conn.WriteMessage(websocket.TextMessage, []byte(uuid.NewString()))
	for err == nil {
		_, _, err = conn.ReadMessage()
	}

	assert.True(t, websocket.IsCloseError(err, websocket.CloseNormalClosure), err)
}

func TestSocket_IsPingedRepeatedly(t *testing.T) {
	t.Parallel()
	f, artistID := startWithTimeouts(t, realtime.Timeouts{Authentication: time.Hour, PingInterval: time.Millisecond, Pong: time.Hour}), uuid.New()
	conn := f.openSocket(artistID)
	var pingCount int
	var expectedFrame string
	conn.SetPingHandler(func(string) error {
		if pingCount++; pingCount == 3 {
			expectedFrame = f.dispatchEvent(artistID)
		}
		return nil
	})

	actualFrame := f.readFrame(conn)

	assert.Equal(t, expectedFrame, actualFrame)
}
