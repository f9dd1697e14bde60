// Package publisher publishes one library lesson for each tier and date.
package publisher

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"

	"letterlark/server/internal/calendar"
	"letterlark/server/internal/lesson"
	"letterlark/server/internal/storage"
)

const (
	backfillDays = 7
	runTimeout   = 10 * time.Second
	// The run at midnight publishes. The others do so only after an outage or a first import.
	everyMinute = "* * * * *"
)

// Publisher is idempotent, so any number of replicas can run one at the same time.
type Publisher struct {
	Store  *storage.Store
	Logger *slog.Logger
	Now    func() time.Time
}

// Start publishes the lessons that are due, then repeats that on a schedule until stop is called.
// A failed run is logged, and the next run retries it.
func (p Publisher) Start(ctx context.Context) (stop func(), err error) {
	runJob := func() {
		runContext, cancel := context.WithTimeout(ctx, runTimeout)
		defer cancel()
		if err := p.PublishDueLessons(runContext); err != nil {
			p.Logger.Error("publishing failed", "error", err)
		}
	}
	scheduler := cron.New(cron.WithLocation(calendar.Zone))
	if _, err := scheduler.AddFunc(everyMinute, runJob); err != nil {
		return nil, fmt.Errorf("schedule publishing: %w", err)
	}
	runJob()
	scheduler.Start()
	return func() { <-scheduler.Stop().Done() }, nil
}

// PublishDueLessons publishes each tier up to the current date. An error in one tier does not stop
// the others.
func (p Publisher) PublishDueLessons(ctx context.Context) error {
	currentDate := calendar.CurrentDate(p.Now())
	var tierErrors []error
	for tier := 1; tier <= lesson.TierCount; tier++ {
		if err := p.publishTier(ctx, tier, currentDate); err != nil {
			tierErrors = append(tierErrors, fmt.Errorf("publish tier %d: %w", tier, err))
		}
	}
	return errors.Join(tierErrors...)
}

func (p Publisher) publishTier(ctx context.Context, tier int, currentDate time.Time) error {
	lastDate, err := p.Store.GetLastPublishedDate(ctx, tier)
	if err != nil {
		return err
	}
	for date := calculateFirstDueDate(lastDate, currentDate); !date.After(currentDate); date = date.AddDate(0, 0, 1) {
		publication, err := p.Store.PublishLesson(ctx, date, tier)
		if errors.Is(err, storage.ErrAlreadyPublished) {
			continue
		}
		if err != nil {
			return err
		}
		logger := p.Logger.With("date", date.Format(time.DateOnly), "tier", tier, "key", publication.LibraryKey)
		if publication.IsReused {
			logger.Warn("lesson reused because the tier has no unpublished lesson")
		} else {
			logger.Info("lesson published")
		}
	}
	return nil
}

func calculateFirstDueDate(lastDate, currentDate time.Time) time.Time {
	if lastDate.IsZero() {
		return calendar.WindowStart(currentDate, backfillDays)
	}
	firstServedDate := calendar.WindowStart(currentDate, calendar.MaxFeedDays)
	if lastDate.Before(firstServedDate) {
		return firstServedDate
	}
	return lastDate.AddDate(0, 0, 1)
}
