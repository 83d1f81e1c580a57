// Package portfolio manages the public gallery and the flash designs of an artist.
package portfolio

import (
	"gorm.io/gorm"

	"needlebook/server/internal/clock"
	"needlebook/server/internal/media"
)

// Service manages portfolio items and flash designs.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
	Media *media.Service
}
