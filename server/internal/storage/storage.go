// Package storage holds every PostgreSQL query. Callers set deadlines through the context.
package storage

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
)

const defaultConnectTimeout = 5 * time.Second

// Store is a connection pool and the feed's queries. It is safe for concurrent use.
type Store struct {
	pool *pgxpool.Pool
}

// Open creates a Store. It connects on first use, so it succeeds while the database is unreachable.
func Open(ctx context.Context, databaseURL string) (*Store, error) {
	config, err := parseDatabaseURL(databaseURL)
	if err != nil {
		return nil, err
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	return &Store{pool: pool}, nil
}

// Close closes every connection.
func (s *Store) Close() {
	s.pool.Close()
}

// CheckSchema returns an error unless the database is reachable and migrated.
func (s *Store) CheckSchema(ctx context.Context) error {
	if _, err := s.pool.Exec(ctx, `SELECT FROM published_lessons LIMIT 0`); err != nil {
		return fmt.Errorf("check schema: %w", err)
	}
	return nil
}

func parseDatabaseURL(databaseURL string) (*pgxpool.Config, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	// The pool keeps connecting after a query's deadline, so stalled attempts could fill it.
	config.ConnConfig.ConnectTimeout = cmp.Or(config.ConnConfig.ConnectTimeout, defaultConnectTimeout)
	return config, nil
}
