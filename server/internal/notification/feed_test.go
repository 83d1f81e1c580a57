package notification_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"needlebook/server/internal/chat"
	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
	"needlebook/server/internal/notification"
	"needlebook/server/test/testserver"
)

func createRequests(artist *testserver.Artist, clientNames ...string) (last contract.BookingRequest) {
	for _, name := range clientNames {
		last = artist.CreateRequest(testserver.RequestOptions{Name: name})
	}
	return last
}

func markRead(artist *testserver.Artist, selection testserver.JSON) {
	artist.Post("/notifications/read-receipts", selection).RequireStatus(http.StatusNoContent)
}

func getFeed(artist *testserver.Artist, query string) contract.NotificationPage {
	return testserver.Decode[contract.NotificationPage](artist.Get("/notifications" + query))
}

func TestBurst_IsOneGroupedEntry(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()

	createRequests(artist, "Ada", "Ben", "Cleo")

	feed := getFeed(artist, "")
	require.Len(t, feed.Items, 1)
	assert.Equal(t, "3 new requests", feed.Items[0].Title)
	assert.Equal(t, 3, feed.Items[0].Count)
	assert.Nil(t, feed.Items[0].RequestID)
	assert.Equal(t, 1, feed.UnreadCount)
}

func TestBurst_GroupsOverlappingTransactionsWithoutBlocking(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	input := notification.Input{ArtistID: artist.ID, Kind: model.NotificationNewRequest, Title: "New request"}

	require.NoError(t, server.DB.Transaction(func(first *gorm.DB) error {
		require.NoError(t, server.Services.Notifications.Notify(first, input))
		return server.DB.Transaction(func(second *gorm.DB) error { return server.Services.Notifications.Notify(second, input) })
	}))

	assert.Equal(t, 2, artist.ListNotifications()[0].Count)
}

func TestBurst_EndsAfterTenMinutesWithoutRequest(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	createRequests(artist, "Ada")
	artist.Server.AdvanceClock(11 * time.Minute)
	createRequests(artist, "Ben")
	assert.Len(t, artist.ListNotifications(), 2)
}

func TestBurst_EndsWhenRead(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	createRequests(artist, "Ada")
	markRead(artist, testserver.JSON{})
	createRequests(artist, "Ben")
	assert.Len(t, artist.ListNotifications(), 2)
}

func TestListNotifications_PagesWithoutRepeatingGroup(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	artist.Server.ReceiveReply(createRequests(artist, "Ada").ID, chat.Incoming{Body: "Hello"})
	createRequests(artist, "Ben")

	first := getFeed(artist, "?limit=1")
	second := getFeed(artist, "?limit=1&cursor="+first.NextCursor.MustGet())

	assert.Equal(t, "2 new requests", first.Items[0].Title)
	assert.Equal(t, "Ada replied", second.Items[0].Title)
	assert.True(t, second.NextCursor.IsNull())
}

func TestMarkNotificationsRead_ByIDCoversWholeGroup(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	artist.Server.ReceiveReply(createRequests(artist, "Ada", "Ben").ID, chat.Incoming{Body: "Hello"})

	markRead(artist, testserver.JSON{"ids": []uuid.UUID{artist.ListNotifications()[1].ID}})

	feed := getFeed(artist, "")
	assert.True(t, feed.Items[1].IsRead)
	assert.Equal(t, 1, feed.UnreadCount)
}

func TestMarkNotificationsRead_ByRequestLeavesRestOfGroupUnread(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	request := createRequests(artist, "Ada", "Ben")
	artist.Server.ReceiveReply(request.ID, chat.Incoming{Body: "Hello"})

	markRead(artist, testserver.JSON{"requestId": request.ID})

	entries := artist.ListNotifications()
	assert.True(t, entries[0].IsRead, "reply")
	assert.False(t, entries[1].IsRead, "group")
}

func TestMarkNotificationsRead_EmptyIDListSelectsNothing(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	createRequests(artist, "Ada")
	markRead(artist, testserver.JSON{"ids": []uuid.UUID{}})
	assert.Equal(t, 1, getFeed(artist, "").UnreadCount)
}

func TestMarkNotificationsRead_IgnoresIDOfAnotherArtist(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	createRequests(artist, "Ada")
	other := artist.Server.CreateArtistWith(testserver.ArtistOptions{Handle: "other"})

	markRead(other, testserver.JSON{"ids": []uuid.UUID{artist.ListNotifications()[0].ID}})

	assert.Equal(t, 1, getFeed(artist, "").UnreadCount)
}

func TestErasedRequest_LeavesFeedWithItsNotifications(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	kept, erased := createRequests(artist, "Ada"), createRequests(artist, "Ben")
	artist.Server.ReceiveReply(erased.ID, chat.Incoming{Body: "Hello"})

	artist.Delete("/clients/" + erased.ClientID.String()).RequireStatus(http.StatusNoContent)

	entries := artist.ListNotifications()
	require.Len(t, entries, 1)
	assert.Equal(t, &kept.ID, entries[0].RequestID)
}

func TestFeed_DropsEntriesAfterNinetyDays(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	createRequests(artist, "Ada")
	artist.Server.AdvanceClock(91 * 24 * time.Hour)
	assert.Empty(t, artist.ListNotifications())
}
