package web

import (
	"cmp"
	"context"
	"net/http"
	"net/url"
	"strings"

	"github.com/gin-gonic/gin"

	"needlebook/server/internal/artist"
	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
)

const (
	visiblePortfolioCount = 9
	maxDescriptionLength  = 200
)

type profileData struct {
	Bio                string
	StyleTags          []string
	Portfolio          []imageView
	CollapsedPortfolio []imageView
	FlashDesigns       []flashDesignView
	Faqs               []model.Faq
	Policies           string
	// Waitlist is set while intake is closed.
	Waitlist *waitlistForm
}

func (h *Handler) registerProfileRoutes(r routes) {
	r.get("/:handle", h.requirePublishedArtist(h.showProfile))
}

// requirePublishedArtist resolves the handle parameter for serve. It reads the artist on every
// request, so that unpublishing takes effect at once.
func (h *Handler) requirePublishedArtist(serve func(*gin.Context, model.Artist) error) pageFunc {
	return func(c *gin.Context) error {
		handle := c.Param("handle")
		owner, err := h.Artists.GetByHandle(c.Request.Context(), handle)
		if err != nil {
			return err
		}
		if handle != owner.Handle && c.Request.Method != http.MethodPost {
			canonicalURL := url.URL{Path: strings.Replace(c.FullPath(), ":handle", owner.Handle, 1), RawQuery: c.Request.URL.RawQuery}
			c.Redirect(http.StatusMovedPermanently, canonicalURL.String())
			return nil
		}
		if !owner.Published {
			return h.renderNotAccepting(c, owner)
		}
		return serve(c, owner)
	}
}

// renderNotAccepting shows nothing of an unpublished profile.
func (h *Handler) renderNotAccepting(c *gin.Context, owner model.Artist) error {
	content := notice{
		Icon:  "calendar-x",
		Title: "Not accepting requests",
		Text:  "This artist’s page is closed for now. Please check back another time.",
	}
	if owner.Published {
		content.Artist = h.buildArtistView(owner)
		content.Text = "The books are closed for now. Join the waitlist to get an email when they open."
		content.Action = &noticeAction{Label: "Join the waitlist", URL: content.Artist.Path}
	}
	if c.Request.Method == http.MethodPost {
		return h.renderNotice(c, http.StatusForbidden, content)
	}
	return h.renderNotice(c, http.StatusOK, content)
}

func (h *Handler) showProfile(c *gin.Context, owner model.Artist) error {
	content, err := h.loadProfilePage(c.Request.Context(), owner, postedForm{})
	if err != nil {
		return err
	}
	return h.renderCachedPage(c, http.StatusOK, content)
}

// loadProfilePage fills the waitlist form from posted.
func (h *Handler) loadProfilePage(ctx context.Context, owner model.Artist, posted postedForm) (page, error) {
	isIntakeOpen := artist.IsIntakeOpen(owner, h.Clock.Now())
	data, err := h.loadProfileData(ctx, owner, isIntakeOpen)
	if err != nil {
		return page{}, err
	}
	if !isIntakeOpen {
		data.Waitlist = h.buildWaitlistForm(owner, posted)
	}
	preview := h.buildLinkPreview(owner, "")
	if preview.ImageURL == "" && len(data.Portfolio) > 0 {
		preview.ImageURL = data.Portfolio[0].ThumbnailURL
	}
	title := "Tattoo artist"
	if owner.City != "" {
		title += " in " + owner.City
	}
	return page{Template: "profile", Title: title, Artist: h.buildArtistView(owner), Preview: preview, Data: data}, nil
}

func (h *Handler) loadProfileData(ctx context.Context, owner model.Artist, isIntakeOpen bool) (profileData, error) {
	faqs, err := h.Artists.ListFaqs(ctx, owner.ID)
	if err != nil {
		return profileData{}, err
	}
	items, err := h.Portfolio.ListItems(ctx, owner.ID)
	if err != nil {
		return profileData{}, err
	}
	designs, err := h.Portfolio.ListFlashDesigns(ctx, owner.ID)
	if err != nil {
		return profileData{}, err
	}

	images := make([]imageView, len(items))
	for index, item := range items {
		images[index] = buildImageView(h.Media.BuildPublicURLs(item.ImageID))
		images[index].Caption = joinDetails(item.Caption, item.StyleTag, item.Placement)
	}
	visibleCount := min(len(images), visiblePortfolioCount)
	data := profileData{
		Bio:                owner.Bio,
		StyleTags:          owner.StyleTags,
		Portfolio:          images[:visibleCount],
		CollapsedPortfolio: images[visibleCount:],
		Faqs:               faqs,
		Policies:           owner.Policies,
	}
	for _, design := range designs {
		view := h.buildFlashDesignView(design)
		if isIntakeOpen {
			view.RequestPath = buildRequestFormPath(owner) + "?" + flashDesignField + "=" + design.ID.String()
		}
		data.FlashDesigns = append(data.FlashDesigns, view)
	}
	return data, nil
}

// buildLinkPreview describes the page at subpath of the profile of owner.
func (h *Handler) buildLinkPreview(owner model.Artist, subpath string) *linkPreview {
	description := display.TruncateText(display.CollapseWhitespace(owner.Bio), maxDescriptionLength)
	return &linkPreview{
		URL:         h.Links.BuildProfileURL(owner.Handle) + subpath,
		Description: cmp.Or(description, "Request a tattoo from "+owner.DisplayName+"."),
		ImageURL:    h.buildArtistView(owner).AvatarURL,
	}
}
