package payment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/artist"
	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
	"needlebook/server/internal/wallclock"
)

var errInvalidMonth = apperror.NewFieldError("month", "Give the month as year and month, such as 2027-06.")

// The last branch of the union gives the currency of the profile a row in a month without entries.
const totalsSQL = `
SELECT currency,
	coalesce(sum(amount_minor) FILTER (WHERE kind = 'payment'), 0) AS received_minor,
	coalesce(sum(amount_minor) FILTER (WHERE kind = 'refund'), 0) AS refunded_minor,
	coalesce(sum(amount_minor) FILTER (WHERE kind = 'forfeit'), 0) AS forfeited_minor,
	coalesce(sum(amount_minor) FILTER (WHERE kind = 'due'), 0) AS due_minor,
	coalesce(sum(amount_minor) FILTER (WHERE kind = 'overdue'), 0) AS overdue_minor
FROM (
	SELECT currency, kind, amount_minor
	FROM payments
	WHERE artist_id = @artistID AND recorded_at >= @from AND recorded_at < @to AND NOT is_imported
	UNION ALL
	SELECT currency, CASE WHEN deposit_due_at <= @now THEN 'overdue' ELSE 'due' END, deposit_minor - paid_minor
	FROM booking_requests
	WHERE artist_id = @artistID AND ` + payableDepositSQL + `
	UNION ALL
	SELECT @currency, 'payment', 0
) AS amounts
GROUP BY currency
ORDER BY currency <> @currency, currency`

// ListedPayment is a ledger entry with the name of its client, which is nil after erasure.
type ListedPayment struct {
	model.Payment
	ClientName *string
}

// Total sums the ledger of one month in one currency.
type Total struct {
	Currency       string
	ReceivedMinor  int64
	RefundedMinor  int64
	ForfeitedMinor int64
	// DueMinor and OverdueMinor are the deposits that are outstanding now, whatever the month.
	DueMinor     int64
	OverdueMinor int64
}

type paymentSortKey struct {
	RecordedAt time.Time
	Sequence   int64
}

// ListPayments returns the entries recorded in month (YYYY-MM in the zone of the artist), newest first.
func (s *Service) ListPayments(ctx context.Context, artistID uuid.UUID, month string, page database.PageRequest) (database.Page[ListedPayment], error) {
	db := s.DB.WithContext(ctx)
	owner, err := artist.Load(db, artistID)
	if err != nil {
		return database.Page[ListedPayment]{}, err
	}
	from, to, err := parseMonth(month, owner.Timezone)
	if err != nil {
		return database.Page[ListedPayment]{}, err
	}
	query := db.Table("payments").
		Select(`payments.*, (
			SELECT clients.name FROM booking_requests JOIN clients ON clients.id = booking_requests.client_id
			WHERE booking_requests.id = payments.request_id
		) AS client_name`).
		Where("artist_id = ? AND recorded_at >= ? AND recorded_at < ? AND NOT is_imported", artistID, from, to)
	if page.Cursor != "" {
		key, err := database.DecodeCursor[paymentSortKey](page.Cursor)
		if err != nil {
			return database.Page[ListedPayment]{}, err
		}
		query = query.Where("(recorded_at, sequence) < (?, ?)", key.RecordedAt, key.Sequence)
	}
	var entries []ListedPayment
	if err := query.Order("recorded_at DESC, sequence DESC").Limit(page.Limit + 1).Find(&entries).Error; err != nil {
		return database.Page[ListedPayment]{}, fmt.Errorf("list payments of artist %s: %w", artistID, err)
	}
	return database.NewPage(entries, page.Limit, func(entry ListedPayment) paymentSortKey {
		return paymentSortKey{RecordedAt: entry.RecordedAt, Sequence: entry.Sequence}
	})
}

// ListTotals returns the totals of month by currency. The currency of the profile is always first.
func (s *Service) ListTotals(ctx context.Context, artistID uuid.UUID, month string) ([]Total, error) {
	db := s.DB.WithContext(ctx)
	owner, err := artist.Load(db, artistID)
	if err != nil {
		return nil, err
	}
	from, to, err := parseMonth(month, owner.Timezone)
	if err != nil {
		return nil, err
	}
	var totals []Total
	parameters := map[string]any{"artistID": artistID, "currency": owner.Currency, "from": from, "to": to, "now": s.Clock.Now()}
	if err := db.Raw(totalsSQL, parameters).Scan(&totals).Error; err != nil {
		return nil, fmt.Errorf("sum payments of artist %s: %w", artistID, err)
	}
	return totals, nil
}

// parseMonth returns the instants [from, to) of month, given as YYYY-MM, in timezone.
func parseMonth(month string, timezone model.Timezone) (from, to time.Time, err error) {
	firstDate, err := time.Parse("2006-01", month)
	if err != nil {
		return time.Time{}, time.Time{}, errInvalidMonth
	}
	from, _ = wallclock.NewDay(firstDate, timezone.Location).ResolveTime(0)
	to, _ = wallclock.NewDay(firstDate.AddDate(0, 1, 0), timezone.Location).ResolveTime(0)
	return from, to, nil
}
