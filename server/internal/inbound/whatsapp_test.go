package inbound_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/delivery"
	"needlebook/server/test/testserver"
	"needlebook/server/test/testthread"
	"needlebook/server/test/whatsappserver"
)

func startWithMediaServer(t *testing.T) (*testthread.Thread, *whatsappserver.Server) {
	t.Helper()
	provider := whatsappserver.Start(t)
	server := testserver.StartWithEnvironment(t, map[string]string{
		"WHATSAPP_API_URL":      provider.Settings.APIURL,
		"WHATSAPP_ACCESS_TOKEN": provider.Settings.AccessToken,
	})
	return testthread.CreateOnWhatsapp(t, server.CreateArtist()), provider
}

func postImage(thread *testthread.Thread, mediaID string) {
	thread.PostWhatsappMessage("", testserver.JSON{"type": "image", "image": testserver.JSON{"id": mediaID, "caption": "Here"}})
}

func TestReceiveWhatsapp_DiscardsUnknownSender(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnWhatsapp(t)

	thread.PostWhatsappMessage("Hi", testserver.JSON{"from": "491709999999"})
	thread.PostWhatsappMessage("Hi", testserver.JSON{"from": nil, "from_user_id": "DE.unknown"})

	assert.Empty(t, thread.ListReplyBodies())
}

func TestReceiveWhatsapp_MatchesNumberVariants(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	for storedNumber, waID := range map[string]string{
		"+5531988887777": "553188887777",
		"+553177776666":  "5531977776666",
		"+525512345678":  "5215512345678",
		"+541123456789":  "5491123456789",
	} {
		thread := testthread.Create(t, artist, testserver.RequestOptions{WhatsappNumber: storedNumber})

		thread.PostWhatsappMessage("Hi", testserver.JSON{"from": waID})

		assert.Equal(t, []string{"Hi"}, thread.ListReplyBodies(), storedNumber)
	}
}

func TestReceiveWhatsapp_MatchesWaIDOfSendResponse(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnWhatsapp(t)
	thread.Channel.SetNextReceipt(delivery.Receipt{ProviderID: "wamid.1", RecipientID: "4900000"})
	thread.SendText("Hello")

	thread.PostWhatsappMessage("Hi", testserver.JSON{"from": "4900000"})

	assert.Equal(t, []string{"Hi"}, thread.ListReplyBodies())
}

func TestReceiveWhatsapp_MatchesBusinessScopedIDOfEarlierMessage(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnWhatsapp(t)
	thread.PostWhatsappMessage("First", testserver.JSON{"from_user_id": "DE.1"})

	thread.PostWhatsappMessage("Second", testserver.JSON{"from": nil, "from_user_id": "DE.1"})

	assert.Equal(t, []string{"First", "Second"}, thread.ListReplyBodies())
}

func TestReceiveWhatsapp_MatchesBusinessScopedIDOfStatus(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnWhatsapp(t)
	thread.PostWebhook("statuses", testserver.JSON{"id": thread.GetLastAccepted().ProviderID, "status": "delivered", "recipient_user_id": "DE.1"})

	thread.PostWhatsappMessage("Hi", testserver.JSON{"from": nil, "from_user_id": "DE.1"})

	assert.Equal(t, []string{"Hi"}, thread.ListReplyBodies())
}

func TestReceiveWhatsapp_UsesMostRecentlyActiveRequest(t *testing.T) {
	t.Parallel()
	older := testthread.StartOnWhatsapp(t)
	newer := testthread.CreateOnWhatsapp(t, older.Artist)
	older.SendText("Hello")

	older.PostWhatsappText("Hi")

	assert.Equal(t, []string{"Hi"}, older.ListReplyBodies())
	assert.Empty(t, newer.ListReplyBodies())
}

func TestReceiveWhatsapp_GivesOneMessageAndEventForConcurrentDuplicates(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnWhatsapp(t)
	socket := thread.Artist.OpenSocket()

	var webhooks sync.WaitGroup
	for range 5 {
		webhooks.Go(func() { thread.PostWhatsappMessage("Repeated", testserver.JSON{"id": "wamid.1"}) })
	}
	webhooks.Wait()
	thread.PostWhatsappText("Sentinel")

	var eventBodies []string
	for len(eventBodies) < 2 {
		if message := socket.WaitForEvent("message.new").Message; message.Direction == contract.MessageDirectionIn {
			eventBodies = append(eventBodies, message.Body)
		}
	}
	assert.Equal(t, []string{"Repeated", "Sentinel"}, eventBodies)
	assert.Equal(t, []string{"Repeated", "Sentinel"}, thread.ListReplyBodies())
}

func TestReceiveWhatsapp_ShowsVoiceNoteAsPlaceholder(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnWhatsapp(t)

	thread.PostWhatsappMessage("", testserver.JSON{"type": "audio"})

	message := thread.GetLastMessage()
	assert.Equal(t, contract.MessageKindUnsupported, message.Kind)
	assert.Equal(t, "Voice note (can't be shown here)", message.Body)
}

func TestReceiveWhatsapp_DownloadsPhoto(t *testing.T) {
	t.Parallel()
	thread, provider := startWithMediaServer(t)

	postImage(thread, provider.StoreMedia(testserver.EncodeJPEG(40, 30)))

	assertLastMessageHasPhoto(t, thread)
}

func TestReceiveWhatsapp_RetriesFailedDownload(t *testing.T) {
	t.Parallel()
	thread, provider := startWithMediaServer(t)
	provider.ErrorCode.Store(2)
	postImage(thread, provider.StoreMedia(testserver.EncodeJPEG(40, 30)))
	provider.ErrorCode.Store(0)

	thread.RunJobs()

	assertLastMessageHasPhoto(t, thread)
}

func TestReceiveWhatsapp_KeepsCaptionOfExpiredPhoto(t *testing.T) {
	t.Parallel()
	thread, _ := startWithMediaServer(t)

	postImage(thread, "expired")

	assert.Equal(t, []string{"Here\n\nPhoto that has expired or is over 10 MB (can't be shown here)"}, thread.ListReplyBodies())
}
