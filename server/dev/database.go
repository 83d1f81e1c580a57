package main

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/jackc/pgx/v5"

	"needlebook/server/internal/database"
)

// prepareDatabase creates the database of databaseURL if it is absent, and migrates it.
func prepareDatabase(ctx context.Context, databaseURL string, shouldReset bool) error {
	serverURL, err := url.Parse(databaseURL)
	if err != nil || serverURL.Scheme == "" || len(serverURL.Path) <= len("/") {
		return errors.New("DATABASE_URL must be a URL that names a database, such as " + defaultDatabaseURL)
	}
	databaseName := strings.TrimPrefix(serverURL.Path, "/")
	serverURL.Path = "/postgres"
	serverPool, err := database.OpenPool(ctx, serverURL.String(), 1, nil)
	if err != nil {
		return err
	}
	if err := errors.Join(createDatabase(ctx, serverPool, databaseName, shouldReset), serverPool.Close()); err != nil {
		return err
	}
	return database.ConnectAndMigrate(ctx, databaseURL)
}

func createDatabase(ctx context.Context, serverPool *sql.DB, databaseName string, shouldReset bool) error {
	quotedName := pgx.Identifier{databaseName}.Sanitize()
	if shouldReset {
		if _, err := serverPool.ExecContext(ctx, "DROP DATABASE IF EXISTS "+quotedName+" WITH (FORCE)"); err != nil {
			return fmt.Errorf("drop database %s: %w", quotedName, err)
		}
	}
	var isPresent bool
	err := serverPool.QueryRowContext(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", databaseName).Scan(&isPresent)
	if err != nil {
		return fmt.Errorf("look up database %s: %w", quotedName, err)
	}
	if isPresent {
		return nil
	}
	if _, err := serverPool.ExecContext(ctx, "CREATE DATABASE "+quotedName+" TEMPLATE template0 ENCODING 'UTF8'"); err != nil {
		return fmt.Errorf("create database %s, which needs a role with CREATEDB: %w", quotedName, err)
	}
	return nil
}
