// Package consent holds the consent form of an artist and the records that clients sign.
package consent

import (
	"gorm.io/gorm"

	"needlebook/server/internal/clock"
)

// Service reads and writes consent forms and records.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}
