package email

import (
	"bytes"
	"fmt"
	"io"
	"net/mail"
	"strings"

	"gopkg.in/gomail.v2"

	"needlebook/server/internal/delivery"
	"needlebook/server/internal/display"
)

const photoFileName = "photo.jpg"

var errInvalidRecipient = &delivery.RefusalError{Class: delivery.RefusalPermanent, Reason: "This email address isn't valid."}

// composeMessage returns envelope as an RFC 5322 message.
func composeMessage(envelope delivery.Envelope, fromAddress, messageID string) (io.Reader, error) {
	// gomail writes addresses unescaped.
	if recipient, err := mail.ParseAddress(envelope.To); err != nil || recipient.Address != envelope.To {
		return nil, errInvalidRecipient
	}
	html, err := renderLayout(envelope, "cid:"+photoFileName)
	if err != nil {
		return nil, err
	}

	message := gomail.NewMessage()
	message.SetAddressHeader("From", fromAddress, display.CollapseWhitespace(envelope.SenderName))
	message.SetAddressHeader("To", envelope.To, "")
	message.SetHeader("Subject", display.CollapseWhitespace(envelope.Subject))
	message.SetHeader("Message-ID", messageID)
	// Some relays replace Message-ID. A bounce still quotes this copy.
	message.SetHeader("X-Needlebook-Message-ID", messageID)
	setThreadHeaders(message, envelope)

	message.SetBody("text/plain", formatText(envelope))
	message.AddAlternative("text/html", html)
	if envelope.Calendar != nil {
		message.AddAlternative("text/calendar; method="+envelope.Calendar.Method, envelope.Calendar.Content)
	}
	if len(envelope.ImageJPEG) > 0 {
		message.Embed(photoFileName, gomail.SetCopyFunc(func(writer io.Writer) error {
			_, err := writer.Write(envelope.ImageJPEG)
			return err
		}))
	}

	var content bytes.Buffer
	if _, err := message.WriteTo(&content); err != nil {
		return nil, fmt.Errorf("compose mail of delivery %s: %w", envelope.DeliveryID, err)
	}
	return &content, nil
}

func setThreadHeaders(message *gomail.Message, envelope delivery.Envelope) {
	if envelope.ReplyTo != "" {
		message.SetAddressHeader("Reply-To", envelope.ReplyTo, display.CollapseWhitespace(envelope.SenderName))
	}
	if len(envelope.References) > 0 {
		message.SetHeader("In-Reply-To", envelope.References[len(envelope.References)-1])
		message.SetHeader("References", strings.Join(envelope.References, " "))
	}
	if envelope.UnsubscribeURL != "" {
		message.SetHeader("List-Unsubscribe", "<"+envelope.UnsubscribeURL+">")
		message.SetHeader("List-Unsubscribe-Post", "List-Unsubscribe=One-Click")
	}
	if envelope.IsAutomated {
		message.SetHeader("Auto-Submitted", "auto-generated")
	}
}

func formatText(envelope delivery.Envelope) string {
	if envelope.UnsubscribeURL == "" {
		return envelope.FormatText()
	}
	return envelope.FormatText() + "\n\nUnsubscribe: " + envelope.UnsubscribeURL
}
