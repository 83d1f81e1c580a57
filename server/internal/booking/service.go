// Package booking keeps requests, their status transitions, slot offers and appointments.
package booking

import (
	"gorm.io/gorm"

	"needlebook/server/internal/automation"
	"needlebook/server/internal/availability"
	"needlebook/server/internal/calendar"
	"needlebook/server/internal/chat"
	"needlebook/server/internal/client"
	"needlebook/server/internal/clock"
	"needlebook/server/internal/media"
	"needlebook/server/internal/notification"
	"needlebook/server/internal/payment"
)

// Service keeps requests, their status transitions, slot offers and appointments.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Automations   *automation.Service
	Availability  *availability.Service
	Calendars     *calendar.Service
	Chats         *chat.Service
	Clients       *client.Service
	Media         *media.Service
	Notifications *notification.Service
	Payments      *payment.Service
	// IsWhatsappAvailable is false when the server has no WhatsApp channel.
	IsWhatsappAvailable bool
}
