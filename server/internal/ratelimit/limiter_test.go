package ratelimit

import (
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"needlebook/server/test/fakeclock"
)

// newExhaustedLimiter allows 2 events a minute, both of which the key "first" has used.
func newExhaustedLimiter() (*Limiter, *fakeclock.FakeClock) {
	fakeClock := fakeclock.New(time.Unix(0, 0))
	limiter := New(2, time.Minute, fakeClock)
	limiter.Allow("first")
	limiter.Allow("first")
	return limiter, fakeClock
}

func TestAllow_CountsEachKeyUpToLimit(t *testing.T) {
	t.Parallel()
	limiter, _ := newExhaustedLimiter()

	actual := []bool{limiter.Allow("second"), limiter.Allow("second"), limiter.Allow("second")}

	assert.Equal(t, []bool{true, true, false}, actual)
}

func TestAllow_ResetsAfterInterval(t *testing.T) {
	t.Parallel()
	limiter, fakeClock := newExhaustedLimiter()

	fakeClock.Set(time.Unix(59, 0))
	assert.False(t, limiter.Allow("first"))
	fakeClock.Set(time.Unix(60, 0))
	assert.True(t, limiter.Allow("first"))
}

func TestRelease_UndoesOneEvent(t *testing.T) {
	t.Parallel()
	limiter, _ := newExhaustedLimiter()

	limiter.Release("first")

	assert.Equal(t, []bool{true, false}, []bool{limiter.Allow("first"), limiter.Allow("first")})
}

func TestAllow_BoundsKeyCount(t *testing.T) {
	t.Parallel()
	limiter, _ := newExhaustedLimiter()

	for index := range 2 * maxKeyCount {
		limiter.Allow(strconv.Itoa(index))
	}

	assert.Equal(t, maxKeyCount, limiter.windowsByKeyHash.Len())
}
