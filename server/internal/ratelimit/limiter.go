// Package ratelimit counts events per key in the memory of one replica.
package ratelimit

import (
	"hash/maphash"
	"sync"
	"time"

	"github.com/hashicorp/golang-lru/v2/expirable"

	"needlebook/server/internal/clock"
)

// maxKeyCount bounds the memory of a Limiter. Past it, the least recently used key is evicted.
const maxKeyCount = 50_000

type window struct {
	startAt    time.Time
	eventCount int
}

// Limiter allows each key a number of events in a window that starts at its first event.
type Limiter struct {
	limit    int
	interval time.Duration
	clock    clock.Clock
	seed     maphash.Seed

	mutex            sync.Mutex
	windowsByKeyHash *expirable.LRU[uint64, *window]
}

// New returns a Limiter that allows limit events per interval.
func New(limit int, interval time.Duration, businessClock clock.Clock) *Limiter {
	return &Limiter{
		limit:    limit,
		interval: interval,
		clock:    businessClock,
		seed:     maphash.MakeSeed(),
		// The TTL is off, because windows expire on businessClock.
		windowsByKeyHash: expirable.NewLRU[uint64, *window](maxKeyCount, nil, 0),
	}
}

// Allow counts one event for key, unless key has reached the limit.
func (l *Limiter) Allow(key string) bool {
	keyHash := maphash.String(l.seed, key)
	l.mutex.Lock()
	defer l.mutex.Unlock()

	now := l.clock.Now()
	current, ok := l.windowsByKeyHash.Get(keyHash)
	if !ok || now.Sub(current.startAt).Abs() >= l.interval {
		current = &window{startAt: now}
		l.windowsByKeyHash.Add(keyHash, current)
	}
	if current.eventCount >= l.limit {
		return false
	}
	current.eventCount++
	return true
}

// Release undoes one Allow. A caller that limits failures calls Allow before each attempt and
// Release after a success, so that concurrent attempts cannot exceed the limit.
func (l *Limiter) Release(key string) {
	keyHash := maphash.String(l.seed, key)
	l.mutex.Lock()
	defer l.mutex.Unlock()

	if current, ok := l.windowsByKeyHash.Get(keyHash); ok && current.eventCount > 0 {
		current.eventCount--
	}
}
