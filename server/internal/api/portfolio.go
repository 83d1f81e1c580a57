package api

import (
	"context"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
	"needlebook/server/internal/portfolio"
)

// ListPortfolioItems implements GET /portfolio-items.
func (s *Server) ListPortfolioItems(ctx context.Context, _ contract.ListPortfolioItemsRequestObject) (contract.ListPortfolioItemsResponseObject, error) {
	items, err := s.Portfolio.ListItems(ctx, getArtistID(ctx))
	if err != nil {
		return nil, err
	}
	return contract.ListPortfolioItems200JSONResponse{Items: mapSlice(items, s.encodePortfolioItem)}, nil
}

// CreatePortfolioItem implements POST /portfolio-items.
func (s *Server) CreatePortfolioItem(ctx context.Context, request contract.CreatePortfolioItemRequestObject) (contract.CreatePortfolioItemResponseObject, error) {
	body := request.Body
	item, err := s.Portfolio.CreateItem(ctx, getArtistID(ctx), portfolio.ItemInput{
		ID:        body.ID,
		ImageID:   body.ImageID,
		ItemPatch: portfolio.ItemPatch{Caption: body.Caption, Placement: body.Placement, StyleTag: body.StyleTag},
	})
	if err != nil {
		return nil, err
	}
	return contract.CreatePortfolioItem201JSONResponse(s.encodePortfolioItem(item)), nil
}

// UpdatePortfolioItem implements PATCH /portfolio-items/{id}.
func (s *Server) UpdatePortfolioItem(ctx context.Context, request contract.UpdatePortfolioItemRequestObject) (contract.UpdatePortfolioItemResponseObject, error) {
	item, err := s.Portfolio.UpdateItem(ctx, getArtistID(ctx), request.ID, portfolio.ItemPatch(*request.Body))
	if err != nil {
		return nil, err
	}
	return contract.UpdatePortfolioItem200JSONResponse(s.encodePortfolioItem(item)), nil
}

// DeletePortfolioItem implements DELETE /portfolio-items/{id}.
func (s *Server) DeletePortfolioItem(ctx context.Context, request contract.DeletePortfolioItemRequestObject) (contract.DeletePortfolioItemResponseObject, error) {
	if err := s.Portfolio.DeleteItem(ctx, getArtistID(ctx), request.ID); err != nil {
		return nil, err
	}
	return contract.DeletePortfolioItem204Response{}, nil
}

// ReorderPortfolio implements PUT /portfolio-order.
func (s *Server) ReorderPortfolio(ctx context.Context, request contract.ReorderPortfolioRequestObject) (contract.ReorderPortfolioResponseObject, error) {
	items, err := s.Portfolio.ReorderItems(ctx, getArtistID(ctx), request.Body.Ids)
	if err != nil {
		return nil, err
	}
	return contract.ReorderPortfolio200JSONResponse{Items: mapSlice(items, s.encodePortfolioItem)}, nil
}

// encodePortfolioItem signs its URLs, so that they also work while the profile is unpublished.
func (s *Server) encodePortfolioItem(item model.PortfolioItem) contract.PortfolioItem {
	urls := s.Media.SignURLs(item.ImageID)
	return contract.PortfolioItem{
		ID:           item.ID,
		ImageURL:     urls.Image,
		ThumbnailURL: urls.Thumbnail,
		Caption:      item.Caption,
		StyleTag:     item.StyleTag,
		Placement:    item.Placement,
		IsHealed:     item.IsHealed,
	}
}
