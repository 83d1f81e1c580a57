package api

import (
	"context"

	"needlebook/server/internal/automation"
	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
	"needlebook/server/internal/placeholder"
)

// ListAutomations implements GET /automations.
func (s *Server) ListAutomations(ctx context.Context, _ contract.ListAutomationsRequestObject) (contract.ListAutomationsResponseObject, error) {
	settings, err := s.Automations.ListSettings(ctx, getArtistID(ctx))
	if err != nil {
		return nil, err
	}
	return contract.ListAutomations200JSONResponse{Items: mapSlice(settings, encodeAutomation)}, nil
}

// UpdateAutomation implements PUT /automations/{kind}.
func (s *Server) UpdateAutomation(ctx context.Context, request contract.UpdateAutomationRequestObject) (contract.UpdateAutomationResponseObject, error) {
	setting, err := s.Automations.UpdateSetting(ctx, model.Automation{
		ArtistID: getArtistID(ctx), Kind: model.AutomationKind(request.Kind), Enabled: request.Body.Enabled, Template: request.Body.Template,
	})
	if err != nil {
		return nil, err
	}
	return contract.UpdateAutomation200JSONResponse(encodeAutomation(setting)), nil
}

// PreviewTemplate implements POST /template-previews.
func (s *Server) PreviewTemplate(ctx context.Context, request contract.PreviewTemplateRequestObject) (contract.PreviewTemplateResponseObject, error) {
	preview, err := s.Automations.PreviewTemplate(ctx, getArtistID(ctx), request.Body.Template)
	if err != nil {
		return nil, err
	}
	return contract.PreviewTemplate200JSONResponse{
		Segments: mapSlice(preview.Segments, encodeTemplateSegment), UnknownPlaceholders: preview.UnknownPlaceholders,
	}, nil
}

// ListScheduledSends implements GET /appointments/{id}/scheduled-sends.
func (s *Server) ListScheduledSends(ctx context.Context, request contract.ListScheduledSendsRequestObject) (contract.ListScheduledSendsResponseObject, error) {
	sends, err := s.Automations.ListSends(ctx, getArtistID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.ListScheduledSends200JSONResponse{Items: mapSlice(sends, encodeScheduledSend)}, nil
}

func encodeAutomation(setting automation.Setting) contract.Automation {
	return contract.Automation{
		Kind:            contract.AutomationKind(setting.Kind),
		Enabled:         setting.Enabled,
		Template:        setting.Template,
		DefaultTemplate: setting.DefaultTemplate,
		Preview:         mapSlice(setting.Preview, encodeTemplateSegment),
	}
}

func encodeTemplateSegment(segment placeholder.Segment) contract.TemplateSegment {
	return contract.TemplateSegment{Text: segment.Text, IsPlaceholder: segment.IsPlaceholder}
}

func encodeScheduledSend(send model.ScheduledSend) contract.ScheduledSend {
	return contract.ScheduledSend{
		ID:            send.ID,
		AppointmentID: send.AppointmentID,
		Kind:          contract.AutomationKind(send.Kind),
		DueAt:         send.DueAt,
		State:         contract.ScheduledSendState(send.State),
		Attempts:      send.Attempts,
		SkipReason:    (*contract.SkipReason)(send.SkipReason),
	}
}
