// Package inbox is the fake channel of the dev server, with a page that plays the phone of a client.
package inbox

import (
	"context"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"needlebook/server/internal/app"
	"needlebook/server/internal/clock"
	"needlebook/server/internal/config"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/token"
	"needlebook/server/test/fakechannel"
)

// Inbox implements delivery.MessageChannel for both channels. It keeps its messages in memory.
type Inbox struct {
	Clock    clock.Clock
	Whatsapp config.Whatsapp
	// App receives the replies. It is set after construction, because it depends on the Inbox.
	App *app.App

	channel    fakechannel.FakeChannel
	isRefusing atomic.Bool
	mutex      sync.Mutex
	messages   []message
}

// message is an accepted envelope, or a reply. In both, To is the address of the client.
type message struct {
	delivery.Envelope
	ID         string    `json:"id"`
	ProviderID string    `json:"providerId"`
	IsReply    bool      `json:"isReply"`
	HasImage   bool      `json:"hasImage"`
	CreatedAt  time.Time `json:"createdAt"`
}

// Send implements delivery.MessageChannel.
func (i *Inbox) Send(ctx context.Context, envelope delivery.Envelope) (delivery.Receipt, error) {
	if i.isRefusing.Load() {
		return delivery.Receipt{}, fakechannel.ErrTransient
	}
	receipt, err := i.channel.Send(ctx, envelope)
	if err != nil {
		return delivery.Receipt{}, err
	}
	i.appendMessage(message{Envelope: envelope, ProviderID: receipt.ProviderID})
	return receipt, nil
}

// DiscardMessagesBefore removes the messages that are older than cutoff.
func (i *Inbox) DiscardMessagesBefore(cutoff time.Time) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.messages = slices.DeleteFunc(slices.Clone(i.messages), func(stored message) bool { return stored.CreatedAt.Before(cutoff) })
}

func (i *Inbox) appendMessage(added message) message {
	added.ID = token.Generate()
	added.HasImage = len(added.ImageJPEG) > 0
	added.CreatedAt = i.Clock.Now()
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.messages = append(i.messages, added)
	return added
}

// listMessages returns every message, oldest first. Stored messages never change.
func (i *Inbox) listMessages() []message {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return slices.Clip(i.messages)
}

func findMessageIndex(messages []message, id string) int {
	return slices.IndexFunc(messages, func(candidate message) bool { return candidate.ID == id })
}
