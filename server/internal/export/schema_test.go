package export_test

import (
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/test/testserver"
)

var excludedTables = []string{
	// Secrets.
	"calendar_feeds", "one_time_codes", "push_installations", "sessions",
	// Derived from exported rows.
	"chats", "import_origins", "notifications", "request_counts",
	// Queues, counters and temporary copies.
	"deliveries", "image_erasures", "import_files", "message_quotas", "push_claims", "unmatched_status_reports",
	// Not the data of one artist.
	"goose_db_version", "reserved_handles",
	"whatsapp_artist_options", "whatsapp_held_messages", "whatsapp_processed_messages", "whatsapp_windows",
}

func TestEveryTable_IsExportedOrExcluded(t *testing.T) {
	t.Parallel()
	var tables []string
	require.NoError(t, testserver.Start(t).DB.Raw("SELECT tablename FROM pg_tables WHERE schemaname = 'public'").Scan(&tables).Error)
	paths, err := filepath.Glob("queries/*.sql")
	require.NoError(t, err)
	var queries []byte
	for _, path := range paths {
		query, err := os.ReadFile(path)
		require.NoError(t, err)
		queries = append(queries, query...)
	}

	unexportedTables := slices.DeleteFunc(tables, func(table string) bool {
		return regexp.MustCompile(`\b(FROM|JOIN) ` + table + `\b`).Match(queries)
	})

	assert.ElementsMatch(t, excludedTables, unexportedTables, "a table needs a file in queries/ or an entry in excludedTables")
}
