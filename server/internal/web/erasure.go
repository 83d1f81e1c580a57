package web

import (
	"net/http"
	"slices"

	"github.com/gin-gonic/gin"

	"needlebook/server/internal/booking"
	"needlebook/server/internal/client"
	"needlebook/server/internal/consent"
	"needlebook/server/internal/model"
)

// erasureView is the data of the explanation page and of the code page.
type erasureView struct {
	BookingPath            string
	ArtistName             string
	IsWhatsapp             bool
	HasUpcomingAppointment bool
	ConsentRetentionDays   int
	Code                   field
	Alert                  string
}

func (h *Handler) registerErasureRoutes(r routes) {
	r.get("/bookings/:token/delete", h.requireClientView(h.showErasure))
	r.post("/bookings/:token/delete", h.requireClientView(h.sendErasureCode))
	r.get("/bookings/:token/delete/confirm", h.requireClientView(h.showErasureCodeForm))
	r.post("/bookings/:token/delete/confirm", h.requireClientView(h.confirmErasure))
	r.get("/bookings/deleted", h.showErasureResult)
}

func (h *Handler) showErasure(c *gin.Context, view booking.ClientView) error {
	return h.renderErasure(c, http.StatusOK, "erasure", view, erasureView{})
}

func (h *Handler) sendErasureCode(c *gin.Context, view booking.ClientView) error {
	if err := h.Accounts.SendErasureCode(c.Request.Context(), view); err != nil {
		refusal := classifyError(c, err)
		return h.renderErasure(c, refusal.Code.HTTPStatus(), "erasure", view, erasureView{Alert: refusal.Detail})
	}
	return redirectAfterPost(c, buildClientBookingPath(view.Request)+"/delete/confirm")
}

func (h *Handler) showErasureCodeForm(c *gin.Context, view booking.ClientView) error {
	return h.renderErasure(c, http.StatusOK, "erasure_code", view, erasureView{Code: buildCodeField("", "")})
}

func (h *Handler) confirmErasure(c *gin.Context, view booking.ClientView) error {
	posted, err := h.readForm(c, uploadPolicy{})
	if err != nil {
		return err
	}
	typedCode := posted.Values.Get("code")
	if err := h.Accounts.EraseRequest(c.Request.Context(), view.Artist.ID, view.Request.ID, typedCode); err != nil {
		refusal := classifyError(c, err)
		return h.renderErasure(c, refusal.Code.HTTPStatus(), "erasure_code", view, erasureView{Code: buildCodeField(typedCode, refusal.Detail)})
	}
	return redirectAfterPost(c, "/bookings/deleted")
}

func (h *Handler) showErasureResult(c *gin.Context) error {
	return h.renderNotice(c, http.StatusOK, notice{
		Icon:      "check",
		IsSuccess: true,
		Title:     "Your data is deleted",
		Text:      "Your request, messages and photos are gone, and any appointment is cancelled. We’ve told your artist.",
	})
}

// renderErasure completes data, of which the caller sets Code and Alert.
func (h *Handler) renderErasure(c *gin.Context, status int, templateName string, view booking.ClientView, data erasureView) error {
	preferredContact, _ := client.GetPreferredContact(view.Client)
	data.BookingPath = buildClientBookingPath(view.Request)
	data.ArtistName = view.Artist.DisplayName
	data.IsWhatsapp = preferredContact.Channel == model.ChannelWhatsapp
	data.ConsentRetentionDays = consent.RetentionDays
	data.HasUpcomingAppointment = slices.ContainsFunc(view.Appointments, h.isUpcoming)
	return h.renderPage(c, status, page{Template: templateName, Title: "Delete my data", Artist: h.buildArtistView(view.Artist), Data: data})
}

func buildCodeField(typedCode, errorText string) field {
	return field{Name: "code", Label: "Six-digit code", InputMode: "numeric", Autocomplete: "one-time-code", Value: typedCode, Error: errorText}
}
