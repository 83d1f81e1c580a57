package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"needlebook/server/migrations"
)

// ConnectAndMigrate runs Migrate on a pool of its own.
func ConnectAndMigrate(ctx context.Context, databaseURL string) error {
	pool, err := OpenPool(ctx, databaseURL, 1, nil)
	if err != nil {
		return err
	}
	return errors.Join(Migrate(ctx, pool), pool.Close())
}

// Migrate applies the pending migrations. Replicas may call it at the same time.
func Migrate(ctx context.Context, pool *sql.DB) error {
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
