package app

func (a *App) wireRecords() error {
	return nil
}
