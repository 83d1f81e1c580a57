package app_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/database"
	"needlebook/server/test/testserver"
)

// setDatabaseReachable opens or closes the database of server to connections, and ends the current ones.
func setDatabaseReachable(t *testing.T, server *testserver.Server, isReachable bool) {
	t.Helper()
	serverURL, err := url.Parse(server.Settings.DatabaseURL)
	require.NoError(t, err)
	databaseName := strings.TrimPrefix(serverURL.Path, "/")
	serverURL.Path = "/postgres"
	pool, err := database.OpenPool(t.Context(), serverURL.String(), 1, nil)
	require.NoError(t, err)

	_, err = pool.ExecContext(t.Context(), fmt.Sprintf("ALTER DATABASE %q ALLOW_CONNECTIONS %t", databaseName, isReachable))
	require.NoError(t, err)
	if !isReachable {
		_, err = pool.ExecContext(t.Context(),
			"SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user", databaseName)
		require.NoError(t, err)
	}
	require.NoError(t, pool.Close())
}

func TestReadiness_FollowsDatabase(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	setDatabaseReachable(t, server, false)
	// Each probe discards at most one of the dead connections in the pool.
	for range server.Settings.DatabaseMaxConnections {
		assert.Equal(t, http.StatusServiceUnavailable, server.GetPage("/readyz").Status)
	}

	setDatabaseReachable(t, server, true)
	assert.Equal(t, http.StatusOK, server.GetPage("/readyz").Status)
}

func TestLiveness_NeedsNoDatabase(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	setDatabaseReachable(t, server, false)

	assert.Equal(t, http.StatusOK, server.GetPage("/healthz").Status)
}

func TestOperation_AnswersUnavailableWithoutDatabase(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()

	setDatabaseReachable(t, server, false)

	// The first calls fail on a dead connection, and the last on opening a new one.
	for range server.Settings.DatabaseMaxConnections + 1 {
		assert.Equal(t, "unavailable", artist.Get("/profile").RequireStatus(http.StatusServiceUnavailable).DecodeProblem().Code)
	}
}
