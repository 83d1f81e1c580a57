// Package consent holds the consent form of an artist and the records that clients sign.
package consent

import (
	"gorm.io/gorm"

	"needlebook/server/internal/clock"
	"needlebook/server/internal/form"
	"needlebook/server/internal/link"
	"needlebook/server/internal/notification"
)

// Service reads and writes consent forms and records.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Links         link.Builder
	Forms         *form.Service
	Notifications *notification.Service
}
