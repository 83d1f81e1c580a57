package api

import (
	"context"

	"needlebook/server/internal/client"
	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
)

// ListClients implements GET /clients.
func (s *Server) ListClients(ctx context.Context, request contract.ListClientsRequestObject) (contract.ListClientsResponseObject, error) {
	params := request.Params
	page, err := s.Clients.List(ctx, getArtistID(ctx), getOrDefault(params.Search, ""), decodePageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListClients200JSONResponse{
		Items:      mapSlice(page.Items, encodeClientSummary),
		NextCursor: encodeCursor(page.NextCursor),
	}, nil
}

// CreateClient implements POST /clients.
func (s *Server) CreateClient(ctx context.Context, request contract.CreateClientRequestObject) (contract.CreateClientResponseObject, error) {
	detail, err := s.Clients.Create(ctx, getArtistID(ctx), decodeClientInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return contract.CreateClient201JSONResponse(encodeClient(detail)), nil
}

// GetClient implements GET /clients/{id}.
func (s *Server) GetClient(ctx context.Context, request contract.GetClientRequestObject) (contract.GetClientResponseObject, error) {
	detail, err := s.Clients.Get(ctx, getArtistID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.GetClient200JSONResponse(encodeClient(detail)), nil
}

// UpdateClient implements PATCH /clients/{id}.
func (s *Server) UpdateClient(ctx context.Context, request contract.UpdateClientRequestObject) (contract.UpdateClientResponseObject, error) {
	detail, err := s.Clients.Update(ctx, getArtistID(ctx), request.ID, decodeClientPatch(*request.Body))
	if err != nil {
		return nil, err
	}
	return contract.UpdateClient200JSONResponse(encodeClient(detail)), nil
}

func decodeClientInput(input contract.ClientInput) client.Input {
	return client.Input{
		ID:                 input.ID,
		Name:               input.Name,
		Email:              getOrDefault(input.Email, ""),
		WhatsappNumber:     getOrDefault(input.WhatsappNumber, ""),
		PreferredChannel:   (*model.Channel)(input.PreferredChannel),
		HasWhatsappConsent: getOrDefault(input.HasWhatsappConsent, false),
		Notes:              getOrDefault(input.Notes, ""),
		Allergies:          getOrDefault(input.Allergies, ""),
	}
}

func decodeClientPatch(patch contract.ClientPatch) client.Patch {
	return client.Patch{
		Name:               patch.Name,
		Email:              patch.Email,
		WhatsappNumber:     patch.WhatsappNumber,
		PreferredChannel:   (*model.Channel)(patch.PreferredChannel),
		HasWhatsappConsent: patch.HasWhatsappConsent,
		Notes:              patch.Notes,
		Allergies:          patch.Allergies,
		IsSubmissionDenied: patch.IsSubmissionDenied,
	}
}

func encodeClientSummary(summary client.Summary) contract.ClientSummary {
	return contract.ClientSummary{
		ID:                 summary.ID,
		Name:               summary.Name,
		Email:              summary.Email,
		WhatsappNumber:     summary.WhatsappNumber,
		PreferredChannel:   (*contract.Channel)(summary.PreferredChannel),
		IsSubmissionDenied: summary.IsSubmissionDenied,
		RequestCount:       summary.RequestCount,
		NoShowCount:        summary.NoShowCount,
		HasAllergies:       len(summary.ListAllergyWarnings()) > 0,
	}
}

func encodeClient(detail client.Detail) contract.Client {
	return contract.Client{
		ID:                 detail.ID,
		Name:               detail.Name,
		Email:              detail.Email,
		WhatsappNumber:     detail.WhatsappNumber,
		PreferredChannel:   (*contract.Channel)(detail.PreferredChannel),
		IsSubmissionDenied: detail.IsSubmissionDenied,
		RequestCount:       detail.RequestCount,
		NoShowCount:        detail.NoShowCount,
		OptedOut:           detail.IsOptedOut,
		HasWhatsappConsent: detail.WhatsappConsentAt != nil,
		Notes:              detail.Notes,
		Allergies:          detail.Allergies,
		AllergyWarnings:    detail.ListAllergyWarnings(),
		CreatedAt:          detail.CreatedAt,
	}
}
