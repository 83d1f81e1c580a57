package testserver

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
)

const socketReadTimeout = 30 * time.Second

// SocketEvent holds the fields of every frame that the server sends.
type SocketEvent struct {
	Type           string
	Message        contract.Message
	RequestID      uuid.UUID
	Request        *contract.RequestSummary
	NotificationID uuid.UUID
}

// Socket is a connection to /ws. It validates each frame against the contract.
type Socket struct {
	Conn *websocket.Conn

	t testing.TB
}

// DialSocket opens a socket that has not authenticated. It is closed when the test ends.
func (s *Server) DialSocket() *Socket {
	s.t.Helper()
	socketURL := "ws" + strings.TrimPrefix(s.baseURL, "http") + "/ws"
	conn, response, err := new(websocket.Dialer).DialContext(s.t.Context(), socketURL, nil)
	require.NoError(s.t, err)
	require.NoError(s.t, response.Body.Close())
	s.t.Cleanup(func() { require.NoError(s.t, conn.Close()) })
	return &Socket{Conn: conn, t: s.t}
}

// OpenSocket opens an authenticated socket and reads its ready event.
func (c *APIClient) OpenSocket() *Socket {
	t := c.Server.t
	t.Helper()
	socket := c.Server.DialSocket()
	require.NoError(t, socket.Conn.WriteJSON(contract.SocketAuthentication{AccessToken: c.GetAccessToken()}))
	require.Equal(t, "ready", socket.ReadEvent().Type)
	return socket
}

// ReadEvent returns the next event.
func (s *Socket) ReadEvent() SocketEvent {
	s.t.Helper()
	frame, err := s.readFrame()
	require.NoError(s.t, err)

	spec, err := contract.LoadSpec()
	require.NoError(s.t, err)
	var document any
	require.NoError(s.t, json.Unmarshal(frame, &document))
	require.NoError(s.t, spec.Components.Schemas["SocketEvent"].Value.VisitJSON(document), "frame violates the contract")

	var event SocketEvent
	require.NoError(s.t, json.Unmarshal(frame, &event))
	return event
}

// WaitForEvent discards events until one has eventType.
func (s *Socket) WaitForEvent(eventType string) SocketEvent {
	s.t.Helper()
	for {
		if event := s.ReadEvent(); event.Type == eventType {
			return event
		}
	}
}

// WaitForClose discards events until the server closes the socket, and returns the close code.
func (s *Socket) WaitForClose() int {
	s.t.Helper()
	for {
		if _, err := s.readFrame(); err != nil {
			var closeErr *websocket.CloseError
			require.ErrorAs(s.t, err, &closeErr)
			return closeErr.Code
		}
	}
}

func (s *Socket) readFrame() ([]byte, error) {
	s.t.Helper()
	require.NoError(s.t, s.Conn.SetReadDeadline(time.Now().Add(socketReadTimeout)))
	_, frame, err := s.Conn.ReadMessage()
	return frame, err
}
