package placeholder

import (
	"fmt"
	"strings"
	"time"

	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
)

var separatorRemover = strings.NewReplacer(" ", "", "_", "", "-", "")

// Values holds the text of each placeholder.
type Values struct {
	ClientName string
	ArtistName string
	Date       string
	Time       string
}

// NewValues returns the values for a message to client. Time names the zone of appointment.
// With a nil appointment, Date and Time are phrases that still fit a sentence.
func NewValues(artist model.Artist, client model.Client, appointment *model.Appointment) Values {
	values := Values{
		ClientName: display.FormatFirstName(client.Name),
		ArtistName: artist.DisplayName,
		Date:       "a date to be confirmed",
		Time:       "a time to be confirmed",
	}
	if appointment != nil {
		formatter := display.TimeFormatter{Timezone: appointment.Timezone, ClockFormat: artist.ClockFormat}
		values.Date = formatter.FormatLongDate(appointment.StartAt)
		values.Time = fmt.Sprintf("%s (%s)", formatter.FormatTime(appointment.StartAt), formatter.FormatZone())
	}
	return values
}

// NewSampleValues returns the values of a preview: a sample client at 14:00, a week after now.
func NewSampleValues(artist model.Artist, now time.Time) Values {
	year, month, day := now.In(artist.Timezone.Location).Date()
	return NewValues(artist, model.Client{Name: "Maya"}, &model.Appointment{
		StartAt:  time.Date(year, month, day+7, 14, 0, 0, 0, artist.Timezone.Location),
		Timezone: artist.Timezone,
	})
}

// getValue ignores case and word separators in placeholder, which a phone keyboard changes.
func (v Values) getValue(placeholder string) (value string, isKnown bool) {
	switch strings.ToLower(separatorRemover.Replace(placeholder)) {
	case "{clientname}":
		return v.ClientName, true
	case "{artistname}":
		return v.ArtistName, true
	case "{date}":
		return v.Date, true
	case "{time}":
		return v.Time, true
	default:
		return "", false
	}
}
