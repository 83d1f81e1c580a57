package app

import (
	"time"

	"needlebook/server/internal/availability"
	"needlebook/server/internal/calendar"
	"needlebook/server/internal/payment"
)

func (a *App) wireScheduling() error {
	a.Services.Availability = &availability.Service{DB: a.DB, Clock: a.clock}
	a.Services.Calendars = &calendar.Service{
		DB:                a.DB,
		Clock:             a.clock,
		PublicURL:         a.links.PublicURL,
		BuildReplyAddress: a.Services.Deliveries.BuildReplyAddress,
	}
	a.Services.Payments = &payment.Service{
		DB:            a.DB,
		Clock:         a.clock,
		Chats:         a.Services.Chats,
		Clients:       a.Services.Clients,
		Notifications: a.Services.Notifications,
	}
	a.addJob("notify overdue deposits", time.Minute, a.Services.Payments.NotifyOverdueDeposits)
	a.apiServer.RegisterCalendarFeedRoute(a.Router)
	return nil
}
