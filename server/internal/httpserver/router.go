// Package httpserver implements the HTTP API of openapi.yaml.
package httpserver

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"

	"letterlark/server/internal/api"
	"letterlark/server/internal/cache"
	"letterlark/server/internal/storage"
)

const (
	cacheTimeToLive = 5 * time.Second
	// Shared caches absorb the load. Devices revalidate, so that a refresh while offline fails.
	publicCacheControl = "public, max-age=0, s-maxage=60, stale-if-error=86400"
)

// Options holds the dependencies of the handlers.
type Options struct {
	Store          *storage.Store
	VoiceDirectory string
	Logger         *slog.Logger
	Now            func() time.Time
	// QueryTimeout limits each database query, so that a stalled database gives 503 quickly.
	QueryTimeout time.Duration
	// WriteTimeout limits the time to write a JSON response or one chunk of a voice file.
	WriteTimeout time.Duration
}

type handlers struct {
	Options
	lessonCache *cache.Value[lessonFeed]
	voiceCache  *cache.Value[voiceCatalog]
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// newRouter returns the handler of every route. It logs failures, and never a client's address or
// headers.
func newRouter(options Options) http.Handler {
	h := &handlers{Options: options}
	h.lessonCache = newQueryCache(options, h.loadLessonFeed)
	h.voiceCache = newQueryCache(options, h.loadVoiceCatalog)

	router := gin.New()
	router.HandleMethodNotAllowed = true
	router.RedirectTrailingSlash = false
	// Gin's own panic log includes the request headers, so it gets no writer.
	router.Use(gin.CustomRecoveryWithWriter(nil, h.handlePanic))
	router.NoRoute(func(c *gin.Context) {
		writeError(c, http.StatusNotFound, api.Error{Message: "path does not exist"})
	})
	router.NoMethod(func(c *gin.Context) {
		writeError(c, http.StatusMethodNotAllowed, api.Error{Message: "method must be GET or HEAD"})
	})
	api.RegisterHandlersWithOptions(router, h, api.GinServerOptions{ErrorHandler: handleBindingError})
	for _, route := range router.Routes() {
		router.HEAD(route.Path, route.HandlerFunc)
	}
	return router
}

// newQueryCache caches the result of load. The query is shared between requests, so its context
// belongs to none of them.
func newQueryCache[T any](options Options, load func(context.Context) (*T, error)) *cache.Value[T] {
	return cache.NewValue(func() (*T, error) {
		ctx, cancel := context.WithTimeout(context.Background(), options.QueryTimeout)
		defer cancel()
		content, err := load(ctx)
		if err != nil {
			options.Logger.Error("database query failed", "error", err)
		}
		return content, err
	}, cacheTimeToLive, options.Now)
}

func (h *handlers) GetLiveness(c *gin.Context) {
	writeHealthy(c)
}

func (h *handlers) GetReadiness(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), h.QueryTimeout)
	defer cancel()
	if err := h.Store.CheckSchema(ctx); err != nil {
		h.Logger.Error("readiness check failed", "error", err)
		writeDatabaseUnavailable(c)
		return
	}
	writeHealthy(c)
}

func (h *handlers) handlePanic(c *gin.Context, recovered any) {
	h.writeInternalError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

func (h *handlers) writeInternalError(c *gin.Context, err error) {
	h.Logger.Error("request failed", "route", c.FullPath(), "error", err)
	writeError(c, http.StatusInternalServerError, api.Error{Message: "internal server error"})
}

// handleBindingError replaces the generated wrapper's errors, which have no parameter field.
func handleBindingError(c *gin.Context, _ error, _ int) {
	if c.FullPath() == "/lessons" {
		writeInvalidSince(c)
	} else {
		writeUnknownVoice(c)
	}
}

func writeHealthy(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.JSON(http.StatusOK, api.Health{Status: api.HealthStatusOk})
}

func writeDatabaseUnavailable(c *gin.Context) {
	c.Header("Retry-After", "5")
	writeError(c, http.StatusServiceUnavailable, api.Error{Message: "database is unavailable"})
}

func writeError(c *gin.Context, statusCode int, body api.Error) {
	c.Header("Cache-Control", "no-store")
	c.AbortWithStatusJSON(statusCode, body)
}
