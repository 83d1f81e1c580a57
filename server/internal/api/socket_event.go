package api

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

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
		return json.Marshal(contract.RequestUpdatedEvent{Type: contract.RequestUpdatedEventTypeRequestUpdated, RequestID: event.ResourceID})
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
