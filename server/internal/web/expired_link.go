package web

import (
	"errors"

	"github.com/gin-gonic/gin"

	"needlebook/server/internal/link"
)

// renderLinkError shows nextStep for an expired signed link, and returns any other err.
func (h *Handler) renderLinkError(c *gin.Context, err error, nextStep string) error {
	if !errors.Is(err, link.ErrExpired) {
		return err
	}
	return h.renderNotice(c, link.ErrExpired.Code.HTTPStatus(), notice{Icon: "clock", Title: "This link has expired", Text: nextStep})
}
