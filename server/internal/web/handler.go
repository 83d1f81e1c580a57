// Package web serves the pages that clients open in a browser. Every page works without
// JavaScript, and no GET request changes anything.
package web

import (
	"fmt"
	"html/template"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	lru "github.com/hashicorp/golang-lru/v2"
	"gorm.io/gorm"

	"needlebook/server/internal/clock"
	"needlebook/server/internal/link"
	"needlebook/server/internal/middleware"
	"needlebook/server/internal/ratelimit"
	"needlebook/server/internal/service"
	"needlebook/server/internal/token"
)

// Handler serves the public pages.
type Handler struct {
	*service.Set
	DB                  *gorm.DB
	Clock               clock.Clock
	Links               link.Builder
	Signer              token.Signer
	IsWhatsappAvailable bool
	// PostsPerMinute limits the posts of one IP address to each form that anyone can repeat.
	PostsPerMinute int

	postLimiter     *ratelimit.Limiter
	assets          *assetSet
	renderCache     *lru.Cache[pageHash, []byte]
	templatesByName map[string]*template.Template
}

// pageFunc answers a request, or returns the error that renderError shows in its place.
type pageFunc func(c *gin.Context) error

// routes registers pageFunc values.
type routes struct {
	group       gin.IRoutes
	renderError func(*gin.Context, error)
}

// RegisterRoutes parses the embedded templates and adds every page to router.
func (h *Handler) RegisterRoutes(router *gin.Engine) error {
	h.postLimiter = ratelimit.New(h.PostsPerMinute, time.Minute, h.Clock)
	var err error
	if h.renderCache, err = lru.New[pageHash, []byte](renderCacheSize); err != nil {
		return fmt.Errorf("create render cache: %w", err)
	}
	if h.assets, err = loadAssets(); err != nil {
		return fmt.Errorf("load page assets: %w", err)
	}
	if h.templatesByName, err = parseTemplates(h.assets); err != nil {
		return fmt.Errorf("parse page templates: %w", err)
	}

	compress, err := middleware.NewCompression()
	if err != nil {
		return err
	}
	group := router.Group("", middleware.RecoverPanic(h.renderError))
	r := routes{group: group.Group("", compress), renderError: h.renderError}
	h.registerSiteRoutes(r)
	h.registerWaitlistRoutes(r)
	h.registerOfferRoutes(r)
	h.registerClientBookingRoutes(r)
	h.registerUnsubscribeRoutes(r)
	h.registerMagicLinkRoutes(r)
	h.registerErasureRoutes(r)
	h.registerConsentRoutes(r)
	h.registerHealedPhotoRoutes(r)

	// These answer with cached gzip bodies and ZIP files.
	precompressed := routes{group: group, renderError: h.renderError}
	h.registerProfileRoutes(precompressed)
	h.registerRequestFormRoutes(precompressed)
	h.registerExportRoutes(precompressed)
	router.NoRoute(h.renderNotFound)
	return nil
}

// get registers serve for GET, and for the HEAD requests of link scanners.
func (r routes) get(path string, serve pageFunc) {
	r.group.Match([]string{http.MethodGet, http.MethodHead}, path, r.adaptPageFunc(serve))
}

func (r routes) post(path string, serve pageFunc) {
	r.group.POST(path, r.adaptPageFunc(serve))
}

func (r routes) adaptPageFunc(serve pageFunc) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := serve(c); err != nil {
			r.renderError(c, err)
		}
	}
}
