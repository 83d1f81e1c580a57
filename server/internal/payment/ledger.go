package payment

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/database"
	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
)

var errPaymentHasDeduction = apperror.New(apperror.CodeConflict,
	"Some of this payment has been refunded or forfeited. Remove that entry first.")

// EntryInput is a new ledger entry in the currency of its request.
type EntryInput struct {
	ID          *uuid.UUID
	Kind        model.PaymentKind
	AmountMinor int64
	Note        string
}

// ledger holds the entries of one request, oldest first.
type ledger []model.Payment

// sumPaidMinor returns the amount that the artist holds towards the price.
func (l ledger) sumPaidMinor() int64 {
	var paidMinor int64
	for _, entry := range l {
		if entry.Kind == model.PaymentReceived {
			paidMinor += entry.AmountMinor
		} else {
			paidMinor -= entry.AmountMinor
		}
	}
	return paidMinor
}

// getLastKind returns the kind of the newest entry, or "" for an empty ledger.
func (l ledger) getLastKind() model.PaymentKind {
	if len(l) == 0 {
		return ""
	}
	return l[len(l)-1].Kind
}

// RecordPayment adds an entry to the ledger of a request. It refuses a refund or forfeit of more
// than is held. Repeating input.ID adds nothing.
func (s *Service) RecordPayment(ctx context.Context, artistID, requestID uuid.UUID, input EntryInput) (Billing, error) {
	var billing Billing
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		request, err := database.LockOwned[model.BookingRequest](tx, artistID, requestID)
		if err != nil {
			return err
		}
		if err := s.appendEntry(tx, &request, input); err != nil {
			return err
		}
		billing, err = s.LoadBilling(tx, request)
		return err
	})
	return billing, err
}

func (s *Service) appendEntry(tx *gorm.DB, request *model.BookingRequest, input EntryInput) error {
	entries, err := loadLedger(tx, request.ID)
	if err != nil {
		return err
	}
	entry := model.Payment{
		ID:          database.ResolveID(input.ID),
		ArtistID:    request.ArtistID,
		RequestID:   &request.ID,
		Kind:        input.Kind,
		AmountMinor: input.AmountMinor,
		Currency:    request.Currency,
		Note:        strings.TrimSpace(input.Note),
		RecordedAt:  s.Clock.Now(),
	}
	if slices.ContainsFunc(entries, func(stored model.Payment) bool { return stored.ID == entry.ID }) {
		return nil
	}
	if entry.Kind == model.PaymentReceived {
		// The payment answers the report of the client, who can then report a remainder.
		request.DepositReportedAt = nil
	} else if paidMinor := entries.sumPaidMinor(); entry.AmountMinor > paidMinor {
		return apperror.NewFieldError("amountMinor",
			fmt.Sprintf("That's more than the %s you hold for this booking.", display.FormatMoney(paidMinor, request.Currency)))
	}
	if err := database.InsertUnique(tx, &entry); err != nil {
		return err
	}
	return storeLedgerSummary(tx, *request, append(entries, entry))
}

// DeletePayment removes a mistaken entry, unless a refund or forfeit would then exceed the payments.
func (s *Service) DeletePayment(ctx context.Context, artistID, paymentID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		entry, err := database.LoadOwned[model.Payment](tx, artistID, paymentID)
		if err != nil {
			return err
		}
		if entry.RequestID != nil {
			if err := excludeFromLedgerSummary(tx, entry); err != nil {
				return err
			}
		}
		if err := tx.Delete(&entry).Error; err != nil {
			return fmt.Errorf("delete payment %s: %w", paymentID, err)
		}
		return nil
	})
}

func excludeFromLedgerSummary(tx *gorm.DB, entry model.Payment) error {
	request, err := database.LockOwned[model.BookingRequest](tx, entry.ArtistID, *entry.RequestID)
	if err != nil {
		return err
	}
	entries, err := loadLedger(tx, request.ID)
	if err != nil {
		return err
	}
	entries = slices.DeleteFunc(entries, func(stored model.Payment) bool { return stored.ID == entry.ID })
	if entries.sumPaidMinor() < 0 {
		return errPaymentHasDeduction
	}
	return storeLedgerSummary(tx, request, entries)
}

func loadLedger(db *gorm.DB, requestID uuid.UUID) (ledger, error) {
	var entries []model.Payment
	if err := db.Order("sequence").Find(&entries, "request_id = ?", requestID).Error; err != nil {
		return nil, fmt.Errorf("load ledger of request %s: %w", requestID, err)
	}
	return entries, nil
}

// storeLedgerSummary writes the columns that payableDepositSQL reads. It follows every change to a ledger.
func storeLedgerSummary(tx *gorm.DB, request model.BookingRequest, entries ledger) error {
	if err := SupersedeReminders(tx, request.ID); err != nil {
		return err
	}
	return updateRequest(tx, request, map[string]any{
		"paid_minor":          entries.sumPaidMinor(),
		"last_payment_kind":   entries.getLastKind(),
		"deposit_reported_at": request.DepositReportedAt,
	})
}
