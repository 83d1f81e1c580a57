package chat_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/chat"
	"needlebook/server/internal/contract"
	"needlebook/server/internal/delivery"
)

func TestReceive_MarksThreadUnreadAndNotifies(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.server.ReceiveReply(f.request.ID, chat.Incoming{Body: "Yes please"})

	assert.Equal(t, contract.MessageStateReceived, f.getLatestMessage().State)
	assert.True(t, f.artist.GetRequest(f.request.ID).HasUnreadMessages)
	assert.Equal(t, "Maya Okafor replied", f.artist.ListNotifications()[0].Title)
}

func TestReceive_IgnoresRepeatedMessage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, incoming := range []chat.Incoming{
		{Body: "By page", ID: new(uuid.New())},
		{Body: "By email", ProviderID: "<1@example.com>"},
	} {
		f.server.ReceiveReply(f.request.ID, incoming)
		f.server.ReceiveReply(f.request.ID, incoming)
	}

	assert.Len(t, f.artist.ListMessages(f.request.ID), 3, "the receipt and two replies")
}

func TestReceive_StoresOneMessagePerImage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.server.ReceiveReply(f.request.ID, chat.Incoming{Body: "Like these", ImageIDs: []uuid.UUID{f.artist.UploadImage().ID, f.artist.UploadImage().ID}})

	replies := f.artist.ListMessages(f.request.ID)[:2]
	assert.Equal(t, []string{"", "Like these"}, listBodies(replies))
	assert.NotEqual(t, *replies[0].ImageURL, *replies[1].ImageURL)
}

func TestReceive_HidesQuotedPageLinkFromArtist(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bookingURL := f.listEnvelopes(delivery.PurposeReceipt)[0].BookingURL

	f.server.ReceiveReply(f.request.ID, chat.Incoming{Body: "Is " + bookingURL + " mine?"})

	assert.Equal(t, "Is [private link] mine?", f.getLatestMessage().Body)
	assert.Equal(t, "Is [private link] mine?", f.artist.ListNotifications()[0].Body)
}

func TestMarkChatRead_ClearsThreadAndOnlyItsReplyNotifications(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.ReceiveReply(f.request.ID, chat.Incoming{Body: "Yes please"})

	f.artist.Post(f.requestPath+"/read-receipts", nil).RequireStatus(http.StatusNoContent)

	notifications := f.artist.ListNotifications()
	assert.False(t, f.artist.GetRequest(f.request.ID).HasUnreadMessages)
	assert.True(t, notifications[0].IsRead, "reply")
	assert.False(t, notifications[1].IsRead, "new request")
}
