package main

import (
	"encoding/json"
	"log/slog"
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"letterlark/server/internal/api"
	"letterlark/server/internal/storage"
	"letterlark/server/internal/testutil"
)

const shippedLibrary = "../../content/lessons"

var addressPattern = regexp.MustCompile(`"address":"([^"]+)"`)

func runFeed(t *testing.T, arguments ...string) error {
	return run(t.Context(), arguments, slog.New(slog.DiscardHandler))
}

func setEnvironment(t *testing.T, databaseURL string) *storage.Store {
	t.Setenv("DATABASE_URL", databaseURL)
	t.Setenv("HOST", "127.0.0.1")
	t.Setenv("PORT", "0")
	t.Setenv("VOICE_DIRECTORY", t.TempDir())
	return testutil.OpenStore(t, databaseURL)
}

// startServe runs the serve subcommand until the test ends.
func startServe(t *testing.T) *testutil.LogBuffer {
	logs := &testutil.LogBuffer{}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- run(t.Context(), []string{"serve"}, logs.NewLogger()) }()
	t.Cleanup(func() { assert.NoError(t, <-serveErrors) })
	return logs
}

// requestLessons waits until the server logs its address, then requests the feed.
func requestLessons(t *testing.T, logs *testutil.LogBuffer) *http.Response {
	require.Eventually(t, func() bool { return addressPattern.MatchString(logs.String()) }, 30*time.Second, 5*time.Millisecond)
	response, err := http.Get("http://" + addressPattern.FindStringSubmatch(logs.String())[1] + "/lessons")
	require.NoError(t, err)
	t.Cleanup(func() { response.Body.Close() })
	return response
}

func writeLessonFile(t *testing.T, key string) string {
	return testutil.WriteFiles(t, map[string]string{key + ".yaml": "title: A\ntier: 1\nsteps:\n  - read: a\n"})
}

func TestTwoServersStartedTogetherPublishThreeLessonsADay(t *testing.T) {
	setEnvironment(t, testutil.CreateMigratedDatabase(t))
	require.NoError(t, runFeed(t, "import-lessons", shippedLibrary))

	for _, logs := range []*testutil.LogBuffer{startServe(t), startServe(t)} {
		var lessons api.LessonList
		require.NoError(t, json.NewDecoder(requestLessons(t, logs).Body).Decode(&lessons))

		tiersByDate := map[string][]int{}
		for _, published := range lessons {
			tiersByDate[published.Date.String()] = append(tiersByDate[published.Date.String()], published.Tier)
		}
		// An eighth date starts if the test runs across midnight in UTC+14.
		assert.GreaterOrEqual(t, len(tiersByDate), 7)
		for date, tiers := range tiersByDate {
			assert.Equal(t, []int{1, 2, 3}, tiers, date)
		}
	}
}

func TestServeStartsWhileTheDatabaseIsDown(t *testing.T) {
	proxy := testutil.StartDatabaseProxy(t, testutil.CreateDatabase(t))
	proxy.SetMode(testutil.ProxyClose)
	setEnvironment(t, proxy.URL)

	assert.Equal(t, http.StatusServiceUnavailable, requestLessons(t, startServe(t)).StatusCode)
}

func TestMigrateCreatesAMissingDatabaseAndCanBeRepeated(t *testing.T) {
	store := setEnvironment(t, testutil.ReserveDatabaseURL(t))
	require.ErrorContains(t, runFeed(t, "migrate"), "3D000")

	require.NoError(t, runFeed(t, "migrate", "--create-database"))
	require.NoError(t, runFeed(t, "migrate", "--create-database"))

	assert.NoError(t, store.CheckSchema(t.Context()))
}

func TestImportLessonsSavesNothingWhenOneFileIsInvalid(t *testing.T) {
	store := setEnvironment(t, testutil.CreateMigratedDatabase(t))
	directory := testutil.WriteFiles(t, map[string]string{
		"ants.yaml": "title: A\ntier: 1\nsteps:\n  - read: a\n",
		"bees.yaml": "title: B\ntier: 9\nsteps:\n  - read: b\n",
	})

	assert.ErrorContains(t, runFeed(t, "import-lessons", directory), "bees.yaml: line 2: tier:")

	_, err := store.PublishLesson(t.Context(), time.Now(), 1)
	assert.ErrorIs(t, err, storage.ErrEmptyTier)
}

func TestImportLessonsRemovesOtherLessonsOnlyWithPrune(t *testing.T) {
	for expectedKey, arguments := range map[string][]string{
		"ants": {"import-lessons"},
		"bees": {"import-lessons", "--prune"},
	} {
		store := setEnvironment(t, testutil.CreateMigratedDatabase(t))
		require.NoError(t, runFeed(t, "import-lessons", writeLessonFile(t, "ants")))

		require.NoError(t, runFeed(t, append(arguments, writeLessonFile(t, "bees"))...))

		publication, err := store.PublishLesson(t.Context(), time.Now(), 1)
		require.NoError(t, err)
		assert.Equal(t, expectedKey, publication.LibraryKey)
	}
}

func TestImportVoicesCanBeRepeated(t *testing.T) {
	store := setEnvironment(t, testutil.CreateMigratedDatabase(t))
	directory := testutil.WriteFiles(t, map[string][]byte{"clara.zip": testutil.BuildVoiceArchive(t, nil, []byte("data"))})

	require.NoError(t, runFeed(t, "import-voices", directory))
	require.NoError(t, runFeed(t, "import-voices", directory))

	voices, err := store.ListVoices(t.Context())
	require.NoError(t, err)
	assert.Len(t, voices, 1)
}

func TestImportVoicesRefusesToPruneEveryVoice(t *testing.T) {
	setEnvironment(t, testutil.CreateMigratedDatabase(t))

	assert.ErrorContains(t, runFeed(t, "import-voices", "--prune", t.TempDir()), "would delete every voice")
}

func TestInvalidArgumentsGiveTheUsage(t *testing.T) {
	for _, arguments := range [][]string{{}, {"start"}, {"import-lessons"}, {"serve", "extra"}, {"migrate", "--force"}} {
		assert.ErrorContains(t, runFeed(t, arguments...), "Usage:", arguments)
	}
}

func TestAnInvalidSettingIsNamed(t *testing.T) {
	for name, value := range map[string]string{"DATABASE_URL": "", "PORT": "http"} {
		setEnvironment(t, testutil.CreateDatabase(t))
		t.Setenv(name, value)

		assert.ErrorContains(t, runFeed(t, "serve"), name)
	}
}
