package web

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"needlebook/server/internal/booking"
	"needlebook/server/internal/model"
)

func (h *Handler) showRejectionForm(c *gin.Context) error {
	view, err := h.Bookings.GetOfferByToken(c.Request.Context(), c.Param("token"))
	if err != nil {
		return err
	}
	if view.Offer.State != model.OfferOpen {
		return h.showOffer(c)
	}
	return h.renderNoteForm(c, http.StatusOK, view.Artist, buildRejectionForm(view), postedForm{})
}

// rejectOffer answers without a redirect: the offer page would only say that it was withdrawn,
// and posting again changes nothing.
func (h *Handler) rejectOffer(c *gin.Context) error {
	view, err := h.Bookings.GetOfferByToken(c.Request.Context(), c.Param("token"))
	if err != nil {
		return err
	}
	posted, err := h.readForm(c, uploadPolicy{})
	if err != nil {
		return err
	}
	if err := h.Bookings.RejectOffer(c.Request.Context(), view.Offer.Token, posted.Values.Get(noteField)); err != nil {
		status := posted.recordRefusal(c, err)
		return h.renderNoteForm(c, status, view.Artist, buildRejectionForm(view), posted)
	}
	return h.renderNotice(c, http.StatusOK, notice{
		Artist:    h.buildArtistView(view.Artist),
		Icon:      "check",
		IsSuccess: true,
		Title:     "Thanks for saying",
		Text:      view.Artist.DisplayName + " knows these times don’t work, and will get back to you.",
	})
}

func buildRejectionForm(view booking.OfferView) noteForm {
	return noteForm{
		Heading:     "Let’s find another time",
		Text:        "This turns down the times on offer and asks " + view.Artist.DisplayName + " for others.",
		SubmitLabel: "Ask for other times",
		BackPath:    buildOfferPath(view.Offer),
	}
}
