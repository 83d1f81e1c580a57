package model

import (
	"time"

	"github.com/google/uuid"
)

// OpeningHours is [StartMin, EndMin) in wall-clock minutes after midnight. EndMin may be 1440.
type OpeningHours struct {
	StartMin int `json:"startMin"`
	EndMin   int `json:"endMin"`
}

// AvailabilityRule holds the hours of one weekday. A weekday without a rule is off.
type AvailabilityRule struct {
	Weekday time.Weekday `json:"weekday"`
	OpeningHours
}

// DateOverride replaces the weekly rule on one date.
type DateOverride struct {
	// Date is a calendar date of the artist, represented as midnight UTC.
	Date time.Time `json:"date"`
	OpeningHours
}

// AvailabilitySettings holds the hours and slot settings of one artist.
type AvailabilitySettings struct {
	ArtistID       uuid.UUID          `gorm:"primaryKey"`
	Rules          []AvailabilityRule `gorm:"serializer:json"`
	DateOverrides  []DateOverride     `gorm:"serializer:json"`
	GranularityMin int
	MinNoticeDays  int
	HorizonDays    int
	// BufferMin is kept free before and after each appointment.
	BufferMin int
	// SavedAt is nil until the artist first saves the settings.
	SavedAt *time.Time
}

// Block is a period [StartAt, EndAt) in which an artist offers no slots.
type Block struct {
	ID       uuid.UUID
	ArtistID uuid.UUID
	StartAt  time.Time
	EndAt    time.Time
	Note     string
}
