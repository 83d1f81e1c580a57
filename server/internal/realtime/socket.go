package realtime

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/gorilla/websocket"
)

const (
	maxFrameBytes     = 4096
	frameQueueLength  = 512
	writeTimeout      = 10 * time.Second
	closeTimeout      = time.Second
	recheckRetryDelay = time.Second
)

// Timeouts says when a socket whose peer sends nothing is closed.
type Timeouts struct {
	// Authentication bounds the wait for the first frame.
	Authentication time.Duration
	PingInterval   time.Duration
	// Pong bounds the time between two pongs.
	Pong time.Duration
}

var defaultTimeouts = Timeouts{Authentication: 10 * time.Second, PingInterval: 25 * time.Second, Pong: 60 * time.Second}

// socket is one connection. Only writeFrames writes data frames to it.
type socket struct {
	conn     *websocket.Conn
	frames   chan []byte
	cancel   context.CancelCauseFunc
	timeouts Timeouts
	// recheckCredentials is set before the socket joins a stream.
	recheckCredentials func()
}

// requestClose ends the context of the socket. It never blocks, and the first closeCode counts.
func (s *socket) requestClose(closeCode int) {
	s.cancel(&websocket.CloseError{Code: closeCode})
}

// enqueueFrame never blocks: a peer that is frameQueueLength frames behind is disconnected.
func (s *socket) enqueueFrame(frame []byte) {
	select {
	case s.frames <- frame:
	default:
		s.requestClose(websocket.CloseTryAgainLater)
	}
}

// closeWhenDone closes the connection once ctx ends, which interrupts a blocked read or write.
func (s *socket) closeWhenDone(ctx context.Context) error {
	<-ctx.Done()
	closeCode := websocket.CloseNormalClosure
	if cause, ok := errors.AsType[*websocket.CloseError](context.Cause(ctx)); ok {
		closeCode = cause.Code
	}
	closeFrame := websocket.FormatCloseMessage(closeCode, "")
	return errors.Join(s.conn.WriteControl(websocket.CloseMessage, closeFrame, time.Now().Add(closeTimeout)), s.conn.Close())
}

func (s *socket) readFirstFrame() ([]byte, error) {
	s.conn.SetReadLimit(maxFrameBytes)
	if err := s.conn.SetReadDeadline(time.Now().Add(s.timeouts.Authentication)); err != nil {
		return nil, fmt.Errorf("set authentication deadline: %w", err)
	}
	_, frame, err := s.conn.ReadMessage()
	return frame, err
}

// discardFrames reads until the peer is gone. Pongs and close frames are handled only during a read.
func (s *socket) discardFrames() {
	defer s.requestClose(websocket.CloseNormalClosure)
	extendDeadline := func(string) error { return s.conn.SetReadDeadline(time.Now().Add(s.timeouts.Pong)) }
	s.conn.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = s.conn.ReadMessage()
	}
}

// writeFrames writes firstFrame, then queued frames and pings, until ctx ends or a write fails.
func (s *socket) writeFrames(ctx context.Context, firstFrame []byte) {
	pings := time.NewTicker(s.timeouts.PingInterval)
	defer pings.Stop()
	for err := s.writeFrame(websocket.TextMessage, firstFrame); err == nil; {
		select {
		case <-ctx.Done():
			return
		case frame := <-s.frames:
			err = s.writeFrame(websocket.TextMessage, frame)
		case <-pings.C:
			err = s.writeFrame(websocket.PingMessage, nil)
		}
	}
}

func (s *socket) writeFrame(messageType int, frame []byte) error {
	if err := s.conn.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return fmt.Errorf("set write deadline: %w", err)
	}
	return s.conn.WriteMessage(messageType, frame)
}
