// Package auth signs users in and issues their tokens.
package auth

import (
	"gorm.io/gorm"

	"needlebook/server/internal/clock"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/link"
	"needlebook/server/internal/onetimecode"
	"needlebook/server/internal/token"
)

// Service signs users in and issues their tokens.
type Service struct {
	DB         *gorm.DB
	Clock      clock.Clock
	Signer     token.Signer
	Links      link.Builder
	Codes      *onetimecode.Service
	Deliveries *delivery.Service
	Passwords  PasswordHasher
	Limits     Limits
}
