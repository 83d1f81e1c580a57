package account_test

import (
	"io/fs"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/test/testserver"
)

// listTables reads the schema, so that a table added later is covered without a change here.
func listTables(t *testing.T, server *testserver.Server) []string {
	t.Helper()
	var tables []string
	require.NoError(t, server.DB.Table("pg_tables").
		Where("schemaname = 'public' AND tablename <> 'goose_db_version'").Pluck("tablename", &tables).Error)
	return tables
}

// countRowsByTable counts the rows whose text contains substring, and omits tables without any.
func countRowsByTable(t *testing.T, server *testserver.Server, substring string) map[string]int64 {
	t.Helper()
	rowCounts := map[string]int64{}
	for _, table := range listTables(t, server) {
		var rowCount int64
		require.NoError(t, server.DB.Table(table).Where(table+"::text ILIKE ?", "%"+substring+"%").Count(&rowCount).Error)
		if rowCount > 0 {
			rowCounts[table] = rowCount
		}
	}
	return rowCounts
}

// listMediaFiles returns the paths of the stored files, one per line.
func listMediaFiles(t *testing.T, server *testserver.Server) string {
	t.Helper()
	var paths []string
	require.NoError(t, filepath.WalkDir(server.Settings.MediaDir, func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			paths = append(paths, path)
		}
		return err
	}))
	return strings.Join(paths, "\n")
}

func TestFixture_FillsEveryTable(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	fillArtistTables(t, server.CreateArtist())
	fillSweptTables(t, server)

	rowCounts := countRowsByTable(t, server, "")
	emptyTables := slices.DeleteFunc(listTables(t, server), func(table string) bool { return rowCounts[table] > 0 })

	tablesFilledByErasure := []string{"image_erasures", "reserved_handles"}
	assert.ElementsMatch(t, tablesFilledByErasure, emptyTables, "fill each new table in fillArtistTables, so that the erasure tests cover it")
}
