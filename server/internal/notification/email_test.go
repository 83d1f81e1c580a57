package notification_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/chat"
	"needlebook/server/test/fakechannel"
	"needlebook/server/test/testserver"
)

// listEmailsAfter advances the clock by delay and returns all mail to the artist.
func listEmailsAfter(artist *testserver.Artist, delay time.Duration) []fakechannel.Accepted {
	artist.Server.AdvanceClock(delay)
	return slices.DeleteFunc(artist.Server.Channel.ListAccepted(), func(accepted fakechannel.Accepted) bool {
		return accepted.To != artist.Email
	})
}

func TestEmailFallback_IsSentOnceAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	createRequests(artist, "Ada")

	assert.Empty(t, listEmailsAfter(artist, 5*time.Minute-time.Second))
	assert.Len(t, listEmailsAfter(artist, time.Second), 1)
	assert.Len(t, listEmailsAfter(artist, time.Hour), 1)
}

func TestEmailFallback_QuotesNotificationsOfOneRequest(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	artist.Server.ReceiveReply(createRequests(artist, "Ada").ID, chat.Incoming{Body: "Is Friday free?"})
	assert.Contains(t, listEmailsAfter(artist, 5*time.Minute)[0].Body, "Ada replied\nIs Friday free?")
}

func TestEmailFallback_BatchesSeveralRequestsWithoutNames(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	createRequests(artist, "Ada")
	artist.Server.AdvanceClock(4 * time.Minute)
	artist.Server.ReceiveReply(createRequests(artist, "Ben").ID, chat.Incoming{Body: "Hello"})

	emails := listEmailsAfter(artist, time.Minute)

	require.Len(t, emails, 1)
	assert.Equal(t, "2 new requests and more", emails[0].Subject)
	assert.Contains(t, emails[0].Body, "2 new requests\n1 reply")
	assert.NotRegexp(t, "Ada|Ben", emails[0].Body)
}

func TestEmailFallback_IsSuppressed(t *testing.T) {
	t.Parallel()
	for name, suppress := range map[string]func(*testserver.Artist){
		"read":     func(artist *testserver.Artist) { markRead(artist, testserver.JSON{}) },
		"muted":    func(artist *testserver.Artist) { savePreferences(artist, true, []string{"newRequest"}) },
		"disabled": func(artist *testserver.Artist) { savePreferences(artist, false, []string{}) },
	} {
		artist := testserver.Start(t).CreateArtist()
		createRequests(artist, "Ada")
		suppress(artist)
		assert.Empty(t, listEmailsAfter(artist, 5*time.Minute), name)
	}
}

func TestEmailFallback_IsNotSentToUnverifiedAddress(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtistWith(testserver.ArtistOptions{IsUnverified: true})
	createRequests(artist, "Ada")
	assert.Empty(t, listEmailsAfter(artist, 5*time.Minute))
}

func TestEmailFallback_AwaitingRetryIsErasedWithItsRequest(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	request := createRequests(artist, "Ada")
	server.Channel.SetRefusal(fakechannel.ErrTransient)
	server.AdvanceClock(5 * time.Minute)
	server.Channel.SetRefusal(nil)

	artist.Delete("/clients/" + request.ClientID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listEmailsAfter(artist, 5*time.Minute))
}
