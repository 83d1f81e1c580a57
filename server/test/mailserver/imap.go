package mailserver

import (
	"crypto/tls"
	"io"
	"log"
	"strings"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapserver"
	"github.com/emersion/go-imap/v2/imapserver/imapmemserver"
	"github.com/stretchr/testify/require"
)

const inboxName = "INBOX"

func (s *Server) startIMAP(tlsConfig *tls.Config) {
	s.imapUser = imapmemserver.NewUser(username, password)
	require.NoError(s.t, s.imapUser.Create(inboxName, nil))
	backend := imapmemserver.New()
	backend.AddUser(s.imapUser)

	imapServer := imapserver.New(&imapserver.Options{
		Logger: log.New(io.Discard, "", 0),
		NewSession: func(*imapserver.Conn) (imapserver.Session, *imapserver.GreetingData, error) {
			return backend.NewSession(), nil, nil
		},
	})
	listener := ListenOnLoopback(s.t)
	s.Settings.IMAPAddr = listener.Addr().String()
	go imapServer.Serve(tls.NewListener(listener, tlsConfig)) //nolint:errcheck // Serve ends when the listener closes.
}

// AppendToInbox delivers the raw message to the IMAP inbox.
func (s *Server) AppendToInbox(message string) {
	s.t.Helper()
	_, err := s.imapUser.Append(inboxName, strings.NewReader(message), &imap.AppendOptions{})
	require.NoError(s.t, err)
}

// CountInboxMessages returns the number of mails that have not been expunged.
func (s *Server) CountInboxMessages() int {
	s.t.Helper()
	status, err := s.imapUser.Status(inboxName, &imap.StatusOptions{NumMessages: true})
	require.NoError(s.t, err)
	return int(*status.NumMessages)
}
