package calendar

import (
	"strings"
	"unicode"

	ics "github.com/arran4/golang-ical"

	"needlebook/server/internal/model"
)

var titleByKind = map[model.AppointmentKind]string{
	model.AppointmentTattoo:       "Tattoo",
	model.AppointmentConsultation: "Consultation",
	model.AppointmentTouchUp:      "Touch-up",
}

var lineBreakNormalizer = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\u2028", "\n", "\u2029", "\n")

func newCalendar() *ics.Calendar {
	calendar := ics.NewCalendar()
	calendar.SetProductId("-//Needlebook//Appointments//EN")
	return calendar
}

// addEvent adds appointment with a summary such as "Tattoo with counterpartName". Its UID is the
// same in every calendar, so that an invitation updates a downloaded event.
func addEvent(calendar *ics.Calendar, appointment model.Appointment, counterpartName string) *ics.VEvent {
	event := calendar.AddEvent(appointment.ID.String() + "@needlebook")
	event.SetSequence(appointment.Revision)
	event.SetDtStampTime(appointment.UpdatedAt)
	event.SetStartAt(appointment.StartAt)
	event.SetEndAt(appointment.EndAt)
	event.SetSummary(sanitizeText(titleByKind[appointment.Kind] + " with " + counterpartName))
	if appointment.Status == model.AppointmentCancelled {
		event.SetStatus(ics.ObjectStatusCancelled)
		return event
	}
	event.SetStatus(ics.ObjectStatusConfirmed)
	if appointment.Address != "" {
		event.SetLocation(sanitizeText(appointment.Address))
	}
	return event
}

func serializeCalendar(calendar *ics.Calendar) string {
	return calendar.Serialize(ics.WithNewLineWindows)
}

// sanitizeText converts line breaks to LF, the only one that golang-ical escapes, and removes the
// control characters that a TEXT value cannot hold.
func sanitizeText(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsControl(character) && character != '\n' && character != '\t' {
			return -1
		}
		return character
	}, lineBreakNormalizer.Replace(text))
}
