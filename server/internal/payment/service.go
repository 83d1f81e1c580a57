// Package payment keeps the prices, deposits and ledgers of requests. It moves no money.
package payment

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"needlebook/server/internal/chat"
	"needlebook/server/internal/client"
	"needlebook/server/internal/clock"
	"needlebook/server/internal/model"
	"needlebook/server/internal/notification"
	"needlebook/server/internal/realtime"
)

// Service keeps prices, deposits and ledgers.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Chats         *chat.Service
	Clients       *client.Service
	Notifications *notification.Service
}

// lockRequest loads a request and serialises the changes to its pricing and ledger.
func lockRequest(tx *gorm.DB, artistID, requestID uuid.UUID) (model.BookingRequest, error) {
	var request model.BookingRequest
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
		Take(&request, "id = ? AND artist_id = ?", requestID, artistID).Error
	if err != nil {
		return model.BookingRequest{}, fmt.Errorf("lock request %s: %w", requestID, err)
	}
	return request, nil
}

// updateRequest writes valuesByColumn to request and publishes the change.
func updateRequest(tx *gorm.DB, request model.BookingRequest, valuesByColumn map[string]any) error {
	if err := tx.Model(&model.BookingRequest{}).Where("id = ?", request.ID).Updates(valuesByColumn).Error; err != nil {
		return fmt.Errorf("update billing of request %s: %w", request.ID, err)
	}
	return realtime.Publish(tx, realtime.RequestUpdated, request.ArtistID, request.ID)
}
