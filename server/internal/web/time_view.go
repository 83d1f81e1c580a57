package web

import (
	"time"

	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
)

// intervalView is a slot or an appointment on the wall clock of its zone.
type intervalView struct {
	Weekday   string
	Day       int
	Month     string
	Date      string
	TimeRange string
	Zone      string
}

func (h *Handler) buildIntervalView(formatter display.TimeFormatter, startAt, endAt time.Time) intervalView {
	localStart := startAt.In(formatter.Timezone.Location)
	view := intervalView{
		Weekday:   localStart.Format("Mon"),
		Day:       localStart.Day(),
		Month:     localStart.Format("January 2006"),
		Date:      formatter.FormatLongDate(startAt),
		TimeRange: formatter.FormatTime(startAt) + " to " + formatter.FormatTime(endAt),
		Zone:      formatter.FormatZone(),
	}
	if localStart.Year() != h.Clock.Now().In(formatter.Timezone.Location).Year() {
		view.Date += localStart.Format(" 2006")
	}
	return view
}

// buildAppointmentInterval uses the zone of appointment, which may no longer be that of owner.
func (h *Handler) buildAppointmentInterval(owner model.Artist, appointment model.Appointment) intervalView {
	formatter := display.TimeFormatter{Timezone: appointment.Timezone, ClockFormat: owner.ClockFormat}
	return h.buildIntervalView(formatter, appointment.StartAt, appointment.EndAt)
}

// formatShortDateTime returns text such as "Mon 11 Jan, 11:00".
func formatShortDateTime(formatter display.TimeFormatter, instant time.Time) string {
	return formatter.FormatDate(instant) + ", " + formatter.FormatTime(instant)
}
