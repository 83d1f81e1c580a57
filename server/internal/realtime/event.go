package realtime

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/database"
)

// NotifyChannel is the PostgreSQL channel that carries events between replicas.
const NotifyChannel = "realtime_events"

// EventType names an event. ResourceID is the ID of the message, request or notification.
type EventType string

// The values of EventType.
const (
	// Ready tells an app to refetch: it follows authentication and any loss of events.
	Ready           EventType = "ready"
	MessageNew      EventType = "message.new"
	MessageState    EventType = "message.state"
	RequestUpdated  EventType = "request.updated"
	NotificationNew EventType = "notification.new"
	// SessionsRevoked closes the sockets of the artist. Apps whose session is valid reconnect.
	SessionsRevoked EventType = "sessions.revoked"
)

// Event tells the apps of one artist that a row changed. It carries IDs only.
type Event struct {
	Type       EventType `json:"type"`
	ArtistID   uuid.UUID `json:"artistId"`
	ResourceID uuid.UUID `json:"resourceId"`
}

// Publish sends an event to the sockets of artistID, on every replica, when tx commits.
func Publish(tx *gorm.DB, eventType EventType, artistID, resourceID uuid.UUID) error {
	payload, err := json.Marshal(Event{Type: eventType, ArtistID: artistID, ResourceID: resourceID})
	if err != nil {
		return fmt.Errorf("encode %s event: %w", eventType, err)
	}
	return database.Notify(tx, NotifyChannel, string(payload))
}

// PublishAll is Publish for many events, in order and in one statement.
func PublishAll(tx *gorm.DB, events []Event) error {
	if len(events) == 0 {
		return nil
	}
	payloads, err := json.Marshal(events)
	if err != nil {
		return fmt.Errorf("encode %d events: %w", len(events), err)
	}
	err = tx.Exec("SELECT pg_notify(?, payload) FROM json_array_elements_text(?) AS payload", NotifyChannel, string(payloads)).Error
	if err != nil {
		return fmt.Errorf("publish %d events: %w", len(events), err)
	}
	return nil
}

// PublishRequestUpdates publishes RequestUpdated for each request that condition selects.
func PublishRequestUpdates(tx *gorm.DB, condition string, value any) error {
	var events []Event
	err := tx.Table("booking_requests").Select("?::text AS type, artist_id, id AS resource_id", RequestUpdated).
		Where(condition, value).Scan(&events).Error
	if err != nil {
		return fmt.Errorf("list requests where %s: %w", condition, err)
	}
	return PublishAll(tx, events)
}
