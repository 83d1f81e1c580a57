package app

func (a *App) wireInbound() error {
	return nil
}
