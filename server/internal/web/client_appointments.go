package web

import (
	"context"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/booking"
	"needlebook/server/internal/calendar"
	"needlebook/server/internal/consent"
	"needlebook/server/internal/healedphoto"
	"needlebook/server/internal/model"
)

var labelsByAppointmentKind = map[model.AppointmentKind]string{
	model.AppointmentConsultation: "Consultation",
	model.AppointmentTouchUp:      "Touch-up",
}

type appointmentSections struct {
	UpcomingAppointments []appointmentView
	PastAppointments     []appointmentView
	CanSendHealedPhotos  bool
}

type appointmentView struct {
	intervalView
	// Label is text such as "Sitting 2 of 5". It is empty for a single tattoo appointment.
	Label        string
	State        string
	Address      string
	CalendarPath string
}

type consentRow struct {
	IsSigned bool
	Path     string
}

func (h *Handler) isUpcoming(appointment model.Appointment) bool {
	return appointment.Status == model.AppointmentScheduled && appointment.EndAt.After(h.Clock.Now())
}

func (h *Handler) buildAppointmentSections(view booking.ClientView) appointmentSections {
	sections := appointmentSections{CanSendHealedPhotos: healedphoto.AcceptsPhotos(view.Appointments, h.Clock.Now())}
	for _, appointment := range view.Appointments {
		item := h.buildAppointmentView(view, appointment)
		if h.isUpcoming(appointment) {
			sections.UpcomingAppointments = append(sections.UpcomingAppointments, item)
		} else {
			sections.PastAppointments = append(sections.PastAppointments, item)
		}
	}
	return sections
}

func (h *Handler) buildAppointmentView(view booking.ClientView, appointment model.Appointment) appointmentView {
	item := appointmentView{
		intervalView: h.buildAppointmentInterval(view.Artist, appointment),
		Label:        labelsByAppointmentKind[appointment.Kind],
		Address:      appointment.Address,
		CalendarPath: fmt.Sprintf("%s/appointments/%s/event.ics", buildClientBookingPath(view.Request), appointment.ID),
	}
	ordinal := booking.ComputeOrdinal(view.Appointments, appointment)
	if plannedCount := booking.CountPlannedAppointments(view.Request, view.Appointments); ordinal > 0 && plannedCount > 1 {
		item.Label = fmt.Sprintf("Sitting %d of %d", ordinal, plannedCount)
	}
	switch {
	case appointment.IsNoShow:
		item.State = "Missed"
	case appointment.Status == model.AppointmentCancelled:
		item.State = "Cancelled"
	case appointment.Status == model.AppointmentCompleted:
		item.State = "Done"
	}
	return item
}

// loadConsentRow describes the next appointment that takes consent, or returns nil without one.
func (h *Handler) loadConsentRow(ctx context.Context, view booking.ClientView) (*consentRow, error) {
	statuses, err := consent.LoadStates(h.DB.WithContext(ctx), view.Artist.ID, view.Appointments)
	if err != nil {
		return nil, err
	}
	for _, appointment := range view.Appointments {
		if state := statuses[appointment.ID].State; h.isUpcoming(appointment) && state != consent.StateNotRequired {
			return &consentRow{IsSigned: state != consent.StateUnsigned, Path: buildClientBookingPath(view.Request) + "/consent"}, nil
		}
	}
	return nil, nil
}

func (h *Handler) serveCalendarEvent(c *gin.Context, view booking.ClientView) error {
	for _, appointment := range view.Appointments {
		if appointment.ID.String() == c.Param("id") {
			markPrivate(c)
			c.Header("Content-Disposition", `attachment; filename="appointment.ics"`)
			c.Data(http.StatusOK, calendar.ContentType, []byte(h.Calendars.BuildClientEvent(view.Artist, appointment)))
			return nil
		}
	}
	return apperror.ErrNotFound
}
