package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/test/testdatabase"
)

func TestRunCommand_PrintsUsageForUnknownCommand(t *testing.T) {
	t.Parallel()

	assert.ErrorContains(t, runCommand("start", nil), "usage: needlebook COMMAND")
}

func TestServe_NamesMissingSetting(t *testing.T) {
	t.Parallel()

	assert.ErrorContains(t, runCommand("serve", map[string]string{"PUBLIC_URL": "https://book.example.com"}), "SECRET_KEY")
}

func TestMigrate_NeedsOnlyDatabaseURL(t *testing.T) {
	t.Parallel()

	assert.NoError(t, runCommand("migrate", map[string]string{"DATABASE_URL": testdatabase.Create(t)}))
}

func TestMigrate_ReportsUnreachableDatabaseInOneLineWithoutPassword(t *testing.T) {
	t.Parallel()
	socketDirectory := t.TempDir()

	err := runCommand("migrate", map[string]string{"DATABASE_URL": "postgres://needlebook:hunter2@/needlebook?host=" + socketDirectory})

	require.ErrorContains(t, err, "start PostgreSQL or correct DATABASE_URL")
	assert.NotRegexp(t, "\n|hunter2", err.Error())
}
