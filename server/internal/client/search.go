package client

import (
	"strings"
	"unicode/utf8"

	"gorm.io/gorm"

	"needlebook/server/internal/database"
)

const (
	trigramLength = 3
	// minSelectiveTrigramCount is reached by a word of six letters, or by two words of four.
	minSelectiveTrigramCount = 4
)

// MatchName is a scope for queries that include the clients table. It keeps the names that
// contain every word of search, ignoring case and accents.
func MatchName(search string) func(*gorm.DB) *gorm.DB {
	wordSQL := "?"
	if isSelective(search) {
		// The subquery hides the value from the planner, so that one cached plan serves every such search.
		wordSQL = "(SELECT ?::text)"
	}
	return func(db *gorm.DB) *gorm.DB {
		for word := range strings.FieldsSeq(search) {
			db = db.Where("clients.search_name LIKE build_search_pattern("+wordSQL+")", word)
		}
		return db
	}
}

// RunSearch returns the result of list, whose query applies MatchName(search). A short search is
// planned on each call: it may match few names, which the trigram index finds, or so many that
// reading the list in order is faster.
func RunSearch[Result any](db *gorm.DB, search string, list func(*gorm.DB) (Result, error)) (result Result, err error) {
	if strings.TrimSpace(search) == "" || isSelective(search) {
		return list(db)
	}
	err = database.RunWithCustomPlans(db, func(tx *gorm.DB) error {
		result, err = list(tx)
		return err
	})
	return result, err
}

func isSelective(search string) bool {
	trigramCount := 0
	for word := range strings.FieldsSeq(search) {
		trigramCount += max(0, utf8.RuneCountInString(word)-trigramLength+1)
	}
	return trigramCount >= minSelectiveTrigramCount
}
