// Package cache keeps the result of a database query in memory.
package cache

import (
	"sync"
	"sync/atomic"
	"time"
)

// Value reloads its content when that is older than a time to live, one load at a time. A failed
// load is cached as well, so that requests do not queue behind an unreachable database.
type Value[T any] struct {
	load       func() (*T, error)
	timeToLive time.Duration
	now        func() time.Time

	loadMutex sync.Mutex
	latest    atomic.Pointer[result[T]]
}

type result[T any] struct {
	content   *T
	err       error
	expiresAt time.Time
}

// NewValue creates a Value. load must enforce its own deadline.
func NewValue[T any](load func() (*T, error), timeToLive time.Duration, now func() time.Time) *Value[T] {
	value := &Value[T]{load: load, timeToLive: timeToLive, now: now}
	value.latest.Store(&result[T]{})
	return value
}

// Get returns the content of the last successful load, or nil if there was none, and the error of
// the last load. Content that comes with an error is stale.
func (v *Value[T]) Get() (*T, error) {
	latest := v.latest.Load()
	if v.now().Before(latest.expiresAt) {
		return latest.content, latest.err
	}

	if latest.err == nil {
		v.loadMutex.Lock()
	} else if !v.loadMutex.TryLock() {
		// During an outage only one caller waits for the retry.
		return latest.content, latest.err
	}
	defer v.loadMutex.Unlock()

	if current := v.latest.Load(); current != latest {
		return current.content, current.err
	}
	content, err := v.load()
	if err != nil {
		content = latest.content
	}
	v.latest.Store(&result[T]{content: content, err: err, expiresAt: v.now().Add(v.timeToLive)})
	return content, err
}
