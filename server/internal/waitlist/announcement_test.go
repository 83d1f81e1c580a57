package waitlist_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/client"
	"needlebook/server/internal/model"
	"needlebook/server/test/fakechannel"
	"needlebook/server/test/testserver"
)

func listAnnouncements(server *testserver.Server) []fakechannel.Accepted {
	return slices.DeleteFunc(server.Channel.ListAccepted(), func(mail fakechannel.Accepted) bool {
		return mail.Subject != "Ink Lab: books are open"
	})
}

func TestAnnouncement_IsSentAtScheduledOpening(t *testing.T) {
	t.Parallel()
	server, artist := createClosedArtist(t)
	entryToken := addConfirmedEntry(t, artist)
	setIntake(artist, testserver.JSON{"mode": "scheduled", "intakeOpensAt": "2027-06-14T08:00:00Z", "intakeClosesAt": "2027-06-15T16:00:00Z"})
	require.Empty(t, listAnnouncements(server))

	server.SetClock(testserver.ParseTime("2027-06-14T08:00:00Z"))

	announcements := listAnnouncements(server)
	require.Len(t, announcements, 1)
	assert.Contains(t, announcements[0].Body, "Books close on Tuesday 15 June at 18:00 (Berlin time).")
	assert.Equal(t, server.URL+"/ink-lab", announcements[0].Action.URL)
	assert.Equal(t, server.URL+"/waitlist/"+entryToken+"/unsubscribe", announcements[0].UnsubscribeURL)
}

func TestAnnouncement_IsNotRepeatedWhenOpenIntakeIsEdited(t *testing.T) {
	t.Parallel()
	server, artist := createClosedArtist(t)
	addConfirmedEntry(t, artist)
	setIntake(artist, testserver.JSON{"mode": "open"})

	setIntake(artist, testserver.JSON{"mode": "scheduled", "intakeClosesAt": "2027-06-15T16:00:00Z"})

	assert.Len(t, listAnnouncements(server), 1)
}

func TestAnnouncement_IsRepeatedOnlyAfterClosingForOver30Minutes(t *testing.T) {
	t.Parallel()
	for closedDuration, expectedCount := range map[time.Duration]int{30 * time.Minute: 1, 31 * time.Minute: 2} {
		t.Run(closedDuration.String(), func(t *testing.T) {
			t.Parallel()
			server, artist := createClosedArtist(t)
			addConfirmedEntry(t, artist)
			setIntake(artist, testserver.JSON{"mode": "open"})
			setIntake(artist, testserver.JSON{"mode": "closed"})
			server.AdvanceClock(closedDuration)

			setIntake(artist, testserver.JSON{"mode": "open"})

			assert.Len(t, listAnnouncements(server), expectedCount)
		})
	}
}

func TestAnnouncement_IsSentOnceByConcurrentSweeps(t *testing.T) {
	t.Parallel()
	server, artist := createClosedArtist(t)
	addConfirmedEntry(t, artist)
	artist.Put("/intake", testserver.JSON{"mode": "open"}).RequireStatus(http.StatusOK)

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { assert.NoError(t, server.Services.Waitlist.AnnounceOpenings(t.Context())) })
	}
	group.Wait()
	server.RunJobs()

	assert.Len(t, listAnnouncements(server), 1)
}

func TestAnnouncement_WaitsUntilProfileIsPublished(t *testing.T) {
	t.Parallel()
	server, artist := createClosedArtist(t)
	addConfirmedEntry(t, artist)
	artist.Patch("/profile", testserver.JSON{"published": false}).RequireStatus(http.StatusOK)
	setIntake(artist, testserver.JSON{"mode": "open"})
	require.Empty(t, listAnnouncements(server))

	artist.Patch("/profile", testserver.JSON{"published": true}).RequireStatus(http.StatusOK)
	server.RunJobs()

	assert.Len(t, listAnnouncements(server), 1)
}

func TestAnnouncement_SkipsAddressWithoutConsent(t *testing.T) {
	t.Parallel()
	for name, arrange := range map[string]func(*testing.T, *testserver.Artist){
		"unconfirmed": func(t *testing.T, artist *testserver.Artist) { addUnconfirmedEntry(t, artist) },
		"unsubscribed": func(t *testing.T, artist *testserver.Artist) {
			require.NoError(t, artist.Server.Services.Waitlist.Unsubscribe(t.Context(), addConfirmedEntry(t, artist)))
		},
		"opted out": func(t *testing.T, artist *testserver.Artist) {
			addConfirmedEntry(t, artist)
			contact := client.Contact{Channel: model.ChannelEmail, Address: subscriberEmail}
			require.NoError(t, artist.Server.Services.Clients.SetOptOut(artist.Server.DB, artist.ID, contact, true))
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server, artist := createClosedArtist(t)
			arrange(t, artist)

			setIntake(artist, testserver.JSON{"mode": "open"})

			assert.Empty(t, listAnnouncements(server))
		})
	}
}
