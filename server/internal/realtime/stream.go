package realtime

import (
	"context"
	"log/slog"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"needlebook/server/internal/apperror"
)

const eventQueueLength = 256

// stream holds the sockets of one artist on this replica. One goroutine encodes its events, which
// keeps their order and lets no artist wait for the queries of another.
type stream struct {
	events  chan Event
	sockets map[*socket]struct{}
	cancel  context.CancelFunc
}

// enqueueEvent never blocks: it replaces a full queue with one Ready event. Service.mutex is held.
func (s *stream) enqueueEvent(event Event) {
	if len(s.events) < cap(s.events) {
		s.events <- event
		return
	}
	for {
		select {
		case <-s.events:
		default:
			s.events <- Event{Type: Ready}
			return
		}
	}
}

// closeSockets is called with Service.mutex held.
func (s *stream) closeSockets(closeCode int) {
	for openSocket := range s.sockets {
		openSocket.requestClose(closeCode)
	}
}

// subscribeSocket sends the events of artistID to subscriber until unsubscribe is called.
func (s *Service) subscribeSocket(artistID uuid.UUID, subscriber *socket) (unsubscribe func()) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	artistStream, exists := s.streamsByArtistID[artistID]
	if !exists {
		ctx, cancel := context.WithCancel(context.Background())
		artistStream = &stream{events: make(chan Event, eventQueueLength), sockets: map[*socket]struct{}{}, cancel: cancel}
		s.streamsByArtistID[artistID] = artistStream
		s.goroutines.Go(func() { s.runStream(ctx, artistStream) })
	}
	artistStream.sockets[subscriber] = struct{}{}

	return func() {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		delete(artistStream.sockets, subscriber)
		if len(artistStream.sockets) == 0 {
			artistStream.cancel()
			delete(s.streamsByArtistID, artistID)
		}
	}
}

func (s *Service) runStream(ctx context.Context, artistStream *stream) {
	for {
		select {
		case <-ctx.Done():
			return
		case event := <-artistStream.events:
			s.broadcastEvent(ctx, artistStream, event)
		}
	}
}

func (s *Service) broadcastEvent(ctx context.Context, artistStream *stream, event Event) {
	frame, err := s.encoder.EncodeEvent(ctx, event)
	if ctx.Err() != nil || (err != nil && apperror.Classify(err).Code == apperror.CodeNotFound) {
		return
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if err != nil {
		// The apps reconnect and refetch, so the event is not lost.
		slog.ErrorContext(ctx, "event encoding failed", "type", event.Type, "error", err)
		artistStream.closeSockets(websocket.CloseInternalServerErr)
		return
	}
	for openSocket := range artistStream.sockets {
		openSocket.enqueueFrame(frame)
	}
}
