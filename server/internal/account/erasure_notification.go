package account

import (
	"fmt"

	"needlebook/server/internal/consent"
	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
	"needlebook/server/internal/notification"
)

// erasedRequest is what the deletion by a client covers.
type erasedRequest struct {
	artist               model.Artist
	request              model.BookingRequest
	upcomingAppointments []model.Appointment
	consentRecordCount   int
}

// buildNotification identifies the request by its dates, because the name must not outlive it.
func (e erasedRequest) buildNotification() notification.Input {
	body := e.describeBooking()
	if e.consentRecordCount > 0 {
		body += fmt.Sprintf(" %s will be erased in %d days, so print what you need to keep.",
			display.FormatCount(e.consentRecordCount, "signed consent form"), consent.RetentionDays)
	}
	return notification.Input{
		ArtistID: e.artist.ID,
		Kind:     model.NotificationClientErased,
		Title:    "A client deleted their data",
		Body:     body,
	}
}

func (e erasedRequest) describeBooking() string {
	formatter := display.NewArtistFormatter(e.artist)
	if len(e.upcomingAppointments) == 0 {
		return "Their request from " + formatter.FormatDate(e.request.SubmittedAt) + " has been erased."
	}
	startAt := e.upcomingAppointments[0].StartAt
	start := formatter.FormatDate(startAt) + " at " + formatter.FormatTime(startAt)
	if len(e.upcomingAppointments) == 1 {
		return "Their appointment on " + start + " is cancelled."
	}
	return fmt.Sprintf("Their %d appointments are cancelled, the first on %s.", len(e.upcomingAppointments), start)
}
