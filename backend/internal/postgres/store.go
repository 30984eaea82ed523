// Package postgres stores the published dataset in PostgreSQL.
package postgres

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"guhar/backend/internal/dataset"
)

// DefaultURL is the address used when DATABASE_URL is not set.
const DefaultURL = "postgres://localhost:5432/guhar?sslmode=disable"

const defaultConnectTimeout = 5 * time.Second

// Store reads and writes one database.
type Store struct {
	pool *pgxpool.Pool
}

// Open returns a Store for databaseURL. It connects on first use, so it succeeds while the server is down.
func Open(ctx context.Context, databaseURL string) (*Store, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		// err quotes the URL, and cannot reliably redact the password of a malformed one.
		return nil, errors.New("DATABASE_URL is malformed; expected postgres://ROLE:PASSWORD@HOST:PORT/DATABASE, " +
			"with special characters percent-encoded")
	}
	if config.ConnConfig.ConnectTimeout == 0 {
		config.ConnConfig.ConnectTimeout = defaultConnectTimeout
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	return &Store{pool: pool}, nil
}

// Close closes the connections.
func (s *Store) Close() {
	s.pool.Close()
}

// LatestRelease returns the newest release, or dataset.ErrNotPublished.
func (s *Store) LatestRelease(ctx context.Context) (dataset.Release, error) {
	rows, _ := s.pool.Query(ctx, selectReleasesSQL+" DESC LIMIT 1")
	release, err := pgx.CollectOneRow(rows, scanRelease)
	if errors.Is(err, pgx.ErrNoRows) {
		err = dataset.ErrNotPublished
	}
	return release, s.wrapError("read latest release", err)
}

// LoadHistory returns all releases and rows, read from one snapshot, or dataset.ErrNotPublished.
func (s *Store) LoadHistory(ctx context.Context) (dataset.History, error) {
	var history dataset.History
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	err := pgx.BeginTxFunc(ctx, s.pool, options, func(tx pgx.Tx) (err error) {
		history, err = selectHistory(ctx, tx)
		return err
	})
	return history, s.wrapError("load dataset", err)
}
