package email

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"fmt"
	"log/slog"
	"net"
)

// connection is a TCP connection to a mail server, before any TLS handshake.
type connection struct {
	net.Conn
	port      string
	tlsConfig *tls.Config
}

// dialServer connects to addr. The connection closes when ctx ends, which bounds every read and
// write: the SMTP and IMAP clients replace any deadline set on it.
func dialServer(ctx context.Context, addr string, rootCAs *x509.CertPool) (connection, error) {
	host, port, err := net.SplitHostPort(addr)
	if err != nil {
		return connection{}, fmt.Errorf("parse mail server address %q: %w", addr, err)
	}
	conn, err := new(net.Dialer).DialContext(ctx, "tcp", addr)
	if err != nil {
		return connection{}, fmt.Errorf("connect to mail server: %w", err)
	}
	context.AfterFunc(ctx, func() {
		if err := conn.Close(); err != nil {
			slog.Debug("mail server connection was already closed", "error", err)
		}
	})
	tlsConfig := &tls.Config{ServerName: host, RootCAs: rootCAs, MinVersion: tls.VersionTLS12}
	return connection{Conn: conn, port: port, tlsConfig: tlsConfig}, nil
}
