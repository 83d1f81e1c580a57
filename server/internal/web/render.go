package web

import (
	"bytes"
	"fmt"
	"log/slog"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"needlebook/server/internal/api"
	"needlebook/server/internal/apperror"
)

// pageBufferBytes fits most pages, so that rendering seldom grows its buffer.
const pageBufferBytes = 40 << 10

// page is the input of the layout.
type page struct {
	// Template names a file of templates/pages, without its extension. The file defines "intro"
	// and "content", which receive Data, or replaces both with "main", which receives the page.
	Template string
	Title    string
	// Artist, when set, is shown above the heading.
	Artist *artistView
	// Preview is set on public pages only. A page without it is noindex and no-store.
	Preview *linkPreview
	Data    any
}

// linkPreview is what search engines and chat apps show for a URL.
type linkPreview struct {
	URL         string
	Description string
	ImageURL    string
}

// notice is a page that states one outcome.
type notice struct {
	Artist    *artistView
	Icon      string
	IsSuccess bool
	Title     string
	Text      string
	Action    *noticeAction
	Footnote  string
}

// noticeAction is a link, or with IsPost a button that posts to URL.
type noticeAction struct {
	Label  string
	URL    string
	IsPost bool
}

func (h *Handler) renderPage(c *gin.Context, status int, content page) error {
	body, err := h.executeTemplate(content)
	if err != nil {
		return err
	}
	h.writePage(c, status, content, body)
	return nil
}

func (h *Handler) executeTemplate(content page) ([]byte, error) {
	pageTemplate, ok := h.templatesByName[content.Template]
	if !ok {
		return nil, fmt.Errorf("template %q is not in templates/pages", content.Template)
	}
	body := bytes.NewBuffer(make([]byte, 0, pageBufferBytes))
	if err := pageTemplate.Execute(body, content); err != nil {
		return nil, fmt.Errorf("render template %q: %w", content.Template, err)
	}
	return body.Bytes(), nil
}

func (h *Handler) writePage(c *gin.Context, status int, content page, body []byte) {
	c.Header("Content-Security-Policy", h.assets.securityPolicy)
	if content.Preview == nil {
		markPrivate(c)
	} else {
		c.Header("Cache-Control", "private, no-cache")
	}
	c.Data(status, "text/html; charset=utf-8", body)
}

func (h *Handler) renderNotice(c *gin.Context, status int, content notice) error {
	return h.renderPage(c, status, page{Template: "notice", Title: content.Title, Artist: content.Artist, Data: content})
}

func (h *Handler) renderNotFound(c *gin.Context) { h.renderError(c, apperror.ErrNotFound) }

// renderError answers with the page for err or, under /api, with its JSON problem.
func (h *Handler) renderError(c *gin.Context, err error) {
	if strings.HasPrefix(c.Request.URL.Path+"/", "/api/") {
		api.WriteProblem(c, err)
		return
	}
	refusal := classifyError(c, err)
	if err := h.renderNotice(c, refusal.Code.HTTPStatus(), buildErrorNotice(c, refusal)); err != nil {
		c.String(http.StatusInternalServerError, classifyError(c, err).Detail)
	}
}

func buildErrorNotice(c *gin.Context, refusal *apperror.Error) notice {
	switch {
	case refusal.Code.HTTPStatus() >= http.StatusInternalServerError && c.Request.Method == http.MethodGet:
		retry := &noticeAction{Label: "Try again", URL: "?" + c.Request.URL.RawQuery}
		return notice{Icon: "circle-alert", Title: "This page didn’t load", Text: refusal.Detail, Action: retry}
	case refusal.Code != apperror.CodeNotFound:
		return notice{Icon: "circle-alert", Title: "That didn’t work", Text: refusal.Detail}
	case c.Param("token") != "":
		return notice{
			Icon:  "link",
			Title: "This link doesn’t work",
			Text:  "It may be out of date or incomplete. Use the link in the latest message from your artist, or ask them to write to you again.",
		}
	default:
		return notice{Icon: "search-x", Title: "Page not found", Text: "Check that you have the whole link, or ask your artist to send it again."}
	}
}

// classifyError returns what the client is told about err, and logs err if it is not a refusal.
func classifyError(c *gin.Context, err error) *apperror.Error {
	refusal := apperror.Classify(err)
	if apperror.IsServerFault(err) && c.Request.Context().Err() == nil {
		slog.ErrorContext(c.Request.Context(), "page failed", "route", c.FullPath(), "error", err)
	}
	return refusal
}

// markPrivate keeps the response out of caches and search indexes.
func markPrivate(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Robots-Tag", "noindex")
}

// redirectAfterPost sends the browser to path with a GET, so that a reload posts nothing again.
func redirectAfterPost(c *gin.Context, path string) error {
	c.Redirect(http.StatusSeeOther, path)
	return nil
}
