package whatsapp

import (
	"context"
	"strings"
	"unicode/utf8"

	"needlebook/server/internal/delivery"
	"needlebook/server/internal/display"
)

// The limits of the Cloud API, in characters.
const (
	maxTextLength    = 4096
	maxCaptionLength = 1024
)

type outboundMessage struct {
	MessagingProduct string          `json:"messaging_product"`
	To               string          `json:"to"`
	CallbackData     string          `json:"biz_opaque_callback_data"`
	Type             string          `json:"type"`
	Text             textContent     `json:"text,omitzero"`
	Image            mediaContent    `json:"image,omitzero"`
	Template         templateContent `json:"template,omitzero"`
}

type textContent struct {
	Body string `json:"body"`
}

type mediaContent struct {
	ID       string `json:"id"`
	Caption  string `json:"caption,omitempty"`
	MIMEType string `json:"mime_type,omitempty"`
}

func (c *Channel) buildMessage(ctx context.Context, envelope delivery.Envelope) (outboundMessage, error) {
	message := outboundMessage{MessagingProduct: "whatsapp", To: envelope.To, CallbackData: envelope.DeliveryID.String()}
	switch {
	case !envelope.IsWindowOpen && envelope.Purpose != delivery.PurposeSystem:
		message.Type, message.Template = "template", buildTemplate(envelope, c.settings.TemplateLanguage)
	case len(envelope.ImageJPEG) > 0:
		mediaID, err := c.uploadImage(ctx, envelope.ImageJPEG)
		if err != nil {
			return outboundMessage{}, err
		}
		message.Type, message.Image = "image", mediaContent{ID: mediaID, Caption: formatText(envelope, maxCaptionLength)}
	default:
		message.Type, message.Text = "text", textContent{Body: formatText(envelope, maxTextLength)}
	}
	return message, nil
}

// formatText names the sender, because all artists share one number. It shortens only the body to
// fit maxLength, so that the link to the whole text is kept.
func formatText(envelope delivery.Envelope, maxLength int) string {
	heading := "*" + formatParameter(envelope.SenderName, maxNameLength) + "*\n"
	excessLength := utf8.RuneCountInString(heading+envelope.FormatText()) - maxLength
	envelope.Body = display.TruncateText(envelope.Body, utf8.RuneCountInString(envelope.Body)-excessLength)
	return strings.TrimSpace(heading + envelope.FormatText())
}
