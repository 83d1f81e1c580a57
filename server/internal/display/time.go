// Package display formats times, amounts and names for messages and public pages.
package display

import (
	"fmt"
	"path"
	"strings"
	"time"

	"needlebook/server/internal/model"
)

// TimeFormatter writes instants on the wall clock of Timezone.
type TimeFormatter struct {
	Timezone    model.Timezone
	ClockFormat model.ClockFormat
}

// NewArtistFormatter returns the formatter for the time zone and clock format of artist.
func NewArtistFormatter(artist model.Artist) TimeFormatter {
	return TimeFormatter{Timezone: artist.Timezone, ClockFormat: artist.ClockFormat}
}

// FormatDate returns text such as "Mon 11 Jan".
func (f TimeFormatter) FormatDate(instant time.Time) string {
	return instant.In(f.Timezone.Location).Format("Mon 2 Jan")
}

// FormatLongDate returns text such as "Monday 11 January".
func (f TimeFormatter) FormatLongDate(instant time.Time) string {
	return instant.In(f.Timezone.Location).Format("Monday 2 January")
}

// FormatTime returns text such as "14:00" or "2:00 PM".
func (f TimeFormatter) FormatTime(instant time.Time) string {
	if f.ClockFormat == model.ClockFormat12 {
		return instant.In(f.Timezone.Location).Format("3:04 PM")
	}
	return instant.In(f.Timezone.Location).Format("15:04")
}

// FormatZone returns text such as "Los Angeles time".
func (f TimeFormatter) FormatZone() string {
	return strings.ReplaceAll(path.Base(f.Timezone.String()), "_", " ") + " time"
}

// FormatDateTime returns text such as "Monday 11 January at 14:00 (Berlin time)".
func (f TimeFormatter) FormatDateTime(instant time.Time) string {
	return fmt.Sprintf("%s at %s (%s)", f.FormatLongDate(instant), f.FormatTime(instant), f.FormatZone())
}

// FormatDuration returns text such as "45 minutes", "3 hours" or "1 hour 30 minutes".
func FormatDuration(durationMin int) string {
	hours, minutes := durationMin/60, durationMin%60
	switch {
	case hours == 0:
		return FormatCount(minutes, "minute")
	case minutes == 0:
		return FormatCount(hours, "hour")
	default:
		return FormatCount(hours, "hour") + " " + FormatCount(minutes, "minute")
	}
}
