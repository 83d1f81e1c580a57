package app

import (
	"time"

	"needlebook/server/internal/auth"
	"needlebook/server/internal/onetimecode"
)

func (a *App) wireAuth() error {
	passwords, err := auth.NewPasswordHasher(a.dependencies.BcryptCost)
	if err != nil {
		return err
	}
	codes := &onetimecode.Service{
		DB:           a.DB,
		Clock:        a.clock,
		Signer:       a.signer,
		CodesPerHour: a.settings.RateLimits.MagicLinksPerHour,
	}
	a.Services.Auth = &auth.Service{
		DB:         a.DB,
		Clock:      a.clock,
		Signer:     a.signer,
		Links:      a.links,
		Codes:      codes,
		Deliveries: a.Services.Deliveries,
		Passwords:  passwords,
		Limits:     auth.NewLimits(a.settings.RateLimits, a.clock),
	}
	a.addJob("delete expired codes", time.Hour, codes.DeleteExpired)
	a.addJob("delete expired sessions", time.Hour, a.Services.Auth.DeleteExpiredSessions)
	return nil
}
