package app

func (a *App) wireDelivery() error {
	return nil
}
