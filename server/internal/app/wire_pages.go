package app

import "needlebook/server/internal/web"

func (a *App) wirePages() error {
	handler := &web.Handler{
		Set:                 a.Services,
		DB:                  a.DB,
		Clock:               a.clock,
		Links:               a.links,
		Signer:              a.signer,
		IsWhatsappAvailable: a.isWhatsappAvailable(),
		PostsPerMinute:      a.settings.RateLimits.SubmissionsPerMinute,
	}
	return handler.RegisterRoutes(a.Router)
}
