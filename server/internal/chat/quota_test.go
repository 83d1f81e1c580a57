package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/delivery"
	"needlebook/server/test/testserver"
)

// newFixtureAtLimit returns a fixture whose verified artist has used the daily limit of 2.
func newFixtureAtLimit(t *testing.T) fixture {
	t.Helper()
	server := testserver.StartWithEnvironment(t, map[string]string{"LIMIT_MESSAGES_PER_DAY": "2"})
	f := newFixtureFor(server.CreateArtist(), testserver.RequestOptions{})
	f.artist.SendMessage(f.request.ID, "One")
	f.artist.SendMessage(f.request.ID, "Two")
	return f
}

func TestDailyLimit_RefusesByName(t *testing.T) {
	t.Parallel()
	f := newFixtureAtLimit(t)
	problem := f.artist.Post(f.messagesPath, testserver.JSON{"body": "Three"}).DecodeProblem()
	assert.Equal(t, "You've reached the limit of 2 messages a day. Please try again tomorrow.", problem.Detail)
	assert.Equal(t, "Two", f.getLatestMessage().Body)
}

func TestDailyLimit_ResetsAfterOneDay(t *testing.T) {
	t.Parallel()
	f := newFixtureAtLimit(t)
	f.server.Clock.Set(testserver.StartTime.Add(24 * time.Hour))
	assert.Equal(t, http.StatusCreated, f.artist.Post(f.messagesPath, testserver.JSON{"body": "Three"}).Status)
}

func TestDailyLimit_StoresStatusMessageForManualRetry(t *testing.T) {
	t.Parallel()
	f := newFixtureAtLimit(t)

	confirmed := f.artist.ConfirmRequest(f.request.ID, appointmentStart, 60)

	assert.Equal(t, contract.RequestStatusConfirmed, confirmed.Status)
	assert.True(t, f.getLatestMessage().CanRetry)
	assert.Empty(t, f.listEnvelopes(delivery.PurposeAppointmentUpdate))
}

func TestDailyLimit_IsLowerUntilAddressIsVerified(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithEnvironment(t, map[string]string{"LIMIT_UNVERIFIED_MESSAGES_PER_DAY": "1"})
	f := newFixtureFor(server.CreateArtistWith(testserver.ArtistOptions{IsUnverified: true}), testserver.RequestOptions{})
	f.artist.SendMessage(f.request.ID, "One")

	problem := f.artist.Post(f.messagesPath, testserver.JSON{"body": "Two"}).DecodeProblem()

	assert.Equal(t, "You've reached the limit of 1 message a day. Verify your email address to send more.", problem.Detail)
}

func TestReceiptLimit_AllowsFivePerContactAcrossArtists(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	other := f.server.CreateArtistWith(testserver.ArtistOptions{Handle: "other"})

	for range 6 {
		other.CreateRequest(testserver.RequestOptions{})
	}

	assert.Len(t, f.listEnvelopes(delivery.PurposeReceipt), 5)
}
