package app

func (a *App) wireAccounts() error {
	return nil
}
