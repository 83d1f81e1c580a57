package delivery

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
)

// NotifyChannel is the PostgreSQL channel that wakes the workers. Its payload is a model.Channel.
const NotifyChannel = "deliveries"

// A manual retry replaces the ID and drops the provider ID, so that late reports on the failed
// delivery cannot change the new one.
const enqueueStatement = `
	WITH queued AS (
		INSERT INTO deliveries (id, user_id, artist_id, request_id, message_id, channel, envelope,
		                        is_urgent, due_at, created_at, state, is_template_required, attempt_count)
		SELECT *, ?::timestamptz, ?::timestamptz, 'pending', false, 0
		FROM jsonb_to_recordset(?::jsonb) AS (id uuid, user_id uuid, artist_id uuid, request_id uuid,
		                                      message_id uuid, channel text, envelope jsonb, is_urgent boolean)
		ON CONFLICT (message_id) DO UPDATE
		SET id = excluded.id, sequence = excluded.sequence, channel = excluded.channel,
		    due_at = excluded.due_at, created_at = excluded.created_at, state = 'pending',
		    is_template_required = false, attempt_count = 0, provider_id = NULL,
		    recipient = NULL, recipient_wa_id = NULL, recipient_user_id = NULL
		WHERE deliveries.state IN ('failed', 'cancelled')
		RETURNING channel)
	SELECT pg_notify(?, channel) FROM queued`

// MessageRef identifies a thread message to send.
type MessageRef struct {
	ArtistID  uuid.UUID
	RequestID uuid.UUID
	MessageID uuid.UUID
	Channel   model.Channel
}

// Owner names the rows whose erasure also erases a delivery.
type Owner struct {
	UserID    *uuid.UUID
	ArtistID  *uuid.UUID
	RequestID *uuid.UUID
}

// newDelivery is one record of the JSON parameter of enqueueStatement.
type newDelivery struct {
	ID        uuid.UUID     `json:"id"`
	UserID    *uuid.UUID    `json:"user_id"`
	ArtistID  *uuid.UUID    `json:"artist_id"`
	RequestID *uuid.UUID    `json:"request_id"`
	MessageID *uuid.UUID    `json:"message_id"`
	Channel   model.Channel `json:"channel"`
	Envelope  *Envelope     `json:"envelope"`
	IsUrgent  bool          `json:"is_urgent"`
}

// EnqueueMessage queues a thread message. A second call restarts a failed or cancelled delivery
// with a full set of retries, and leaves any other unchanged.
func (s *Service) EnqueueMessage(tx *gorm.DB, message MessageRef) error {
	return s.EnqueueMessages(tx, []MessageRef{message})
}

// EnqueueMessages is EnqueueMessage for distinct messages, in slice order and in one statement.
func (s *Service) EnqueueMessages(tx *gorm.DB, messages []MessageRef) error {
	records := make([]newDelivery, len(messages))
	for index, message := range messages {
		records[index] = newDelivery{
			ID:        database.NewID(),
			ArtistID:  &message.ArtistID,
			RequestID: &message.RequestID,
			MessageID: &message.MessageID,
			Channel:   message.Channel,
		}
	}
	return s.insertDeliveries(tx, records)
}

// EnqueueEnvelope queues a message outside any thread. envelope is stored until the delivery ends.
func (s *Service) EnqueueEnvelope(tx *gorm.DB, owner Owner, envelope Envelope) error {
	return s.insertDeliveries(tx, []newDelivery{{
		ID:        database.NewID(),
		UserID:    owner.UserID,
		ArtistID:  owner.ArtistID,
		RequestID: owner.RequestID,
		Channel:   envelope.Channel,
		Envelope:  &envelope,
		IsUrgent:  envelope.Code != "",
	}})
}

// CancelForArtist ends the pending deliveries of artistID. An attempt in flight is not retried.
func (s *Service) CancelForArtist(tx *gorm.DB, artistID uuid.UUID) error {
	err := tx.Exec(`
		UPDATE deliveries SET state = 'cancelled', envelope = NULL, lease_id = NULL, lease_expires_at = NULL
		WHERE artist_id = ? AND state = 'pending'`, artistID).Error
	if err != nil {
		return fmt.Errorf("cancel deliveries of artist %s: %w", artistID, err)
	}
	return nil
}

func (s *Service) insertDeliveries(tx *gorm.DB, records []newDelivery) error {
	encodedRecords, err := json.Marshal(records)
	if err != nil {
		return fmt.Errorf("encode deliveries: %w", err)
	}
	if err := tx.Exec(enqueueStatement, time.Time{}, s.Clock.Now(), string(encodedRecords), NotifyChannel).Error; err != nil {
		return fmt.Errorf("enqueue %d deliveries: %w", len(records), err)
	}
	return nil
}
