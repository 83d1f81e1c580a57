package web

import (
	"cmp"
	"net/http"
	"regexp"
	"slices"
	"time"

	"github.com/gin-gonic/gin"

	"needlebook/server/internal/booking"
	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
)

var clientBookingPathPattern = regexp.MustCompile(`^/bookings/\w+$`)

type offerData struct {
	Path         string
	FirstName    string
	Summary      string
	Alert        string
	Slots        []slotView
	HasFreeSlot  bool
	IsReschedule bool
	Deposit      string
	Deadline     string
}

type pickedOfferData struct {
	Time     intervalView
	Deposit  string
	Alert    string
	NextPath string
}

type slotView struct {
	intervalView
	// Value is the start in RFC 3339 form.
	Value      string
	ShortLabel string
	IsFree     bool
	IsChecked  bool
}

// registerOfferRoutes adds the slot pick pages. The artist knows the offer token, so no response
// here may hold a page token that the caller did not supply.
func (h *Handler) registerOfferRoutes(r routes) {
	r.get("/offers/:token", h.showOffer)
	r.post("/offers/:token", h.pickSlot)
	r.get("/offers/:token/decline", h.showRejectionForm)
	r.post("/offers/:token/decline", h.rejectOffer)
}

func buildOfferPath(offer model.SlotOffer) string { return "/offers/" + offer.Token }

// getNextPath returns the next parameter if it is the path of a private page, and otherwise "".
func getNextPath(c *gin.Context) string { return clientBookingPathPattern.FindString(c.Query("next")) }

func (h *Handler) showOffer(c *gin.Context) error {
	return h.renderOffer(c, http.StatusOK, "")
}

func (h *Handler) pickSlot(c *gin.Context) error {
	posted, err := h.readForm(c, uploadPolicy{})
	if err != nil {
		return err
	}
	startAt, err := time.Parse(time.RFC3339, posted.Values.Get("startAt"))
	if err != nil {
		err = booking.ErrStartNotOffered
	} else {
		err = h.Bookings.PickSlot(c.Request.Context(), c.Param("token"), startAt)
	}
	if err != nil {
		refusal := classifyError(c, err)
		return h.renderOffer(c, refusal.Code.HTTPStatus(), refusal.Detail)
	}
	return redirectAfterPost(c, cmp.Or(getNextPath(c), c.Request.URL.Path))
}

// renderOffer shows the offer in its current state. alert is the reason for a refused pick.
func (h *Handler) renderOffer(c *gin.Context, status int, alert string) error {
	view, err := h.Bookings.GetOfferByToken(c.Request.Context(), c.Param("token"))
	if err != nil {
		return err
	}
	isBooked := view.Appointment != nil && view.Appointment.Status == model.AppointmentScheduled
	if view.Offer.State != model.OfferOpen && !isBooked {
		return h.renderNotice(c, status, h.buildClosedOfferNotice(view))
	}

	billing, err := h.Payments.LoadBilling(h.DB.WithContext(c.Request.Context()), view.Request)
	if err != nil {
		return err
	}
	deposit := ""
	if billing.DepositOutstandingMinor > 0 {
		deposit = display.FormatMoney(billing.DepositOutstandingMinor, billing.Currency)
	}
	if isBooked {
		data := pickedOfferData{Time: h.buildAppointmentInterval(view.Artist, *view.Appointment), Deposit: deposit, Alert: alert, NextPath: getNextPath(c)}
		return h.renderPage(c, status, page{Template: "offer_picked", Title: "You’re booked in", Artist: h.buildArtistView(view.Artist), Data: data})
	}
	data := h.buildOfferData(view)
	data.Alert, data.Deposit = alert, deposit
	return h.renderPage(c, status, page{Template: "offer", Title: "Pick your time", Artist: h.buildArtistView(view.Artist), Data: data})
}

func (h *Handler) buildOfferData(view booking.OfferView) offerData {
	offer, formatter := view.Offer, display.NewArtistFormatter(view.Artist)
	price := ""
	if view.Request.PriceMinor != nil && offer.Kind == model.AppointmentTattoo {
		price = display.FormatMoney(*view.Request.PriceMinor, view.Request.Currency)
		if view.Request.PlannedAppointmentCount > 1 || view.Request.Status == model.RequestConfirmed {
			price += " in total"
		}
	}
	data := offerData{
		Path:         buildOfferPath(offer),
		FirstName:    display.FormatFirstName(view.Client.Name),
		Summary:      joinDetails(labelsByAppointmentKind[offer.Kind], display.FormatDuration(offer.DurationMin), price, "times are "+formatter.FormatZone()),
		HasFreeSlot:  len(view.FreeStarts) > 0,
		IsReschedule: offer.AppointmentID != nil,
		Deadline:     formatter.FormatLongDate(offer.GetPickDeadline()) + ", " + formatter.FormatTime(offer.GetPickDeadline()),
	}
	for _, startAt := range offer.Starts {
		data.Slots = append(data.Slots, slotView{
			intervalView: h.buildIntervalView(formatter, startAt, startAt.Add(time.Duration(offer.DurationMin)*time.Minute)),
			Value:        startAt.UTC().Format(time.RFC3339Nano),
			ShortLabel:   formatShortDateTime(formatter, startAt),
			IsFree:       slices.ContainsFunc(view.FreeStarts, startAt.Equal),
			IsChecked:    len(offer.Starts) == 1,
		})
	}
	return data
}

func (h *Handler) buildClosedOfferNotice(view booking.OfferView) notice {
	content := notice{Artist: h.buildArtistView(view.Artist), Icon: "calendar-x"}
	artistName := view.Artist.DisplayName
	switch {
	case view.Offer.State == model.OfferExpired:
		content.Icon, content.Title = "clock", "Offer expired"
		content.Text = "These times are no longer on offer. Reply to the last message from " + artistName + " to ask for new ones."
	case view.Offer.State == model.OfferWithdrawn:
		content.Title = "Offer withdrawn"
		content.Text = "These times are no longer on offer. If there are new ones, they’ll be in the latest message from " + artistName + "."
	case view.Appointment != nil && view.Appointment.Status == model.AppointmentCancelled:
		content.Title = "Appointment cancelled"
		content.Text = "The time you picked has since been cancelled. Reply to the last message from " + artistName + " to arrange another."
	default:
		content.Icon, content.Title = "calendar-check", "Already booked"
		content.Text = "You’ve already used this offer. The latest message from " + artistName + " links to your booking."
	}
	return content
}
