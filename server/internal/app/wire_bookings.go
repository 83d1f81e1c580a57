package app

import (
	"time"

	"needlebook/server/internal/booking"
)

func (a *App) wireBookings() error {
	a.Services.Bookings = &booking.Service{
		DB:                  a.DB,
		Clock:               a.clock,
		Automations:         a.Services.Automations,
		Availability:        a.Services.Availability,
		Calendars:           a.Services.Calendars,
		Chats:               a.Services.Chats,
		Clients:             a.Services.Clients,
		Media:               a.Services.Media,
		Notifications:       a.Services.Notifications,
		Payments:            a.Services.Payments,
		IsWhatsappAvailable: a.isWhatsappAvailable(),
	}
	a.addJob("expire slot offers", time.Minute, a.Services.Bookings.ExpireOffers)
	return nil
}
