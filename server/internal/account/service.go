// Package account holds what spans every other service: onboarding, the studio summary, and the
// deletion of artists and clients.
package account

import (
	"gorm.io/gorm"

	"needlebook/server/internal/artist"
	"needlebook/server/internal/form"
)

// Service creates and erases the data of an artist.
type Service struct {
	DB      *gorm.DB
	Artists *artist.Service
	Forms   *form.Service
}
