package api

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/realtime"
)

// AuthenticateSocket implements realtime.Authenticator.
func (s *Server) AuthenticateSocket(ctx context.Context, frame []byte) (artistID uuid.UUID, err error) {
	var credentials contract.SocketAuthentication
	if err := json.Unmarshal(frame, &credentials); err != nil {
		return uuid.Nil, errMalformedRequest
	}
	principal, err := s.Auth.Authenticate(ctx, credentials.AccessToken)
	if err != nil {
		return uuid.Nil, err
	}
	if principal.ArtistID == uuid.Nil {
		return uuid.Nil, errOnboardingRequired
	}
	return principal.ArtistID, nil
}

// EncodeEvent implements realtime.EventEncoder. A frame holds its resource as it is now.
func (s *Server) EncodeEvent(ctx context.Context, event realtime.Event) (frame []byte, err error) {
	switch event.Type {
	case realtime.Ready:
		return json.Marshal(contract.ReadyEvent{Type: contract.ReadyEventTypeReady})
	case realtime.MessageNew, realtime.MessageState:
		return s.encodeMessageEvent(ctx, event)
	case realtime.RequestUpdated:
		return s.encodeRequestEvent(ctx, event)
	case realtime.NotificationNew:
		return json.Marshal(contract.NotificationNewEvent{
			Type: contract.NotificationNewEventTypeNotificationNew, NotificationID: event.ResourceID,
		})
	default:
		return nil, fmt.Errorf("event type %q has no frame", event.Type)
	}
}

func (s *Server) encodeMessageEvent(ctx context.Context, event realtime.Event) ([]byte, error) {
	message, err := s.Chats.GetMessage(ctx, event.ArtistID, event.ResourceID)
	if err != nil {
		return nil, err
	}
	if event.Type == realtime.MessageNew {
		return json.Marshal(contract.MessageNewEvent{Type: contract.MessageNewEventTypeMessageNew, Message: s.encodeMessage(message)})
	}
	return json.Marshal(contract.MessageStateEvent{Type: contract.MessageStateEventTypeMessageState, Message: s.encodeMessage(message)})
}

// encodeRequestEvent omits the summary of an erased request.
func (s *Server) encodeRequestEvent(ctx context.Context, event realtime.Event) ([]byte, error) {
	encoded := contract.RequestUpdatedEvent{Type: contract.RequestUpdatedEventTypeRequestUpdated, RequestID: event.ResourceID}
	summary, err := s.Bookings.GetSummary(ctx, event.ArtistID, event.ResourceID)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return json.Marshal(encoded)
	}
	if err != nil {
		return nil, err
	}
	encoded.Request = new(s.encodeRequestSummary(summary))
	return json.Marshal(encoded)
}
