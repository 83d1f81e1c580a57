// Package wallclock converts wall-clock times to instants. Unlike time.Date, it defines the
// result for a time that a daylight-saving transition skips or repeats.
package wallclock

import "time"

// DayLength is the distance between consecutive dates, which are represented as midnight UTC.
const DayLength = 24 * time.Hour

// Day is one calendar date in a time zone.
type Day struct {
	date     time.Time
	location *time.Location
	// The UTC offsets a day before and a day after date. They differ only near a transition.
	offsetBefore time.Duration
	offsetAfter  time.Duration
}

// NewDay returns date, given as midnight UTC, in location.
func NewDay(date time.Time, location *time.Location) Day {
	return Day{
		date:         date,
		location:     location,
		offsetBefore: getOffset(date.Add(-DayLength), location),
		offsetAfter:  getOffset(date.Add(2*DayLength), location),
	}
}

// ResolveTime returns the instant at which the wall clock shows timeOfDay, from 0 to 24 hours.
// A repeated time resolves to its first occurrence, and a skipped time to the transition.
func (d Day) ResolveTime(timeOfDay time.Duration) (instant time.Time, isSkipped bool) {
	withOffsetBefore := d.date.Add(timeOfDay - d.offsetBefore)
	if d.offsetBefore == d.offsetAfter || getOffset(withOffsetBefore, d.location) == d.offsetBefore {
		return withOffsetBefore, false
	}
	withOffsetAfter := d.date.Add(timeOfDay - d.offsetAfter)
	if getOffset(withOffsetAfter, d.location) == d.offsetAfter {
		return withOffsetAfter, false
	}
	transition, _ := withOffsetBefore.In(d.location).ZoneBounds()
	return transition.UTC(), true
}

// SplitInstant returns the date, as midnight UTC, and the time that the wall clock of location
// shows at instant.
func SplitInstant(instant time.Time, location *time.Location) (date time.Time, timeOfDay time.Duration) {
	wallTime := instant.UTC().Add(getOffset(instant, location))
	date = wallTime.Truncate(DayLength)
	return date, wallTime.Sub(date)
}

// AddDays returns the instant dayCount dates after instant, at the same wall-clock time in location.
func AddDays(instant time.Time, dayCount int, location *time.Location) time.Time {
	date, timeOfDay := SplitInstant(instant, location)
	result, _ := NewDay(date.AddDate(0, 0, dayCount), location).ResolveTime(timeOfDay)
	return result
}

func getOffset(instant time.Time, location *time.Location) time.Duration {
	_, offsetSeconds := instant.In(location).Zone()
	return time.Duration(offsetSeconds) * time.Second
}
