package app

func (a *App) wireMessaging() error {
	return nil
}
