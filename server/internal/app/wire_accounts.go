package app

import "needlebook/server/internal/account"

func (a *App) wireAccounts() error {
	a.Services.Accounts = &account.Service{DB: a.DB, Artists: a.Services.Artists, Forms: a.Services.Forms}
	return nil
}
