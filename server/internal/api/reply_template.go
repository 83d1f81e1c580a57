package api

import (
	"context"

	"needlebook/server/internal/chat"
	"needlebook/server/internal/contract"
	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
)

// ListReplyTemplates implements GET /reply-templates.
func (s *Server) ListReplyTemplates(ctx context.Context, request contract.ListReplyTemplatesRequestObject) (contract.ListReplyTemplatesResponseObject, error) {
	templates, err := s.Chats.ListReplyTemplates(ctx, getArtistID(ctx), request.Params.RequestID)
	if err != nil {
		return nil, err
	}
	return contract.ListReplyTemplates200JSONResponse{Items: mapSlice(templates, encodeReplyTemplate)}, nil
}

// CreateReplyTemplate implements POST /reply-templates.
func (s *Server) CreateReplyTemplate(ctx context.Context, request contract.CreateReplyTemplateRequestObject) (contract.CreateReplyTemplateResponseObject, error) {
	template, err := s.Chats.CreateReplyTemplate(ctx, model.ReplyTemplate{
		ID: database.ResolveID(request.Body.ID), ArtistID: getArtistID(ctx), Title: request.Body.Title, Template: request.Body.Template,
	})
	if err != nil {
		return nil, err
	}
	return contract.CreateReplyTemplate201JSONResponse(encodeReplyTemplate(template)), nil
}

// UpdateReplyTemplate implements PUT /reply-templates/{id}.
func (s *Server) UpdateReplyTemplate(ctx context.Context, request contract.UpdateReplyTemplateRequestObject) (contract.UpdateReplyTemplateResponseObject, error) {
	template, err := s.Chats.UpdateReplyTemplate(ctx, model.ReplyTemplate{
		ID: request.ID, ArtistID: getArtistID(ctx), Title: request.Body.Title, Template: request.Body.Template,
	})
	if err != nil {
		return nil, err
	}
	return contract.UpdateReplyTemplate200JSONResponse(encodeReplyTemplate(template)), nil
}

// DeleteReplyTemplate implements DELETE /reply-templates/{id}.
func (s *Server) DeleteReplyTemplate(ctx context.Context, request contract.DeleteReplyTemplateRequestObject) (contract.DeleteReplyTemplateResponseObject, error) {
	if err := s.Chats.DeleteReplyTemplate(ctx, getArtistID(ctx), request.ID); err != nil {
		return nil, err
	}
	return contract.DeleteReplyTemplate204Response{}, nil
}

func encodeReplyTemplate(template chat.RenderedTemplate) contract.ReplyTemplate {
	return contract.ReplyTemplate{ID: template.ID, Title: template.Title, Template: template.Template, Text: template.Text}
}
