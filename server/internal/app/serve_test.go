package app_test

import (
	"context"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/app"
	"needlebook/server/test/testserver"
)

// observedListener closes the channel closed when the server stops accepting connections.
type observedListener struct {
	net.Listener
	closed chan struct{}
}

func (l observedListener) Close() error {
	close(l.closed)
	return l.Listener.Close()
}

func TestServe_FinishesRequestInFlightAtShutdown(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithEnvironment(t, map[string]string{"METRICS_ADDR": "127.0.0.1:0"})
	tcpListener, err := app.Listen(t.Context(), "127.0.0.1:0")
	require.NoError(t, err)
	listener := observedListener{Listener: tcpListener, closed: make(chan struct{})}
	ctx, requestShutdown := context.WithCancel(t.Context())
	defer requestShutdown()
	serveErrs := make(chan error, 1)
	go func() {
		serveErrs <- server.Serve(ctx, listener, http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
			requestShutdown()
			<-listener.closed
			server.Router.ServeHTTP(writer, request)
		}))
	}()

	request := server.NewRequest(http.MethodGet, "/readyz", "", nil)
	request.URL.Host = listener.Addr().String()

	assert.Equal(t, http.StatusOK, server.SendRequest(request).Status)
	assert.NoError(t, <-serveErrs)
}

func TestServe_NamesMetricsAddressInUse(t *testing.T) {
	t.Parallel()
	listener, err := app.Listen(t.Context(), "127.0.0.1:0")
	require.NoError(t, err)
	server := testserver.StartWithEnvironment(t, map[string]string{"METRICS_ADDR": listener.Addr().String()})

	assert.ErrorContains(t, server.Serve(t.Context(), listener, server.Router), "serve METRICS_ADDR")
}
