package web

import (
	"fmt"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"needlebook/server/internal/apperror"
)

func (h *Handler) registerExportRoutes(r routes) {
	r.get("/exports/:id", h.serveExport)
}

func (h *Handler) serveExport(c *gin.Context) error {
	artistID, err := uuid.Parse(c.Param("id"))
	if err != nil {
		return apperror.ErrNotFound
	}
	owner, err := h.Exports.AuthorizeLink(c.Request.Context(), c.Request.URL, artistID)
	if err != nil {
		return h.renderLinkError(c, err, "Start the export again in the Needlebook app.")
	}

	fileName := fmt.Sprintf("needlebook-%s-%s.zip", owner.Handle, h.Clock.Now().In(owner.Timezone.Location).Format(time.DateOnly))
	markPrivate(c)
	c.Header("Content-Type", "application/zip")
	c.Header("Content-Disposition", fmt.Sprintf("attachment; filename=%q", fileName))
	err = h.Exports.WriteArchive(c.Request.Context(), owner, c.Writer)
	if err != nil && c.Writer.Written() {
		// The status has been sent, so err is only logged. The archive lacks its index and does not open.
		_ = classifyError(c, err)
		return nil
	}
	if err != nil {
		c.Header("Content-Type", "")
		c.Header("Content-Disposition", "")
	}
	return err
}
