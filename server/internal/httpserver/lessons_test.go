package httpserver

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"letterlark/server/internal/api"
)

const day = 24 * time.Hour

func (f *fixture) getLessons(query string) api.LessonList {
	f.t.Helper()
	return decodeBody[api.LessonList](f.t, f.get("/lessons"+query), http.StatusOK)
}

// publishLongHistory publishes the 67 dates from 2025-02-24 to 2025-05-01.
func (f *fixture) publishLongHistory() {
	f.publishLessons()
	f.clock.Advance(60 * day)
	f.publishLessons()
}

func TestLessonsHaveTheDocumentedFields(t *testing.T) {
	f := startServer(t)
	f.publishLessons()

	lessons := decodeBody[[]json.RawMessage](t, f.get("/lessons?since=2025-03-02"), http.StatusOK)

	assert.JSONEq(t, `{"feedId":"2025-03-02-t1","date":"2025-03-02","tier":1,"title":"t1-00","steps":[
		{"order":1,"kind":"read","text":"A bee has six legs."},
		{"order":2,"kind":"spell","text":"How many?","answer":"6","acceptedAnswers":["six"]},
		{"order":3,"kind":"spell","text":"What do you think?"}]}`, string(lessons[0]))
}

func TestSinceIsInclusive(t *testing.T) {
	f := startServer(t)
	f.publishLessons()

	lessons := f.getLessons("?since=2025-03-01")

	require.Len(t, lessons, 6)
	assert.Equal(t, "2025-03-01-t1", lessons[0].FeedID)
}

func TestLessonsDefaultTo30Days(t *testing.T) {
	f := startServer(t)
	f.publishLongHistory()

	assert.Len(t, f.getLessons(""), 30*3)
}

func TestLessonsNeverCoverMoreThan60Days(t *testing.T) {
	f := startServer(t)
	f.publishLongHistory()

	assert.Len(t, f.getLessons("?since=0001-01-01"), 60*3)
}

func TestAFutureSinceGivesAnEmptyArray(t *testing.T) {
	f := startServer(t)
	f.publishLessons()

	assert.JSONEq(t, "[]", string(f.get("/lessons?since=9999-12-31").body))
}

func TestAnEmptyFeedGivesAnEmptyArray(t *testing.T) {
	assert.JSONEq(t, "[]", string(startServer(t).get("/lessons").body))
}

func TestABadDateGives400AndNamesTheParameter(t *testing.T) {
	f := startServer(t)

	for _, since := range []string{"", "%zz", "yesterday", "2025-02-30", "2025-3-2", "03/02/2025", "2025-03-02T00:00:00Z", "2025-03-01&since=2025-03-02"} {
		failure := decodeBody[api.Error](t, f.get("/lessons?since="+since), http.StatusBadRequest)
		assert.Equal(t, new("since"), failure.Parameter, since)
	}
}

func TestAMatchingETagGives304(t *testing.T) {
	f := startServer(t)
	f.publishLessons()
	etag := f.get("/lessons").Header.Get("ETag")

	for _, ifNoneMatch := range []string{etag, `"other", ` + etag, etag[len("W/"):], "*"} {
		assert.Equal(t, http.StatusNotModified, f.get("/lessons", "If-None-Match", ifNoneMatch).StatusCode, ifNoneMatch)
	}
}

func TestTheETagSurvivesAReloadOfTheSameContent(t *testing.T) {
	f := startServer(t)
	f.publishLessons()
	etag := f.get("/lessons").Header.Get("ETag")

	f.clock.Advance(cacheTimeToLive)

	assert.Equal(t, etag, f.get("/lessons").Header.Get("ETag"))
}

func TestANewDateInvalidatesTheETag(t *testing.T) {
	f := startServer(t)
	f.publishLessons()
	etag := f.get("/lessons").Header.Get("ETag")

	f.clock.Advance(day)
	f.publishLessons()

	assert.Len(t, decodeBody[api.LessonList](t, f.get("/lessons", "If-None-Match", etag), http.StatusOK), 8*3)
}

func TestLessonsAreCompressedOnlyWhenGzipIsAccepted(t *testing.T) {
	f := startServer(t)
	f.publishLessons()
	expectedBody := f.get("/lessons").body

	for acceptEncoding, expectedEncoding := range map[string]string{
		"gzip": "gzip", "br, GZIP; q=0.5": "gzip", "gzip;q=0": "", "br": "", "identity": "",
	} {
		result := f.get("/lessons", "Accept-Encoding", acceptEncoding)
		assert.Equal(t, expectedEncoding, result.Header.Get("Content-Encoding"), acceptEncoding)
		assert.Equal(t, "Accept-Encoding", result.Header.Get("Vary"))
		assert.Equal(t, expectedBody, result.body)
	}
}
