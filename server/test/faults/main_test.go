// Package faults_test runs two server processes on one database, under races, crashes and outages.
package faults_test

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"

	"needlebook/server/internal/app"
	"needlebook/server/internal/channel/email"
	"needlebook/server/internal/config"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/model"
	"needlebook/server/test/fakechannel"
	"needlebook/server/test/fakeclock"
	"needlebook/server/test/mailserver"
	"needlebook/server/test/testserver"
)

// replicaArgument makes the test binary serve instead of running tests.
const replicaArgument = "serve-replica"

// replicaSettings holds what a test sets for a replica besides config.Config.
type replicaSettings struct {
	ClockOffset time.Duration `env:"TEST_CLOCK_OFFSET"`
	SMTPTimeout time.Duration `env:"TEST_SMTP_TIMEOUT" envDefault:"1h"`
}

func TestMain(m *testing.M) {
	if !slices.Contains(os.Args, replicaArgument) {
		os.Exit(m.Run())
	}
	go exitWithParent()
	fmt.Fprintln(os.Stderr, serveReplica(context.Background()))
	os.Exit(1)
}

// exitWithParent ends the replica when the test process closes its standard input, or crashes.
func exitWithParent() {
	_, err := io.Copy(io.Discard, os.Stdin)
	fmt.Fprintln(os.Stderr, "standard input closed:", err)
	os.Exit(1)
}

// serveReplica is `needlebook serve` on an inherited listener, with a clock that stands still.
func serveReplica(ctx context.Context) error {
	settings, settingsErr := config.Parse(env.ToMap(os.Environ()))
	testSettings, testSettingsErr := env.ParseAs[replicaSettings]()
	listener, listenerErr := net.FileListener(os.NewFile(3, "listener"))
	if err := errors.Join(settingsErr, testSettingsErr, listenerErr); err != nil {
		return err
	}
	settings.MetricsAddr = ""

	server, err := app.New(ctx, settings, app.Dependencies{
		Clock: fakeclock.New(testserver.StartTime.Add(testSettings.ClockOffset)),
		Channels: map[model.Channel]delivery.MessageChannel{
			model.ChannelEmail:    buildEmailChannel(settings.Mail, testSettings.SMTPTimeout),
			model.ChannelWhatsapp: &fakechannel.FakeChannel{},
		},
		BcryptCost: bcrypt.MinCost,
	})
	if err != nil {
		return err
	}
	return server.Serve(ctx, listener, server.Router)
}

// buildEmailChannel returns the SMTP channel if the test runs a mail server, and otherwise a fake.
func buildEmailChannel(settings config.Mail, sendTimeout time.Duration) delivery.MessageChannel {
	if settings.SMTPAddr == "" {
		return &fakechannel.FakeChannel{}
	}
	channel := email.NewChannel(settings)
	channel.SendTimeout = sendTimeout
	_, channel.RootCAs = mailserver.LoadCertificate()
	return channel
}
