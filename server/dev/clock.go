package main

import (
	"sync/atomic"
	"time"

	"needlebook/server/internal/clock"
)

// offsetClock runs at the speed of the system clock, at an adjustable offset from it.
type offsetClock struct {
	system      clock.System
	offsetMicro atomic.Int64
}

// Now implements clock.Clock.
func (c *offsetClock) Now() time.Time {
	return time.UnixMicro(c.system.Now().UnixMicro() + c.offsetMicro.Load()).UTC()
}

// Set moves the clock to now, from where it keeps running.
func (c *offsetClock) Set(now time.Time) {
	c.offsetMicro.Store(now.UnixMicro() - c.system.Now().UnixMicro())
}
