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
func (h *Thread) PostWhatsappText(body string) {
	h.t.Helper()
	h.PostWhatsappMessage(body, nil)
}

// PostWhatsappMessage is PostWhatsappText with fields of the message overridden.
func (h *Thread) PostWhatsappMessage(body string, overrides testserver.JSON) {
	h.t.Helper()
	message := testserver.JSON{
		"id":        "wamid." + token.Generate(),
		"from":      WaID,
		"timestamp": strconv.FormatInt(h.Clock.Now().Unix(), 10),
		"type":      "text",
		"text":      testserver.JSON{"body": body},
	}
	maps.Copy(message, overrides)
	h.PostWebhook("messages", message)
}

// PostWhatsappStatus posts a webhook with a status other than failed.
func (h *Thread) PostWhatsappStatus(providerID, status string) {
	h.t.Helper()
	h.PostWebhook("statuses", testserver.JSON{"id": providerID, "status": status})
}

// PostWhatsappFailure posts a webhook with a failed status.
func (h *Thread) PostWhatsappFailure(providerID string, errorCode int) {
	h.t.Helper()
	h.PostWebhook("statuses", testserver.JSON{"id": providerID, "status": "failed", "errors": []testserver.JSON{{"code": errorCode}}})
}

// PostWebhook posts a signed webhook whose list listName, "messages" or "statuses", holds update.
func (h *Thread) PostWebhook(listName string, update testserver.JSON) {
	h.t.Helper()
	value := testserver.JSON{
		"metadata": testserver.JSON{"phone_number_id": h.Settings.Whatsapp.PhoneNumberID},
		listName:   []testserver.JSON{update},
	}
	payload, err := json.Marshal(testserver.JSON{
		"object": "whatsapp_business_account",
		"entry":  []testserver.JSON{{"changes": []testserver.JSON{{"field": "messages", "value": value}}}},
	})
	require.NoError(h.t, err)
	request := h.NewRequest(http.MethodPost, api.WhatsappWebhookPath, "application/json", payload)
	request.Header.Set(whatsapp.SignatureHeader, whatsapp.SignPayload(h.Settings.Whatsapp.AppSecret, payload))
	h.SendRequest(request).RequireStatus(http.StatusOK)
}
