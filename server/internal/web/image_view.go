package web

import "needlebook/server/internal/media"

type imageView struct {
	URL          string
	ThumbnailURL string
	Caption      string
}

func buildImageView(urls media.URLs) imageView {
	return imageView{URL: urls.Image, ThumbnailURL: urls.Thumbnail}
}
