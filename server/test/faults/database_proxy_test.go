package faults_test

import (
	"context"
	"errors"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"needlebook/server/test/mailserver"
)

// databaseProxy forwards loopback connections to the database of one cluster.
type databaseProxy struct {
	databaseURL  string
	upstreamAddr string

	mutex sync.Mutex
	// connectionsCtx has ended during an outage.
	connectionsCtx context.Context
	cutConnections context.CancelFunc
}

func startDatabaseProxy(c cluster) *databaseProxy {
	c.t.Helper()
	databaseURL, err := url.Parse(c.Settings.DatabaseURL)
	require.NoError(c.t, err)
	listener := mailserver.ListenOnLoopback(c.t)
	proxy := &databaseProxy{upstreamAddr: databaseURL.Host}
	databaseURL.Host = listener.Addr().String()
	proxy.databaseURL = databaseURL.String()
	proxy.allowConnections(c.t)

	go func() {
		for conn, err := listener.Accept(); err == nil; conn, err = listener.Accept() {
			go proxy.forwardConnection(conn) //nolint:errcheck // Every connection ends with an error, from a cut or a kill.
		}
	}()
	return proxy
}

func (p *databaseProxy) allowConnections(t *testing.T) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connectionsCtx, p.cutConnections = context.WithCancel(t.Context())
}

func (p *databaseProxy) forwardConnection(downstream net.Conn) error {
	p.mutex.Lock()
	ctx, endConnection := context.WithCancelCause(p.connectionsCtx)
	p.mutex.Unlock()
	defer endConnection(nil)

	upstream, err := new(net.Dialer).DialContext(ctx, "tcp", p.upstreamAddr)
	if err != nil {
		return errors.Join(err, downstream.Close())
	}
	go func() { endConnection(copyUntilDone(ctx, upstream, downstream)) }()
	go func() { endConnection(copyUntilDone(ctx, downstream, upstream)) }()
	<-ctx.Done()
	return errors.Join(context.Cause(ctx), upstream.Close(), downstream.Close())
}

// copyUntilDone forwards nothing that it reads after ctx has ended, so that a cut takes effect at once.
func copyUntilDone(ctx context.Context, target io.Writer, source io.Reader) error {
	buffer := make([]byte, 32<<10)
	for {
		byteCount, err := source.Read(buffer)
		if err := errors.Join(err, ctx.Err()); err != nil {
			return err
		}
		if _, err := target.Write(buffer[:byteCount]); err != nil {
			return err
		}
	}
}
