package httpserver

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"letterlark/server/internal/testutil"
)

func runForEachOutage(t *testing.T, test func(t *testing.T, outage testutil.ProxyMode)) {
	t.Parallel()
	for _, outage := range []testutil.ProxyMode{testutil.ProxyClose, testutil.ProxyStall} {
		t.Run(string(outage), func(t *testing.T) { test(t, outage) })
	}
}

func (f *fixture) beginOutage(outage testutil.ProxyMode) {
	f.proxy.SetMode(outage)
	f.clock.Advance(cacheTimeToLive)
}

func TestAnOutageWithNothingCachedGives503UntilTheDatabaseReturns(t *testing.T) {
	runForEachOutage(t, func(t *testing.T, outage testutil.ProxyMode) {
		f := startServerWithContent(t)
		f.get("/readyz")
		databasePaths := append([]string{"/readyz"}, contentPaths...)

		f.beginOutage(outage)
		for _, path := range databasePaths {
			assert.Equal(t, http.StatusServiceUnavailable, f.get(path).StatusCode, path)
		}

		f.proxy.SetMode(testutil.ProxyForward)
		for _, path := range databasePaths {
			f.waitUntilAvailable(path)
		}
		assert.Len(t, f.getLessons(""), 7*3)
	})
}

// waitUntilAvailable retries because the pool finds a closed connection only by using it.
func (f *fixture) waitUntilAvailable(path string) {
	assert.Eventually(f.t, func() bool {
		f.clock.Advance(cacheTimeToLive)
		return f.get(path).StatusCode == http.StatusOK
	}, 20*time.Second, time.Millisecond, path)
}

func TestAnOutageServesCachedContent(t *testing.T) {
	runForEachOutage(t, func(t *testing.T, outage testutil.ProxyMode) {
		f := startServerWithContent(t)
		expectedBodies := map[string][]byte{}
		for _, path := range contentPaths {
			expectedBodies[path] = f.get(path).body
		}

		f.beginOutage(outage)

		for _, path := range contentPaths {
			assert.Equal(t, expectedBodies[path], f.get(path).body, path)
		}
	})
}

func TestAnOutageNeverGivesAnEmptyListOrA404FromTheCache(t *testing.T) {
	f := startServer(t)
	f.publishLessons()
	paths := []string{"/lessons?since=2025-03-03", "/voices", voicePath}
	for _, path := range paths {
		f.get(path)
	}

	f.beginOutage(testutil.ProxyClose)

	for _, path := range paths {
		assert.Equal(t, http.StatusServiceUnavailable, f.get(path).StatusCode, path)
	}
}

func TestLivenessIgnoresAnOutage(t *testing.T) {
	f := startServer(t)

	f.beginOutage(testutil.ProxyClose)

	assert.Equal(t, http.StatusOK, f.get("/healthz").StatusCode)
}
