package client_test

import (
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/test/testserver"
	"needlebook/server/test/testthread"
)

var emailReplacement = testserver.JSON{"email": "maya.okafor@example.com"}

func patchThreadClient(thread *testthread.Thread, patch testserver.JSON) {
	patchClient(thread.Artist, thread.Artist.GetRequest(thread.RequestID).Client, patch)
}

func TestUpdateClient_RevokesPageLinkOnlyWithContact(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		patch          testserver.JSON
		expectedStatus int
	}{
		"replaced email": {emailReplacement, http.StatusNotFound},
		"removed email":  {testserver.JSON{"email": ""}, http.StatusNotFound},
		"repeated email": {testserver.JSON{"email": "Maya@Example.com"}, http.StatusOK},
		"added number":   {testserver.JSON{"whatsappNumber": "+493023125123"}, http.StatusOK},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			thread := testthread.StartOnEmail(t)

			patchThreadClient(thread, testCase.patch)

			thread.GetPage(thread.GetLastAccepted().BookingURL).RequireStatus(testCase.expectedStatus)
		})
	}
}

func TestUpdateClient_RevokedLinksReferToLatestMessage(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnEmail(t)
	thread.Artist.OfferSlots(thread.RequestID, 60, thread.Clock.Now().AddDate(0, 0, 7).Add(3*time.Hour))
	thread.RunJobs()
	offer := thread.GetLastAccepted()

	patchThreadClient(thread, emailReplacement)

	for _, url := range []string{offer.BookingURL, offer.BookingURL + "/consent", offer.Action.URL, offer.UnsubscribeURL} {
		assert.Contains(t, thread.GetPage(url).Body, "Use the link in the latest message", url)
	}
}

func TestUpdateClient_RetrySendsValidLinksToNewContact(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnEmail(t)
	thread.Channel.SetRefusal(errors.New("connection refused"))
	thread.Artist.OfferSlots(thread.RequestID, 60, thread.Clock.Now().AddDate(0, 0, 7).Add(3*time.Hour))
	thread.RunJobs()

	patchThreadClient(thread, emailReplacement)
	thread.Channel.SetRefusal(nil)
	thread.Clock.Set(*thread.GetLastMessage().NextAttemptAt)
	thread.RunJobs()

	offer := thread.GetLastAccepted()
	assert.Equal(t, emailReplacement["email"], offer.To)
	thread.GetPage(offer.BookingURL).RequireStatus(http.StatusOK)
	thread.GetPage(offer.Action.URL).RequireStatus(http.StatusOK)
}

func TestUpdateClient_DiscardsMailToRevokedReplyAddress(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnEmail(t)
	patchThreadClient(thread, emailReplacement)

	mail := "From: maya@example.com\r\nTo: " + thread.GetLastAccepted().ReplyTo + "\r\nMessage-ID: <1@example.com>\r\n\r\nWho is this?"
	require.NoError(t, thread.ReceiveEmail(t.Context(), strings.NewReader(mail)))

	assert.Empty(t, thread.ListReplyBodies())
}

func TestUpdateClient_DiscardsQuotingRepliesFromRevokedNumber(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnWhatsapp(t)
	thread.PostWhatsappMessage("Who is this?", testserver.JSON{"id": "wamid.first"})
	patchThreadClient(thread, testserver.JSON{"whatsappNumber": "+493023125123"})

	for _, quotedID := range []string{thread.GetLastAccepted().ProviderID, "wamid.first"} {
		thread.PostWhatsappMessage("Wrong number", testserver.JSON{"context": testserver.JSON{"id": quotedID}})
	}

	assert.Equal(t, []string{"Who is this?"}, thread.ListReplyBodies())
}
