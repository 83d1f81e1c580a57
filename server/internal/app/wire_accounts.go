package app

import (
	"time"

	"needlebook/server/internal/account"
)

func (a *App) wireAccounts() error {
	a.Services.Accounts = &account.Service{
		DB:            a.DB,
		Clock:         a.clock,
		Artists:       a.Services.Artists,
		Auth:          a.Services.Auth,
		Availability:  a.Services.Availability,
		Bookings:      a.Services.Bookings,
		Clients:       a.Services.Clients,
		Codes:         a.Services.Auth.Codes,
		Consents:      a.Services.Consents,
		Deliveries:    a.Services.Deliveries,
		Forms:         a.Services.Forms,
		Notifications: a.Services.Notifications,
	}
	a.addJob("erase deleted accounts", time.Minute, a.Services.Accounts.EraseDeletedAccounts)
	return nil
}
