package database

import (
	"encoding/base64"
	"encoding/json"
	"fmt"

	"needlebook/server/internal/apperror"
)

var errInvalidCursor = apperror.NewFieldError("cursor", "This list is out of date. Please refresh it.")

// PageRequest asks for Limit rows after Cursor, which is empty for the first page.
type PageRequest struct {
	Cursor string
	Limit  int
}

// Page is one page of a keyset-paginated list. NextCursor is empty on the last page.
type Page[Row any] struct {
	Items      []Row
	NextCursor string
}

// NewPage builds a page from a query for limit+1 rows. getKey returns the sort key of a row.
func NewPage[Row, Key any](rows []Row, limit int, getKey func(Row) Key) (Page[Row], error) {
	if len(rows) <= limit {
		return Page[Row]{Items: rows}, nil
	}
	encodedKey, err := json.Marshal(getKey(rows[limit-1]))
	if err != nil {
		return Page[Row]{}, fmt.Errorf("encode cursor: %w", err)
	}
	return Page[Row]{Items: rows[:limit], NextCursor: base64.RawURLEncoding.EncodeToString(encodedKey)}, nil
}

// DecodeCursor returns the sort key that NewPage encoded as cursor.
func DecodeCursor[Key any](cursor string) (Key, error) {
	var key Key
	encodedKey, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(encodedKey, &key) != nil {
		return key, errInvalidCursor
	}
	return key, nil
}
