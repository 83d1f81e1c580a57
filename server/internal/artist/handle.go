package artist

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
)

const messageHandleInUse = "Handle in use"

// ErrHandleInUse refuses a handle that is taken, is a top-level route or belonged to a deleted account.
var ErrHandleInUse = &apperror.Error{
	Code:   apperror.CodeHandleInUse,
	Detail: messageHandleInUse,
	Fields: []apperror.FieldError{{Field: "handle", Message: messageHandleInUse}},
}

var handlePattern = regexp.MustCompile(`^[a-z0-9-]{3,30}$`)

// topLevelRoutes take precedence over /{handle}.
var topLevelRoutes = []string{
	"api", "assets", "bookings", "calendars", "consent-records", "dev", "exports", "favicon.ico", "healthz",
	"media", "metrics", "offers", "readyz", "robots.txt", "sign-in", "unsubscribe", "waitlist", "webhooks", "ws",
}

// ReserveHandle keeps a hash of handle, so that nobody inherits the link of a deleted account.
func (s *Service) ReserveHandle(tx *gorm.DB, handle string) error {
	if err := tx.Exec("INSERT INTO reserved_handles VALUES (hash_text(?)) ON CONFLICT DO NOTHING", handle).Error; err != nil {
		return fmt.Errorf("reserve handle: %w", err)
	}
	return nil
}

func normalizeHandle(raw string) (handle string, isValid bool) {
	handle = strings.ToLower(strings.TrimSpace(raw))
	return handle, handlePattern.MatchString(handle)
}

func checkHandleNotReserved(tx *gorm.DB, handle string) error {
	var reservationCount int64
	if err := tx.Table("reserved_handles").Where("handle_hash = hash_text(?)", handle).Count(&reservationCount).Error; err != nil {
		return fmt.Errorf("look up reserved handle: %w", err)
	}
	if reservationCount > 0 || slices.Contains(topLevelRoutes, handle) {
		return ErrHandleInUse
	}
	return nil
}
