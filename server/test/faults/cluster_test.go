package faults_test

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"os"
	"os/exec"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/test/testserver"
)

// waitTimeout only ends a test that would otherwise hang.
const waitTimeout = 2 * time.Minute

// cluster is a database and a media directory with the replicas that share them. The tests run one
// at a time, and a cluster of two replicas holds at most 14 connections.
type cluster struct {
	// Server reaches the database directly, and runs no worker.
	*testserver.Server
	t           *testing.T
	environment map[string]string
}

// replica is a server process. Its Server sends requests to that process.
type replica struct {
	*testserver.Server
	killProcess func()
}

func createCluster(t *testing.T) cluster {
	t.Helper()
	environment := testserver.BuildEnvironment(t, "https://needlebook.test", nil)
	return cluster{Server: testserver.NewUnstarted(t, environment), t: t, environment: environment}
}

// startReplicas starts two processes with the same overrides, and waits until both serve.
func (c cluster) startReplicas(overrides map[string]string) (first, second replica) {
	c.t.Helper()
	first, second = c.startReplica(overrides), c.startReplica(overrides)
	first.GetPage("/readyz").RequireStatus(http.StatusOK)
	second.GetPage("/readyz").RequireStatus(http.StatusOK)
	return first, second
}

// startReplica returns at once. Requests wait in the backlog of the listener until the process serves.
func (c cluster) startReplica(overrides map[string]string) replica {
	t := c.t
	t.Helper()
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	listenerFile, err := listener.File()
	require.NoError(t, err)

	var output bytes.Buffer
	ctx, sendKillSignal := context.WithCancel(t.Context())
	command := exec.CommandContext(ctx, os.Args[0], replicaArgument)
	command.Env = slices.Concat(encodeEnvironment(c.environment), encodeEnvironment(overrides))
	command.ExtraFiles = []*os.File{listenerFile}
	command.Stderr = &output
	_, err = command.StdinPipe()
	require.NoError(t, err)
	require.NoError(t, errors.Join(command.Start(), listenerFile.Close(), listener.Close()))

	killProcess := sync.OnceFunc(func() {
		sendKillSignal()
		assert.Equal(t, "signal: killed", fmt.Sprint(command.Wait()))
		assert.NotContains(t, output.String(), "DATA RACE")
	})
	t.Cleanup(func() {
		killProcess()
		if t.Failed() {
			t.Logf("log of replica %s:\n%s", listener.Addr(), &output)
		}
	})
	return replica{Server: c.WithBaseURL("http://" + listener.Addr().String()), killProcess: killProcess}
}

func encodeEnvironment(valuesByName map[string]string) []string {
	var variables []string
	for name, value := range valuesByName {
		variables = append(variables, name+"="+value)
	}
	return variables
}

// countRows counts the rows of source, which is a table with an optional WHERE clause.
func (c cluster) countRows(source string, values ...any) int {
	c.t.Helper()
	var rowCount int
	require.NoError(c.t, c.DB.Raw("SELECT count(*) FROM "+source, values...).Scan(&rowCount).Error)
	return rowCount
}

// holdLock runs statement in a transaction that stays open until releaseLock is called.
func (c cluster) holdLock(statement string, values ...any) (releaseLock func()) {
	c.t.Helper()
	tx := c.DB.WithContext(c.t.Context()).Begin()
	require.NoError(c.t, tx.Exec(statement, values...).Error)
	return func() { require.NoError(c.t, tx.Rollback().Error) }
}

// blockSubmissions stops each submission at its last insert, before its commit.
func (c cluster) blockSubmissions() (releaseLock func()) {
	c.t.Helper()
	return c.holdLock("LOCK TABLE notifications IN EXCLUSIVE MODE")
}

func (c cluster) waitForBlockedStatements(expectedCount int) {
	c.t.Helper()
	waitUntil(c.t, func() bool {
		return c.countRows("pg_stat_activity WHERE datname = current_database() AND wait_event IN ('relation', 'tuple', 'transactionid')") >= expectedCount
	})
}

func (c cluster) waitForEmptyOutbox() {
	c.t.Helper()
	waitUntil(c.t, func() bool { return c.countRows("deliveries WHERE state = 'pending'") == 0 })
}

func waitUntil(t *testing.T, isSatisfied func() bool) {
	t.Helper()
	timeout, ticks := time.After(waitTimeout), time.Tick(20*time.Millisecond)
	for !isSatisfied() {
		select {
		case <-timeout:
			t.Fatalf("condition is not satisfied after %s", waitTimeout)
		case <-ticks:
		}
	}
}

// sendInBackground delivers the status of the response to request, or 0 if the connection fails.
func (c cluster) sendInBackground(request *http.Request) <-chan int {
	statuses := make(chan int, 1)
	go func() {
		defer close(statuses)
		if response, err := c.TrySendRequest(request); err == nil {
			statuses <- response.Status
		}
	}()
	return statuses
}
