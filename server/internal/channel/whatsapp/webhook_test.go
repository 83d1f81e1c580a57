package whatsapp_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/channel/whatsapp"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/inbound"
)

const (
	textFields   = `"messages":[{"id":"wamid.1","from":"4917","timestamp":"60","type":"text","text":{"body":"Hi"}}]`
	failedFields = `"statuses":[{"id":"wamid.1","status":"failed","biz_opaque_callback_data":"` + deliveryID + `","errors":[{"code":131047}]}]`
)

func encodeChange(valueFields string) string {
	return `{"field":"messages","value":{"metadata":{"phone_number_id":"1"},` + valueFields + `}}`
}

func encodePayload(valueFields string) []byte {
	return []byte(`{"object":"whatsapp_business_account","entry":[{"changes":[` + encodeChange(valueFields) + `]}]}`)
}

func parseFields(t *testing.T, valueFields string) inbound.WhatsappUpdates {
	t.Helper()
	updates, err := whatsapp.ParseWebhook(encodePayload(valueFields), "1")
	require.NoError(t, err)
	return updates
}

func TestParseWebhook_DecodesEachMessageType(t *testing.T) {
	t.Parallel()
	for fields, expected := range map[string]inbound.WhatsappMessage{
		`"type":"text","text":{"body":"Hi"},"context":{"id":"wamid.0"}`:     {Body: "Hi", QuotedProviderID: "wamid.0"},
		`"type":"text","text":{"body":"Hi"},"context":{"forwarded":true}`:   {Body: "Hi"},
		`"type":"button","button":{"payload":"p","text":"STOP"}`:            {Body: "STOP"},
		`"type":"image","image":{"id":"7","caption":"Here"}`:                {Body: "Here", MediaID: "7"},
		`"type":"document","document":{"id":"7","mime_type":"image/png"}`:   {MediaID: "7"},
		`"type":"reaction","reaction":{"message_id":"wamid.0","emoji":"👍"}`: {Body: "Reacted with 👍", QuotedProviderID: "wamid.0"},
		`"type":"audio","audio":{"id":"7"}`:                                 {UnsupportedLabel: "Voice note"},
		`"type":"video","video":{"id":"7","caption":"Healing"}`:             {Body: "Healing", UnsupportedLabel: "Video"},
		`"type":"poll"`: {UnsupportedLabel: "WhatsApp message"},
	} {
		expected.ProviderID, expected.WaID, expected.SentAt = "wamid.1", "4917", time.Unix(60, 0).UTC()

		updates := parseFields(t, `"messages":[{"id":"wamid.1","from":"4917","timestamp":"60",`+fields+`}]`)

		assert.Equal(t, []inbound.WhatsappMessage{expected}, updates.Messages)
	}
}

func TestParseWebhook_IgnoresSystemMessageAndRemovedReaction(t *testing.T) {
	t.Parallel()
	updates := parseFields(t, `"messages":[{"id":"a","from":"4917","type":"system"},{"id":"b","from":"4917","type":"reaction"}]`)

	assert.Empty(t, updates.Messages)
}

func TestParseWebhook_ReadsEveryEntryAndChange(t *testing.T) {
	t.Parallel()
	entry := `{"changes":[` + encodeChange(textFields) + `,` + encodeChange(textFields) + `]}`

	updates, err := whatsapp.ParseWebhook([]byte(`{"entry":[`+entry+`,`+entry+`]}`), "1")

	require.NoError(t, err)
	assert.Len(t, updates.Messages, 4)
}

func TestParseWebhook_IgnoresOtherBusinessNumber(t *testing.T) {
	t.Parallel()
	updates, err := whatsapp.ParseWebhook(encodePayload(textFields), "2")

	require.NoError(t, err)
	assert.Empty(t, updates.Messages)
}

func TestParseWebhook_TreatsReadAsDelivered(t *testing.T) {
	t.Parallel()
	updates := parseFields(t, `"statuses":[{"id":"wamid.1","status":"read"}]`)

	assert.Equal(t, []delivery.StatusReport{{ProviderID: "wamid.1", Outcome: delivery.OutcomeDelivered}}, updates.Statuses)
}

func TestParseWebhook_DecodesFailedStatus(t *testing.T) {
	t.Parallel()
	report := parseFields(t, failedFields).Statuses[0]

	assert.Equal(t, delivery.RefusalWindowClosed, report.Refusal.Class)
	assert.Equal(t, new(uuid.MustParse(deliveryID)), report.DeliveryID)
}

func TestSignPayload_MatchesRFC4231Vector(t *testing.T) {
	t.Parallel()
	actual := whatsapp.SignPayload("Jefe", []byte("what do ya want for nothing?"))

	assert.Equal(t, "sha256=5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843", actual)
}

func TestVerifySignature_RejectsEmptySecret(t *testing.T) {
	t.Parallel()
	assert.False(t, whatsapp.VerifySignature("", nil, whatsapp.SignPayload("", nil)))
}

func FuzzParseWebhook(f *testing.F) {
	f.Add(encodePayload(textFields))
	f.Add(encodePayload(failedFields))
	f.Add(encodePayload(`"statuses":[{"id":"wamid.1","status":"failed"}]`))
	f.Fuzz(func(t *testing.T, payload []byte) {
		updates, err := whatsapp.ParseWebhook(payload, "1")
		if err != nil {
			assert.Zero(t, updates)
		}
		for _, message := range updates.Messages {
			assert.NotEmpty(t, message.ProviderID)
		}
		for _, report := range updates.Statuses {
			assert.Equal(t, report.Outcome == delivery.OutcomeFailed, report.Refusal != nil)
		}
	})
}
