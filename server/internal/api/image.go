package api

import (
	"context"

	"github.com/google/uuid"

	"needlebook/server/internal/contract"
)

// UploadImage implements POST /images.
func (s *Server) UploadImage(ctx context.Context, request contract.UploadImageRequestObject) (contract.UploadImageResponseObject, error) {
	file, err := openUploadedFile(request.Body)
	if err != nil {
		return nil, err
	}
	image, err := s.Media.Store(ctx, getArtistID(ctx), file)
	if err != nil {
		return nil, err
	}
	urls := s.Media.SignURLs(image.ID)
	return contract.UploadImage201JSONResponse{ID: image.ID, ImageURL: urls.Image, ThumbnailURL: urls.Thumbnail}, nil
}

func (s *Server) encodeThumbnailURL(imageID *uuid.UUID) *string {
	return mapOptional(imageID, s.Media.SignThumbnailURL)
}
