// Package availability stores the hours and blocks of artists, and decides which times are free.
package availability

import (
	"gorm.io/gorm"

	"needlebook/server/internal/clock"
)

// Service stores hours and blocks, lists free slots and checks bookings against busy time.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}
