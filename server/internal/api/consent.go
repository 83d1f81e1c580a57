package api

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"needlebook/server/internal/consent"
	"needlebook/server/internal/contract"
	"needlebook/server/internal/form"
	"needlebook/server/internal/model"
)

// GetConsentForm implements GET /consent-form.
func (s *Server) GetConsentForm(ctx context.Context, _ contract.GetConsentFormRequestObject) (contract.GetConsentFormResponseObject, error) {
	consentForm, err := s.Consents.GetForm(ctx, getArtistID(ctx))
	if err != nil {
		return nil, err
	}
	return contract.GetConsentForm200JSONResponse(encodeConsentForm(consentForm)), nil
}

// UpdateConsentForm implements PUT /consent-form.
func (s *Server) UpdateConsentForm(ctx context.Context, request contract.UpdateConsentFormRequestObject) (contract.UpdateConsentFormResponseObject, error) {
	consentForm, err := s.Consents.UpdateForm(ctx, getArtistID(ctx), consent.FormInput{
		IsEnabled: request.Body.IsEnabled,
		Text:      request.Body.Text,
		Questions: mapSlice(request.Body.Questions, decodeQuestion),
	})
	if err != nil {
		return nil, err
	}
	return contract.UpdateConsentForm200JSONResponse(encodeConsentForm(consentForm)), nil
}

// ListConsentRecords implements GET /consent-records.
func (s *Server) ListConsentRecords(ctx context.Context, request contract.ListConsentRecordsRequestObject) (contract.ListConsentRecordsResponseObject, error) {
	page, err := s.Consents.ListRecords(ctx, getArtistID(ctx), decodePageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListConsentRecords200JSONResponse{
		Items:      mapSlice(page.Items, encodeConsentRecordSummary),
		NextCursor: encodeCursor(page.NextCursor),
	}, nil
}

// GetConsentRecord implements GET /consent-records/{id}.
func (s *Server) GetConsentRecord(ctx context.Context, request contract.GetConsentRecordRequestObject) (contract.GetConsentRecordResponseObject, error) {
	record, err := s.Consents.GetRecord(ctx, getArtistID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.GetConsentRecord200JSONResponse(s.encodeConsentRecord(record)), nil
}

// UpdateConsentRecord implements PATCH /consent-records/{id}.
func (s *Server) UpdateConsentRecord(ctx context.Context, request contract.UpdateConsentRecordRequestObject) (contract.UpdateConsentRecordResponseObject, error) {
	record, err := s.Consents.SetIDChecked(ctx, getArtistID(ctx), request.ID, request.Body.IsIDChecked)
	if err != nil {
		return nil, err
	}
	return contract.UpdateConsentRecord200JSONResponse(s.encodeConsentRecord(record)), nil
}

// CreateConsentPrintLink implements POST /consent-records/{id}/print-links.
func (s *Server) CreateConsentPrintLink(ctx context.Context, request contract.CreateConsentPrintLinkRequestObject) (contract.CreateConsentPrintLinkResponseObject, error) {
	signed, err := s.Consents.CreatePrintLink(ctx, getArtistID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.CreateConsentPrintLink201JSONResponse{URL: signed.URL, ExpiresAt: signed.ExpiresAt}, nil
}

func encodeConsentForm(consentForm consent.Form) contract.ConsentForm {
	return contract.ConsentForm{
		IsEnabled: consentForm.IsEnabled,
		Version:   consentForm.Version,
		Text:      consentForm.Text,
		Questions: mapSlice(consentForm.Questions, encodeQuestionInput),
	}
}

func encodeConsentRecordSummary(record model.ConsentRecord) contract.ConsentRecordSummary {
	return contract.ConsentRecordSummary{
		ID:          record.ID,
		RequestID:   record.RequestID,
		SignerName:  record.SignerName,
		SignedAt:    record.SignedAt,
		IsUnderage:  record.IsUnderage,
		IsIDChecked: record.IDCheckedAt != nil,
		EraseAt:     record.EraseAt,
	}
}

func (s *Server) encodeConsentRecord(record consent.Record) contract.ConsentRecord {
	return contract.ConsentRecord{
		ID:            record.ID,
		RequestID:     record.RequestID,
		Version:       record.FormVersion.Version,
		Text:          record.FormVersion.Text,
		SignerName:    record.SignerName,
		DateOfBirth:   types.Date{Time: record.DateOfBirth},
		SignaturePath: record.SignaturePath,
		SignedAt:      record.SignedAt,
		IsUnderage:    record.IsUnderage,
		IsIDChecked:   record.IDCheckedAt != nil,
		EraseAt:       record.EraseAt,
		Answers: mapSlice(record.ListAnswers(), func(answer form.Answer) contract.Answer {
			return s.encodeAnswer(answer, record.Artist.Currency)
		}),
	}
}
