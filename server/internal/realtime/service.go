// Package realtime pushes events to the WebSockets of artists.
package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"net/http"
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

// Authenticator checks the first frame of a socket.
type Authenticator interface {
	// AuthenticateSocket returns the artist whose access token is in frame.
	AuthenticateSocket(ctx context.Context, frame []byte) (artistID uuid.UUID, err error)
}

// EventEncoder builds the frames of a socket.
type EventEncoder interface {
	// EncodeEvent loads the resource of event. A not-found error drops the event.
	EncodeEvent(ctx context.Context, event Event) (frame []byte, err error)
}

// Service serves the sockets of one replica. It implements http.Handler and database.Subscriber.
type Service struct {
	// CheckOrigin replaces the same-origin check of the handshake. Set it before serving.
	CheckOrigin func(*http.Request) bool
	Timeouts    Timeouts

	authenticator Authenticator
	encoder       EventEncoder
	// listening is closed once LISTEN has been in effect for the first time.
	listening     chan struct{}
	listeningOnce sync.Once
	goroutines    sync.WaitGroup

	// mutex guards the fields below, and the sockets of each stream.
	mutex             sync.Mutex
	sockets           map[*socket]struct{}
	streamsByArtistID map[uuid.UUID]*stream
	isShutDown        bool
}

// NewService returns a service without sockets.
func NewService(authenticator Authenticator, encoder EventEncoder) *Service {
	return &Service{
		Timeouts:          defaultTimeouts,
		authenticator:     authenticator,
		encoder:           encoder,
		listening:         make(chan struct{}),
		sockets:           map[*socket]struct{}{},
		streamsByArtistID: map[uuid.UUID]*stream{},
	}
}

// CloseOnShutdown waits for ctx to end, closes every socket and waits for their goroutines.
// http.Server.Shutdown does neither for a hijacked connection.
func (s *Service) CloseOnShutdown(ctx context.Context) {
	<-ctx.Done()
	s.mutex.Lock()
	s.isShutDown = true
	for openSocket := range s.sockets {
		openSocket.requestClose(websocket.CloseGoingAway)
	}
	s.mutex.Unlock()
	s.goroutines.Wait()
}

// HandleNotification implements database.Subscriber. An event of an artist without sockets on
// this replica costs one map lookup.
func (s *Service) HandleNotification(payload string) {
	var event Event
	if err := json.Unmarshal([]byte(payload), &event); err != nil {
		slog.Error("event payload is malformed", "error", err)
		return
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	artistStream, hasSockets := s.streamsByArtistID[event.ArtistID]
	switch {
	case !hasSockets:
	case event.Type == SessionsRevoked:
		artistStream.closeSockets(websocket.ClosePolicyViolation)
	default:
		artistStream.enqueueEvent(event)
	}
}

// HandleConnect implements database.Subscriber. It tells every app to refetch what it missed,
// and authenticates every socket again, because a SessionsRevoked event may be among that.
func (s *Service) HandleConnect() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, artistStream := range s.streamsByArtistID {
		artistStream.enqueueEvent(Event{Type: Ready})
		for openSocket := range artistStream.sockets {
			s.goroutines.Go(openSocket.recheckCredentials)
		}
	}
	s.listeningOnce.Do(func() { close(s.listening) })
}
