package chat_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/chat"
	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func listChats(artist *testserver.Artist, query string) (clientNames []string, page contract.ChatPage) {
	page = testserver.Decode[contract.ChatPage](artist.Get("/chats" + query))
	for _, item := range page.Items {
		clientNames = append(clientNames, item.ClientName)
	}
	return clientNames, page
}

func createChats(artist *testserver.Artist, clientNames ...string) {
	for _, name := range clientNames {
		artist.SendMessage(artist.CreateRequest(testserver.RequestOptions{Name: name}).ID, "Hello")
	}
}

func TestListMessages_PagesInSendOrderWhateverTheIDs(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, body := range []string{"1", "2", "3", "4"} {
		f.artist.Post(f.messagesPath, testserver.JSON{"id": uuid.New(), "body": body}).RequireStatus(http.StatusCreated)
	}

	first := testserver.Decode[contract.MessagePage](f.artist.Get(f.messagesPath + "?limit=2"))
	second := testserver.Decode[contract.MessagePage](f.artist.Get(f.messagesPath + "?limit=2&cursor=" + first.NextCursor.MustGet()))

	assert.Equal(t, []string{"4", "3", "2", "1"}, listBodies(slices.Concat(first.Items, second.Items)))
}

func TestListChats_OmitsThreadWithOnlyReceipt(t *testing.T) {
	t.Parallel()
	clientNames, _ := listChats(newFixture(t).artist, "")
	assert.Empty(t, clientNames)
}

func TestListChats_PagesByLatestMessage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.artist.SendMessage(f.request.ID, "Hello")
	createChats(f.artist, "Ben", "Cleo")
	f.server.ReceiveReply(f.request.ID, chat.Incoming{Body: "Hi"})

	firstNames, firstPage := listChats(f.artist, "?limit=2")
	secondNames, _ := listChats(f.artist, "?limit=2&cursor="+firstPage.NextCursor.MustGet())

	assert.Equal(t, []string{"Maya Okafor", "Cleo", "Ben"}, slices.Concat(firstNames, secondNames))
}

func TestListChats_PreviewsLatestMessage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.ReceiveReply(f.request.ID, chat.Incoming{Body: "Like this", ImageIDs: []uuid.UUID{f.artist.UploadImage().ID}})

	_, page := listChats(f.artist, "")

	expected := []contract.Chat{{
		RequestID: f.request.ID, ClientName: "Maya Okafor", Status: "new", Channel: new(contract.ChannelEmail), HasUnreadMessages: true,
		LastMessage: contract.MessagePreview{
			Body: "Like this", Direction: "in", Kind: "chat", State: "received", HasImage: true, CreatedAt: testserver.StartTime,
		},
	}}
	assert.Equal(t, expected, page.Items)
}

func TestListChats_SearchIgnoresCaseAndAccents(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	createChats(artist, "Álvaro Novák", "Ben")
	clientNames, _ := listChats(artist, "?search=NOVAK")
	assert.Equal(t, []string{"Álvaro Novák"}, clientNames)
}
