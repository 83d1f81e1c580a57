// Package fakechannel is a MessageChannel that records envelopes and can be set to refuse them.
package fakechannel

import (
	"cmp"
	"context"
	"slices"
	"sync"

	"needlebook/server/internal/delivery"
	"needlebook/server/internal/model"
	"needlebook/server/internal/token"
)

// ErrTransient is a refusal that the outbox retries.
var ErrTransient = &delivery.RefusalError{Class: delivery.RefusalTransient, Reason: "The service did not accept the message."}

// ErrPermanent is a refusal that fails a delivery at once.
var ErrPermanent = &delivery.RefusalError{Class: delivery.RefusalPermanent, Reason: "This contact cannot receive messages."}

// Accepted is an envelope that the channel accepted.
type Accepted struct {
	delivery.Envelope
	ProviderID string
}

// FakeChannel implements delivery.MessageChannel for any channel. Its zero value accepts everything.
type FakeChannel struct {
	mutex        sync.Mutex
	accepted     []Accepted
	attemptCount int
	nextReceipt  delivery.Receipt
	intercept    func(context.Context, delivery.Envelope) error
}

// Send records envelope unless the interceptor refuses it.
func (f *FakeChannel) Send(ctx context.Context, envelope delivery.Envelope) (delivery.Receipt, error) {
	f.mutex.Lock()
	f.attemptCount++
	intercept := f.intercept
	f.mutex.Unlock()

	if intercept != nil {
		if err := intercept(ctx, envelope); err != nil {
			return delivery.Receipt{}, err
		}
	}

	providerID := "wamid." + token.Generate()
	if envelope.Channel == model.ChannelEmail {
		providerID = "<" + envelope.DeliveryID.String() + "@needlebook.test>"
	}
	f.mutex.Lock()
	defer f.mutex.Unlock()
	receipt := cmp.Or(f.nextReceipt, delivery.Receipt{ProviderID: providerID})
	f.nextReceipt = delivery.Receipt{}
	f.accepted = append(f.accepted, Accepted{Envelope: envelope, ProviderID: receipt.ProviderID})
	return receipt, nil
}

// SetNextReceipt replaces the generated receipt of the next accepted envelope.
func (f *FakeChannel) SetNextReceipt(receipt delivery.Receipt) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.nextReceipt = receipt
}

// SetInterceptor runs intercept at the start of each Send. It may block, or refuse with an error.
func (f *FakeChannel) SetInterceptor(intercept func(context.Context, delivery.Envelope) error) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.intercept = intercept
}

// SetRefusal makes Send return refusal. With nil, Send accepts again.
func (f *FakeChannel) SetRefusal(refusal error) {
	f.SetInterceptor(func(context.Context, delivery.Envelope) error { return refusal })
}

// ListAccepted returns the accepted envelopes, oldest first.
func (f *FakeChannel) ListAccepted() []Accepted {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return slices.Clone(f.accepted)
}

// CountAttempts returns the number of calls to Send, refused ones included.
func (f *FakeChannel) CountAttempts() int {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return f.attemptCount
}
