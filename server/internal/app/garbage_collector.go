package app

import (
	"os"
	"runtime/debug"
)

const (
	// gcPercent makes collections rarer, since the live heap is small unless photos are being decoded.
	gcPercent = 400
	// softMemoryLimitBytes makes them frequent again before the process reaches 1 GB.
	softMemoryLimitBytes = 640 << 20
)

// ConfigureGarbageCollector applies the defaults of a server process. GOGC and GOMEMLIMIT override them.
func ConfigureGarbageCollector() {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(gcPercent)
	}
	if os.Getenv("GOMEMLIMIT") == "" {
		debug.SetMemoryLimit(softMemoryLimitBytes)
	}
}
