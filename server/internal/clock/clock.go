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
