package app

import (
	"context"
	"io"
	"time"

	"needlebook/server/internal/api"
	"needlebook/server/internal/channel/email"
	"needlebook/server/internal/channel/whatsapp"
	"needlebook/server/internal/inbound"
)

// wireInbound depends on the settings alone, so the inbound side is real whichever outbound
// channels the entry point hands in.
func (a *App) wireInbound() error {
	replies := &inbound.Service{
		DB:         a.DB,
		Clock:      a.clock,
		Signer:     a.signer,
		Chats:      a.Services.Chats,
		Clients:    a.Services.Clients,
		Deliveries: a.Services.Deliveries,
		Media:      a.Services.Media,
		Downloader: whatsapp.NewChannel(a.settings.Whatsapp),
	}
	a.Services.Inbound = replies
	a.addJob("delete expired WhatsApp rows", time.Hour, replies.DeleteExpired)

	if a.settings.Whatsapp.PhoneNumberID != "" {
		api.WhatsappWebhook{Settings: a.settings.Whatsapp, Inbound: replies}.RegisterRoutes(a.Router)
		a.addJob("release held WhatsApp messages", time.Minute, replies.ReleaseHeldMessages)
	}
	if a.settings.Mail.IMAPAddr != "" {
		poller := &email.Poller{Settings: a.settings.Mail, Receive: a.ReceiveEmail}
		a.workers = append(a.workers, poller.Run)
	}
	return nil
}

// ReceiveEmail handles one raw RFC 5322 message. Every error but email.ErrMalformed is transient.
func (a *App) ReceiveEmail(ctx context.Context, message io.Reader) error {
	mail, err := email.ParseMessage(message)
	if err != nil {
		return err
	}
	return a.Services.Inbound.ReceiveEmail(ctx, mail)
}
