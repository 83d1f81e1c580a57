// Package fakeclock is a clock that stands still until a test moves it.
package fakeclock

import (
	"sync/atomic"
	"time"
)

// FakeClock implements clock.Clock.
type FakeClock struct {
	unixMicro atomic.Int64
}

// New returns a clock that shows now.
func New(now time.Time) *FakeClock {
	fake := &FakeClock{}
	fake.Set(now)
	return fake
}

// Now returns the instant of the last Set.
func (c *FakeClock) Now() time.Time { return time.UnixMicro(c.unixMicro.Load()).UTC() }

// Set moves the clock to now.
func (c *FakeClock) Set(now time.Time) { c.unixMicro.Store(now.UnixMicro()) }
