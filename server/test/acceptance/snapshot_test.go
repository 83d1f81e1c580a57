package acceptance_test

import (
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// A trigger rebuilds request_counts when the requests are restored.
const writableColumnsQuery = `
	SELECT table_name AS name, string_agg(quote_ident(column_name), ', ') AS columns FROM information_schema.columns
	WHERE table_schema = 'public' AND table_name NOT IN ('goose_db_version', 'request_counts') AND is_generated = 'NEVER'
	GROUP BY table_name ORDER BY table_name`

// snapshot holds every row of a database. Restoring it takes a fraction of the time of a new fixture.
type snapshot struct {
	db     *gorm.DB
	tables []struct{ Name, Columns string }
	// rows has one line for each row: {"table": ..., "content": ...}.
	rows string
}

func takeSnapshot(t *testing.T, db *gorm.DB) snapshot {
	t.Helper()
	taken := snapshot{db: db}
	require.NoError(t, db.Raw(writableColumnsQuery).Scan(&taken.tables).Error)
	taken.rows = taken.loadCurrentRows(t)
	return taken
}

func (s snapshot) loadCurrentRows(t *testing.T) string {
	t.Helper()
	var selects []string
	for _, table := range s.tables {
		selects = append(selects, fmt.Sprintf("SELECT json_build_object('table', '%[1]s', 'content', %[1]s)::text AS line FROM %[1]s", table.Name))
	}
	var rows string
	query := `SELECT string_agg(line, E'\n' ORDER BY line COLLATE "C") FROM (` + strings.Join(selects, " UNION ALL ") + ") AS lines"
	require.NoError(t, s.db.Raw(query).Scan(&rows).Error)
	return rows
}

func (s snapshot) restoreRows(t *testing.T) {
	t.Helper()
	if s.loadCurrentRows(t) == s.rows {
		return
	}
	// Users go first, because their cascade fills image_erasures.
	deletes, inserts := []string{"DELETE FROM users"}, []string{"saved AS (SELECT jsonb_array_elements(?::jsonb) AS line)"}
	for _, table := range s.tables {
		deletes = append(deletes, "DELETE FROM "+table.Name)
		inserts = append(inserts, fmt.Sprintf(`restored_%[1]s AS (
			INSERT INTO %[1]s (%[2]s) OVERRIDING SYSTEM VALUE
			SELECT %[2]s FROM saved, jsonb_populate_record(NULL::%[1]s, line -> 'content') WHERE line ->> 'table' = '%[1]s')`,
			table.Name, table.Columns))
	}
	require.NoError(t, s.db.Exec(strings.Join(deletes, "; ")).Error)
	// Foreign keys are checked at the end of a statement, so the order of its inserts is irrelevant.
	require.NoError(t, s.db.Exec("WITH "+strings.Join(inserts, ", ")+" SELECT", "["+strings.ReplaceAll(s.rows, "\n", ",")+"]").Error)
}

// listChangedRows returns the rows of the snapshot that have since been updated or deleted.
func (s snapshot) listChangedRows(t *testing.T) []string {
	t.Helper()
	currentRows := strings.Split(s.loadCurrentRows(t), "\n")
	return slices.DeleteFunc(strings.Split(s.rows, "\n"), func(row string) bool { return slices.Contains(currentRows, row) })
}
