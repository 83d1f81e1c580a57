// Package export writes everything that an artist has stored as one ZIP of CSV files and images.
package export

import (
	"context"
	"net/url"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/artist"
	"needlebook/server/internal/clock"
	"needlebook/server/internal/link"
	"needlebook/server/internal/media"
	"needlebook/server/internal/model"
)

const linkLifetime = 15 * time.Minute

// Service signs export links and writes archives.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
	Links link.Builder
	Media *media.Service
}

// CreateLink signs a short-lived link to the archive of an artist, for a browser to download.
func (s *Service) CreateLink(artistID uuid.UUID) link.Signed {
	return s.Links.SignPath("/exports/"+artistID.String(), s.Clock.Now().Add(linkLifetime))
}

// AuthorizeLink returns the artist whose ID is in the path of requestURL, a link from CreateLink.
func (s *Service) AuthorizeLink(ctx context.Context, requestURL *url.URL, artistID uuid.UUID) (model.Artist, error) {
	if err := s.Links.VerifySignature(requestURL); err != nil {
		return model.Artist{}, err
	}
	owner, err := artist.Load(s.DB.WithContext(ctx), artistID)
	if owner.DeletionRequestedAt != nil {
		return model.Artist{}, apperror.ErrNotFound
	}
	return owner, err
}
