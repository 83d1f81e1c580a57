package email

import (
	"bytes"
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapclient"

	"needlebook/server/internal/config"
)

const (
	startTLSPort = "143"
	pollTimeout  = 2 * time.Minute
)

// Poller hands the mail of an IMAP inbox to Receive. It deletes handled mail, so that no copy
// outlives an erasure, and flags malformed mail for the operator. Other failures leave the mail
// for the next poll.
type Poller struct {
	Settings config.Mail
	// Receive must be idempotent, because several replicas can read the same mail.
	Receive func(ctx context.Context, message io.Reader) error
	// RootCAs verifies the server. With nil, the roots of the system are used.
	RootCAs *x509.CertPool
}

// Run polls at Settings.IMAPPollInterval until ctx ends.
func (p *Poller) Run(ctx context.Context) {
	for {
		if err := p.PollInbox(ctx); err != nil && ctx.Err() == nil {
			slog.ErrorContext(ctx, "mailbox poll failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(p.Settings.IMAPPollInterval):
		}
	}
}

// PollInbox handles each unflagged mail once, oldest first. A failed mail does not stop the others.
func (p *Poller) PollInbox(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, pollTimeout)
	defer cancel()
	client, err := p.openInbox(ctx)
	if err != nil {
		return err
	}
	criteria := &imap.SearchCriteria{NotFlag: []imap.Flag{imap.FlagFlagged, imap.FlagDeleted}}
	matches, err := client.UIDSearch(criteria, nil).Wait()
	if err != nil {
		return fmt.Errorf("search inbox: %w", err)
	}

	var errs []error
	for _, uid := range matches.AllUIDs() {
		if err := p.processMessage(ctx, client, uid); err != nil {
			errs = append(errs, fmt.Errorf("process mail with UID %d: %w", uid, err))
		}
		if ctx.Err() != nil {
			break
		}
	}
	return errors.Join(append(errs, client.Expunge().Close(), client.Logout().Wait())...)
}

func (p *Poller) openInbox(ctx context.Context) (*imapclient.Client, error) {
	conn, err := dialServer(ctx, p.Settings.IMAPAddr, p.RootCAs)
	if err != nil {
		return nil, err
	}
	var client *imapclient.Client
	if conn.port != startTLSPort {
		client = imapclient.New(tls.Client(conn, conn.tlsConfig), nil)
	} else if client, err = imapclient.NewStartTLS(conn, &imapclient.Options{TLSConfig: conn.tlsConfig}); err != nil {
		return nil, fmt.Errorf("start TLS on IMAP_ADDR: %w", err)
	}
	if err := client.Login(p.Settings.IMAPUsername, p.Settings.IMAPPassword).Wait(); err != nil {
		return nil, fmt.Errorf("log in with IMAP_USERNAME and IMAP_PASSWORD: %w", err)
	}
	if _, err := client.Select("INBOX", nil).Wait(); err != nil {
		return nil, fmt.Errorf("select inbox: %w", err)
	}
	return client, nil
}

func (p *Poller) processMessage(ctx context.Context, client *imapclient.Client, uid imap.UID) error {
	uids := imap.UIDSetNum(uid)
	section := &imap.FetchItemBodySection{Peek: true, Partial: &imap.SectionPartial{Size: maxMessageBytes + 1}}
	responses, err := client.Fetch(uids, &imap.FetchOptions{BodySection: []*imap.FetchItemBodySection{section}}).Collect()
	if err != nil {
		return fmt.Errorf("fetch body: %w", err)
	}
	if len(responses) == 0 || len(responses[0].BodySection) == 0 {
		// Another replica has deleted the mail since the search.
		return nil
	}

	flag := imap.FlagDeleted
	err = p.receiveMessage(ctx, responses[0].BodySection[0].Bytes)
	if errors.Is(err, ErrMalformed) {
		slog.WarnContext(ctx, "malformed mail was flagged and left in the inbox", "uid", uid, "error", err)
		flag = imap.FlagFlagged
	} else if err != nil {
		return err
	}
	return client.Store(uids, &imap.StoreFlags{Op: imap.StoreFlagsAdd, Silent: true, Flags: []imap.Flag{flag}}, nil).Close()
}

// receiveMessage turns a panic into ErrMalformed, so that one mail cannot end every replica.
func (p *Poller) receiveMessage(ctx context.Context, raw []byte) (err error) {
	defer func() {
		if cause := recover(); cause != nil {
			err = fmt.Errorf("%w: panic: %v\n%s", ErrMalformed, cause, debug.Stack())
		}
	}()
	return p.Receive(ctx, bytes.NewReader(raw))
}
