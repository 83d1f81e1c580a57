package app

func (a *App) wireScheduling() error {
	return nil
}
