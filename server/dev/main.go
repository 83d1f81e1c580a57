// Command dev runs the server for development. It has a default for every setting, fake channels,
// a movable clock, demo data, and controls under /dev.
package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"

	"needlebook/server/dev/inbox"
	"needlebook/server/internal/app"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/logging"
	"needlebook/server/internal/model"
)

type options struct {
	environment         map[string]string
	shouldLoadDemoData  bool
	shouldResetDatabase bool
	shouldLogRequests   bool
}

func main() {
	parsed := options{environment: env.ToMap(os.Environ())}
	flag.BoolVar(&parsed.shouldLoadDemoData, "demo-data", true, "load the demo data, once")
	flag.BoolVar(&parsed.shouldResetDatabase, "reset", false, "drop and recreate the database that DATABASE_URL names")
	flag.BoolVar(&parsed.shouldLogRequests, "access-log", false, "log every request")
	flag.Parse()

	slog.SetDefault(logging.NewLogger(slog.NewTextHandler(os.Stderr, nil)))
	if err := listenAndServe(parsed); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func listenAndServe(parsed options) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	// The port is opened first, so that a second server fails before it can reset the database.
	listener, err := app.Listen(ctx, cmp.Or(parsed.environment["HTTP_ADDR"], defaultHTTPAddr))
	if err != nil {
		return err
	}
	return runServer(ctx, listener, parsed)
}

func runServer(ctx context.Context, listener net.Listener, parsed options) error {
	localURL, err := buildLocalURL(listener.Addr())
	if err != nil {
		return err
	}
	settings, err := parseSettings(parsed.environment, localURL)
	if err != nil {
		return err
	}
	if err := prepareDatabase(ctx, settings.DatabaseURL, parsed.shouldResetDatabase); err != nil {
		return err
	}

	businessClock := &offsetClock{}
	clientInbox := &inbox.Inbox{Clock: businessClock, Whatsapp: settings.Whatsapp}
	replica, err := app.New(ctx, settings, app.Dependencies{
		Clock: businessClock,
		Channels: map[model.Channel]delivery.MessageChannel{
			model.ChannelEmail:    clientInbox,
			model.ChannelWhatsapp: clientInbox,
		},
		BcryptCost:   bcrypt.DefaultCost,
		AccessLogger: parsed.selectAccessLogger(),
	})
	if err != nil {
		return err
	}
	defer replica.Close()
	clientInbox.App = replica
	replica.Services.Realtime.CheckOrigin = isSocketOriginAllowed

	outage, err := newDatabaseOutage(replica.DB)
	if err != nil {
		return err
	}
	devControls := controls{app: replica, clock: businessClock, inbox: clientInbox, outage: outage}
	hasDemoData, err := devControls.prepareDemoData(ctx, parsed.shouldLoadDemoData)
	if err != nil {
		return err
	}
	fmt.Println(formatBanner(settings.PublicURL, localURL, hasDemoData))
	return replica.Serve(ctx, listener, newHandler(devControls))
}

func (o options) selectAccessLogger() *slog.Logger {
	if o.shouldLogRequests {
		return slog.Default()
	}
	return nil
}
