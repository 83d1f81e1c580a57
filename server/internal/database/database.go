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
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"needlebook/server/internal/clock"
)

const connectTimeout = 5 * time.Second

// OpenPool connects to databaseURL with at most maxConnections. Instants are read in UTC.
// tracer may be nil.
func OpenPool(ctx context.Context, databaseURL string, maxConnections int, tracer pgx.QueryTracer) (*sql.DB, error) {
	connConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connConfig.ConnectTimeout = connectTimeout
	connConfig.Tracer = tracer

	pool := stdlib.OpenDB(*connConfig, stdlib.OptionAfterConnect(registerUTCCodec))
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
	return db, nil
}

func registerUTCCodec(_ context.Context, conn *pgx.Conn) error {
	conn.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}
