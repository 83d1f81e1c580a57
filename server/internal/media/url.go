package media

import (
	"time"

	"github.com/google/uuid"
)

const (
	privatePath = "/media/private/"
	publicPath  = "/media/public/"

	// A signed URL stays the same for signatureInterval, and is valid for signatureLifetime after that.
	signatureInterval = 24 * time.Hour
	signatureLifetime = 7 * 24 * time.Hour
)

// URLs holds the absolute addresses of the two variants of an image.
type URLs struct {
	Image     string
	Thumbnail string
}

// SignURLs returns expiring addresses that work for any image.
func (s *Service) SignURLs(imageID uuid.UUID) URLs {
	return URLs{Image: s.signURL(imageID, variantImage), Thumbnail: s.SignThumbnailURL(imageID)}
}

// SignThumbnailURL returns the Thumbnail of SignURLs alone, for lists.
func (s *Service) SignThumbnailURL(imageID uuid.UUID) string {
	return s.signURL(imageID, variantThumbnail)
}

// BuildPublicURLs returns permanent addresses that work only while the image is public.
func (s *Service) BuildPublicURLs(imageID uuid.UUID) URLs {
	prefix := s.Links.PublicURL + publicPath + imageID.String() + "/"
	return URLs{Image: prefix + string(variantImage), Thumbnail: prefix + string(variantThumbnail)}
}

func (s *Service) signURL(imageID uuid.UUID, name variant) string {
	expiresAt := s.Clock.Now().Truncate(signatureInterval).Add(signatureInterval + signatureLifetime)
	return s.Links.SignPath(privatePath+imageID.String()+"/"+string(name), expiresAt).URL
}
