// Package testserver runs the real router in-process, with a fake channel, a fake clock and a
// throwaway database.
package testserver

import (
	"maps"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"needlebook/server/internal/app"
	"needlebook/server/internal/config"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/model"
	"needlebook/server/test/fakechannel"
	"needlebook/server/test/fakeclock"
	"needlebook/server/test/testdatabase"
)

// StartTime is the first instant of the fake clock: Tuesday 1 June 2027, 09:00 in Berlin.
var StartTime = time.Date(2027, time.June, 1, 7, 0, 0, 0, time.UTC)

// Server is one running replica.
type Server struct {
	*app.App
	URL      string
	Settings config.Config
	Clock    *fakeclock.FakeClock
	// Channel receives both email and WhatsApp.
	Channel *fakechannel.FakeChannel

	t testing.TB
	// baseURL receives the requests of the test.
	baseURL   string
	transport *http.Transport
}

// Start runs a server until t ends. Its workers run, but its jobs run only on SetClock and RunJobs.
func Start(t testing.TB) *Server {
	t.Helper()
	return StartWithEnvironment(t, nil)
}

// StartWithEnvironment is Start with settings overridden. Overriding DATABASE_URL with that of
// another Server starts a second replica.
func StartWithEnvironment(t testing.TB, overrides map[string]string) *Server {
	t.Helper()
	httpServer := httptest.NewUnstartedServer(nil)
	baseURL := "http://" + httpServer.Listener.Addr().String()
	server := NewUnstarted(t, BuildEnvironment(t, baseURL, overrides)).WithBaseURL(baseURL)

	var workers sync.WaitGroup
	workers.Go(func() { server.RunWorkers(t.Context()) })
	httpServer.Config.Handler = server.Router
	httpServer.Start()
	t.Cleanup(func() {
		workers.Wait()
		httpServer.Close()
	})
	return server
}

// BuildEnvironment returns the settings of a server at publicURL. It creates a database unless
// overrides names one.
func BuildEnvironment(t testing.TB, publicURL string, overrides map[string]string) map[string]string {
	t.Helper()
	environment := map[string]string{
		"DATABASE_MAX_CONNECTIONS": "4",
		"PUBLIC_URL":               publicURL,
		"MEDIA_DIR":                t.TempDir(),
		"SECRET_KEY":               "test-secret-key-with-more-than-32-characters",
		"MAIL_FROM_ADDRESS":        "hello@needlebook.test",
		"MAIL_REPLY_ADDRESS":       "reply@needlebook.test",
		"WHATSAPP_API_URL":         publicURL,
		"WHATSAPP_PHONE_NUMBER_ID": "1234567890",
		"WHATSAPP_APP_SECRET":      "test-app-secret",
		"WHATSAPP_VERIFY_TOKEN":    "test-verify-token",
	}
	maps.Copy(environment, overrides)
	if environment["DATABASE_URL"] == "" {
		environment["DATABASE_URL"] = testdatabase.Create(t)
	}
	return environment
}

// NewUnstarted wires a server that runs no worker and does not listen. With WithBaseURL, its
// factories and clients drive a replica in another process.
func NewUnstarted(t testing.TB, environment map[string]string) *Server {
	t.Helper()
	settings, err := config.Parse(environment)
	require.NoError(t, err)
	server := &Server{
		URL:       settings.PublicURL,
		Settings:  settings,
		Clock:     fakeclock.New(StartTime),
		Channel:   &fakechannel.FakeChannel{},
		t:         t,
		transport: &http.Transport{},
	}
	server.App, err = app.New(t.Context(), settings, app.Dependencies{
		Clock: server.Clock,
		Channels: map[model.Channel]delivery.MessageChannel{
			model.ChannelEmail:    server.Channel,
			model.ChannelWhatsapp: server.Channel,
		},
		BcryptCost: bcrypt.MinCost,
	})
	require.NoError(t, err)
	t.Cleanup(func() {
		server.transport.CloseIdleConnections()
		server.Close()
	})
	return server
}

// WithBaseURL returns a copy of s that sends its requests to baseURL.
func (s *Server) WithBaseURL(baseURL string) *Server {
	copied := *s
	copied.baseURL = baseURL
	return &copied
}

// WithTest returns a copy of s that reports its failures to the subtest t.
func (s *Server) WithTest(t testing.TB) *Server {
	copied := *s
	copied.t = t
	return &copied
}

// RunJobs runs every job once. When it returns, every due delivery has been attempted.
func (s *Server) RunJobs() {
	s.t.Helper()
	require.NoError(s.t, s.RunJobsOnce(s.t.Context()))
}

// SetClock moves the clock to now and runs the jobs.
func (s *Server) SetClock(now time.Time) {
	s.t.Helper()
	s.Clock.Set(now)
	s.RunJobs()
}

// AdvanceClock moves the clock forward by duration and runs the jobs.
func (s *Server) AdvanceClock(duration time.Duration) {
	s.t.Helper()
	s.SetClock(s.Clock.Now().Add(duration))
}

// ParseTime parses an RFC 3339 literal of a test, and panics on a malformed one.
func ParseTime(value string) time.Time {
	instant, err := time.Parse(time.RFC3339, value)
	if err != nil {
		panic(err)
	}
	return instant.UTC()
}
