package web

import (
	"fmt"

	"github.com/gin-gonic/gin"

	"needlebook/server/internal/apperror"
)

// readRateLimitedForm counts the post against its route and IP address. Past the limit it stores
// no file, but still returns the text, so that the form can be shown again.
func (h *Handler) readRateLimitedForm(c *gin.Context, uploads uploadPolicy) (posted postedForm, isAllowed bool, err error) {
	isAllowed = h.postLimiter.Allow(c.FullPath() + " " + c.ClientIP())
	if !isAllowed {
		uploads.FieldPrefix = ""
		c.Header("Retry-After", "60")
	}
	posted, err = h.readForm(c, uploads)
	return posted, isAllowed, err
}

func (h *Handler) newRateLimitError() error {
	return apperror.New(apperror.CodeRateLimited, fmt.Sprintf(
		"Not sent yet: your network has reached the limit of %d a minute. Wait a minute, check that any photos are still attached, and try again.",
		h.PostsPerMinute))
}
