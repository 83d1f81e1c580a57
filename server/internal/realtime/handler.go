package realtime

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"needlebook/server/internal/apperror"
)

// ServeHTTP upgrades request and serves the socket until it closes. The access token comes in
// the first frame, so that no URL or log holds it.
func (s *Service) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	upgrader := websocket.Upgrader{HandshakeTimeout: writeTimeout, CheckOrigin: s.CheckOrigin}
	conn, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has written the error response.
	}
	ctx, cancel := context.WithCancelCause(request.Context())
	accepted := &socket{conn: conn, timeouts: s.Timeouts, frames: make(chan []byte, frameQueueLength), cancel: cancel}

	if s.addSocket(accepted) {
		defer s.removeSocket(accepted)
		s.goroutines.Go(func() { accepted.requestClose(s.serveSocket(ctx, accepted)) })
	} else {
		accepted.requestClose(websocket.CloseGoingAway)
	}
	if err := accepted.closeWhenDone(ctx); err != nil {
		slog.DebugContext(ctx, "socket closed without a handshake", "error", err)
	}
}

// addSocket returns false after shutdown. Otherwise shutdown waits for removeSocket.
func (s *Service) addSocket(accepted *socket) bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.isShutDown {
		return false
	}
	s.sockets[accepted] = struct{}{}
	s.goroutines.Add(1)
	return true
}

func (s *Service) removeSocket(closed *socket) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	delete(s.sockets, closed)
	s.goroutines.Done()
}

func (s *Service) serveSocket(ctx context.Context, accepted *socket) (closeCode int) {
	credentials, err := accepted.readFirstFrame()
	if err != nil {
		return websocket.ClosePolicyViolation
	}
	s.goroutines.Go(accepted.discardFrames)
	artistID, err := s.authenticator.AuthenticateSocket(ctx, credentials)
	if err != nil {
		return classifyFailure(ctx, err)
	}
	select {
	case <-s.listening:
	case <-ctx.Done():
		return websocket.CloseGoingAway
	}

	accepted.recheckCredentials = func() { s.closeIfRevoked(ctx, accepted, credentials) }
	unsubscribe := s.subscribeSocket(artistID, accepted)
	defer unsubscribe()
	// A revocation between the first check and the subscription did not reach this socket.
	if _, err := s.authenticator.AuthenticateSocket(ctx, credentials); err != nil {
		return classifyFailure(ctx, err)
	}
	readyFrame, err := s.encoder.EncodeEvent(ctx, Event{Type: Ready})
	if err != nil {
		return classifyFailure(ctx, err)
	}
	accepted.writeFrames(ctx, readyFrame)
	return websocket.CloseNormalClosure
}

// closeIfRevoked authenticates openSocket again, and repeats that while the database is unavailable.
func (s *Service) closeIfRevoked(ctx context.Context, openSocket *socket, credentials []byte) {
	for {
		_, err := s.authenticator.AuthenticateSocket(ctx, credentials)
		if err == nil {
			return
		}
		if !apperror.IsServerFault(err) {
			openSocket.requestClose(websocket.ClosePolicyViolation)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(recheckRetryDelay):
		}
	}
}

// classifyFailure returns the close code for err, and logs err if it is not a refusal.
func classifyFailure(ctx context.Context, err error) (closeCode int) {
	if !apperror.IsServerFault(err) {
		return websocket.ClosePolicyViolation
	}
	if ctx.Err() == nil {
		slog.ErrorContext(ctx, "socket set-up failed", "error", err)
	}
	return websocket.CloseInternalServerErr
}
