package client

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
	"needlebook/server/internal/token"
)

// isAddressRevoked reports whether current replaces or removes previous.
func isAddressRevoked(previous, current *string) bool {
	return previous != nil && (current == nil || *current != *previous)
}

func lockRequests(tx *gorm.DB, artistID, clientID uuid.UUID) (requestIDs []uuid.UUID, err error) {
	err = tx.Model(&model.BookingRequest{}).Clauses(database.ForUpdate).
		Where("artist_id = ? AND client_id = ?", artistID, clientID).Order("id").Pluck("id", &requestIDs).Error
	if err != nil {
		return nil, fmt.Errorf("lock requests of client %s: %w", clientID, err)
	}
	return requestIDs, nil
}

// rotateTokens invalidates every page link, offer link and reply address that was sent to client.
func rotateTokens(tx *gorm.DB, client model.Client) error {
	requestIDs, err := lockRequests(tx, client.ArtistID, client.ID)
	if err != nil {
		return err
	}
	for _, requestID := range requestIDs {
		tokens := map[string]any{"page_token": token.Generate(), "reply_token": token.Generate()}
		if err := tx.Model(&model.BookingRequest{ID: requestID}).UpdateColumns(tokens).Error; err != nil {
			return fmt.Errorf("rotate tokens of request %s: %w", requestID, err)
		}
	}

	var offerIDs []uuid.UUID
	if err := tx.Model(&model.SlotOffer{}).Where("request_id IN ?", requestIDs).Pluck("id", &offerIDs).Error; err != nil {
		return fmt.Errorf("list slot offers of client %s: %w", client.ID, err)
	}
	for _, offerID := range offerIDs {
		if err := tx.Model(&model.SlotOffer{ID: offerID}).UpdateColumn("token", token.Generate()).Error; err != nil {
			return fmt.Errorf("rotate token of slot offer %s: %w", offerID, err)
		}
	}
	return nil
}
