package api

import (
	"context"

	"needlebook/server/internal/booking"
	"needlebook/server/internal/contract"
)

// ApplyTriageDecisions implements POST /triage-decisions.
func (s *Server) ApplyTriageDecisions(ctx context.Context, request contract.ApplyTriageDecisionsRequestObject) (contract.ApplyTriageDecisionsResponseObject, error) {
	body := request.Body
	results, err := s.Bookings.ApplyDecisions(ctx, getArtistID(ctx),
		mapSlice(body.Decisions, decodeTriageDecision), decodeMessageOptions(body.NotifyClient, body.DeclineMessage))
	if err != nil {
		return nil, err
	}
	return contract.ApplyTriageDecisions200JSONResponse{Items: mapSlice(results, encodeTriageResult)}, nil
}

func decodeTriageDecision(decision contract.TriageDecision) booking.Decision {
	return booking.Decision{RequestID: decision.RequestID, Kind: booking.DecisionKind(decision.Decision)}
}

func encodeTriageResult(result booking.DecisionResult) contract.TriageResult {
	return contract.TriageResult{
		RequestID:        result.RequestID,
		Decision:         contract.TriageDecisionKind(result.Kind),
		ClientName:       result.ClientName,
		IsApplied:        result.IsApplied,
		IsClientNotified: result.IsClientNotified,
		Detail:           result.Detail,
	}
}
