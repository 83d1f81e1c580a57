// Package email sends mail by SMTP, and reads replies and bounces from an IMAP mailbox.
package email

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"strings"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"golang.org/x/sync/semaphore"

	"needlebook/server/internal/config"
	"needlebook/server/internal/delivery"
)

const (
	implicitTLSPort = "465"
	// maxConnections stays within what mail providers allow one account.
	maxConnections        = 10
	connectionWaitTimeout = 20 * time.Second
	defaultSendTimeout    = 30 * time.Second
)

// Channel implements delivery.MessageChannel over SMTP. It sends nothing without TLS.
type Channel struct {
	// RootCAs verifies the server. With nil, the roots of the system are used.
	RootCAs *x509.CertPool
	// SendTimeout bounds one SMTP session.
	SendTimeout time.Duration

	settings    config.Mail
	connections *semaphore.Weighted
}

// NewChannel returns a channel that connects for each mail.
func NewChannel(settings config.Mail) *Channel {
	return &Channel{SendTimeout: defaultSendTimeout, settings: settings, connections: semaphore.NewWeighted(maxConnections)}
}

// Send returns the Message-ID once the SMTP server has accepted envelope.
func (c *Channel) Send(ctx context.Context, envelope delivery.Envelope) (delivery.Receipt, error) {
	// Every attempt has the same Message-ID, so that a mailbox can drop a repeat.
	messageID := "<" + envelope.DeliveryID.String() + "@" + c.getDomain() + ">"
	content, err := composeMessage(envelope, c.settings.FromAddress, messageID)
	if err != nil {
		return delivery.Receipt{}, err
	}

	waitCtx, cancel := context.WithTimeout(ctx, connectionWaitTimeout)
	defer cancel()
	if err := c.connections.Acquire(waitCtx, 1); err != nil {
		return delivery.Receipt{}, fmt.Errorf("wait for SMTP connection: %w", err)
	}
	defer c.connections.Release(1)

	if err := c.submitMessage(ctx, envelope.To, content); err != nil {
		return delivery.Receipt{}, err
	}
	return delivery.Receipt{ProviderID: messageID}, nil
}

func (c *Channel) getDomain() string {
	_, domain, _ := strings.Cut(c.settings.FromAddress, "@")
	return domain
}

func (c *Channel) submitMessage(ctx context.Context, recipient string, content io.Reader) error {
	ctx, cancel := context.WithTimeout(ctx, c.SendTimeout)
	defer cancel()
	client, err := c.connectClient(ctx)
	if err != nil {
		return classifyError(err, "Our mail server isn't accepting email right now. Please try again later.")
	}
	// Bounces go to the envelope sender, so it is the mailbox that the poller reads.
	if err := client.SendMail(c.settings.ReplyAddress, []string{recipient}, content); err != nil {
		return classifyError(err, "The mail server refused this email. Check the client's address.")
	}
	if err := client.Quit(); err != nil {
		slog.DebugContext(ctx, "SMTP QUIT failed after the mail was accepted", "error", err)
	}
	return nil
}

func (c *Channel) connectClient(ctx context.Context) (*smtp.Client, error) {
	conn, err := dialServer(ctx, c.settings.SMTPAddr, c.RootCAs)
	if err != nil {
		return nil, err
	}
	var client *smtp.Client
	if conn.port == implicitTLSPort {
		client = smtp.NewClient(tls.Client(conn, conn.tlsConfig))
	} else if client, err = smtp.NewClientStartTLS(conn, conn.tlsConfig); err != nil {
		return nil, err
	}
	if err := client.Hello(c.getDomain()); err != nil {
		return nil, err
	}

	switch {
	case c.settings.SMTPUsername == "":
		return client, nil
	case client.SupportsAuth(sasl.Plain):
		return client, client.Auth(sasl.NewPlainClient("", c.settings.SMTPUsername, c.settings.SMTPPassword))
	default:
		return client, client.Auth(sasl.NewLoginClient(c.settings.SMTPUsername, c.settings.SMTPPassword))
	}
}

// classifyError keeps only the code of an SMTP reply, because its text can quote the recipient.
func classifyError(err error, permanentReason string) error {
	reply, isReply := errors.AsType[*smtp.SMTPError](err)
	switch {
	case !isReply:
		return fmt.Errorf("send by SMTP: %w", err)
	case reply.Temporary():
		return &delivery.RefusalError{Class: delivery.RefusalTransient, ProviderCode: reply.Code, Reason: "The mail server is busy."}
	default:
		return &delivery.RefusalError{Class: delivery.RefusalPermanent, ProviderCode: reply.Code, Reason: permanentReason}
	}
}
