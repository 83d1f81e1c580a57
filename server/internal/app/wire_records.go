package app

import (
	"time"

	"needlebook/server/internal/consent"
	"needlebook/server/internal/export"
	"needlebook/server/internal/healedphoto"
	"needlebook/server/internal/importer"
)

func (a *App) wireRecords() error {
	services := a.Services
	services.Consents = &consent.Service{
		DB:            a.DB,
		Clock:         a.clock,
		Links:         a.links,
		Forms:         services.Forms,
		Notifications: services.Notifications,
	}
	services.HealedPhotos = &healedphoto.Service{
		DB:            a.DB,
		Clock:         a.clock,
		Chats:         services.Chats,
		Media:         services.Media,
		Notifications: services.Notifications,
		Portfolio:     services.Portfolio,
	}
	services.Imports = &importer.Service{DB: a.DB, Clock: a.clock, Bookings: services.Bookings}
	services.Exports = &export.Service{DB: a.DB, Clock: a.clock, Links: a.links, Media: services.Media}

	a.addJob("erase consent records", time.Hour, services.Consents.EraseExpiredRecords)
	a.addJob("erase import files", time.Hour, services.Imports.EraseExpiredFiles)
	return nil
}
