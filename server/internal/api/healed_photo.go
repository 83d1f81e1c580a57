package api

import (
	"context"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/healedphoto"
)

// ListHealedPhotos implements GET /requests/{id}/healed-photos.
func (s *Server) ListHealedPhotos(ctx context.Context, request contract.ListHealedPhotosRequestObject) (contract.ListHealedPhotosResponseObject, error) {
	photos, err := s.HealedPhotos.ListPhotos(ctx, getArtistID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.ListHealedPhotos200JSONResponse{Items: mapSlice(photos, s.encodeHealedPhoto)}, nil
}

// PublishHealedPhoto implements POST /healed-photos/{id}/portfolio-item.
func (s *Server) PublishHealedPhoto(ctx context.Context, request contract.PublishHealedPhotoRequestObject) (contract.PublishHealedPhotoResponseObject, error) {
	item, err := s.HealedPhotos.PublishPhoto(ctx, getArtistID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.PublishHealedPhoto201JSONResponse(s.encodePortfolioItem(item)), nil
}

func (s *Server) encodeHealedPhoto(photo healedphoto.Photo) contract.HealedPhoto {
	urls := s.Media.SignURLs(photo.ImageID)
	return contract.HealedPhoto{
		ID:                 photo.ID,
		ImageURL:           urls.Image,
		ThumbnailURL:       urls.Thumbnail,
		IsPostingPermitted: photo.IsPostingPermitted,
		IsTouchUpRequested: photo.IsTouchUpRequested,
		IsInPortfolio:      photo.IsInPortfolio,
		CreatedAt:          photo.CreatedAt,
	}
}
