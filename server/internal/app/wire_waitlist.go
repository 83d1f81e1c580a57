package app

func (a *App) wireWaitlist() error {
	return nil
}
