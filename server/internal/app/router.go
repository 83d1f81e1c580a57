package app

import (
	"fmt"

	"github.com/gin-gonic/gin"
)

func init() { gin.SetMode(gin.ReleaseMode) }

func (a *App) wireRouter() error {
	a.Router = gin.New()
	a.Router.ContextWithFallback = true
	if err := a.Router.SetTrustedProxies(a.settings.TrustedProxies); err != nil {
		return fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	a.Router.Use(gin.Recovery())
	return a.apiServer.RegisterRoutes(a.Router)
}
