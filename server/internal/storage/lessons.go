package storage

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"letterlark/server/internal/api"
	"letterlark/server/internal/lesson"
)

var (
	// ErrAlreadyPublished means that the date and tier already have a lesson.
	ErrAlreadyPublished = errors.New("lesson is already published")
	// ErrEmptyTier means that the library has no lesson of the tier.
	ErrEmptyTier = errors.New("library has no lesson of this tier")
)

// Publication describes the library lesson that PublishLesson selected.
type Publication struct {
	LibraryKey string
	IsReused   bool
}

// SaveLibrary inserts or updates lessons by key in one transaction. With prune it also deletes
// every other library lesson.
func (s *Store) SaveLibrary(ctx context.Context, lessons []lesson.Lesson, prune bool) error {
	// A batch runs in one implicit transaction.
	var batch pgx.Batch
	if prune {
		batch.Queue(`DELETE FROM library_lessons`)
	}
	for _, entry := range lessons {
		batch.Queue(`
			INSERT INTO library_lessons (key, tier, title, steps) VALUES ($1, $2, $3, $4)
			ON CONFLICT (key) DO UPDATE
			SET tier = excluded.tier, title = excluded.title, steps = excluded.steps`,
			entry.Key, entry.Tier, entry.Title, entry.Steps)
	}
	if err := s.pool.SendBatch(ctx, &batch).Close(); err != nil {
		return fmt.Errorf("save lesson library: %w", err)
	}
	return nil
}

// GetLastPublishedDate returns the tier's latest published date, or the zero time if it has none.
func (s *Store) GetLastPublishedDate(ctx context.Context, tier int) (time.Time, error) {
	var date time.Time
	err := s.pool.QueryRow(ctx,
		`SELECT coalesce(max(date), '0001-01-01') FROM published_lessons WHERE tier = $1`, tier).Scan(&date)
	if err != nil {
		return time.Time{}, fmt.Errorf("select last published date of tier %d: %w", tier, err)
	}
	return date, nil
}

// PublishLesson copies the tier's first unpublished library lesson, or else its least recently
// published one, to date. The primary key lets only one of several concurrent calls insert, and
// the others return ErrAlreadyPublished after that insert has committed.
func (s *Store) PublishLesson(ctx context.Context, date time.Time, tier int) (Publication, error) {
	var publication Publication
	var isInserted bool
	err := s.pool.QueryRow(ctx, `
		WITH candidate AS (
			SELECT key, title, steps,
				(SELECT max(date) FROM published_lessons WHERE library_key = key) AS last_date
			FROM library_lessons
			WHERE tier = $2
			ORDER BY last_date NULLS FIRST, key
			LIMIT 1
		), inserted AS (
			INSERT INTO published_lessons (date, tier, library_key, title, steps)
			SELECT $1, $2, key, title, steps FROM candidate
			ON CONFLICT (date, tier) DO NOTHING
			RETURNING date
		)
		SELECT key, last_date IS NOT NULL, EXISTS (SELECT FROM inserted) FROM candidate`,
		date, tier).Scan(&publication.LibraryKey, &publication.IsReused, &isInserted)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return Publication{}, ErrEmptyTier
	case err != nil:
		return Publication{}, fmt.Errorf("insert published lesson: %w", err)
	case !isInserted:
		return Publication{}, ErrAlreadyPublished
	}
	return publication, nil
}

// ListLessonsSince returns the published lessons from since, inclusive, ordered by date and tier.
func (s *Store) ListLessonsSince(ctx context.Context, since time.Time) ([]api.Lesson, error) {
	rows, err := s.pool.Query(ctx,
		`SELECT date, tier, title, steps FROM published_lessons WHERE date >= $1 ORDER BY date, tier`, since)
	if err != nil {
		return nil, fmt.Errorf("select published lessons: %w", err)
	}
	return pgx.CollectRows(rows, func(row pgx.CollectableRow) (api.Lesson, error) {
		var published api.Lesson
		err := row.Scan(&published.Date.Time, &published.Tier, &published.Title, &published.Steps)
		published.FeedID = fmt.Sprintf("%s-t%d", published.Date.Format(time.DateOnly), published.Tier)
		return published, err
	})
}
