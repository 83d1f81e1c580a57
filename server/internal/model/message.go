package model

import (
	"time"

	"github.com/google/uuid"
)

// MessageDirection says whether a message goes to the client or comes from the client.
type MessageDirection string

// The values of MessageDirection.
const (
	DirectionOut MessageDirection = "out"
	DirectionIn  MessageDirection = "in"
)

// MessageKind says what produced a message.
type MessageKind string

// The values of MessageKind.
const (
	MessageChat        MessageKind = "chat"
	MessageOffer       MessageKind = "offer"
	MessageReceipt     MessageKind = "receipt"
	MessageStatus      MessageKind = "status"
	MessageAutomation  MessageKind = "automation"
	MessageUnsupported MessageKind = "unsupported"
)

// MessageState is the delivery state of a message.
type MessageState string

// The values of MessageState.
const (
	MessageQueued    MessageState = "queued"
	MessageSent      MessageState = "sent"
	MessageDelivered MessageState = "delivered"
	MessageFailed    MessageState = "failed"
	MessageReceived  MessageState = "received"
)

// MessageAction is the main link of a message. Email shows it as a button.
type MessageAction struct {
	Label string `json:"label"`
	URL   string `json:"url"`
}

// MessageCalendar is an iCalendar invitation. Method is REQUEST or CANCEL.
type MessageCalendar struct {
	Method  string `json:"method"`
	Content string `json:"content"`
}

// Message is one entry in the thread of a request.
type Message struct {
	ID uuid.UUID
	// Sequence orders a thread. The database assigns it.
	Sequence       int64 `gorm:"->"`
	ArtistID       uuid.UUID
	RequestID      uuid.UUID
	Direction      MessageDirection
	Kind           MessageKind
	AutomationKind *AutomationKind
	Body           string
	ImageID        *uuid.UUID
	OfferID        *uuid.UUID
	Offer          *SlotOffer
	Channel        Channel
	State          MessageState
	ProviderID     *string
	// SenderAddress is set when a reply came from another address than that of the client.
	SenderAddress *string

	// Purpose is a delivery.Purpose.
	Purpose string
	// Calendar holds the reply token. It is never shown to the artist.
	Calendar *MessageCalendar `gorm:"serializer:json"`

	SupersessionKey string
	// IsSuperseded stops automatic and manual retries.
	IsSuperseded  bool
	AttemptCount  int
	FailureReason *string
	NextAttemptAt *time.Time
	CreatedAt     time.Time
}

// ReplyTemplate is a text with placeholders that an artist reuses.
type ReplyTemplate struct {
	ID       uuid.UUID
	ArtistID uuid.UUID
	Title    string
	Template string
}
