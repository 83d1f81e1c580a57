package payment

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
	"needlebook/server/internal/notification"
)

// ReportDepositPaid records that the client claims to have paid, and notifies the artist. It adds
// no ledger entry, and does nothing when the deposit is not payable or is already reported.
func (s *Service) ReportDepositPaid(ctx context.Context, request model.BookingRequest) error {
	return s.runWithLockedDeposit(ctx, request.ArtistID, request.ID, func(tx *gorm.DB, deposit lockedDeposit) error {
		if !deposit.billing.DepositState.IsPayable() || deposit.request.DepositReportedAt != nil {
			return nil
		}
		if err := updateRequest(tx, request, map[string]any{"deposit_reported_at": s.Clock.Now()}); err != nil {
			return err
		}
		return s.Notifications.Notify(tx, notification.Input{
			ArtistID:  request.ArtistID,
			RequestID: &request.ID,
			Kind:      model.NotificationDepositReported,
			Title:     deposit.client.Name + " says the deposit is paid",
			Body:      "Check that " + deposit.formatOutstanding() + " has arrived, then record the payment.",
		})
	})
}

// NotifyOverdueDeposits notifies artists once of each overdue deposit. It cancels nothing.
func (s *Service) NotifyOverdueDeposits(ctx context.Context) error {
	var requests []model.BookingRequest
	err := s.DB.WithContext(ctx).Select("booking_requests.id", "artist_id").
		Joins("JOIN artists ON artists.id = artist_id AND artists.deletion_requested_at IS NULL").
		Where(payableDepositSQL).
		Where("overdue_notified_at IS NULL AND deposit_due_at <= ?", s.Clock.Now()).
		Find(&requests).Error
	if err != nil {
		return fmt.Errorf("list overdue deposits: %w", err)
	}
	var errs []error
	for _, request := range requests {
		errs = append(errs, s.runWithLockedDeposit(ctx, request.ArtistID, request.ID, s.notifyOverdueDeposit))
	}
	return errors.Join(errs...)
}

// notifyOverdueDeposit checks again under the lock, because another replica may have listed the same request.
func (s *Service) notifyOverdueDeposit(tx *gorm.DB, deposit lockedDeposit) error {
	if deposit.billing.DepositState != DepositOverdue || deposit.request.OverdueNotifiedAt != nil {
		return nil
	}
	if err := updateRequest(tx, deposit.request, map[string]any{"overdue_notified_at": s.Clock.Now()}); err != nil {
		return err
	}
	advice := "You can send a reminder or cancel the booking."
	if deposit.request.DepositReportedAt != nil {
		advice = display.FormatFirstName(deposit.client.Name) + " says it's paid, so check whether it has arrived."
	}
	return s.Notifications.Notify(tx, notification.Input{
		ArtistID:  deposit.request.ArtistID,
		RequestID: &deposit.request.ID,
		Kind:      model.NotificationDepositOverdue,
		Title:     "Deposit overdue from " + deposit.client.Name,
		Body:      deposit.formatOutstanding() + " is outstanding. " + advice,
	})
}
