package chat_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/model"
	"needlebook/server/test/testserver"
)

func TestSendMessage_GoesFromQueuedToSentOnWhatsapp(t *testing.T) {
	t.Parallel()
	f := newFixtureFor(testserver.Start(t).CreateArtist(), testserver.RequestOptions{WhatsappNumber: "+4915112345678"})

	queued := f.artist.SendMessage(f.request.ID, " Hello Maya\n")
	envelopes := f.listEnvelopes(delivery.PurposeNewMessage)

	assert.Equal(t, contract.MessageStateQueued, queued.State)
	assert.Equal(t, contract.MessageStateSent, f.getLatestMessage().State)
	require.Len(t, envelopes, 1)
	assert.Equal(t, model.ChannelWhatsapp, envelopes[0].Channel)
	assert.Equal(t, "+4915112345678", envelopes[0].To)
	assert.Equal(t, "Hello Maya", envelopes[0].Body)
}

func TestSendMessage_RepeatedIDGivesOneMessageAndOneDelivery(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	body := testserver.JSON{"id": uuid.New(), "body": "Hello"}

	var senders sync.WaitGroup
	for range 4 {
		senders.Go(func() { assert.Equal(t, http.StatusCreated, f.artist.Post(f.messagesPath, body).Status) })
	}
	senders.Wait()

	assert.Len(t, f.artist.ListMessages(f.request.ID), 2, "the receipt and one message")
	assert.Len(t, f.listEnvelopes(delivery.PurposeNewMessage), 1)
}

func TestSendMessage_DoesNotRevealMessageOfAnotherArtist(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	message := f.artist.SendMessage(f.request.ID, "Private")
	other := newFixtureFor(f.server.CreateArtistWith(testserver.ArtistOptions{Handle: "other"}), testserver.RequestOptions{})

	problem := other.artist.Post(other.messagesPath, testserver.JSON{"id": message.ID, "body": "Mine"}).DecodeProblem()

	assert.Equal(t, "not_found", problem.Code)
	assert.Equal(t, "Private", f.getLatestMessage().Body)
}

func TestSendMessage_RejectsBlankBody(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	problem := f.artist.Post(f.messagesPath, testserver.JSON{"body": " \n"}).DecodeProblem()
	assert.Equal(t, &[]contract.FieldError{{Field: "body", Message: "Write a message or add a photo."}}, problem.Errors)
}

func TestSendMessage_RejectsClientWhoOptedOut(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.artist.SetEmailOptOut("maya@example.com", true)
	assert.Equal(t, "client_unreachable", f.artist.Post(f.messagesPath, testserver.JSON{"body": "Hello"}).DecodeProblem().Code)
}

func TestSendMessage_DeliversImageWithoutText(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	message := testserver.Decode[contract.Message](f.artist.Post(f.messagesPath, testserver.JSON{"imageId": f.artist.UploadImage().ID}))

	expected := f.server.GetPage(*message.ImageURL).RequireStatus(http.StatusOK).Body
	assert.Equal(t, expected, string(f.listEnvelopes(delivery.PurposeNewMessage)[0].ImageJPEG))
}

func TestSendMessage_RejectsImageOfAnotherArtist(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	imageID := f.server.CreateArtistWith(testserver.ArtistOptions{Handle: "other"}).UploadImage().ID

	response := f.artist.Post(f.messagesPath, testserver.JSON{"imageId": imageID})

	assert.Equal(t, http.StatusNotFound, response.Status)
}

func TestEnvelope_CarriesLinksThatTheThreadDoesNotShow(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	row := f.server.LoadRequestRow(f.request.ID)

	f.artist.SendMessage(f.request.ID, "Hello")

	actual := f.listEnvelopes(delivery.PurposeNewMessage)[0].Envelope
	expected := delivery.Envelope{
		DeliveryID:     actual.DeliveryID,
		References:     actual.References,
		Channel:        model.ChannelEmail,
		To:             "maya@example.com",
		Purpose:        delivery.PurposeNewMessage,
		SenderName:     "Ink Lab",
		Subject:        "Your tattoo with Ink Lab",
		Body:           "Hello",
		BookingURL:     f.server.URL + "/bookings/" + row.PageToken,
		UnsubscribeURL: f.server.URL + "/unsubscribe/" + row.ReplyToken,
		ReplyTo:        "reply+" + row.ReplyToken + "@needlebook.test",
	}
	assert.Equal(t, expected, actual)
	assert.NotContains(t, f.artist.Get(f.messagesPath).Body, row.PageToken)
}

func TestThread_IsNotFoundForAnotherArtist(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	other := f.server.CreateArtistWith(testserver.ArtistOptions{Handle: "other"})

	for _, response := range []testserver.Response{
		other.Get(f.messagesPath),
		other.Post(f.messagesPath, testserver.JSON{"body": "Hello"}),
		other.Post(f.requestPath+"/read-receipts", nil),
		other.Post("/messages/"+f.getLatestMessage().ID.String()+"/retry", nil),
		other.Get("/reply-templates?requestId=" + f.request.ID.String()),
	} {
		assert.Equal(t, http.StatusNotFound, response.Status)
	}
}
