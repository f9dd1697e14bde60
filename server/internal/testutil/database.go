// Package testutil holds the fixtures that tests of several packages share.
package testutil

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"letterlark/server/internal/api"
	"letterlark/server/internal/lesson"
	"letterlark/server/internal/storage"
)

var baseDatabaseURL = cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432/postgres?sslmode=disable")

// CreateDatabase creates an empty database that is dropped after the test, and returns its URL.
func CreateDatabase(t *testing.T) string {
	t.Helper()
	databaseURL := ReserveDatabaseURL(t)
	executeSQL(t, "CREATE DATABASE "+strings.TrimPrefix(parseURL(t, databaseURL).Path, "/"))
	return databaseURL
}

// CreateMigratedDatabase is CreateDatabase with the migrations applied.
func CreateMigratedDatabase(t *testing.T) string {
	t.Helper()
	databaseURL := CreateDatabase(t)
	require.NoError(t, storage.Migrate(databaseURL))
	return databaseURL
}

// ReserveDatabaseURL returns the URL of a database that does not exist, and drops it after the test.
func ReserveDatabaseURL(t *testing.T) string {
	t.Helper()
	name := createUniqueName()
	t.Cleanup(func() { executeSQL(t, "DROP DATABASE IF EXISTS "+name+" WITH (FORCE)") })
	databaseURL := parseURL(t, baseDatabaseURL)
	databaseURL.Path = "/" + name
	return databaseURL.String()
}

// OpenStore opens a Store that is closed after the test.
func OpenStore(t *testing.T, databaseURL string) *storage.Store {
	t.Helper()
	store, err := storage.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(store.Close)
	return store
}

// BuildLibrary returns countPerTier lessons for each tier, with keys and titles such as "t1-00".
func BuildLibrary(countPerTier int) []lesson.Lesson {
	var lessons []lesson.Lesson
	for tier := 1; tier <= lesson.TierCount; tier++ {
		for index := range countPerTier {
			key := fmt.Sprintf("t%d-%02d", tier, index)
			lessons = append(lessons, lesson.Lesson{Key: key, Tier: tier, Title: key, Steps: []api.LessonStep{
				{Order: 1, Kind: api.LessonStepKindRead, Text: "A bee has six legs."},
				{Order: 2, Kind: api.LessonStepKindSpell, Text: "How many?", Answer: new("6"), AcceptedAnswers: []string{"six"}},
				{Order: 3, Kind: api.LessonStepKindSpell, Text: "What do you think?"},
			}})
		}
	}
	return lessons
}

func createUniqueName() string {
	return "feed_test_" + strings.ToLower(rand.Text())
}

func parseURL(t *testing.T, rawURL string) *url.URL {
	t.Helper()
	parsed, err := url.Parse(rawURL)
	require.NoError(t, err)
	return parsed
}

// executeSQL also runs during cleanup, when the test's own context has ended.
func executeSQL(t *testing.T, statement string) {
	t.Helper()
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, baseDatabaseURL)
	require.NoError(t, err, "tests require PostgreSQL at DATABASE_URL")
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	require.NoError(t, err)
}
