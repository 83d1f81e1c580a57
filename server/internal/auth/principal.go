package auth

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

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

// Authenticate returns the holder of accessToken. It reads the session, in one statement, so that
// a revocation takes effect at once on every replica.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (Principal, error) {
	claims, isValid := s.parseToken(accessTokenKind, accessToken)
	if !isValid {
		return Principal{}, ErrUnauthenticated
	}
	principal := Principal{SessionID: claims.SessionID}
	err := s.DB.WithContext(ctx).Raw(`
		SELECT sessions.user_id, artists.id
		FROM sessions LEFT JOIN artists ON artists.auth_user_id = sessions.user_id
		WHERE sessions.id = ?`, claims.SessionID).Row().Scan(&principal.UserID, &principal.ArtistID)
	if errors.Is(err, sql.ErrNoRows) {
		return Principal{}, ErrUnauthenticated
	}
	if err != nil {
		return Principal{}, fmt.Errorf("load session %s: %w", claims.SessionID, err)
	}
	return principal, nil
}
