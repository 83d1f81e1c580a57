package calendar

import (
	"net/url"

	ics "github.com/arran4/golang-ical"

	"needlebook/server/internal/model"
)

// BuildInvitation returns the iTIP message (RFC 5546) for the current revision of appointment:
// CANCEL when it is cancelled, otherwise REQUEST. It returns nil unless client is messaged by email.
func (s *Service) BuildInvitation(artist model.Artist, client model.Client, request model.BookingRequest, appointment model.Appointment) *model.MessageCalendar {
	if client.Email == nil || client.PreferredChannel == nil || *client.PreferredChannel != model.ChannelEmail {
		return nil
	}
	method := ics.MethodRequest
	if appointment.Status == model.AppointmentCancelled {
		method = ics.MethodCancel
	}
	calendar := newCalendar()
	calendar.SetMethod(method)
	event := addEvent(calendar, appointment, artist.DisplayName)
	// With a METHOD, DTSTAMP is the creation time of the message, not of the revision.
	event.SetDtStampTime(s.Clock.Now())
	event.SetOrganizer(buildMailtoURI(s.BuildReplyAddress(request.ReplyToken)))
	event.AddAttendee(buildMailtoURI(*client.Email), ics.ParticipationStatusAccepted)
	return &model.MessageCalendar{Method: string(method), Content: serializeCalendar(calendar)}
}

// BuildClientEvent returns appointment as a calendar file for the client to download.
func (s *Service) BuildClientEvent(artist model.Artist, appointment model.Appointment) string {
	calendar := newCalendar()
	addEvent(calendar, appointment, artist.DisplayName)
	return serializeCalendar(calendar)
}

func buildMailtoURI(address string) string { return "mailto:" + url.PathEscape(address) }
