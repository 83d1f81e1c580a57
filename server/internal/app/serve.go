package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout = 10 * time.Second
	// readTimeout allows a form with many photos on a slow mobile link.
	readTimeout = 15 * time.Minute
	// writeTimeout allows the download of a large export.
	writeTimeout = 2 * time.Hour
	idleTimeout  = 2 * time.Minute
	// shutdownTimeout is how long requests in flight may take to finish.
	shutdownTimeout = 25 * time.Second
	maxHeaderBytes  = 32 << 10
)

// Listen opens httpAddr, the value of HTTP_ADDR.
func Listen(ctx context.Context, httpAddr string) (net.Listener, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", httpAddr)
	if err != nil {
		return nil, fmt.Errorf("open HTTP_ADDR: %w", err)
	}
	return listener, nil
}

// Serve runs the replica until ctx ends. handler is Router, or a handler that wraps it. Requests
// in flight finish first; then the workers and jobs stop.
func (a *App) Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	backgroundCtx, stopBackground := context.WithCancel(context.WithoutCancel(ctx))
	var background sync.WaitGroup
	background.Go(func() { a.RunWorkers(backgroundCtx) })
	background.Go(func() { a.RunScheduler(backgroundCtx) })
	defer background.Wait()
	defer stopBackground()

	servers, ctx := errgroup.WithContext(ctx)
	servers.Go(func() error { return a.servePublic(ctx, listener, handler) })
	if a.settings.MetricsAddr != "" {
		servers.Go(func() error { return a.serveMetrics(ctx) })
	}
	slog.InfoContext(ctx, "server is listening", "address", listener.Addr().String(), "publicUrl", a.settings.PublicURL)
	return servers.Wait()
}

func (a *App) servePublic(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := newHTTPServer(handler)
	err := serveUntilDone(ctx, server, func() error {
		if a.settings.TLSCertFile != "" {
			return server.ServeTLS(listener, a.settings.TLSCertFile, a.settings.TLSKeyFile)
		}
		return server.Serve(listener)
	})
	if err != nil {
		return fmt.Errorf("serve HTTP_ADDR: %w", err)
	}
	return nil
}

func (a *App) serveMetrics(ctx context.Context) error {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", a.MetricsHandler)
	server := newHTTPServer(mux)
	server.Addr = a.settings.MetricsAddr
	if err := serveUntilDone(ctx, server, server.ListenAndServe); err != nil {
		return fmt.Errorf("serve METRICS_ADDR: %w", err)
	}
	return nil
}

func newHTTPServer(handler http.Handler) *http.Server {
	return &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
}

// serveUntilDone returns the error of serve, or shuts server down when ctx ends.
func serveUntilDone(ctx context.Context, server *http.Server, serve func() error) error {
	serveErrs := make(chan error, 1)
	go func() { serveErrs <- serve() }()
	select {
	case err := <-serveErrs:
		return err
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("finish requests within %s: %w", shutdownTimeout, err), server.Close())
	}
	return nil
}
