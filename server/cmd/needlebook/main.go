// Command needlebook is the production server. It reads its settings from environment variables.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"

	"needlebook/server/internal/app"
	"needlebook/server/internal/channel/email"
	"needlebook/server/internal/channel/whatsapp"
	"needlebook/server/internal/clock"
	"needlebook/server/internal/config"
	"needlebook/server/internal/database"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/logging"
	"needlebook/server/internal/model"
)

const usage = `usage: needlebook COMMAND

  serve    apply pending migrations, then serve until SIGINT or SIGTERM
  migrate  apply pending migrations and exit; needs only DATABASE_URL`

func main() {
	slog.SetDefault(logging.NewLogger(slog.NewJSONHandler(os.Stdout, nil)))
	if err := runCommand(strings.Join(os.Args[1:], " "), env.ToMap(os.Environ())); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(command string, environment map[string]string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	switch command {
	case "serve":
		return runServer(ctx, environment)
	case "migrate":
		if environment["DATABASE_URL"] == "" {
			return errors.New("DATABASE_URL is required")
		}
		return database.ConnectAndMigrate(ctx, environment["DATABASE_URL"])
	case "help", "-h", "--help":
		fmt.Println(usage)
		return nil
	default:
		return errors.New(usage)
	}
}

func runServer(ctx context.Context, environment map[string]string) error {
	settings, err := config.ParseProduction(environment)
	if err != nil {
		return err
	}
	if err := database.ConnectAndMigrate(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	app.ConfigureGarbageCollector()
	replica, err := app.New(ctx, settings, app.Dependencies{
		Clock:        clock.System{},
		Channels:     buildChannels(settings),
		BcryptCost:   bcrypt.DefaultCost,
		AccessLogger: slog.Default(),
	})
	if err != nil {
		return err
	}
	defer replica.Close()

	listener, err := app.Listen(ctx, settings.HTTPAddr)
	if err != nil {
		return err
	}
	return replica.Serve(ctx, listener, replica.Router)
}

func buildChannels(settings config.Config) map[model.Channel]delivery.MessageChannel {
	channels := map[model.Channel]delivery.MessageChannel{model.ChannelEmail: email.NewChannel(settings.Mail)}
	if settings.Whatsapp.PhoneNumberID != "" {
		channels[model.ChannelWhatsapp] = whatsapp.NewChannel(settings.Whatsapp)
	}
	return channels
}
