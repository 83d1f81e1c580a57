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
	// BeforeDataReply runs after a mail is stored and before the sender is told so. It may block.
	BeforeDataReply func(Submission)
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
	tlsConfig, rootCAs := LoadCertificate()
	server := &Server{
		Settings: config.Mail{
			FromAddress:  "hello@needlebook.test",
			ReplyAddress: username,
			SMTPUsername: username,
			SMTPPassword: password,
			IMAPUsername: username,
			IMAPPassword: password,
		},
		RootCAs:     rootCAs,
		Submissions: make(chan Submission, 100),
		t:           t,
	}

	server.startSMTP(tlsConfig, options)
	server.startIMAP(tlsConfig)
	return server
}

// LoadCertificate returns the certificate of httptest for 127.0.0.1, and the roots that verify it.
func LoadCertificate() (*tls.Config, *x509.CertPool) {
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	rootCAs := x509.NewCertPool()
	rootCAs.AddCert(certificateSource.Certificate())
	return &tls.Config{Certificates: certificateSource.TLS.Certificates}, rootCAs
}

// ListenOnLoopback returns a listener on a free port, which closes when t ends.
func ListenOnLoopback(t testing.TB) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	return listener
}
