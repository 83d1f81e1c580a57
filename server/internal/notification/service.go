// Package notification keeps the feed of each artist, and hands it to phones and to email.
package notification

import (
	"gorm.io/gorm"

	"needlebook/server/internal/clock"
	"needlebook/server/internal/delivery"
)

// Service keeps the notification feed.
type Service struct {
	DB         *gorm.DB
	Clock      clock.Clock
	Deliveries *delivery.Service
}
