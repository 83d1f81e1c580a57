package delivery

import (
	"encoding/json"
	"fmt"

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
		VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, 'pending', false, 0)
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

// EnqueueMessage queues a thread message. A second call restarts a failed or cancelled delivery
// with a full set of retries, and leaves any other unchanged.
func (s *Service) EnqueueMessage(tx *gorm.DB, message MessageRef) error {
	return s.insertDelivery(tx, model.Delivery{
		ArtistID:  &message.ArtistID,
		RequestID: &message.RequestID,
		MessageID: &message.MessageID,
		Channel:   message.Channel,
	})
}

// EnqueueEnvelope queues a message outside any thread. envelope is stored until the delivery ends.
func (s *Service) EnqueueEnvelope(tx *gorm.DB, owner Owner, envelope Envelope) error {
	encodedEnvelope, err := json.Marshal(envelope)
	if err != nil {
		return fmt.Errorf("encode envelope: %w", err)
	}
	return s.insertDelivery(tx, model.Delivery{
		UserID:    owner.UserID,
		ArtistID:  owner.ArtistID,
		RequestID: owner.RequestID,
		Channel:   envelope.Channel,
		Envelope:  new(string(encodedEnvelope)),
		IsUrgent:  envelope.Code != "",
	})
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

func (s *Service) insertDelivery(tx *gorm.DB, row model.Delivery) error {
	err := tx.Exec(enqueueStatement, database.NewID(), row.UserID, row.ArtistID, row.RequestID, row.MessageID,
		row.Channel, row.Envelope, row.IsUrgent, row.DueAt, s.Clock.Now(), NotifyChannel).Error
	if err != nil {
		return fmt.Errorf("enqueue %s delivery: %w", row.Channel, err)
	}
	return nil
}
