package app

import (
	"fmt"
	"log/slog"

	"github.com/gin-gonic/gin"

	"needlebook/server/internal/api"
	"needlebook/server/internal/middleware"
)

func init() { gin.SetMode(gin.ReleaseMode) }

func (a *App) wireRouter() error {
	a.Router = gin.New()
	a.Router.ContextWithFallback = true
	// X-Real-IP is left out, because a proxy that does not set it passes on a forged one.
	a.Router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := a.Router.SetTrustedProxies(a.settings.TrustedProxies); err != nil {
		return fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	accessLogger := a.dependencies.AccessLogger
	if accessLogger == nil {
		accessLogger = slog.New(slog.DiscardHandler)
	}
	a.Router.Use(
		middleware.AssignRequestID,
		middleware.RecordAccess(accessLogger, a.requestDurations),
		middleware.SetSecurityHeaders,
		middleware.ReplaceUnstorableParameters,
		middleware.RecoverPanic(api.WriteProblem),
	)
	a.Router.GET("/healthz", reportLiveness)
	a.Router.GET("/readyz", a.reportReadiness)
	compress, err := middleware.NewCompression()
	if err != nil {
		return err
	}
	return a.apiServer.RegisterRoutes(a.Router.Group("", compress))
}
