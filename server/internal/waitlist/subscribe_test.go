package waitlist_test

import (
	"fmt"
	"net/http"
	"path"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

const subscriberEmail = "maya@example.com"

func setIntake(artist *testserver.Artist, input testserver.JSON) {
	artist.Put("/intake", input).RequireStatus(http.StatusOK)
	artist.Server.RunJobs()
}

func createClosedArtist(t *testing.T) (*testserver.Server, *testserver.Artist) {
	t.Helper()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	setIntake(artist, testserver.JSON{"mode": "closed"})
	return server, artist
}

func subscribeEmail(t *testing.T, artist *testserver.Artist, rawEmail string) error {
	t.Helper()
	owner, err := artist.Server.Services.Artists.GetByHandle(t.Context(), artist.Handle)
	if err != nil {
		return err
	}
	return artist.Server.Services.Waitlist.Subscribe(t.Context(), owner, rawEmail)
}

// addUnconfirmedEntry returns the token of the latest confirmation mail.
func addUnconfirmedEntry(t *testing.T, artist *testserver.Artist) string {
	t.Helper()
	require.NoError(t, subscribeEmail(t, artist, subscriberEmail))
	artist.Server.RunJobs()
	accepted := artist.Server.Channel.ListAccepted()
	require.NotEmpty(t, accepted)
	return path.Base(accepted[len(accepted)-1].Action.URL)
}

func addConfirmedEntry(t *testing.T, artist *testserver.Artist) string {
	t.Helper()
	entryToken := addUnconfirmedEntry(t, artist)
	_, err := artist.Server.Services.Waitlist.Confirm(t.Context(), entryToken)
	require.NoError(t, err)
	return entryToken
}

func countWaitlist(artist *testserver.Artist) int {
	return testserver.Decode[contract.Intake](artist.Get("/intake")).WaitlistCount
}

func TestSubscribe_CountsAddressOnlyAfterConfirmation(t *testing.T) {
	t.Parallel()
	server, artist := createClosedArtist(t)
	entryToken := addUnconfirmedEntry(t, artist)
	require.Zero(t, countWaitlist(artist))

	_, err := server.Services.Waitlist.Confirm(t.Context(), entryToken)

	require.NoError(t, err)
	assert.Equal(t, 1, countWaitlist(artist))
}

func TestSubscribe_RefusesInvalidAddress(t *testing.T) {
	t.Parallel()
	_, artist := createClosedArtist(t)

	refusal := apperror.Classify(subscribeEmail(t, artist, "maya"))

	assert.Equal(t, []apperror.FieldError{{Field: "email", Message: "Enter an email address, such as name@example.com"}}, refusal.Fields)
}

func TestSubscribe_SendsOneMailForConcurrentRequests(t *testing.T) {
	t.Parallel()
	server, artist := createClosedArtist(t)

	var group sync.WaitGroup
	for range 8 {
		group.Go(func() { assert.NoError(t, subscribeEmail(t, artist, " Maya@Example.com")) })
	}
	group.Wait()
	server.RunJobs()

	require.Len(t, server.Channel.ListAccepted(), 1)
	assert.Equal(t, subscriberEmail, server.Channel.ListAccepted()[0].To)
}

func TestSubscribe_SendsAtMostThreeConfirmationsPerEntry(t *testing.T) {
	t.Parallel()
	server, artist := createClosedArtist(t)

	for range 5 {
		addUnconfirmedEntry(t, artist)
		server.AdvanceClock(time.Hour)
	}

	assert.Len(t, server.Channel.ListAccepted(), 3)
}

func TestSubscribe_LimitsUnconfirmedEntriesAcrossArtists(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for index := range 6 {
		addUnconfirmedEntry(t, server.CreateArtistWith(testserver.ArtistOptions{Handle: fmt.Sprintf("artist-%d", index)}))
	}

	assert.Len(t, server.Channel.ListAccepted(), 5)
}

func TestSubscribe_SendsNothingToConfirmedAddress(t *testing.T) {
	t.Parallel()
	server, artist := createClosedArtist(t)
	addConfirmedEntry(t, artist)
	server.AdvanceClock(2 * time.Hour)

	addUnconfirmedEntry(t, artist)

	assert.Len(t, server.Channel.ListAccepted(), 1)
}

func TestUnconfirmedEntry_IsErasedAfterOneWeek(t *testing.T) {
	t.Parallel()
	server, artist := createClosedArtist(t)
	entryToken := addUnconfirmedEntry(t, artist)

	server.AdvanceClock(7 * 24 * time.Hour)

	_, err := server.Services.Waitlist.Confirm(t.Context(), entryToken)
	assert.Equal(t, apperror.ErrNotFound, apperror.Classify(err))
}
