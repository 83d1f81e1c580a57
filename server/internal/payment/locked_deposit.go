package payment

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/client"
	"needlebook/server/internal/database"
	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
)

// lockedDeposit is a request with its client and billing, read under the lock on the request.
type lockedDeposit struct {
	request model.BookingRequest
	client  model.Client
	billing Billing
}

func (d lockedDeposit) formatOutstanding() string {
	return display.FormatMoney(d.billing.DepositOutstandingMinor, d.billing.Currency)
}

// runWithLockedDeposit runs action in a transaction that holds the lock on the request.
func (s *Service) runWithLockedDeposit(ctx context.Context, artistID, requestID uuid.UUID, action func(*gorm.DB, lockedDeposit) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		var deposit lockedDeposit
		if deposit.request, err = database.LockOwned[model.BookingRequest](tx, artistID, requestID); err != nil {
			return err
		}
		if deposit.client, err = client.Load(tx, artistID, deposit.request.ClientID); err != nil {
			return err
		}
		if deposit.billing, err = s.LoadBilling(tx, deposit.request); err != nil {
			return err
		}
		return action(tx, deposit)
	})
}
