// Package database connects to PostgreSQL and holds the query plumbing that services share.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"needlebook/server/internal/clock"
)

const (
	connectTimeout = 5 * time.Second
	// sessionSettings suits short queries on cached or solid-state storage. The defaults of
	// PostgreSQL assume a spinning disk, and start a compiler or workers for a high estimated cost.
	sessionSettings = "SET random_page_cost = 1.1; SET jit = off; SET max_parallel_workers_per_gather = 0"
)

// OpenPool connects to databaseURL with at most maxConnections. Instants are read in UTC.
// tracer may be nil.
func OpenPool(ctx context.Context, databaseURL string, maxConnections int, tracer pgx.QueryTracer) (*sql.DB, error) {
	connConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connConfig.ConnectTimeout = connectTimeout
	connConfig.Tracer = tracer

	pool := stdlib.OpenDB(*connConfig, stdlib.OptionAfterConnect(configureConnection))
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	if err := pool.PingContext(ctx); err != nil {
		// pgx reports each address that it tried on a line of its own.
		attempts := strings.Split(err.Error(), "\n")
		connectErr := fmt.Errorf("cannot connect to database %q at %s:%d; start PostgreSQL or correct DATABASE_URL (%s)",
			connConfig.Database, connConfig.Host, connConfig.Port, strings.TrimSpace(attempts[len(attempts)-1]))
		return nil, errors.Join(connectErr, pool.Close())
	}
	return pool, nil
}

// OpenGORM wraps pool. Its logger is off, because it prints the values of failed statements.
func OpenGORM(pool *sql.DB, businessClock clock.Clock) (*gorm.DB, error) {
	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		Logger:                 logger.Discard,
		NowFunc:                businessClock.Now,
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, fmt.Errorf("open GORM: %w", err)
	}
	db.ClauseBuilders["LIMIT"] = buildLiteralLimit
	return db, nil
}

func configureConnection(ctx context.Context, conn *pgx.Conn) error {
	registerCodecs(conn.TypeMap())
	// PgConn bypasses the tracer, which would count this towards the request that opened conn.
	return conn.PgConn().Exec(ctx, sessionSettings).Close()
}
