package web

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"needlebook/server/internal/artist"
	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
	"needlebook/server/internal/waitlist"
)

var unsubscribedWaitlistNotice = notice{
	Icon:      "check",
	IsSuccess: true,
	Title:     "You’re off the waitlist",
	Text:      "Your address has been removed. You can join again from the artist’s page.",
}

type waitlistForm struct {
	Path string
	// OpensAt is empty unless an opening is scheduled.
	OpensAt string
	Alert   string
	Email   field
}

func (h *Handler) registerWaitlistRoutes(r routes) {
	r.post("/:handle/waitlist", h.requirePublishedArtist(h.joinWaitlist))
	r.get("/:handle/waitlist", h.requirePublishedArtist(h.showWaitlistJoined))
	r.get("/waitlist/:token", h.showWaitlistEntry)
	r.post("/waitlist/:token", h.confirmWaitlistEntry)
	r.get("/waitlist/:token/unsubscribe", h.showWaitlistUnsubscribe)
	r.post("/waitlist/:token/unsubscribe", h.unsubscribeFromWaitlist)
}

func buildWaitlistPath(owner model.Artist) string { return "/" + owner.Handle + "/waitlist" }

func (h *Handler) buildWaitlistForm(owner model.Artist, posted postedForm) *waitlistForm {
	content := &waitlistForm{Path: buildWaitlistPath(owner), Alert: posted.Error, Email: buildEmailField(posted)}
	if opensAt := owner.IntakeOpensAt; opensAt != nil && opensAt.After(h.Clock.Now()) {
		content.OpensAt = display.NewArtistFormatter(owner).FormatDateTime(*opensAt)
	}
	return content
}

func (h *Handler) joinWaitlist(c *gin.Context, owner model.Artist) error {
	posted, isAllowed, err := h.readRateLimitedForm(c, uploadPolicy{})
	if err != nil {
		return err
	}
	if isAllowed {
		err = h.Waitlist.Subscribe(c.Request.Context(), owner, posted.Values.Get(emailField))
	} else {
		err = h.newRateLimitError()
	}
	if err == nil {
		return redirectAfterPost(c, buildWaitlistPath(owner))
	}
	status := posted.recordRefusal(c, err)
	content, err := h.loadProfilePage(c.Request.Context(), owner, posted)
	if err != nil {
		return err
	}
	return h.renderPage(c, status, content)
}

func (h *Handler) showWaitlistJoined(c *gin.Context, owner model.Artist) error {
	ownerView := h.buildArtistView(owner)
	return h.renderNotice(c, http.StatusOK, notice{
		Artist:   ownerView,
		Icon:     "mail",
		Title:    "Check your email",
		Text:     "Open the link we’ve sent you to confirm your place on the waitlist.",
		Action:   ownerView.buildBackAction(),
		Footnote: "No email? Check your spam folder. If you’ve confirmed before, you’re already on the list.",
	})
}

func (h *Handler) showWaitlistEntry(c *gin.Context) error {
	subscription, err := h.Waitlist.GetByToken(c.Request.Context(), c.Param("token"))
	if err != nil {
		return err
	}
	return h.renderWaitlistEntry(c, subscription)
}

func (h *Handler) confirmWaitlistEntry(c *gin.Context) error {
	subscription, err := h.Waitlist.Confirm(c.Request.Context(), c.Param("token"))
	if err != nil {
		return err
	}
	return h.renderWaitlistEntry(c, subscription)
}

func (h *Handler) renderWaitlistEntry(c *gin.Context, subscription waitlist.Subscription) error {
	owner := subscription.Artist
	content := notice{
		Artist: h.buildArtistView(owner),
		Icon:   "bell",
		Title:  "Join the waitlist?",
		Text:   "You’ll get one email each time " + owner.DisplayName + " opens the books.",
		Action: &noticeAction{Label: "Confirm my place", URL: c.Request.URL.Path, IsPost: true},
	}
	if subscription.Entry.ConfirmedAt != nil {
		content.Icon, content.IsSuccess, content.Title = "check", true, "You’re on the waitlist"
		content.Action = content.Artist.buildBackAction()
		if owner.Published && artist.IsIntakeOpen(owner, h.Clock.Now()) {
			content.Text = "Good news: the books are open right now."
			content.Action = &noticeAction{Label: "Request a tattoo", URL: buildRequestFormPath(owner)}
		}
	}
	return h.renderNotice(c, http.StatusOK, content)
}

func (h *Handler) showWaitlistUnsubscribe(c *gin.Context) error {
	subscription, err := h.Waitlist.GetByToken(c.Request.Context(), c.Param("token"))
	if isNotFound(err) {
		return h.renderNotice(c, http.StatusOK, unsubscribedWaitlistNotice)
	}
	if err != nil {
		return err
	}
	return h.renderNotice(c, http.StatusOK, notice{
		Artist: h.buildArtistView(subscription.Artist),
		Icon:   "bell-off",
		Title:  "Leave the waitlist?",
		Text:   "You won’t hear when " + subscription.Artist.DisplayName + " opens the books.",
		Action: &noticeAction{Label: "Unsubscribe", URL: c.Request.URL.Path, IsPost: true},
	})
}

// unsubscribeFromWaitlist is also the one-click target of RFC 8058, which forbids a redirect.
func (h *Handler) unsubscribeFromWaitlist(c *gin.Context) error {
	if err := h.Waitlist.Unsubscribe(c.Request.Context(), c.Param("token")); err != nil {
		return err
	}
	return h.renderNotice(c, http.StatusOK, unsubscribedWaitlistNotice)
}
