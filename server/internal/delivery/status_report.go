package delivery

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
)

// StatusReport is what a provider says about a message after accepting it: a WhatsApp status or
// an email bounce.
type StatusReport struct {
	ProviderID string
	// DeliveryID is the callback data of a WhatsApp status. It identifies a send whose response was lost.
	DeliveryID *uuid.UUID
	// Outcome is OutcomeSent, OutcomeDelivered or OutcomeFailed.
	Outcome Outcome
	// Refusal is set with OutcomeFailed.
	Refusal *RefusalError
	// RecipientUserID is the business-scoped WhatsApp ID of the recipient, if reported.
	RecipientUserID string
}

// unmatchedStatusReport is a report that arrived before its send was recorded.
type unmatchedStatusReport struct {
	ID         uuid.UUID
	ProviderID string
	DeliveryID *uuid.UUID
	Report     StatusReport `gorm:"serializer:json"`
	CreatedAt  time.Time
}

// ReportStatus applies report. Reports may repeat, arrive in any order and precede the response
// to their send.
func (s *Service) ReportStatus(ctx context.Context, report StatusReport) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockProviderID(tx, report.ProviderID); err != nil {
			return err
		}
		row, err := lockDelivery(tx, "provider_id = ? OR id = ?", report.ProviderID, report.DeliveryID)
		isUnknown := errors.Is(err, gorm.ErrRecordNotFound)
		if err != nil && !isUnknown {
			return err
		}
		if isUnknown || (row.LeaseID != nil && !hasProviderID(row, report.ProviderID)) {
			return storeUnmatchedReport(tx, report)
		}
		return s.applyReport(tx, &row, report)
	})
}

// lockProviderID serialises a report with the recording of its send, so that one sees the other.
func lockProviderID(tx *gorm.DB, providerID string) error {
	return database.LockKey(tx, "delivery:"+providerID)
}

func hasProviderID(row model.Delivery, providerID string) bool {
	return row.ProviderID != nil && *row.ProviderID == providerID
}

func storeUnmatchedReport(tx *gorm.DB, report StatusReport) error {
	row := unmatchedStatusReport{ID: database.NewID(), ProviderID: report.ProviderID, DeliveryID: report.DeliveryID, Report: report}
	if err := tx.Create(&row).Error; err != nil {
		return fmt.Errorf("store unmatched status report: %w", err)
	}
	return nil
}

func (s *Service) applyUnmatchedReports(tx *gorm.DB, row *model.Delivery) error {
	var unmatchedReports []unmatchedStatusReport
	err := tx.Raw(`
		WITH deleted AS (DELETE FROM unmatched_status_reports WHERE provider_id = ? OR delivery_id = ? RETURNING *)
		SELECT * FROM deleted ORDER BY id`, row.ProviderID, row.ID).Scan(&unmatchedReports).Error
	if err != nil {
		return fmt.Errorf("load unmatched reports of delivery %s: %w", row.ID, err)
	}
	for _, unmatched := range unmatchedReports {
		if err := s.applyReport(tx, row, unmatched.Report); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) applyReport(tx *gorm.DB, row *model.Delivery, report StatusReport) error {
	isUnconfirmed := row.State == model.DeliveryPending || row.State == model.DeliveryFailed
	if row.ProviderID == nil && isUnconfirmed && row.AttemptCount > 0 && report.Outcome != OutcomeFailed {
		// The provider accepted an attempt whose response was lost, so a retry would be a duplicate.
		row.ProviderID = &report.ProviderID
		if err := s.saveState(tx, row, model.DeliverySent, ""); err != nil {
			return err
		}
	}
	if !hasProviderID(*row, report.ProviderID) {
		return nil
	}
	if report.RecipientUserID != "" && row.RecipientUserID == nil {
		if err := tx.Model(row).Update("recipient_user_id", &report.RecipientUserID).Error; err != nil {
			return fmt.Errorf("store recipient user ID of delivery %s: %w", row.ID, err)
		}
	}

	switch {
	case report.Outcome == OutcomeDelivered && row.State != model.DeliveryDelivered:
		row.LeaseID, row.LeaseExpiresAt = nil, nil
		return s.saveState(tx, row, model.DeliveryDelivered, "")
	case report.Outcome == OutcomeFailed && row.State == model.DeliverySent:
		if err := s.applyRefusal(tx, row, report.Refusal); err != nil {
			return err
		}
		return database.Notify(tx, NotifyChannel, string(row.Channel))
	default:
		return nil
	}
}
