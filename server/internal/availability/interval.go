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

// Overlaps reports whether i and other share an instant. Adjacent intervals do not overlap.
func (i Interval) Overlaps(other Interval) bool {
	return i.StartAt.Before(other.EndAt) && other.StartAt.Before(i.EndAt)
}

func convertMinutes(minuteCount int) time.Duration { return time.Duration(minuteCount) * time.Minute }
