package testthread

import (
	"encoding/json"
	"maps"
	"net/http"
	"strconv"

	"github.com/stretchr/testify/require"

	"needlebook/server/internal/api"
	"needlebook/server/internal/channel/whatsapp"
	"needlebook/server/internal/token"
	"needlebook/server/test/testserver"
)

// PostWhatsappText posts a webhook with a text from WaID.
func (thread *Thread) PostWhatsappText(body string) {
	thread.t.Helper()
	thread.PostWhatsappMessage(body, nil)
}

// PostWhatsappMessage is PostWhatsappText with fields of the message overridden.
func (thread *Thread) PostWhatsappMessage(body string, overrides testserver.JSON) {
	thread.t.Helper()
	message := testserver.JSON{
		"id":        "wamid." + token.Generate(),
		"from":      WaID,
		"timestamp": strconv.FormatInt(thread.Clock.Now().Unix(), 10),
		"type":      "text",
		"text":      testserver.JSON{"body": body},
	}
	maps.Copy(message, overrides)
	thread.PostWebhook("messages", message)
}

// PostWhatsappStatus posts a webhook with a status other than failed.
func (thread *Thread) PostWhatsappStatus(providerID, status string) {
	thread.t.Helper()
	thread.PostWebhook("statuses", testserver.JSON{"id": providerID, "status": status})
}

// PostWhatsappFailure posts a webhook with a failed status.
func (thread *Thread) PostWhatsappFailure(providerID string, errorCode int) {
	thread.t.Helper()
	thread.PostWebhook("statuses", testserver.JSON{"id": providerID, "status": "failed", "errors": []testserver.JSON{{"code": errorCode}}})
}

// PostWebhook posts a signed webhook whose list listName, "messages" or "statuses", holds update.
func (thread *Thread) PostWebhook(listName string, update testserver.JSON) {
	thread.t.Helper()
	value := testserver.JSON{
		"metadata": testserver.JSON{"phone_number_id": thread.Settings.Whatsapp.PhoneNumberID},
		listName:   []testserver.JSON{update},
	}
	payload, err := json.Marshal(testserver.JSON{
		"object": "whatsapp_business_account",
		"entry":  []testserver.JSON{{"changes": []testserver.JSON{{"field": "messages", "value": value}}}},
	})
	require.NoError(thread.t, err)
	request := thread.NewRequest(http.MethodPost, api.WhatsappWebhookPath, "application/json", payload)
	request.Header.Set(whatsapp.SignatureHeader, whatsapp.SignPayload(thread.Settings.Whatsapp.AppSecret, payload))
	thread.SendRequest(request).RequireStatus(http.StatusOK)
}
