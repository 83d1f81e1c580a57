package middleware

import (
	"log/slog"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
)

// statusClientClosedRequest is recorded in place of a failure that the disconnect of a caller caused.
const statusClientClosedRequest = 499

// RecordAccess logs each request and observes it in durations, by route and status. It records the
// route pattern, because paths and queries hold tokens and names.
func RecordAccess(logger *slog.Logger, durations prometheus.ObserverVec) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()
		duration := time.Since(startedAt)

		route := "unmatched"
		if c.FullPath() != "" {
			route = c.Request.Method + " " + c.FullPath()
		}
		status := c.Writer.Status()
		if status >= http.StatusInternalServerError && c.Request.Context().Err() != nil {
			status = statusClientClosedRequest
		}
		durations.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
		logger.LogAttrs(c.Request.Context(), slog.LevelInfo, "request",
			slog.String("route", route),
			slog.Int("status", status),
			slog.Float64("durationMs", float64(duration.Microseconds())/1000),
		)
	}
}
