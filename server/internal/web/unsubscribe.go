package web

import (
	"net/http"

	"github.com/gin-gonic/gin"
)

func (h *Handler) registerUnsubscribeRoutes(r routes) {
	r.get("/unsubscribe/:token", h.showSubscription)
	r.post("/unsubscribe/:token", h.unsubscribeClient)
}

func (h *Handler) showSubscription(c *gin.Context) error {
	subscription, err := h.Inbound.GetSubscription(c.Request.Context(), c.Param("token"))
	if err != nil {
		return err
	}
	if subscription.IsOptedOut {
		return h.renderNotice(c, http.StatusOK, notice{
			Icon:      "check",
			IsSuccess: true,
			Title:     "You’re unsubscribed",
			Text:      "You won’t get any more messages from " + subscription.ArtistName + ". Any appointment you have still stands.",
			Footnote:  "Changed your mind? Reply START to any earlier message.",
		})
	}
	return h.renderNotice(c, http.StatusOK, notice{
		Icon:   "bell-off",
		Title:  "Stop these messages?",
		Text:   "You’ll get no more replies, offers or reminders from " + subscription.ArtistName + ". This doesn’t cancel an appointment.",
		Action: &noticeAction{Label: "Unsubscribe", URL: c.Request.URL.Path, IsPost: true},
	})
}

// unsubscribeClient is also the one-click target of RFC 8058, which forbids a redirect.
func (h *Handler) unsubscribeClient(c *gin.Context) error {
	if err := h.Inbound.Unsubscribe(c.Request.Context(), c.Param("token")); err != nil {
		return err
	}
	return h.showSubscription(c)
}
