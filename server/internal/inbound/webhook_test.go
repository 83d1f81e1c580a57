package inbound_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/channel/whatsapp"
	"needlebook/server/test/testserver"
)

const verificationTarget = "/webhooks/whatsapp?hub.mode=subscribe&hub.challenge=42&hub.verify_token="

func TestWebhook_EchoesChallenge(t *testing.T) {
	t.Parallel()
	response := testserver.Start(t).GetPage(verificationTarget + "test-verify-token")

	assert.Equal(t, "42", response.RequireStatus(http.StatusOK).Body)
}

func TestWebhook_RejectsIncorrectVerifyToken(t *testing.T) {
	t.Parallel()
	response := testserver.Start(t).GetPage(verificationTarget + "incorrect")

	assert.Equal(t, http.StatusForbidden, response.Status)
}

func TestWebhook_RejectsInvalidPayload(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for expectedStatus, testCase := range map[int]struct{ appSecret, payload string }{
		http.StatusForbidden:             {"another-secret", "{}"},
		http.StatusBadRequest:            {"test-app-secret", "{"},
		http.StatusRequestEntityTooLarge: {"test-app-secret", strings.Repeat(" ", 3<<20+1)},
	} {
		request := server.NewRequest(http.MethodPost, "/webhooks/whatsapp", "application/json", []byte(testCase.payload))
		request.Header.Set("X-Hub-Signature-256", whatsapp.SignPayload(testCase.appSecret, []byte(testCase.payload)))

		assert.Equal(t, expectedStatus, server.SendRequest(request).Status)
	}
}
