package main

import (
	"cmp"
	"context"
	"fmt"
	"os"

	"github.com/jackc/pgx/v5"

	"tilelight/server/dev/localdb"
	"tilelight/server/migrations"
)

// prepareDatabase creates and migrates the database DEV_DATABASE_NAME, and points DATABASE_URL at it.
func prepareDatabase(ctx context.Context) error {
	conn, err := localdb.Connect(ctx)
	if err != nil {
		return err
	}
	defer conn.Close(ctx)

	name := cmp.Or(os.Getenv("DEV_DATABASE_NAME"), "tilelight_dev")
	identifier := pgx.Identifier{name}.Sanitize()
	if os.Getenv("DEV_RESET_DATABASE") == "true" {
		if _, err := conn.Exec(ctx, "DROP DATABASE IF EXISTS "+identifier+" WITH (FORCE)"); err != nil {
			return fmt.Errorf("drop database %s: %w", name, err)
		}
	}
	var exists bool
	if err := conn.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists); err != nil {
		return fmt.Errorf("look up database %s: %w", name, err)
	}
	if !exists {
		if _, err := conn.Exec(ctx, "CREATE DATABASE "+identifier+" TEMPLATE template0 ENCODING 'UTF8'"); err != nil {
			return fmt.Errorf("create database %s: %w", name, err)
		}
	}

	databaseURL := localdb.BuildURL(conn.Config(), name)
	if err := migrations.Apply(databaseURL); err != nil {
		return err
	}
	return os.Setenv("DATABASE_URL", databaseURL)
}
