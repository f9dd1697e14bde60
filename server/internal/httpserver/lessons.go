package httpserver

import (
	"context"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"sort"
	"strings"
	"sync"
	"time"

	"github.com/gin-gonic/gin"

	"letterlark/server/internal/api"
	"letterlark/server/internal/calendar"
)

const defaultFeedDays = 30

// lessonFeed holds the lessons that can be served, in date order.
type lessonFeed struct {
	lessons []api.Lesson
	// documentGetters[index] encodes lessons[index:] on first use. Every value of since maps to an
	// index, which bounds the memory.
	documentGetters []func() (*document, error)
}

func (h *handlers) loadLessonFeed(ctx context.Context) (*lessonFeed, error) {
	since := calendar.WindowStart(calendar.CurrentDate(h.Now()), calendar.MaxFeedDays)
	lessons, err := h.Store.ListLessonsSince(ctx, since)
	if err != nil {
		return nil, err
	}
	feed := &lessonFeed{lessons: lessons}
	for index := range len(lessons) + 1 {
		feed.documentGetters = append(feed.documentGetters, sync.OnceValues(func() (*document, error) {
			return encodeDocument(lessons[index:])
		}))
	}
	return feed, nil
}

func (h *handlers) ListLessons(c *gin.Context, params api.ListLessonsParams) {
	if hasMalformedSince(c.Request.URL.RawQuery) {
		writeInvalidSince(c)
		return
	}
	feed, loadError := h.lessonCache.Get()
	if feed == nil {
		writeDatabaseUnavailable(c)
		return
	}
	since := resolveSince(params, calendar.CurrentDate(h.Now()))
	startIndex := sort.Search(len(feed.lessons), func(index int) bool {
		return !feed.lessons[index].Date.Before(since)
	})
	// Stale lessons are still correct, but a stale empty list may not be.
	if loadError != nil && startIndex == len(feed.lessons) {
		writeDatabaseUnavailable(c)
		return
	}
	response, err := feed.documentGetters[startIndex]()
	if err != nil {
		h.writeInternalError(c, err)
		return
	}
	writeDocument(c, response)
}

func resolveSince(params api.ListLessonsParams, currentDate time.Time) time.Time {
	if params.Since == nil {
		return calendar.WindowStart(currentDate, defaultFeedDays)
	}
	firstServedDate := calendar.WindowStart(currentDate, calendar.MaxFeedDays)
	if params.Since.Before(firstServedDate) {
		return firstServedDate
	}
	return params.Since.Time
}

// hasMalformedSince detects the values that the generated wrapper lets through: empty, repeated, or
// in a query that cannot be decoded.
func hasMalformedSince(rawQuery string) bool {
	if !strings.Contains(rawQuery, "since") {
		return false
	}
	query, err := url.ParseQuery(rawQuery)
	return err != nil || len(query["since"]) > 1 || slices.Contains(query["since"], "")
}

func writeInvalidSince(c *gin.Context) {
	writeError(c, http.StatusBadRequest, api.Error{
		Message:   fmt.Sprintf("since must be one date in the form YYYY-MM-DD, received %.40q", c.Query("since")),
		Parameter: new("since"),
	})
}
