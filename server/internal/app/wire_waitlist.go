package app

import (
	"time"

	"needlebook/server/internal/waitlist"
)

func (a *App) wireWaitlist() error {
	a.Services.Waitlist = &waitlist.Service{DB: a.DB, Clock: a.clock, Links: a.links, Deliveries: a.Services.Deliveries}
	a.addJob("announce intake openings", 15*time.Second, a.Services.Waitlist.AnnounceOpenings)
	a.addJob("delete unconfirmed waitlist entries", time.Hour, a.Services.Waitlist.DeleteUnconfirmed)
	return nil
}
