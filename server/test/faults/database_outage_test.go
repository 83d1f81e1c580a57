package faults_test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

// proxiedCluster is a cluster with one artist, whose two replicas reach the database through proxy.
type proxiedCluster struct {
	cluster
	proxy         *databaseProxy
	first, second replica
	artist        *testserver.Artist
}

func startProxiedCluster(t *testing.T) proxiedCluster {
	t.Helper()
	c := proxiedCluster{cluster: createCluster(t)}
	c.proxy = startDatabaseProxy(c.cluster)
	c.first, c.second = c.startReplicas(map[string]string{"DATABASE_URL": c.proxy.databaseURL})
	c.artist = c.first.CreateArtist()
	return c
}

// startOutage returns once each replica has found every connection of its pool broken.
func (c proxiedCluster) startOutage() {
	c.t.Helper()
	c.proxy.cutConnections()
	for range c.Settings.DatabaseMaxConnections {
		c.first.GetPage("/readyz").RequireStatus(http.StatusServiceUnavailable)
		c.second.GetPage("/readyz").RequireStatus(http.StatusServiceUnavailable)
	}
}

func TestDatabaseOutage_IsReportedAsUnavailability(t *testing.T) {
	c := startProxiedCluster(t)

	c.proxy.cutConnections()

	assert.Equal(t, "unavailable", c.artist.Get("/requests").DecodeProblem().Code)
	assert.Contains(t, c.second.GetPage("/ink-lab").RequireStatus(http.StatusServiceUnavailable).Body, "Please try again in a moment.")
	socket := c.first.DialSocket()
	require.NoError(t, socket.Conn.WriteJSON(contract.SocketAuthentication{AccessToken: c.artist.GetAccessToken()}))
	assert.Equal(t, websocket.CloseInternalServerErr, socket.WaitForClose())
}

func TestDatabaseOutage_StoresNothingOfInterruptedSubmission(t *testing.T) {
	c := startProxiedCluster(t)
	releaseLock := c.blockSubmissions()
	status := c.sendInBackground(fillForm(c.artist, "Maya Okafor").buildRequest(c.first))
	c.waitForBlockedStatements(1)

	c.proxy.cutConnections()
	releaseLock()

	assert.Equal(t, http.StatusServiceUnavailable, <-status)
	assert.Zero(t, c.countSubmissionRows())
}

func TestDatabaseOutage_EndsWithResynchronizationAndWorkingReplicas(t *testing.T) {
	c := startProxiedCluster(t)
	sockets := []*testserver.Socket{c.artist.OpenSocket(), c.artist.WithServer(c.second.Server).OpenSocket()}
	c.startOutage()
	request := c.artist.BuildSubmission(testserver.RequestOptions{})
	require.NoError(t, c.artist.Submit(request), "the test itself bypasses the proxy")

	c.proxy.allowConnections(t)

	for _, socket := range sockets {
		assert.Equal(t, "ready", socket.ReadEvent().Type)
	}
	c.artist.SendMessage(request.ID, "Hello")
	for _, socket := range sockets {
		assert.Equal(t, "Hello", socket.WaitForEvent("message.new").Message.Body)
	}
	c.waitForEmptyOutbox()
	assert.Equal(t, 2, c.countRows("messages WHERE state = 'sent'"))
}

func TestDatabaseOutage_ClosesSocketWhoseRevocationWasMissed(t *testing.T) {
	c := startProxiedCluster(t)
	socket := c.artist.OpenSocket()
	c.startOutage()
	require.NoError(t, c.Services.Accounts.RequestDeletion(t.Context(), c.artist.UserID))

	c.proxy.allowConnections(t)

	assert.Equal(t, websocket.ClosePolicyViolation, socket.WaitForClose())
}
