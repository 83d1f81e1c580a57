package main

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"needlebook/server/dev/demo"
	"needlebook/server/internal/artist"
)

// demoInboxRetention is the age up to which the messages of the demo data stay in the inbox.
const demoInboxRetention = 54 * time.Hour

// prepareDemoData erases an interrupted load, and loads the demo data if shouldLoad is set.
func (d controls) prepareDemoData(ctx context.Context, shouldLoad bool) (hasDemoData bool, err error) {
	if err := demo.EraseIncompleteData(ctx, d.app.DB); err != nil || !shouldLoad {
		return false, err
	}
	err = demo.Load(ctx, d.app, d.clock)
	d.clock.Set(time.Now())
	d.inbox.DiscardMessagesBefore(d.clock.Now().Add(-demoInboxRetention))
	if errors.Is(err, artist.ErrHandleInUse) {
		slog.WarnContext(ctx, "demo data is skipped, because its handle is taken or reserved; -reset restores it", "handle", demo.Handle)
		return false, nil
	}
	return err == nil, err
}
