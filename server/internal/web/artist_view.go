package web

import (
	"strings"
	"unicode/utf8"

	"needlebook/server/internal/model"
)

// artistView identifies the artist on a page.
type artistView struct {
	Name string
	City string
	// Path is that of the public profile.
	Path string
	// AvatarURL is empty without an avatar, and Initial is shown instead.
	AvatarURL string
	Initial   string
}

func (h *Handler) buildArtistView(owner model.Artist) *artistView {
	initial, _ := utf8.DecodeRuneInString(owner.DisplayName)
	view := &artistView{
		Name:    owner.DisplayName,
		City:    owner.City,
		Path:    "/" + owner.Handle,
		Initial: strings.ToUpper(string(initial)),
	}
	if owner.AvatarImageID != nil {
		view.AvatarURL = h.Media.BuildPublicURLs(*owner.AvatarImageID).Thumbnail
	}
	return view
}

func (v *artistView) buildBackAction() *noticeAction {
	return &noticeAction{Label: "Back to " + v.Name, URL: v.Path}
}
