package payment

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/artist"
	"needlebook/server/internal/chat"
	"needlebook/server/internal/database"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
)

const (
	minReminderInterval     = time.Hour
	reminderSupersessionKey = "depositReminder"
)

var (
	errDepositNotPayable = apperror.New(apperror.CodeConflict, "No deposit is due for this booking.")
	errReminderTooSoon   = apperror.New(apperror.CodeRateLimited, "You can send one reminder an hour for each booking.")
	errClientUnreachable = apperror.New(apperror.CodeClientUnreachable,
		"The reminder can't be sent: this client has opted out of messages or has no contact details.")
)

// SendReminder posts the outstanding amount, the due date and the payment instructions to the
// thread of a request. Repeating the requestedID of the latest reminder sends nothing.
func (s *Service) SendReminder(ctx context.Context, artistID, requestID uuid.UUID, requestedID *uuid.UUID) error {
	reminderID := database.ResolveID(requestedID)
	return s.runWithLockedDeposit(ctx, artistID, requestID, func(tx *gorm.DB, deposit lockedDeposit) error {
		var isRepeated bool
		err := tx.Raw("SELECT deposit_reminder_id IS NOT DISTINCT FROM ? FROM booking_requests WHERE id = ?", reminderID, requestID).
			Scan(&isRepeated).Error
		switch {
		case err != nil:
			return fmt.Errorf("load latest reminder of request %s: %w", requestID, err)
		case isRepeated:
			return nil
		case !deposit.billing.DepositState.IsPayable():
			return errDepositNotPayable
		case !hasReminderIntervalElapsed(deposit.request.DepositRemindedAt, s.Clock.Now()):
			return errReminderTooSoon
		}
		if err := s.postReminder(tx, deposit); err != nil {
			return err
		}
		// A reminder means that a reported payment has not arrived, so the client can report again.
		return updateRequest(tx, deposit.request, map[string]any{
			"deposit_reminder_id": reminderID,
			"deposit_reminded_at": s.Clock.Now(),
			"deposit_reported_at": nil,
		})
	})
}

// SupersedeReminders stops the retries of the reminders of a request, because its pricing, ledger
// or status has changed since they were written.
func SupersedeReminders(tx *gorm.DB, requestID uuid.UUID) error {
	return chat.Supersede(tx, requestID, reminderSupersessionKey)
}

func hasReminderIntervalElapsed(remindedAt *time.Time, now time.Time) bool {
	return remindedAt == nil || now.Sub(*remindedAt) >= minReminderInterval
}

func (s *Service) postReminder(tx *gorm.DB, deposit lockedDeposit) error {
	owner, err := artist.Load(tx, deposit.request.ArtistID)
	if err != nil {
		return err
	}
	isQueued, err := s.Chats.Post(tx, chat.Outgoing{
		Request:         deposit.request,
		Client:          deposit.client,
		Kind:            model.MessageChat,
		Purpose:         delivery.PurposeNewMessage,
		Body:            formatReminder(owner, deposit),
		SupersessionKey: reminderSupersessionKey,
	})
	if err != nil {
		return err
	}
	if !isQueued {
		return errClientUnreachable
	}
	return nil
}

func formatReminder(owner model.Artist, deposit lockedDeposit) string {
	dueText := "is due"
	if dueAt := deposit.billing.DepositDueAt; dueAt != nil {
		formatter := display.NewArtistFormatter(owner)
		dueText = "is due by " + formatter.FormatDateTime(*dueAt)
		if deposit.billing.DepositState == DepositOverdue {
			dueText = "was due on " + formatter.FormatDateTime(*dueAt)
		}
	}
	paragraphs := []string{fmt.Sprintf("Hi %s, a quick reminder about your deposit: %s %s.",
		display.FormatFirstName(deposit.client.Name), deposit.formatOutstanding(), dueText)}
	if owner.PaymentInstructions != "" {
		paragraphs = append(paragraphs, "How to pay:\n"+owner.PaymentInstructions)
	}
	paragraphs = append(paragraphs, `Once you've sent it, tap "I've paid" on your booking page.`)
	return strings.Join(paragraphs, "\n\n")
}
