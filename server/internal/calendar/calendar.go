// Package calendar defines the feed's dates. A date is a time.Time at midnight UTC.
package calendar

import "time"

// MaxFeedDays is the number of dates, the current one included, that the feed can return.
const MaxFeedDays = 60

// Zone is UTC+14, the first time zone in which a date starts.
var Zone = time.FixedZone("UTC+14", 14*60*60)

// CurrentDate returns the latest date that has started anywhere at the instant now.
func CurrentDate(now time.Time) time.Time {
	year, month, day := now.In(Zone).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// WindowStart returns the first of the dayCount dates that end on lastDate.
func WindowStart(lastDate time.Time, dayCount int) time.Time {
	return lastDate.AddDate(0, 0, 1-dayCount)
}
