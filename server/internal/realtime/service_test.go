package realtime_test

import (
	"context"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/realtime"
)

// fakeAuthenticator takes the artist ID itself as the first frame.
type fakeAuthenticator struct{}

func (fakeAuthenticator) AuthenticateSocket(_ context.Context, frame []byte) (uuid.UUID, error) {
	return uuid.ParseBytes(frame)
}

// fakeEncoder returns the frame of every event other than Ready.
type fakeEncoder func(realtime.Event) string

func (encode fakeEncoder) EncodeEvent(_ context.Context, event realtime.Event) ([]byte, error) {
	if event.Type == realtime.Ready {
		return []byte("ready"), nil
	}
	return []byte(encode(event)), nil
}

func encodeResourceID(event realtime.Event) string { return event.ResourceID.String() }

// fixture is a service without a database.
type fixture struct {
	t        *testing.T
	service  *realtime.Service
	url      string
	shutDown func()
}

func newFixture(t *testing.T, encoder fakeEncoder) fixture {
	t.Helper()
	return startService(t, realtime.NewService(fakeAuthenticator{}, encoder))
}

func startService(t *testing.T, service *realtime.Service) fixture {
	t.Helper()
	service.HandleConnect()
	httpServer := httptest.NewServer(service)
	ctx, cancel := context.WithCancel(t.Context())
	var worker sync.WaitGroup
	worker.Go(func() { service.CloseOnShutdown(ctx) })
	t.Cleanup(func() {
		worker.Wait()
		httpServer.Close()
	})
	return fixture{t: t, service: service, url: "ws://" + httpServer.Listener.Addr().String(), shutDown: cancel}
}

func (f fixture) dialSocket() *websocket.Conn {
	conn, response, err := new(websocket.Dialer).DialContext(f.t.Context(), f.url, nil)
	require.NoError(f.t, err)
	require.NoError(f.t, response.Body.Close())
	f.t.Cleanup(func() { require.NoError(f.t, conn.Close()) })
	require.NoError(f.t, conn.SetReadDeadline(time.Now().Add(2*time.Minute)))
	return conn
}

func (f fixture) openSocket(artistID uuid.UUID) *websocket.Conn {
	conn := f.dialSocket()
	require.NoError(f.t, conn.WriteMessage(websocket.TextMessage, []byte(artistID.String())))
	require.Equal(f.t, "ready", f.readFrame(conn))
	return conn
}

func (f fixture) readFrame(conn *websocket.Conn) string {
	_, frame, err := conn.ReadMessage()
	require.NoError(f.t, err)
	return string(frame)
}

func (f fixture) dispatchEvent(artistID uuid.UUID) (resourceID string) {
	event := realtime.Event{Type: realtime.MessageNew, ArtistID: artistID, ResourceID: uuid.New()}
	payload, err := json.Marshal(event)
	require.NoError(f.t, err)
	f.service.HandleNotification(string(payload))
	return event.ResourceID.String()
}

func (f fixture) getCrossOriginStatus() int {
	conn, response, err := new(websocket.Dialer).DialContext(f.t.Context(), f.url, http.Header{"Origin": {"http://preview.test"}})
	if err == nil {
		require.NoError(f.t, conn.Close())
	}
	require.NoError(f.t, response.Body.Close())
	return response.StatusCode
}

func TestService_KeepsEventOrderOnEverySocketOfArtist(t *testing.T) {
	t.Parallel()
	f, artistID := newFixture(t, encodeResourceID), uuid.New()
	phone, tablet := f.openSocket(artistID), f.openSocket(artistID)

	var expectedFrames []string
	for range 100 {
		expectedFrames = append(expectedFrames, f.dispatchEvent(artistID))
	}

	for _, expected := range expectedFrames {
		require.Equal(t, expected, f.readFrame(phone))
		require.Equal(t, expected, f.readFrame(tablet))
	}
}

func TestService_IgnoresEventOfArtistWithoutSockets(t *testing.T) {
	t.Parallel()
	var encodeCount atomic.Int64
	f := newFixture(t, func(event realtime.Event) string {
		encodeCount.Add(1)
		return encodeResourceID(event)
	})
	artistID := uuid.New()
	conn := f.openSocket(artistID)

	f.dispatchEvent(uuid.New())
	expected := f.dispatchEvent(artistID)

	assert.Equal(t, expected, f.readFrame(conn))
	assert.Equal(t, int64(1), encodeCount.Load())
}

func TestService_SocketThatStopsReadingBlocksNoOther(t *testing.T) {
	t.Parallel()
	largeFrame := strings.Repeat("x", 32<<10)
	f, artistID := newFixture(t, func(realtime.Event) string { return largeFrame }), uuid.New()
	f.openSocket(artistID)
	reader := f.openSocket(artistID)

	for range 1000 {
		f.dispatchEvent(artistID)
		require.Len(t, f.readFrame(reader), len(largeFrame))
	}
}

func TestService_SlowQueryOfOneArtistDelaysNoOther(t *testing.T) {
	t.Parallel()
	slowArtistID, artistID := uuid.New(), uuid.New()
	f := newFixture(t, func(event realtime.Event) string {
		if event.ArtistID == slowArtistID {
			<-t.Context().Done()
		}
		return encodeResourceID(event)
	})
	f.openSocket(slowArtistID)
	conn := f.openSocket(artistID)

	f.dispatchEvent(slowArtistID)
	expected := f.dispatchEvent(artistID)

	assert.Equal(t, expected, f.readFrame(conn))
}

func TestService_ReplacesOverflowingEventsWithReady(t *testing.T) {
	t.Parallel()
	encoderReleased, artistID := make(chan struct{}), uuid.New()
	f := newFixture(t, func(realtime.Event) string {
		<-encoderReleased
		return "event"
	})
	conn := f.openSocket(artistID)

	for range 300 {
		f.dispatchEvent(artistID)
	}
	close(encoderReleased)

	// One event may already have been in the encoder when the queue overflowed.
	assert.Contains(t, []string{f.readFrame(conn), f.readFrame(conn)}, "ready")
}

func TestService_ClosesSocketsAtShutdown(t *testing.T) {
	t.Parallel()
	f := newFixture(t, encodeResourceID)
	conn := f.openSocket(uuid.New())

	f.shutDown()

	_, _, err := conn.ReadMessage()
	assert.Equal(t, &websocket.CloseError{Code: websocket.CloseGoingAway}, err)
}

func TestService_RefusesAnotherOriginByDefault(t *testing.T) {
	t.Parallel()
	assert.Equal(t, http.StatusForbidden, newFixture(t, encodeResourceID).getCrossOriginStatus())
}

func TestService_AcceptsOriginThatCheckOriginAllows(t *testing.T) {
	t.Parallel()
	f := newFixture(t, encodeResourceID)
	f.service.CheckOrigin = func(*http.Request) bool { return true }
	assert.Equal(t, http.StatusSwitchingProtocols, f.getCrossOriginStatus())
}
