// Package database holds the SQL queries, their sqlc output and the connection pool.
package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
)

// DB runs queries on a connection pool.
type DB struct {
	*Queries
	Pool *pgxpool.Pool
}

// NewDB wraps an open pool.
func NewDB(pool *pgxpool.Pool) *DB {
	return &DB{Queries: New(pool), Pool: pool}
}

// Connect opens a pool to databaseURL and checks that the server responds.
func Connect(ctx context.Context, databaseURL string) (*DB, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	poolConfig.AfterConnect = ConfigureConnection
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return NewDB(pool), nil
}

// ConfigureConnection prepares a new connection. It is a pool's AfterConnect hook.
func ConfigureConnection(ctx context.Context, conn *pgx.Conn) error {
	// Without this codec, pgx converts every uuid.UUID to text and back.
	pgxuuid.Register(conn.TypeMap())
	// Every query is short, so JIT compilation would cost more than it saves.
	_, err := conn.Exec(ctx, "SET jit = off")
	return err
}

// RunInTx calls run in a transaction, which commits if run returns nil. Inside run, use only its
// queries argument: waiting for a second pool connection can deadlock under load.
func (db *DB) RunInTx(ctx context.Context, run func(queries *Queries) error) error {
	return pgx.BeginFunc(ctx, db.Pool, func(tx pgx.Tx) error {
		return run(db.WithTx(tx))
	})
}

// IsNoRows reports whether err means that a single-row query matched no row.
func IsNoRows(err error) bool {
	return errors.Is(err, pgx.ErrNoRows)
}

// IsViolation reports whether err is a violation of the constraint or unique index named constraintName.
func IsViolation(err error, constraintName string) bool {
	pgErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgErr.ConstraintName == constraintName
}
