package booking

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/database"
)

// Sort is the order of a request list. A request without the sorted value comes last.
type Sort string

// The values of Sort.
const (
	SortNewest           Sort = "newest"
	SortOldest           Sort = "oldest"
	SortSizeAscending    Sort = "sizeAscending"
	SortSizeDescending   Sort = "sizeDescending"
	SortBudgetAscending  Sort = "budgetAscending"
	SortBudgetDescending Sort = "budgetDescending"
	SortPlacement        Sort = "placement"
	SortShortlisted      Sort = "shortlisted"
)

// ordering sorts by leadingKeys, then by submission time and ID, all in one direction. No key is
// ever NULL, so one row comparison selects the rows after a cursor. Each ordering has an index.
type ordering struct {
	leadingKeys  []string
	isDescending bool
}

var orderingBySort = map[Sort]ordering{
	SortNewest:           {isDescending: true},
	SortOldest:           {},
	SortSizeAscending:    {leadingKeys: []string{"COALESCE(size_cm, 'Infinity')"}},
	SortSizeDescending:   {leadingKeys: []string{"COALESCE(size_cm, -1)"}, isDescending: true},
	SortBudgetAscending:  {leadingKeys: []string{"budget_minor IS NULL", "COALESCE(budget_minor, -1)"}},
	SortBudgetDescending: {leadingKeys: []string{"COALESCE(budget_minor, -1)"}, isDescending: true},
	SortPlacement:        {leadingKeys: []string{"placement IS NULL", "normalize_search_text(COALESCE(placement, ''))"}},
	SortShortlisted:      {leadingKeys: []string{"is_shortlisted"}, isDescending: true},
}

// cursorRowSQL presents a listCursor under the names of the table, so that the same key
// expressions apply to both sides of the comparison.
const cursorRowSQL = `(VALUES (?::float8, ?::bigint, ?::text, ?::boolean, ?::timestamptz, ?::uuid))
	AS booking_requests (size_cm, budget_minor, placement, is_shortlisted, submitted_at, id)`

// listCursor holds the sortable values of the last row of a page, which may change or be erased
// before the next page is read.
type listCursor struct {
	SizeCm        *float64  `json:"sizeCm,omitempty"`
	BudgetMinor   *int64    `json:"budgetMinor,omitempty"`
	Placement     *string   `json:"placement,omitempty"`
	IsShortlisted bool      `json:"isShortlisted,omitempty"`
	SubmittedAt   time.Time `json:"submittedAt"`
	ID            uuid.UUID `json:"id"`
}

func buildListCursor(row Summary) listCursor {
	return listCursor{
		SizeCm:        row.SizeCm,
		BudgetMinor:   row.BudgetMinor,
		Placement:     row.Placement,
		IsShortlisted: row.IsShortlisted,
		SubmittedAt:   row.SubmittedAt,
		ID:            row.ID,
	}
}

// applySort orders query and restricts it to the rows after encodedCursor, which may be empty.
func applySort(query *gorm.DB, sort Sort, encodedCursor string) (*gorm.DB, error) {
	order := orderingBySort[cmp.Or(sort, SortNewest)]
	keys := append(slices.Clone(order.leadingKeys), "submitted_at", "booking_requests.id")
	direction, operator := " ASC", ">"
	if order.isDescending {
		direction, operator = " DESC", "<"
	}
	for _, key := range keys {
		query = query.Order(key + direction)
	}
	if encodedCursor == "" {
		return query, nil
	}

	cursor, err := database.DecodeCursor[listCursor](encodedCursor)
	if err != nil {
		return nil, err
	}
	keyList := strings.Join(keys, ", ")
	return query.Where(fmt.Sprintf("(%s) %s (SELECT %s FROM %s)", keyList, operator, keyList, cursorRowSQL),
		cursor.SizeCm, cursor.BudgetMinor, cursor.Placement, cursor.IsShortlisted, cursor.SubmittedAt, cursor.ID), nil
}
