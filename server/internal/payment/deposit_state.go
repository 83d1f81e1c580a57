package payment

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/model"
)

// DepositState is derived from the pricing, status and ledger of a request.
type DepositState string

// The values of DepositState.
const (
	// DepositNone also covers an unpaid deposit of a request in a final status.
	DepositNone DepositState = "none"
	// DepositPending is an unpaid deposit of a request that is not yet confirmed.
	DepositPending   DepositState = "pending"
	DepositDue       DepositState = "due"
	DepositOverdue   DepositState = "overdue"
	DepositPaid      DepositState = "paid"
	DepositRefunded  DepositState = "refunded"
	DepositForfeited DepositState = "forfeited"
)

// payableDepositSQL selects the requests whose DepositState is payable. It repeats the predicate
// of the partial indexes on booking_requests with literals, so that prepared statements use them.
const payableDepositSQL = `booking_requests.status = 'confirmed' AND deposit_minor > paid_minor
	AND last_payment_kind NOT IN ('refund', 'forfeit')`

// IsPayable reports whether the client is asked to pay the deposit now.
func (s DepositState) IsPayable() bool { return s == DepositDue || s == DepositOverdue }

// LoadDepositStates returns the state of each of requests by request ID, in at most one statement.
func (s *Service) LoadDepositStates(db *gorm.DB, requests []model.BookingRequest) (map[uuid.UUID]DepositState, error) {
	var idsWithDeposit []uuid.UUID
	for _, request := range requests {
		if request.DepositMinor != nil {
			idsWithDeposit = append(idsWithDeposit, request.ID)
		}
	}
	ledgersByRequestID := map[uuid.UUID]ledger{}
	if len(idsWithDeposit) > 0 {
		var entries []model.Payment
		if err := db.Order("sequence").Find(&entries, "request_id IN ?", idsWithDeposit).Error; err != nil {
			return nil, fmt.Errorf("load ledgers of %d requests: %w", len(idsWithDeposit), err)
		}
		for _, entry := range entries {
			ledgersByRequestID[*entry.RequestID] = append(ledgersByRequestID[*entry.RequestID], entry)
		}
	}
	now := s.Clock.Now()
	statesByRequestID := make(map[uuid.UUID]DepositState, len(requests))
	for _, request := range requests {
		statesByRequestID[request.ID] = computeDepositState(request, ledgersByRequestID[request.ID], now)
	}
	return statesByRequestID, nil
}

func computeDepositState(request model.BookingRequest, entries ledger, now time.Time) DepositState {
	switch {
	case request.DepositMinor == nil:
		return DepositNone
	case entries.sumPaidMinor() >= *request.DepositMinor:
		return DepositPaid
	case entries.getLastKind() == model.PaymentRefund:
		return DepositRefunded
	case entries.getLastKind() == model.PaymentForfeit:
		return DepositForfeited
	}
	switch request.Status {
	case model.RequestNew, model.RequestConsultation, model.RequestSlotOffered:
		return DepositPending
	case model.RequestConfirmed:
		return classifyDueDate(request.DepositDueAt, now)
	default:
		return DepositNone
	}
}

// classifyDueDate returns the state of a payable deposit. It is overdue from dueAt onwards.
func classifyDueDate(dueAt *time.Time, now time.Time) DepositState {
	if dueAt != nil && !now.Before(*dueAt) {
		return DepositOverdue
	}
	return DepositDue
}
