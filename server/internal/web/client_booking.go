package web

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"needlebook/server/internal/booking"
	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
)

// clientBookingData holds only the idea, placement, size and cover of the answers, because any
// other answer may concern health.
type clientBookingData struct {
	appointmentSections
	Path     string
	Heading  string
	Text     string
	Idea     string
	Details  string
	CoverURL string
	Offer    *openOfferView
	Billing  *billingView
	Consent  *consentRow
	Thread   threadView
	// NewRequestPath is set once the request is completed or cancelled.
	NewRequestPath string
}

type openOfferView struct {
	URL      string
	Summary  string
	Deadline string
}

func (h *Handler) registerClientBookingRoutes(r routes) {
	r.get("/bookings/:token", h.requireClientView(h.showClientBooking))
	r.post("/bookings/:token/messages", h.requireClientView(h.sendReply))
	r.post("/bookings/:token/deposit", h.requireClientView(h.reportDepositPaid))
	r.get("/bookings/:token/reschedule", h.requireClientView(h.showRescheduleForm))
	r.post("/bookings/:token/reschedule", h.requireClientView(h.requestReschedule))
	r.get("/bookings/:token/appointments/:id/event.ics", h.requireClientView(h.serveCalendarEvent))
}

// requireClientView resolves the token parameter for serve.
func (h *Handler) requireClientView(serve func(*gin.Context, booking.ClientView) error) pageFunc {
	return func(c *gin.Context) error {
		view, err := h.Bookings.GetClientView(c.Request.Context(), c.Param("token"))
		if err != nil {
			return err
		}
		return serve(c, view)
	}
}

func buildClientBookingPath(request model.BookingRequest) string {
	return "/bookings/" + request.PageToken
}

func (h *Handler) showClientBooking(c *gin.Context, view booking.ClientView) error {
	return h.renderClientBooking(c, http.StatusOK, view, postedForm{})
}

// renderClientBooking fills the reply form from posted.
func (h *Handler) renderClientBooking(c *gin.Context, status int, view booking.ClientView, posted postedForm) error {
	ctx, request := c.Request.Context(), view.Request
	data := clientBookingData{
		appointmentSections: h.buildAppointmentSections(view),
		Path:                buildClientBookingPath(request),
		Idea:                request.Idea,
		Details:             formatRequestDetails(request),
		Offer:               h.buildOpenOfferView(view),
	}
	data.Heading, data.Text = describeRequestState(view, data)
	if request.Status == model.RequestCompleted || request.Status == model.RequestCancelled {
		data.NewRequestPath = buildRequestFormPath(view.Artist)
	}
	if request.CoverImageID != nil {
		data.CoverURL = h.Media.SignURLs(*request.CoverImageID).Thumbnail
	}

	var err error
	if data.Billing, err = h.loadBillingView(ctx, view); err != nil {
		return err
	}
	if data.Consent, err = h.loadConsentRow(ctx, view); err != nil {
		return err
	}
	if data.Thread, err = h.loadThreadView(ctx, view, c.Query(threadCursorParameter), posted); err != nil {
		return err
	}
	return h.renderPage(c, status, page{Template: "client_booking", Title: "Your booking", Artist: h.buildArtistView(view.Artist), Data: data})
}

func (h *Handler) buildOpenOfferView(view booking.ClientView) *openOfferView {
	offer := view.OpenOffer
	if offer == nil {
		return nil
	}
	return &openOfferView{
		URL:      h.Links.BuildOfferURL(offer.Token, view.Request.PageToken),
		Summary:  joinDetails(display.FormatCount(len(offer.Starts), "time")+" on offer", display.FormatDuration(offer.DurationMin)),
		Deadline: display.NewArtistFormatter(view.Artist).FormatDateTime(offer.GetPickDeadline()),
	}
}

func describeRequestState(view booking.ClientView, data clientBookingData) (heading, text string) {
	artistName := view.Artist.DisplayName
	switch status := view.Request.Status; {
	case status == model.RequestNew:
		return "Request received", artistName + " has your request and will reply here."
	case data.Offer != nil && len(data.UpcomingAppointments) == 0:
		return "Time to pick a date", "Nothing is held until you pick, so don’t leave it too long."
	case status == model.RequestConfirmed && len(data.UpcomingAppointments) > 0:
		return "You’re booked in", ""
	case status == model.RequestCompleted, status == model.RequestConfirmed && data.CanSendHealedPhotos:
		return "Wear it well", "Thank you for coming in. If anything worries you while it heals, write below."
	case status == model.RequestConfirmed:
		return "Your booking", "You have no appointment coming up. Write below if you need another."
	case status == model.RequestDeclined:
		return "Not this time", artistName + " can’t take on this request."
	case status == model.RequestCancelled:
		return "Booking cancelled", "If you have any questions, write to " + artistName + " below."
	default:
		return "Talking it through", "Once the details are settled, " + artistName + " will send you times to pick from."
	}
}

func formatRequestDetails(request model.BookingRequest) string {
	var details []string
	if request.Placement != nil {
		details = append(details, *request.Placement)
	}
	if request.SizeCm != nil {
		details = append(details, formatSize(*request.SizeCm))
	}
	return joinDetails(details...)
}
