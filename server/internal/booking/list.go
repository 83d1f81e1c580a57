package booking

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/client"
	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
)

// listedColumns are the columns that a list row shows or sorts by. Scanning is most of the cost of a page.
// The client name is a subquery, which runs for the rows of the page only: a join would precede any sort.
const listedColumns = `booking_requests.id, status, client_id,
	(SELECT name FROM clients WHERE clients.id = booking_requests.client_id), flash_design_id, idea,
	placement, size_cm, budget_minor, currency, cover_image_id, is_first_tattoo, is_shortlisted,
	has_unread_messages, submitted_at, updated_at`

// Summary is a request as a list shows it.
type Summary struct {
	model.BookingRequest
	ClientName string
}

// Filter selects requests. A zero field selects all, and the bounds are inclusive.
type Filter struct {
	Statuses []model.RequestStatus
	// Search matches part of the client name, and Placement part of the placement. Both ignore case and accents.
	Search         string
	Placement      string
	ClientID       *uuid.UUID
	MinSizeCm      *float64
	MaxSizeCm      *float64
	MinBudgetMinor *int64
	MaxBudgetMinor *int64
	IsShortlisted  *bool
}

// Counts are the figures on the status tabs and the Chats tab.
type Counts struct {
	ByStatus        map[model.RequestStatus]int
	UnreadChatCount int
}

// ListRequests returns one page of the requests of artistID, with only listedColumns set. An empty
// sort is SortNewest.
func (s *Service) ListRequests(ctx context.Context, artistID uuid.UUID, filter Filter, sort Sort, page database.PageRequest) (database.Page[Summary], error) {
	return client.RunSearch(s.DB.WithContext(ctx), filter.Search, func(db *gorm.DB) (database.Page[Summary], error) {
		return loadRequestPage(db, artistID, filter, sort, page)
	})
}

func loadRequestPage(db *gorm.DB, artistID uuid.UUID, filter Filter, sort Sort, page database.PageRequest) (database.Page[Summary], error) {
	requests := db.Table("booking_requests").Where("booking_requests.artist_id = ?", artistID)
	query, err := applySort(applyFilter(requests, filter), sort, page.Cursor)
	if err != nil {
		return database.Page[Summary]{}, err
	}
	rows, err := scanListedColumns(query.Limit(page.Limit + 1))
	if err != nil {
		return database.Page[Summary]{}, fmt.Errorf("list requests of artist %s: %w", artistID, err)
	}
	return database.NewPage(rows, page.Limit, buildListCursor)
}

// scanListedColumns names its targets, because the reflection of Find is a tenth of the cost of a page.
func scanListedColumns(query *gorm.DB) (summaries []Summary, err error) {
	rows, err := query.Select(listedColumns).Rows()
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, rows.Close()) }()
	var row Summary
	for rows.Next() {
		err := rows.Scan(&row.ID, &row.Status, &row.ClientID, &row.ClientName, &row.FlashDesignID, &row.Idea,
			&row.Placement, &row.SizeCm, &row.BudgetMinor, &row.Currency, &row.CoverImageID, &row.IsFirstTattoo, &row.IsShortlisted,
			&row.HasUnreadMessages, &row.SubmittedAt, &row.UpdatedAt)
		if err != nil {
			return nil, err
		}
		summaries = append(summaries, row)
	}
	return summaries, rows.Err()
}

// GetSummary returns one request as a list shows it.
func (s *Service) GetSummary(ctx context.Context, artistID, requestID uuid.UUID) (Summary, error) {
	var summary Summary
	err := joinClientNames(s.DB.WithContext(ctx)).
		Take(&summary, "booking_requests.artist_id = ? AND booking_requests.id = ?", artistID, requestID).Error
	if err != nil {
		return summary, fmt.Errorf("load request %s: %w", requestID, err)
	}
	return summary, nil
}

// CountRequests counts the requests of artistID by status, and those with unread messages.
func (s *Service) CountRequests(ctx context.Context, artistID uuid.UUID) (Counts, error) {
	var rows []struct {
		Status          model.RequestStatus
		RequestCount    int
		UnreadChatCount int
	}
	// Triggers keep request_counts for every status but new.
	err := s.DB.WithContext(ctx).Raw(`
		SELECT status, request_count,
			(SELECT count(*) FROM booking_requests WHERE artist_id = @artistID AND has_unread_messages) AS unread_chat_count
		FROM (
			SELECT status, request_count FROM request_counts WHERE artist_id = @artistID
			UNION ALL
			SELECT 'new', count(*) FROM booking_requests WHERE artist_id = @artistID AND status = 'new'
		) AS counts`, sql.Named("artistID", artistID)).Scan(&rows).Error
	if err != nil {
		return Counts{}, fmt.Errorf("count requests of artist %s: %w", artistID, err)
	}
	counts := Counts{ByStatus: make(map[model.RequestStatus]int, len(rows))}
	for _, row := range rows {
		counts.ByStatus[row.Status] = row.RequestCount
		counts.UnreadChatCount = row.UnreadChatCount
	}
	return counts, nil
}

func joinClientNames(db *gorm.DB) *gorm.DB {
	return db.Table("booking_requests").
		Select("booking_requests.*, clients.name AS client_name").
		Joins("JOIN clients ON clients.id = booking_requests.client_id")
}

func applyFilter(query *gorm.DB, filter Filter) *gorm.DB {
	if len(filter.Statuses) > 0 {
		query = query.Where("status IN ?", filter.Statuses)
	}
	if search := strings.TrimSpace(filter.Search); search != "" {
		// The trigram index starts with the artist.
		query = query.Joins("JOIN clients ON clients.id = client_id AND clients.artist_id = booking_requests.artist_id").
			Scopes(client.MatchName(search))
	}
	query = addOptionalCondition(query, "strpos(normalize_search_text(placement), normalize_search_text(?)) > 0", trimToOptional(filter.Placement))
	query = addOptionalCondition(query, "client_id = ?", filter.ClientID)
	query = addOptionalCondition(query, "size_cm >= ?", filter.MinSizeCm)
	query = addOptionalCondition(query, "size_cm <= ?", filter.MaxSizeCm)
	query = addOptionalCondition(query, "budget_minor >= ?", filter.MinBudgetMinor)
	query = addOptionalCondition(query, "budget_minor <= ?", filter.MaxBudgetMinor)
	return addOptionalCondition(query, "is_shortlisted = ?", filter.IsShortlisted)
}

func addOptionalCondition[Value any](query *gorm.DB, condition string, value *Value) *gorm.DB {
	if value == nil {
		return query
	}
	return query.Where(condition, *value)
}
