package whatsapp

import (
	"cmp"

	"needlebook/server/internal/delivery"
	"needlebook/server/internal/display"
)

// These keep the longest template, with its link, under the limit of 1,024 characters.
const (
	maxNameLength    = 100
	maxExcerptLength = 500
)

// templateNamesByPurpose lists the templates that the operator registers. docs/channels.md has their texts.
var templateNamesByPurpose = map[delivery.Purpose]string{
	delivery.PurposeReceipt:           "needlebook_receipt",
	delivery.PurposeOffer:             "needlebook_offer",
	delivery.PurposeAppointmentUpdate: "needlebook_appointment_update",
	delivery.PurposeReminder:          "needlebook_reminder",
	delivery.PurposeNewMessage:        "needlebook_new_message",
	delivery.PurposeCode:              "needlebook_code",
}

type templateContent struct {
	Name       string              `json:"name"`
	Language   templateLanguage    `json:"language"`
	Components []templateComponent `json:"components"`
}

type templateLanguage struct {
	Code string `json:"code"`
}

type templateComponent struct {
	Type       string              `json:"type"`
	SubType    string              `json:"sub_type,omitempty"`
	Index      string              `json:"index,omitempty"`
	Parameters []templateParameter `json:"parameters"`
}

type templateParameter struct {
	Type string `json:"type"`
	Text string `json:"text"`
}

func buildTemplate(envelope delivery.Envelope, languageCode string) templateContent {
	return templateContent{
		Name:       templateNamesByPurpose[envelope.Purpose],
		Language:   templateLanguage{Code: languageCode},
		Components: buildComponents(envelope),
	}
}

func buildComponents(envelope delivery.Envelope) []templateComponent {
	artistName := formatParameter(envelope.SenderName, maxNameLength)
	switch envelope.Purpose {
	case delivery.PurposeCode:
		// An authentication template takes the code in its body and in its copy button.
		return []templateComponent{
			{Type: "body", Parameters: buildParameters(envelope.Code)},
			{Type: "button", SubType: "url", Index: "0", Parameters: buildParameters(envelope.Code)},
		}
	case delivery.PurposeReceipt:
		return []templateComponent{{Type: "body", Parameters: buildParameters(artistName, envelope.BookingURL)}}
	default:
		// A parameter cannot be empty, and only a photo has no body.
		excerpt := cmp.Or(formatParameter(envelope.Body, maxExcerptLength), "(photo)")
		return []templateComponent{{Type: "body", Parameters: buildParameters(artistName, excerpt, envelope.BookingURL)}}
	}
}

func buildParameters(values ...string) []templateParameter {
	parameters := make([]templateParameter, len(values))
	for index, value := range values {
		parameters[index] = templateParameter{Type: "text", Text: value}
	}
	return parameters
}

// formatParameter removes what a parameter cannot hold: line breaks, tabs and runs of spaces.
func formatParameter(text string, maxLength int) string {
	return display.TruncateText(display.CollapseWhitespace(text), maxLength)
}
