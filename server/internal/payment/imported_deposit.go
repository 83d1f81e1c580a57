package payment

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
)

// RecordImportedDeposits records the deposit of each of requests as paid. The requests were
// inserted in tx, so their ledgers are empty.
func (s *Service) RecordImportedDeposits(tx *gorm.DB, owner model.Artist, requests []model.BookingRequest) error {
	var payments []model.Payment
	var requestIDs []uuid.UUID
	for _, request := range requests {
		if request.DepositMinor == nil {
			continue
		}
		requestIDs = append(requestIDs, request.ID)
		payments = append(payments, model.Payment{
			ID:          database.NewID(),
			ArtistID:    request.ArtistID,
			RequestID:   &request.ID,
			Kind:        model.PaymentReceived,
			AmountMinor: *request.DepositMinor,
			Currency:    request.Currency,
			Note:        "Imported deposit",
			RecordedAt:  s.Clock.Now(),
			IsImported:  true,
		})
	}
	if len(payments) == 0 {
		return nil
	}
	if err := tx.Create(&payments).Error; err != nil {
		return fmt.Errorf("insert %d imported deposits: %w", len(payments), err)
	}
	// The due date applies if the artist removes the payment again.
	err := tx.Exec("UPDATE booking_requests SET paid_minor = deposit_minor, last_payment_kind = ?, deposit_due_at = ? WHERE id IN ?",
		model.PaymentReceived, s.computeDefaultDueDate(owner), requestIDs).Error
	if err != nil {
		return fmt.Errorf("update ledger summary of %d imported requests: %w", len(requestIDs), err)
	}
	return nil
}
