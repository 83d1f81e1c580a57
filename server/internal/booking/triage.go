package booking

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/artist"
	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
)

// triageBatchSize decisions share one commit, and hold the artist lock for a fraction of a second.
const triageBatchSize = 50

// DecisionKind is what the artist decided about a request during triage.
type DecisionKind string

// The values of DecisionKind.
const (
	DecisionShortlist    DecisionKind = "shortlist"
	DecisionConsultation DecisionKind = "consultation"
	DecisionDecline      DecisionKind = "decline"
)

// Decision is one triage decision.
type Decision struct {
	RequestID uuid.UUID
	Kind      DecisionKind
}

// DecisionResult is the outcome of one Decision.
type DecisionResult struct {
	Decision
	// ClientName is empty when the request was not found.
	ClientName string
	// IsApplied is also true when the request already was in the decided state, so that a call can be repeated.
	IsApplied        bool
	IsClientNotified bool
	// Detail tells the artist why the decision was refused or the client was not notified.
	Detail *string
}

// ApplyDecisions applies each decision on its own and returns the results in the same order.
func (s *Service) ApplyDecisions(ctx context.Context, artistID uuid.UUID, decisions []Decision, declineMessage MessageOptions) ([]DecisionResult, error) {
	if err := declineMessage.validateTemplate("declineMessage"); err != nil {
		return nil, err
	}
	results := make([]DecisionResult, 0, len(decisions))
	for batch := range slices.Chunk(decisions, triageBatchSize) {
		err := artist.RunLocked(s.DB.WithContext(ctx), artistID, func(tx *gorm.DB, owner model.Artist) error {
			if err := lockDecidedRequests(tx, artistID, batch); err != nil {
				return err
			}
			for _, decision := range batch {
				result, err := s.tryDecision(tx, owner, decision, declineMessage)
				if err != nil {
					return err
				}
				results = append(results, result)
			}
			return nil
		})
		if err != nil {
			return nil, err
		}
	}
	return results, nil
}

// lockDecidedRequests takes every request lock of a batch before its first message locks the
// daily quota. A concurrent chat send takes the two in that order, and would otherwise deadlock.
func lockDecidedRequests(tx *gorm.DB, artistID uuid.UUID, batch []Decision) error {
	requestIDs := make([]uuid.UUID, len(batch))
	for index, decision := range batch {
		requestIDs[index] = decision.RequestID
	}
	var lockedIDs []uuid.UUID
	err := database.MatchOwnedIDs(tx.Model(&model.BookingRequest{}), artistID, requestIDs).
		Clauses(database.ForNoKeyUpdate).Order("id").Pluck("id", &lockedIDs).Error
	if err != nil {
		return fmt.Errorf("lock %d requests: %w", len(requestIDs), err)
	}
	return nil
}

// tryDecision applies decision within a savepoint. A refusal is part of the result, not an error.
func (s *Service) tryDecision(tx *gorm.DB, owner model.Artist, decision Decision, declineMessage MessageOptions) (DecisionResult, error) {
	result := DecisionResult{Decision: decision}
	err := tx.Transaction(func(tx *gorm.DB) error {
		locked, err := lockRequest(tx, owner, decision.RequestID)
		if err != nil {
			return err
		}
		result.ClientName = locked.client.Name
		switch decision.Kind {
		case DecisionShortlist:
			locked.request.IsShortlisted = true
		case DecisionConsultation:
			err = s.applyConsultationDecision(tx, locked)
		case DecisionDecline:
			err = s.applyDeclineDecision(tx, locked, declineMessage, &result)
		}
		if err != nil {
			return err
		}
		return s.saveRequest(tx, locked.request)
	})
	if err == nil {
		result.IsApplied = true
		return result, nil
	}
	if apperror.IsServerFault(err) {
		return result, err
	}
	result.Detail = &apperror.Classify(err).Detail
	return result, nil
}

// applyConsultationDecision never withdraws an offer, which may have been sent after the decision was made.
func (s *Service) applyConsultationDecision(tx *gorm.DB, locked *lockedRequest) error {
	switch locked.request.Status {
	case model.RequestConsultation:
		return nil
	case model.RequestNew:
		return s.transitionRequest(tx, &locked.request, model.RequestConsultation, nil)
	default:
		return newTransitionError(locked.request.Status)
	}
}

func (s *Service) applyDeclineDecision(tx *gorm.DB, locked *lockedRequest, message MessageOptions, result *DecisionResult) error {
	if locked.request.Status == model.RequestDeclined {
		result.Detail = new("Already declined, so no further message was sent.")
		return nil
	}
	err := s.enterStatus(tx, locked, model.RequestDeclined, nil)
	if err != nil || message.isOmitted() {
		return err
	}
	if result.IsClientNotified, err = s.postDecline(tx, locked, message); err != nil || result.IsClientNotified {
		return err
	}
	_, err = s.Clients.ResolveContact(tx, locked.client)
	if apperror.HasCode(err, apperror.CodeClientUnreachable) {
		result.Detail = &apperror.Classify(err).Detail
		return nil
	}
	result.Detail = new("You've reached today's message limit. You can retry this message from the chat.")
	return err
}
