// Package calendar writes appointments as iCalendar (RFC 5545): the feed of an artist, and the
// invitations and downloads of clients.
package calendar

import (
	"gorm.io/gorm"

	"needlebook/server/internal/clock"
)

// ContentType is the media type of a feed or a downloaded event.
const ContentType = "text/calendar; charset=utf-8"

// Service builds calendars and manages feed tokens.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
	// PublicURL is the origin of feed addresses, without a trailing slash.
	PublicURL string
	// BuildReplyAddress returns the email reply address of a request.
	BuildReplyAddress func(replyToken string) string
}
