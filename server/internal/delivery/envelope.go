package delivery

import (
	"strings"

	"github.com/google/uuid"

	"needlebook/server/internal/client"
	"needlebook/server/internal/model"
)

// ProductName is the SenderName of an envelope that no artist sends.
const ProductName = "Needlebook"

// Purpose selects the WhatsApp template that carries an envelope outside the 24-hour window.
type Purpose string

// The values of Purpose.
const (
	PurposeReceipt           Purpose = "receipt"
	PurposeOffer             Purpose = "offer"
	PurposeAppointmentUpdate Purpose = "appointmentUpdate"
	PurposeReminder          Purpose = "reminder"
	PurposeNewMessage        Purpose = "newMessage"
	// PurposeCode carries a one-time code in Envelope.Code.
	PurposeCode Purpose = "code"
	// PurposeSystem is mail outside a thread, or a WhatsApp text inside the window.
	PurposeSystem Purpose = "system"
)

// Envelope is everything that a channel needs for one attempt.
type Envelope struct {
	// DeliveryID is the same on every attempt. The outbox sets it.
	DeliveryID uuid.UUID `json:"-"`
	// IsWindowOpen is true within 24 hours of a WhatsApp message from To. The outbox sets it.
	IsWindowOpen bool `json:"-"`

	Channel model.Channel `json:"channel"`
	To      string        `json:"to"`
	Purpose Purpose       `json:"purpose"`
	// SenderName is the display name of the artist, or the name of the product.
	SenderName string               `json:"senderName"`
	Subject    string               `json:"subject"`
	Body       string               `json:"body"`
	Code       string               `json:"code,omitempty"`
	Action     *model.MessageAction `json:"action,omitempty"`
	// BookingURL is the private client page. It is empty outside a thread.
	BookingURL     string `json:"bookingUrl,omitempty"`
	UnsubscribeURL string `json:"unsubscribeUrl,omitempty"`
	ReplyTo        string `json:"replyTo,omitempty"`
	// References holds the Message-IDs of earlier mail in the thread, oldest first.
	References  []string               `json:"references,omitempty"`
	ImageJPEG   []byte                 `json:"-"`
	Calendar    *model.MessageCalendar `json:"calendar,omitempty"`
	IsAutomated bool                   `json:"isAutomated"`
}

// FormatText returns the body followed by its code and links, as plain text.
func (e Envelope) FormatText() string {
	paragraphs := []string{e.Body}
	if e.Code != "" {
		paragraphs = append(paragraphs, "Your code: "+e.Code)
	}
	if e.Action != nil {
		paragraphs = append(paragraphs, e.Action.Label+": "+e.Action.URL)
	}
	if e.BookingURL != "" {
		paragraphs = append(paragraphs, "Your booking: "+e.BookingURL)
	}
	return strings.TrimSpace(strings.Join(paragraphs, "\n\n"))
}

func (e Envelope) getRecipient() client.Contact {
	return client.Contact{Channel: e.Channel, Address: e.To}
}
