package model

import "github.com/google/uuid"

// CalendarFeed holds the token of the iCalendar feed of an artist. Without a row, the feed is off.
type CalendarFeed struct {
	ArtistID uuid.UUID `gorm:"primaryKey"`
	Token    string
}
