package auth

import (
	"fmt"
	"time"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/clock"
	"needlebook/server/internal/config"
	"needlebook/server/internal/ratelimit"
)

// Limits holds the rate limits that count per replica.
type Limits struct {
	passwordFailures rateLimit
	signUps          rateLimit
	magicLinks       rateLimit
}

// rateLimit is a limiter with the refusal that names its rate.
type rateLimit struct {
	*ratelimit.Limiter
	refusal error
}

// NewLimits applies rates. A magic link can create an account, so one IP address may request as
// many of them as it may sign up.
func NewLimits(rates config.RateLimits, businessClock clock.Clock) Limits {
	newRateLimit := func(limit int, interval time.Duration, detailFormat string) rateLimit {
		return rateLimit{
			Limiter: ratelimit.New(limit, interval, businessClock),
			refusal: apperror.New(apperror.CodeRateLimited, fmt.Sprintf(detailFormat, limit)),
		}
	}
	return Limits{
		passwordFailures: newRateLimit(rates.SignInFailures, 15*time.Minute,
			"The limit is %d wrong passwords in 15 minutes. Try again later, or sign in with a link."),
		signUps: newRateLimit(rates.SignUpsPerHour, time.Hour,
			"The limit is %d sign-ups an hour from one network. Please try again later."),
		magicLinks: newRateLimit(rates.SignUpsPerHour, time.Hour,
			"The limit is %d sign-in links an hour from one network. Please try again later."),
	}
}

func (l rateLimit) countEvent(key string) error {
	if !l.Allow(key) {
		return l.refusal
	}
	return nil
}
