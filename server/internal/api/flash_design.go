package api

import (
	"context"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
	"needlebook/server/internal/portfolio"
)

// ListFlashDesigns implements GET /flash-designs.
func (s *Server) ListFlashDesigns(ctx context.Context, _ contract.ListFlashDesignsRequestObject) (contract.ListFlashDesignsResponseObject, error) {
	designs, err := s.Portfolio.ListFlashDesigns(ctx, getArtistID(ctx))
	if err != nil {
		return nil, err
	}
	return contract.ListFlashDesigns200JSONResponse{Items: mapSlice(designs, s.encodeFlashDesign)}, nil
}

// CreateFlashDesign implements POST /flash-designs.
func (s *Server) CreateFlashDesign(ctx context.Context, request contract.CreateFlashDesignRequestObject) (contract.CreateFlashDesignResponseObject, error) {
	design, err := s.Portfolio.CreateFlashDesign(ctx, getArtistID(ctx), decodeFlashInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return contract.CreateFlashDesign201JSONResponse(s.encodeFlashDesign(design)), nil
}

// UpdateFlashDesign implements PUT /flash-designs/{id}.
func (s *Server) UpdateFlashDesign(ctx context.Context, request contract.UpdateFlashDesignRequestObject) (contract.UpdateFlashDesignResponseObject, error) {
	design, err := s.Portfolio.UpdateFlashDesign(ctx, getArtistID(ctx), request.ID, decodeFlashInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return contract.UpdateFlashDesign200JSONResponse(s.encodeFlashDesign(design)), nil
}

// DeleteFlashDesign implements DELETE /flash-designs/{id}.
func (s *Server) DeleteFlashDesign(ctx context.Context, request contract.DeleteFlashDesignRequestObject) (contract.DeleteFlashDesignResponseObject, error) {
	if err := s.Portfolio.ArchiveFlashDesign(ctx, getArtistID(ctx), request.ID); err != nil {
		return nil, err
	}
	return contract.DeleteFlashDesign204Response{}, nil
}

func decodeFlashInput(input contract.FlashDesignInput) portfolio.FlashInput {
	return portfolio.FlashInput{
		ID:           input.ID,
		ImageID:      input.ImageID,
		Title:        input.Title,
		SizeCm:       input.SizeCm,
		PriceMinor:   input.PriceMinor,
		DurationMin:  input.DurationMin,
		IsRepeatable: input.IsRepeatable,
	}
}

func (s *Server) encodeFlashDesign(design model.FlashDesign) contract.FlashDesign {
	urls := s.Media.SignURLs(design.ImageID)
	return contract.FlashDesign{
		ID:           design.ID,
		Title:        design.Title,
		ImageURL:     urls.Image,
		ThumbnailURL: urls.Thumbnail,
		SizeCm:       design.SizeCm,
		PriceMinor:   design.PriceMinor,
		Currency:     design.Currency,
		DurationMin:  design.DurationMin,
		IsRepeatable: design.IsRepeatable,
		IsTaken:      design.IsTaken,
	}
}
