package auth

import (
	"context"

	"github.com/google/uuid"

	"needlebook/server/internal/apperror"
)

// ErrUnauthenticated answers a missing, invalid, expired or revoked token.
var ErrUnauthenticated = apperror.New(apperror.CodeUnauthenticated, "Please sign in again.")

// Principal is the holder of an access token. ArtistID is uuid.Nil before onboarding.
type Principal struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	ArtistID  uuid.UUID
}

// Authenticate returns the holder of accessToken.
func (s *Service) Authenticate(_ context.Context, _ string) (Principal, error) {
	return Principal{}, ErrUnauthenticated
}
