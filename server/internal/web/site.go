package web

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"needlebook/server/internal/apperror"
)

// Token pages are not listed: a crawler has to fetch a page to see that it is noindex.
const robotsText = "User-agent: *\nDisallow: /api/\nDisallow: /calendars/\nDisallow: /consent-records/\nDisallow: /exports/\n"

func (h *Handler) registerSiteRoutes(r routes) {
	r.get("/", h.showHome)
	r.get("/robots.txt", serveRobots)
	r.get("/favicon.ico", h.serveFavicon)
	r.get("/assets/:name", h.serveAsset)
}

func (h *Handler) showHome(c *gin.Context) error {
	return h.renderPage(c, http.StatusOK, page{
		Template: "home",
		Title:    "Bookings for tattoo artists",
		Preview: &linkPreview{
			URL:         h.Links.PublicURL + "/",
			Description: "One link for tattoo requests, conversations and appointments.",
		},
	})
}

func serveRobots(c *gin.Context) error {
	c.String(http.StatusOK, robotsText)
	return nil
}

func (h *Handler) serveFavicon(c *gin.Context) error {
	c.Header("Cache-Control", "public, max-age=86400")
	c.Data(http.StatusOK, "image/svg+xml", h.assets.favicon)
	return nil
}

func (h *Handler) serveAsset(c *gin.Context) error {
	asset, ok := h.assets.servedByName[c.Param("name")]
	if !ok {
		return apperror.ErrNotFound
	}
	c.Header("Cache-Control", "public, max-age=31536000, immutable")
	c.Data(http.StatusOK, asset.contentType, asset.content)
	return nil
}
