package media

import (
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"needlebook/server/internal/apperror"
)

// Both are private, so that no shared cache serves an image after it is withdrawn.
const (
	signedCacheControl = "private, max-age=604800, immutable"
	publicCacheControl = "private, max-age=3600"
)

// visibilityQuery keeps the avatar of an unpublished profile public, because the pages of
// existing clients show it.
const visibilityQuery = `
	SELECT images.is_public AND (artists.published OR artists.avatar_image_id IS NOT DISTINCT FROM images.id)
	FROM images JOIN artists ON artists.id = images.artist_id
	WHERE images.id = ? AND artists.deletion_requested_at IS NULL`

// RegisterRoutes serves the addresses of SignURLs and BuildPublicURLs. writeError answers a refusal.
func (s *Service) RegisterRoutes(router gin.IRoutes, writeError func(*gin.Context, error)) {
	methods := []string{http.MethodGet, http.MethodHead}
	for _, name := range []variant{variantImage, variantThumbnail} {
		router.Match(methods, privatePath+":id/"+string(name), func(c *gin.Context) {
			if err := s.serveSigned(c, name); err != nil {
				writeError(c, err)
			}
		})
		router.Match(methods, publicPath+":id/"+string(name), func(c *gin.Context) {
			if err := s.servePublic(c, name); err != nil {
				writeError(c, err)
			}
		})
	}
}

func (s *Service) serveSigned(c *gin.Context, name variant) error {
	if err := s.Links.VerifySignature(c.Request.URL); err != nil {
		return err
	}
	imageID, _, err := s.resolveImage(c)
	if err != nil {
		return err
	}
	c.Header("X-Robots-Tag", "noindex")
	c.Header("Cache-Control", signedCacheControl)
	c.File(s.getFilePath(imageID, name))
	return nil
}

func (s *Service) servePublic(c *gin.Context, name variant) error {
	imageID, isPublic, err := s.resolveImage(c)
	if err != nil {
		return err
	}
	if !isPublic {
		return apperror.ErrNotFound
	}
	c.Header("Cache-Control", publicCacheControl)
	c.File(s.getFilePath(imageID, name))
	return nil
}

// resolveImage returns ErrNotFound for a deleted image, even while its files await erasure.
func (s *Service) resolveImage(c *gin.Context) (imageID uuid.UUID, isPublic bool, err error) {
	imageID, err = uuid.Parse(c.Param("id"))
	if err != nil {
		return uuid.Nil, false, apperror.ErrNotFound
	}
	result := s.DB.WithContext(c.Request.Context()).Raw(visibilityQuery, imageID).Scan(&isPublic)
	if result.Error != nil {
		return uuid.Nil, false, fmt.Errorf("load visibility of image %s: %w", imageID, result.Error)
	}
	if result.RowsAffected == 0 {
		return uuid.Nil, false, apperror.ErrNotFound
	}
	return imageID, isPublic, nil
}
