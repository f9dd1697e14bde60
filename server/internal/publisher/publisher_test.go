package publisher

import (
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"letterlark/server/internal/api"
	"letterlark/server/internal/lesson"
	"letterlark/server/internal/storage"
	"letterlark/server/internal/testutil"
)

const day = 24 * time.Hour

type fixture struct {
	Publisher
	t           *testing.T
	databaseURL string
	clock       *testutil.Clock
	logs        *testutil.LogBuffer
}

func newFixture(t *testing.T, library []lesson.Lesson) fixture {
	t.Parallel()
	f := fixture{t: t, databaseURL: testutil.CreateMigratedDatabase(t), clock: testutil.NewClock(), logs: &testutil.LogBuffer{}}
	f.Publisher = Publisher{Store: testutil.OpenStore(t, f.databaseURL), Logger: f.logs.NewLogger(), Now: f.clock.Now}
	require.NoError(t, f.Store.SaveLibrary(t.Context(), library, false))
	return f
}

// publishAfter advances the clock, publishes, and returns every published lesson.
func (f fixture) publishAfter(duration time.Duration) []api.Lesson {
	f.clock.Advance(duration)
	require.NoError(f.t, f.PublishDueLessons(f.t.Context()))
	return f.listLessons()
}

func (f fixture) listLessons() []api.Lesson {
	lessons, err := f.Store.ListLessonsSince(f.t.Context(), time.Time{})
	require.NoError(f.t, err)
	return lessons
}

func listTitles(lessons []api.Lesson, tier int) []string {
	var titles []string
	for _, published := range lessons {
		if published.Tier == tier {
			titles = append(titles, published.Title)
		}
	}
	return titles
}

func TestStartBackfillsSevenDaysOnAnEmptyFeed(t *testing.T) {
	f := newFixture(t, testutil.BuildLibrary(10))

	stop, err := f.Start(t.Context())
	require.NoError(t, err)
	stop()

	lessons := f.listLessons()
	require.Len(t, lessons, 21)
	assert.Equal(t, "2025-02-24-t1", lessons[0].FeedID)
	assert.Equal(t, "2025-03-02-t3", lessons[20].FeedID)
}

func TestPublishesADateWhenItStartsInUTCPlus14(t *testing.T) {
	f := newFixture(t, testutil.BuildLibrary(10))
	f.publishAfter(0)

	assert.Len(t, f.publishAfter(12*time.Hour-time.Second), 21)
	assert.Len(t, f.publishAfter(time.Second), 24)
	assert.Equal(t, "2025-03-02T10:00:00Z", f.clock.Now().Format(time.RFC3339))
}

func TestCatchesUpOnMissedDates(t *testing.T) {
	f := newFixture(t, testutil.BuildLibrary(20))
	f.publishAfter(0)

	assert.Len(t, f.publishAfter(10*day), 17*3)
}

func TestSkipsMissedDatesThatTheFeedCannotReturn(t *testing.T) {
	f := newFixture(t, testutil.BuildLibrary(20))
	f.publishAfter(0)

	assert.Len(t, f.publishAfter(400*day), (7+60)*3)
}

func TestEditingTheLibraryDoesNotChangePublishedLessons(t *testing.T) {
	f := newFixture(t, testutil.BuildLibrary(10))
	expected := f.publishAfter(0)
	editedLibrary := testutil.BuildLibrary(1)
	editedLibrary[0].Title = "Edited"

	require.NoError(t, f.Store.SaveLibrary(t.Context(), editedLibrary, true))

	assert.Equal(t, expected, f.publishAfter(0))
}

func TestReusesTheLeastRecentlyPublishedLessonWithAWarning(t *testing.T) {
	f := newFixture(t, testutil.BuildLibrary(5))

	lessons := f.publishAfter(0)

	assert.Equal(t, []string{"t2-00", "t2-01", "t2-02", "t2-03", "t2-04", "t2-00", "t2-01"}, listTitles(lessons, 2))
	assert.Equal(t, 2*3, strings.Count(f.logs.String(), `"level":"WARN"`))
}

func TestPrefersANewLessonToAReusedOne(t *testing.T) {
	f := newFixture(t, testutil.BuildLibrary(2))
	f.publishAfter(0)
	require.NoError(t, f.Store.SaveLibrary(t.Context(), testutil.BuildLibrary(3), false))

	assert.Equal(t, "t1-02", listTitles(f.publishAfter(day), 1)[7])
}

func TestAnEmptyTierDoesNotStopTheOthers(t *testing.T) {
	f := newFixture(t, testutil.BuildLibrary(1)[1:])

	err := f.PublishDueLessons(t.Context())

	assert.ErrorIs(t, err, storage.ErrEmptyTier)
	assert.Len(t, f.listLessons(), 7*2)
}

func TestConcurrentReplicasPublishEachLessonOnce(t *testing.T) {
	f := newFixture(t, testutil.BuildLibrary(40))
	f.publishAfter(0)
	f.clock.Advance(33 * day)

	var replicas sync.WaitGroup
	for range 4 {
		replica := f.Publisher
		replica.Store = testutil.OpenStore(t, f.databaseURL)
		replicas.Go(func() { assert.NoError(t, replica.PublishDueLessons(t.Context())) })
	}
	replicas.Wait()

	uniqueTitles := map[string]bool{}
	lessons := f.listLessons()
	for _, published := range lessons {
		uniqueTitles[published.Title] = true
	}
	assert.Len(t, lessons, 120)
	assert.Len(t, uniqueTitles, 120)
}
