// Package mailserver runs a real SMTP server and a real IMAP server on loopback, both with TLS.
package mailserver

import (
	"crypto/tls"
	"crypto/x509"
	"net"
	"net/http/httptest"
	"testing"

	"github.com/emersion/go-imap/v2/imapserver/imapmemserver"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/config"
)

const (
	username = "reply@needlebook.test"
	password = "test-mail-password"
)

// Options changes how the SMTP server behaves.
type Options struct {
	IsTLSDisabled bool
	// RecipientRefusal is the answer to every RCPT command.
	RecipientRefusal error
}

// Server is a pair of running mail servers.
type Server struct {
	Settings config.Mail
	RootCAs  *x509.CertPool
	// Submissions receives each mail that the SMTP server accepted.
	Submissions chan Submission

	t        testing.TB
	imapUser *imapmemserver.User
}

// Start runs both servers until t ends.
func Start(t testing.TB, options Options) *Server {
	t.Helper()
	server := &Server{
		Settings: config.Mail{
			FromAddress:  "hello@needlebook.test",
			ReplyAddress: username,
			SMTPUsername: username,
			SMTPPassword: password,
			IMAPUsername: username,
			IMAPPassword: password,
		},
		RootCAs:     x509.NewCertPool(),
		Submissions: make(chan Submission, 100),
		t:           t,
	}
	// httptest has a ready certificate for 127.0.0.1.
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	server.RootCAs.AddCert(certificateSource.Certificate())
	tlsConfig := &tls.Config{Certificates: certificateSource.TLS.Certificates}

	server.startSMTP(tlsConfig, options)
	server.startIMAP(tlsConfig)
	return server
}

// ListenOnLoopback returns a listener on a free port, which closes when t ends.
func ListenOnLoopback(t testing.TB) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	return listener
}
