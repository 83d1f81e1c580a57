// Package payment keeps the prices, deposits and ledgers of requests. It moves no money.
package payment

import (
	"fmt"

	"gorm.io/gorm"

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

// updateRequest writes valuesByColumn to request and publishes the change.
func updateRequest(tx *gorm.DB, request model.BookingRequest, valuesByColumn map[string]any) error {
	if err := tx.Model(&model.BookingRequest{}).Where("id = ?", request.ID).Updates(valuesByColumn).Error; err != nil {
		return fmt.Errorf("update billing of request %s: %w", request.ID, err)
	}
	return realtime.Publish(tx, realtime.RequestUpdated, request.ArtistID, request.ID)
}
