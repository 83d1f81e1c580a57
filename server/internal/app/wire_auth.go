package app

func (a *App) wireAuth() error {
	return nil
}
