package cache

import (
	"errors"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestConcurrentCallersShareOneLoad(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		loadCount := 0
		value := NewValue(func() (*int, error) {
			loadCount++
			return new(loadCount), nil
		}, time.Second, time.Now)

		var callers sync.WaitGroup
		for range 50 {
			callers.Go(func() { value.Get() })
		}
		callers.Wait()

		assert.Equal(t, 1, loadCount)
	})
}

func TestCallersDoNotWaitForAnotherCallersRetry(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		errUnreachable := errors.New("unreachable")
		loadErrors := make(chan error, 2)
		value := NewValue(func() (*string, error) { return new("content"), <-loadErrors }, 0, time.Now)
		loadErrors <- nil
		value.Get()
		loadErrors <- errUnreachable
		value.Get()
		go value.Get()
		synctest.Wait()

		content, err := value.Get()

		assert.Equal(t, "content", *content)
		assert.ErrorIs(t, err, errUnreachable)
		close(loadErrors)
	})
}
