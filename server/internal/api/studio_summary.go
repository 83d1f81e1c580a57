package api

import (
	"context"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
)

// GetStudioSummary implements GET /studio-summary.
func (s *Server) GetStudioSummary(ctx context.Context, _ contract.GetStudioSummaryRequestObject) (contract.GetStudioSummaryResponseObject, error) {
	summary, err := s.Accounts.GetStudioSummary(ctx, getArtistID(ctx))
	if err != nil {
		return nil, err
	}
	return contract.GetStudioSummary200JSONResponse{
		QuestionCount:          summary.QuestionCount,
		PortfolioItemCount:     summary.PortfolioItemCount,
		FlashDesignCount:       summary.FlashDesignCount,
		EnabledAutomationCount: summary.EnabledAutomationCount,
		ReplyTemplateCount:     summary.ReplyTemplateCount,
		IsConsentEnabled:       summary.IsConsentEnabled,
		DepositDueMinor:        summary.DepositDueMinor,
		HasSavedAvailability:   summary.Availability.SavedAt != nil,
		OpenWeekdays:           mapSlice(summary.Availability.Rules, func(rule model.AvailabilityRule) int { return int(rule.Weekday) }),
	}, nil
}
