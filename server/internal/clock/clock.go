// Package clock supplies business time, so that tests can move it.
package clock

import "time"

// Clock tells the current instant.
type Clock interface {
	Now() time.Time
}

// System is the clock of the host.
type System struct{}

// Now returns the current instant in UTC, at the precision that PostgreSQL stores.
func (System) Now() time.Time { return time.Now().UTC().Truncate(time.Microsecond) }

// IsDistant reports whether instant is more than five years from now, which marks a mistyped date.
func IsDistant(instant, now time.Time) bool {
	return instant.Sub(now).Abs() > 5*366*24*time.Hour
}
