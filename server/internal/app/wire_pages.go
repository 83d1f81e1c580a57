package app

func (a *App) wirePages() error {
	return nil
}
