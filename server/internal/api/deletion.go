package api

import (
	"context"

	"needlebook/server/internal/contract"
)

// GetDeletionPreview implements GET /account/deletion-preview.
func (s *Server) GetDeletionPreview(ctx context.Context, _ contract.GetDeletionPreviewRequestObject) (contract.GetDeletionPreviewResponseObject, error) {
	bookedClientCount, err := s.Accounts.CountBookedClients(ctx, getArtistID(ctx))
	if err != nil {
		return nil, err
	}
	return contract.GetDeletionPreview200JSONResponse{BookedClientCount: bookedClientCount}, nil
}

// RequestAccountDeletion implements POST /account/deletion.
func (s *Server) RequestAccountDeletion(ctx context.Context, _ contract.RequestAccountDeletionRequestObject) (contract.RequestAccountDeletionResponseObject, error) {
	if err := s.Accounts.RequestDeletion(ctx, getPrincipal(ctx).UserID); err != nil {
		return nil, err
	}
	return contract.RequestAccountDeletion202Response{}, nil
}

// DeleteClient implements DELETE /clients/{id}.
func (s *Server) DeleteClient(ctx context.Context, request contract.DeleteClientRequestObject) (contract.DeleteClientResponseObject, error) {
	if err := s.Accounts.DeleteClient(ctx, getArtistID(ctx), request.ID); err != nil {
		return nil, err
	}
	return contract.DeleteClient204Response{}, nil
}
