package email_test

import (
	"context"
	"errors"
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/channel/email"
	"needlebook/server/test/mailserver"
)

const malformedContent = "Content-Type: multipart/mixed\n\nNo boundary"

type pollerFixture struct {
	*email.Poller
	server *mailserver.Server
	// intercept runs before a body is recorded, and can refuse it.
	intercept      func(body string) error
	receiveCount   int
	receivedBodies []string
}

func newPollerFixture(t *testing.T, contents ...string) *pollerFixture {
	t.Helper()
	fixture := &pollerFixture{server: mailserver.Start(t, mailserver.Options{}), intercept: func(string) error { return nil }}
	fixture.Poller = &email.Poller{Settings: fixture.server.Settings, RootCAs: fixture.server.RootCAs, Receive: fixture.receiveMessage}
	for _, content := range contents {
		fixture.server.AppendToInbox(replyHeaders + content)
	}
	return fixture
}

func (f *pollerFixture) receiveMessage(_ context.Context, message io.Reader) error {
	f.receiveCount++
	parsed, err := email.ParseMessage(message)
	if err != nil {
		return err
	}
	if err := f.intercept(parsed.Body); err != nil {
		return err
	}
	f.receivedBodies = append(f.receivedBodies, parsed.Body)
	return nil
}

func TestPollInbox_DeletesHandledMail(t *testing.T) {
	t.Parallel()
	fixture := newPollerFixture(t, "\nFirst", "\nSecond")

	require.NoError(t, fixture.PollInbox(t.Context()))

	assert.Equal(t, []string{"First", "Second"}, fixture.receivedBodies)
	assert.Zero(t, fixture.server.CountInboxMessages())
}

func TestPollInbox_ContinuesAfterMalformedMail(t *testing.T) {
	t.Parallel()
	fixture := newPollerFixture(t, malformedContent, "\nSecond")

	require.NoError(t, fixture.PollInbox(t.Context()))

	assert.Equal(t, []string{"Second"}, fixture.receivedBodies)
}

func TestPollInbox_KeepsMalformedMailWithoutReadingItAgain(t *testing.T) {
	t.Parallel()
	fixture := newPollerFixture(t, malformedContent)
	require.NoError(t, fixture.PollInbox(t.Context()))

	require.NoError(t, fixture.PollInbox(t.Context()))

	assert.Equal(t, 1, fixture.receiveCount)
	assert.Equal(t, 1, fixture.server.CountInboxMessages())
}

func TestPollInbox_ContinuesAfterPanic(t *testing.T) {
	t.Parallel()
	fixture := newPollerFixture(t, "\nFirst", "\nSecond")
	fixture.intercept = func(body string) error {
		if body == "First" {
			panic("parser defect")
		}
		return nil
	}

	require.NoError(t, fixture.PollInbox(t.Context()))

	assert.Equal(t, []string{"Second"}, fixture.receivedBodies)
}

func TestPollInbox_RetriesMailAfterTransientFailure(t *testing.T) {
	t.Parallel()
	errOutage := errors.New("database is unavailable")
	fixture := newPollerFixture(t, "\nFirst", "\nSecond")
	fixture.intercept = func(string) error {
		if fixture.receiveCount == 1 {
			return errOutage
		}
		return nil
	}
	require.ErrorIs(t, fixture.PollInbox(t.Context()), errOutage)

	require.NoError(t, fixture.PollInbox(t.Context()))

	assert.Equal(t, []string{"Second", "First"}, fixture.receivedBodies)
}

func TestPollInbox_NamesSettingsOnFailedLogin(t *testing.T) {
	t.Parallel()
	fixture := newPollerFixture(t)
	fixture.Settings.IMAPPassword = "incorrect"

	require.ErrorContains(t, fixture.PollInbox(t.Context()), "IMAP_USERNAME and IMAP_PASSWORD")
}
