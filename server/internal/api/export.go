package api

import (
	"context"

	"needlebook/server/internal/contract"
)

// CreateExportLink implements POST /account/export-links.
func (s *Server) CreateExportLink(ctx context.Context, _ contract.CreateExportLinkRequestObject) (contract.CreateExportLinkResponseObject, error) {
	signed := s.Exports.CreateLink(getArtistID(ctx))
	return contract.CreateExportLink201JSONResponse{URL: signed.URL, ExpiresAt: signed.ExpiresAt}, nil
}
