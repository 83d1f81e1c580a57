package inbound

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// candidate is an artist who has messaged a sender on WhatsApp.
type candidate struct {
	ArtistID   uuid.UUID
	ArtistName string
	// RequestID is the request of the sender with the latest message in either direction.
	RequestID            uuid.UUID
	LastDeliverySequence int64
}

// A client can quote a message of the artist or one of their own. A number that the artist has
// since replaced or removed matches neither.
const quotedRequestQuery = `
	WITH quoted AS (
		SELECT request_id FROM deliveries WHERE provider_id = @providerID AND channel = 'whatsapp'
		UNION ALL
		SELECT request_id FROM messages WHERE provider_id = @providerID AND channel = 'whatsapp' AND direction = 'in')
	SELECT request_id FROM quoted
	JOIN booking_requests requests ON requests.id = request_id JOIN clients ON clients.id = requests.client_id
	WHERE clients.whatsapp_number IN @numbers`

// A pending delivery counts, because its reply can arrive before the send is recorded.
const candidatesQuery = `
	WITH threads AS (
		SELECT requests.id, requests.artist_id,
		       (SELECT max(sequence) FROM messages WHERE request_id = requests.id) AS last_message_sequence,
		       (SELECT max(sequence) FROM deliveries
		        WHERE request_id = requests.id AND channel = 'whatsapp'
		          AND (recipient = clients.whatsapp_number OR state = 'pending')) AS last_delivery_sequence
		FROM clients JOIN booking_requests requests ON requests.client_id = clients.id
		WHERE clients.whatsapp_number IN ?)
	SELECT artists.id AS artist_id, artists.display_name AS artist_name,
	       (array_agg(threads.id ORDER BY last_message_sequence DESC NULLS LAST))[1] AS request_id,
	       max(last_delivery_sequence) AS last_delivery_sequence
	FROM threads JOIN artists ON artists.id = threads.artist_id AND artists.deletion_requested_at IS NULL
	GROUP BY artists.id HAVING max(last_delivery_sequence) IS NOT NULL
	ORDER BY artists.display_name, artists.id`

// routeMessage adds message to a thread, holds it or discards it.
func (s *Service) routeMessage(tx *gorm.DB, sender whatsappSender, message WhatsappMessage) error {
	if message.QuotedProviderID != "" {
		var requestIDs []uuid.UUID
		parameters := map[string]any{"providerID": message.QuotedProviderID, "numbers": sender.numbers}
		if err := tx.Raw(quotedRequestQuery, parameters).Scan(&requestIDs).Error; err != nil {
			return fmt.Errorf("find request of quoted message: %w", err)
		}
		if len(requestIDs) > 0 {
			return s.appendToThread(tx, sender, message, requestIDs[0])
		}
	}

	var candidates []candidate
	if err := tx.Raw(candidatesQuery, sender.numbers).Scan(&candidates).Error; err != nil {
		return fmt.Errorf("list artists of WhatsApp sender: %w", err)
	}
	switch len(candidates) {
	case 0:
		return nil
	case 1:
		return s.appendToThread(tx, sender, message, candidates[0].RequestID)
	default:
		return s.routeAmongArtists(tx, sender, message, candidates)
	}
}
