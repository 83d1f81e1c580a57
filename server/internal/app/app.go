// Package app wires the services, the router and the background work of one replica.
package app

import (
	"context"
	"database/sql"
	"errors"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"gorm.io/gorm"

	"needlebook/server/internal/api"
	"needlebook/server/internal/clock"
	"needlebook/server/internal/config"
	"needlebook/server/internal/database"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/link"
	"needlebook/server/internal/model"
	"needlebook/server/internal/service"
	"needlebook/server/internal/token"
)

// Dependencies are the parts that an entry point hands in.
type Dependencies struct {
	Clock clock.Clock
	// Channels has no WhatsApp entry when WhatsApp is not configured.
	Channels   map[model.Channel]delivery.MessageChannel
	BcryptCost int
	// AccessLogger receives one record per request. With nil, none is written.
	AccessLogger *slog.Logger
}

// App is one wired replica.
type App struct {
	Router         *gin.Engine
	Services       *service.Set
	DB             *gorm.DB
	Statements     *database.StatementCounter
	MetricsHandler http.Handler

	settings         config.Config
	dependencies     Dependencies
	pool             *sql.DB
	clock            clock.Clock
	signer           token.Signer
	links            link.Builder
	apiServer        *api.Server
	requestDurations *prometheus.HistogramVec

	jobs                 []job
	workers              []func(context.Context)
	subscribersByChannel map[string]database.Subscriber
}

// New connects to the migrated database that settings names and wires a replica.
func New(ctx context.Context, settings config.Config, dependencies Dependencies) (*App, error) {
	statements := &database.StatementCounter{}
	pool, err := database.OpenPool(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections, statements)
	if err != nil {
		return nil, err
	}
	db, err := database.OpenGORM(pool, dependencies.Clock)
	if err != nil {
		return nil, errors.Join(err, pool.Close())
	}

	services := &service.Set{}
	signer := token.Signer{SecretKey: settings.SecretKey}
	a := &App{
		Services:             services,
		DB:                   db,
		Statements:           statements,
		settings:             settings,
		dependencies:         dependencies,
		pool:                 pool,
		clock:                dependencies.Clock,
		signer:               signer,
		links:                link.Builder{PublicURL: settings.PublicURL, Signer: signer, Clock: dependencies.Clock},
		apiServer:            &api.Server{Set: services},
		subscribersByChannel: map[string]database.Subscriber{},
	}
	// Each step uses only the services of the steps before it.
	for _, wire := range []func() error{
		a.wireMetrics,
		a.wireRouter,
		a.wireProfiles,
		a.wireDelivery,
		a.wireMessaging,
		a.wireAuth,
		a.wireWaitlist,
		a.wireScheduling,
		a.wireBookings,
		a.wireInbound,
		a.wireRecords,
		a.wireAccounts,
		a.wirePages,
	} {
		if err := wire(); err != nil {
			return nil, errors.Join(err, pool.Close())
		}
	}
	return a, nil
}

// Close releases the database connections. One that the database has already cut reports an
// error as it closes, which does not make the shutdown a failure.
func (a *App) Close() {
	if err := a.pool.Close(); err != nil {
		slog.Warn("database connection did not close cleanly", "error", err)
	}
}

func (a *App) isWhatsappAvailable() bool {
	return a.dependencies.Channels[model.ChannelWhatsapp] != nil
}
