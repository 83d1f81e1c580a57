// Package automation schedules and sends the reminders, aftercare and follow-up of appointments.
//
// A send is stored as pending until it is due. The skip rules are evaluated from current data
// whenever it is listed, queued or attempted, so whatever undoes a skip (START, a new contact,
// an automation turned back on) restores the future sends without a write.
package automation

import (
	"gorm.io/gorm"

	"needlebook/server/internal/chat"
	"needlebook/server/internal/client"
	"needlebook/server/internal/clock"
	"needlebook/server/internal/link"
)

// Service keeps automations and their sends, and implements chat.AutomationSource.
type Service struct {
	DB      *gorm.DB
	Clock   clock.Clock
	Links   link.Builder
	Clients *client.Service
	Chats   *chat.Service
}
