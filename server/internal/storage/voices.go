package storage

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"letterlark/server/internal/voice"
)

// SaveVoices inserts or updates voices by id in one transaction. With prune it also deletes every
// other voice.
func (s *Store) SaveVoices(ctx context.Context, voices []voice.Voice, prune bool) error {
	var batch pgx.Batch
	if prune {
		batch.Queue(`DELETE FROM voices`)
	}
	for _, entry := range voices {
		batch.Queue(`
			INSERT INTO voices (id, name, locale, description, size_bytes, sha256)
			VALUES ($1, $2, $3, $4, $5, $6)
			ON CONFLICT (id) DO UPDATE
			SET name = excluded.name, locale = excluded.locale, description = excluded.description,
				size_bytes = excluded.size_bytes, sha256 = excluded.sha256`,
			entry.ID, entry.Name, entry.Locale, entry.Description, entry.SizeBytes, entry.SHA256)
	}
	if err := s.pool.SendBatch(ctx, &batch).Close(); err != nil {
		return fmt.Errorf("save voices: %w", err)
	}
	return nil
}

// ListVoices returns every voice, ordered by name.
func (s *Store) ListVoices(ctx context.Context) ([]voice.Voice, error) {
	rows, err := s.pool.Query(ctx,
		`SELECT id, name, locale, description, size_bytes, sha256 FROM voices ORDER BY name, id`)
	if err != nil {
		return nil, fmt.Errorf("select voices: %w", err)
	}
	return pgx.CollectRows(rows, pgx.RowToStructByName[voice.Voice])
}
