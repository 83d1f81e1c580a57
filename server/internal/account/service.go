// Package account holds what spans every other service: onboarding, the studio summary, and the
// deletion of artists and clients.
package account

import (
	"gorm.io/gorm"

	"needlebook/server/internal/artist"
	"needlebook/server/internal/auth"
	"needlebook/server/internal/availability"
	"needlebook/server/internal/booking"
	"needlebook/server/internal/client"
	"needlebook/server/internal/clock"
	"needlebook/server/internal/consent"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/form"
	"needlebook/server/internal/notification"
	"needlebook/server/internal/onetimecode"
)

// Service creates, summarises and erases the data of an artist.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Artists       *artist.Service
	Auth          *auth.Service
	Availability  *availability.Service
	Bookings      *booking.Service
	Clients       *client.Service
	Codes         *onetimecode.Service
	Consents      *consent.Service
	Deliveries    *delivery.Service
	Forms         *form.Service
	Notifications *notification.Service
}
