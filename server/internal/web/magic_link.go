package web

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"needlebook/server/internal/auth"
	"needlebook/server/internal/onetimecode"
)

func (h *Handler) registerMagicLinkRoutes(r routes) {
	r.get(auth.MagicLinkPath+":token", h.showMagicLink)
}

// showMagicLink leaves the token unconsumed, because mail scanners open links. The app consumes it.
func (h *Handler) showMagicLink(c *gin.Context) error {
	linkToken := c.Param("token")
	switch err := h.Auth.CheckMagicLink(c.Request.Context(), linkToken); {
	case errors.Is(err, onetimecode.ErrLinkExpired):
		return h.renderNotice(c, http.StatusGone, notice{
			Icon:  "clock",
			Title: "Link expired",
			Text:  "Sign-in links work for 15 minutes. Open Needlebook and ask for a new one.",
		})
	case errors.Is(err, onetimecode.ErrLinkUsed):
		return h.renderNotice(c, http.StatusGone, notice{
			Icon:  "lock",
			Title: "Link already used",
			Text:  "Each sign-in link works once. If you aren’t signed in, open Needlebook and ask for a new one.",
		})
	case err != nil:
		return err
	default:
		return h.renderPage(c, http.StatusOK, page{Template: "magic_link", Title: "Sign in", Data: linkToken})
	}
}
