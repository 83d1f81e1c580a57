package payment

import (
	"time"

	"gorm.io/gorm"

	"needlebook/server/internal/model"
)

// Billing is the pricing of a request with its ledger and the figures derived from both.
type Billing struct {
	Pricing
	Currency     string
	DepositState DepositState
	// DepositOutstandingMinor is 0 unless the deposit is pending, due or overdue.
	DepositOutstandingMinor int64
	DepositReportedAt       *time.Time
	// PaidMinor is the payments less the refunds and forfeits.
	PaidMinor int64
	// BalanceMinor is the price less PaidMinor. It is nil without a price, and negative after an overpayment.
	BalanceMinor *int64
	// Payments is the ledger, oldest first.
	Payments []model.Payment
}

// LoadBilling reads the ledger of request and derives its figures.
func (s *Service) LoadBilling(db *gorm.DB, request model.BookingRequest) (Billing, error) {
	entries, err := loadLedger(db, request.ID)
	if err != nil {
		return Billing{}, err
	}
	return computeBilling(request, entries, s.Clock.Now()), nil
}

func computeBilling(request model.BookingRequest, entries ledger, now time.Time) Billing {
	billing := Billing{
		Pricing:           Pricing{PriceMinor: request.PriceMinor, DepositMinor: request.DepositMinor, DepositDueAt: request.DepositDueAt},
		Currency:          request.Currency,
		DepositState:      computeDepositState(request, entries, now),
		DepositReportedAt: request.DepositReportedAt,
		PaidMinor:         entries.sumPaidMinor(),
		Payments:          entries,
	}
	if billing.DepositState == DepositPending || billing.DepositState.IsPayable() {
		billing.DepositOutstandingMinor = *request.DepositMinor - billing.PaidMinor
	}
	if request.PriceMinor != nil {
		billing.BalanceMinor = new(*request.PriceMinor - billing.PaidMinor)
	}
	return billing
}
