// Package service lists the services that the JSON handlers and the public pages call.
package service

import (
	"needlebook/server/internal/account"
	"needlebook/server/internal/artist"
	"needlebook/server/internal/auth"
	"needlebook/server/internal/automation"
	"needlebook/server/internal/availability"
	"needlebook/server/internal/booking"
	"needlebook/server/internal/calendar"
	"needlebook/server/internal/chat"
	"needlebook/server/internal/client"
	"needlebook/server/internal/consent"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/export"
	"needlebook/server/internal/form"
	"needlebook/server/internal/healedphoto"
	"needlebook/server/internal/importer"
	"needlebook/server/internal/inbound"
	"needlebook/server/internal/media"
	"needlebook/server/internal/notification"
	"needlebook/server/internal/payment"
	"needlebook/server/internal/portfolio"
	"needlebook/server/internal/realtime"
	"needlebook/server/internal/waitlist"
)

// Set holds one instance of each service. Package app builds it.
type Set struct {
	Accounts      *account.Service
	Artists       *artist.Service
	Auth          *auth.Service
	Automations   *automation.Service
	Availability  *availability.Service
	Bookings      *booking.Service
	Calendars     *calendar.Service
	Chats         *chat.Service
	Clients       *client.Service
	Consents      *consent.Service
	Deliveries    *delivery.Service
	Exports       *export.Service
	Forms         *form.Service
	HealedPhotos  *healedphoto.Service
	Imports       *importer.Service
	Inbound       *inbound.Service
	Media         *media.Service
	Notifications *notification.Service
	Payments      *payment.Service
	Portfolio     *portfolio.Service
	Realtime      *realtime.Service
	Waitlist      *waitlist.Service
}
