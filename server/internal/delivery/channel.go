package delivery

import (
	"context"
	"fmt"
)

// MessageChannel hands envelopes to one provider.
type MessageChannel interface {
	// Send returns once the provider accepted envelope. An error that is not a *RefusalError
	// counts as transient.
	Send(ctx context.Context, envelope Envelope) (Receipt, error)
}

// Receipt is the answer of a provider that accepted an envelope.
type Receipt struct {
	ProviderID string
	// RecipientID is the wa_id of a WhatsApp recipient, which can differ from the dialled number.
	RecipientID string
}

// RefusalClass decides what follows a refusal.
type RefusalClass string

// The values of RefusalClass.
const (
	RefusalTransient RefusalClass = "transient"
	RefusalPermanent RefusalClass = "permanent"
	// RefusalWindowClosed means that WhatsApp accepts only a template for this recipient.
	RefusalWindowClosed RefusalClass = "windowClosed"
)

// RefusalError is the refusal of an envelope by a provider.
type RefusalError struct {
	Class RefusalClass
	// ProviderCode is the SMTP reply code or the WhatsApp error code.
	ProviderCode int
	// Reason is a sentence for the artist.
	Reason string
}

func (e *RefusalError) Error() string {
	return fmt.Sprintf("%s refusal with provider code %d", e.Class, e.ProviderCode)
}
