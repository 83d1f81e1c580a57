package availability

import (
	"time"

	"needlebook/server/internal/apperror"
)

const endBeforeStartMessage = "The end must be after the start."

var errEmptyRange = apperror.NewFieldError("to", endBeforeStartMessage)

// Interval is the half-open period [StartAt, EndAt).
type Interval struct {
	StartAt time.Time
	EndAt   time.Time
}

// IsEmpty reports whether i contains no instant.
func (i Interval) IsEmpty() bool { return !i.EndAt.After(i.StartAt) }

func convertMinutes(minuteCount int) time.Duration { return time.Duration(minuteCount) * time.Minute }
