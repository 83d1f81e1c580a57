package app

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"needlebook/server/internal/api"
	"needlebook/server/internal/apperror"
)

// probeTimeout bounds the database query of a readiness probe or a metrics scrape.
const probeTimeout = 3 * time.Second

func reportLiveness(c *gin.Context) { c.String(http.StatusOK, "ok\n") }

func (a *App) reportReadiness(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), probeTimeout)
	defer cancel()
	if _, err := a.pool.ExecContext(ctx, "SELECT 1"); err != nil {
		api.WriteProblem(c, fmt.Errorf("%w: %w", apperror.ErrDatabaseUnavailable, err))
		return
	}
	c.String(http.StatusOK, "ok\n")
}
