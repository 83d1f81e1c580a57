package whatsapp

import (
	"cmp"
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"needlebook/server/internal/delivery"
	"needlebook/server/internal/inbound"
)

var outcomesByStatus = map[string]delivery.Outcome{
	"sent":      delivery.OutcomeSent,
	"delivered": delivery.OutcomeDelivered,
	"read":      delivery.OutcomeDelivered,
	"failed":    delivery.OutcomeFailed,
}

var unsupportedLabelsByType = map[string]string{
	"audio":    "Voice note",
	"video":    "Video",
	"document": "Document",
	"sticker":  "Sticker",
	"location": "Location",
	"contacts": "Contact card",
}

var errUndelivered = &delivery.RefusalError{Class: delivery.RefusalPermanent, Reason: "WhatsApp couldn't deliver this message."}

type webhookPayload struct {
	Entry []struct {
		Changes []struct {
			Field string       `json:"field"`
			Value webhookValue `json:"value"`
		} `json:"changes"`
	} `json:"entry"`
}

type webhookValue struct {
	Metadata struct {
		PhoneNumberID string `json:"phone_number_id"`
	} `json:"metadata"`
	Messages []webhookMessage `json:"messages"`
	Statuses []webhookStatus  `json:"statuses"`
}

type webhookMessage struct {
	ID         string `json:"id"`
	From       string `json:"from"`
	FromUserID string `json:"from_user_id"`
	Timestamp  int64  `json:"timestamp,string"`
	Type       string `json:"type"`
	Context    struct {
		ID string `json:"id"`
	} `json:"context"`
	Text     textContent  `json:"text"`
	Image    mediaContent `json:"image"`
	Video    mediaContent `json:"video"`
	Document mediaContent `json:"document"`
	Button   struct {
		Text string `json:"text"`
	} `json:"button"`
	Reaction struct {
		MessageID string `json:"message_id"`
		Emoji     string `json:"emoji"`
	} `json:"reaction"`
}

type webhookStatus struct {
	ID              string     `json:"id"`
	Status          string     `json:"status"`
	RecipientUserID string     `json:"recipient_user_id"`
	CallbackData    string     `json:"biz_opaque_callback_data"`
	Errors          []apiError `json:"errors"`
}

// ParseWebhook returns the messages and statuses in payload that concern phoneNumberID.
func ParseWebhook(payload []byte, phoneNumberID string) (inbound.WhatsappUpdates, error) {
	var decoded webhookPayload
	if err := json.Unmarshal(payload, &decoded); err != nil {
		return inbound.WhatsappUpdates{}, fmt.Errorf("decode webhook payload: %w", err)
	}
	var updates inbound.WhatsappUpdates
	for _, entry := range decoded.Entry {
		for _, change := range entry.Changes {
			if change.Field == "messages" && change.Value.Metadata.PhoneNumberID == phoneNumberID {
				appendUpdates(&updates, change.Value)
			}
		}
	}
	return updates, nil
}

func appendUpdates(updates *inbound.WhatsappUpdates, value webhookValue) {
	for _, message := range value.Messages {
		hasSender := message.From != "" || message.FromUserID != ""
		isRemovedReaction := message.Type == "reaction" && message.Reaction.Emoji == ""
		if message.ID != "" && hasSender && message.Type != "system" && !isRemovedReaction {
			updates.Messages = append(updates.Messages, decodeMessage(message))
		}
	}
	for _, status := range value.Statuses {
		if status.ID != "" && outcomesByStatus[status.Status] != "" {
			updates.Statuses = append(updates.Statuses, decodeStatus(status))
		}
	}
}

func decodeMessage(source webhookMessage) inbound.WhatsappMessage {
	message := inbound.WhatsappMessage{
		ProviderID:       source.ID,
		WaID:             strings.TrimPrefix(source.From, "+"),
		UserID:           source.FromUserID,
		QuotedProviderID: cmp.Or(source.Context.ID, source.Reaction.MessageID),
		SentAt:           time.Unix(source.Timestamp, 0).UTC(),
	}
	switch {
	case source.Type == "text":
		message.Body = source.Text.Body
	case source.Type == "button":
		message.Body = source.Button.Text
	case source.Type == "reaction":
		message.Body = "Reacted with " + source.Reaction.Emoji
	case source.Type == "image":
		message.Body, message.MediaID = source.Image.Caption, source.Image.ID
	case strings.HasPrefix(source.Document.MIMEType, "image/"):
		message.Body, message.MediaID = source.Document.Caption, source.Document.ID
	default:
		message.Body = cmp.Or(source.Video.Caption, source.Document.Caption)
		message.UnsupportedLabel = cmp.Or(unsupportedLabelsByType[source.Type], "WhatsApp message")
	}
	return message
}

func decodeStatus(source webhookStatus) delivery.StatusReport {
	report := delivery.StatusReport{
		ProviderID:      source.ID,
		Outcome:         outcomesByStatus[source.Status],
		RecipientUserID: source.RecipientUserID,
	}
	if deliveryID, err := uuid.Parse(source.CallbackData); err == nil {
		report.DeliveryID = &deliveryID
	}
	if report.Outcome == delivery.OutcomeFailed {
		report.Refusal = errUndelivered
		if len(source.Errors) > 0 {
			report.Refusal = classifyErrorCode(source.Errors[0].Code)
		}
	}
	return report
}
