package payment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
)

// Deposit is a deposit that is due or overdue.
type Deposit struct {
	RequestID uuid.UUID
	// Client holds the identity and contact columns only.
	Client            model.Client `gorm:"embedded"`
	CoverImageID      *uuid.UUID
	OutstandingMinor  int64
	Currency          string
	DepositDueAt      time.Time
	DepositReportedAt *time.Time
	DepositRemindedAt *time.Time
	NextAppointmentAt *time.Time
	State             DepositState `gorm:"-"`
	CanRemind         bool         `gorm:"-"`
}

type depositSortKey struct {
	DueAt     time.Time
	RequestID uuid.UUID
}

// ListDeposits returns the due and overdue deposits of an artist, earliest due date first.
func (s *Service) ListDeposits(ctx context.Context, artistID uuid.UUID, page database.PageRequest) (database.Page[Deposit], error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	deposits, err := loadDeposits(db, artistID, page, now)
	if err != nil {
		return database.Page[Deposit]{}, err
	}
	clients := make([]model.Client, len(deposits))
	for index, deposit := range deposits {
		clients[index] = deposit.Client
	}
	resolutionsByClientID, err := s.Clients.ResolveContacts(db, clients)
	if err != nil {
		return database.Page[Deposit]{}, err
	}
	for index := range deposits {
		deposit := &deposits[index]
		deposit.State = classifyDueDate(&deposit.DepositDueAt, now)
		deposit.CanRemind = resolutionsByClientID[deposit.Client.ID].Refusal == nil &&
			hasReminderIntervalElapsed(deposit.DepositRemindedAt, now)
	}
	return database.NewPage(deposits, page.Limit, func(deposit Deposit) depositSortKey {
		return depositSortKey{DueAt: deposit.DepositDueAt, RequestID: deposit.RequestID}
	})
}

// SumOutstandingDeposits returns the due and overdue amount in the currency of the profile of owner.
func SumOutstandingDeposits(db *gorm.DB, owner model.Artist) (int64, error) {
	var outstandingMinor int64
	err := selectPayableDeposits(db, owner.ID).Where("currency = ?", owner.Currency).
		Select("coalesce(sum(deposit_minor - paid_minor), 0)").Scan(&outstandingMinor).Error
	if err != nil {
		return 0, fmt.Errorf("sum deposits of artist %s: %w", owner.ID, err)
	}
	return outstandingMinor, nil
}

func selectPayableDeposits(db *gorm.DB, artistID uuid.UUID) *gorm.DB {
	return db.Table("booking_requests").Where("booking_requests.artist_id = ?", artistID).Where(payableDepositSQL)
}

// loadDeposits returns up to page.Limit+1 rows, without State and CanRemind.
func loadDeposits(db *gorm.DB, artistID uuid.UUID, page database.PageRequest, now time.Time) ([]Deposit, error) {
	query := selectPayableDeposits(db, artistID).
		Joins("JOIN clients ON clients.id = booking_requests.client_id").
		Select(`clients.id, clients.artist_id, name, email, whatsapp_number, preferred_channel, whatsapp_consent_at,
			booking_requests.id AS request_id, cover_image_id, deposit_minor - paid_minor AS outstanding_minor, currency,
			deposit_due_at, deposit_reported_at, deposit_reminded_at, (
				SELECT min(start_at) FROM appointments
				WHERE appointments.request_id = booking_requests.id AND appointments.status = 'scheduled' AND end_at > ?
			) AS next_appointment_at`, now)
	if page.Cursor != "" {
		key, err := database.DecodeCursor[depositSortKey](page.Cursor)
		if err != nil {
			return nil, err
		}
		query = query.Where("(deposit_due_at, booking_requests.id) > (?, ?)", key.DueAt, key.RequestID)
	}
	var deposits []Deposit
	if err := query.Order("deposit_due_at, booking_requests.id").Limit(page.Limit + 1).Find(&deposits).Error; err != nil {
		return nil, fmt.Errorf("list deposits of artist %s: %w", artistID, err)
	}
	return deposits, nil
}
