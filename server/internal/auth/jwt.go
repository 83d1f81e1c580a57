package auth

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"needlebook/server/internal/model"
)

const (
	accessTokenLifetime = 15 * time.Minute
	// refreshTokenLifetime starts again at each rotation.
	refreshTokenLifetime = 180 * 24 * time.Hour
)

// tokenKind selects the signing key, so that neither kind is accepted as the other.
type tokenKind string

const (
	accessTokenKind  tokenKind = "access"
	refreshTokenKind tokenKind = "refresh"
)

// TokenPair is the result of a sign-in or a rotation.
type TokenPair struct {
	AccessToken  string
	RefreshToken string
}

type sessionClaims struct {
	jwt.RegisteredClaims
	SessionID  uuid.UUID `json:"sid"`
	Generation int       `json:"gen"`
}

// IssueTokens signs the tokens of the current generation of session.
func (s *Service) IssueTokens(session model.Session) (TokenPair, error) {
	accessToken, err := s.signToken(accessTokenKind, session, s.Clock.Now().Add(accessTokenLifetime))
	if err != nil {
		return TokenPair{}, err
	}
	refreshToken, err := s.signToken(refreshTokenKind, session, session.ExpiresAt)
	return TokenPair{AccessToken: accessToken, RefreshToken: refreshToken}, err
}

func (s *Service) signToken(kind tokenKind, session model.Session, expiresAt time.Time) (string, error) {
	signedToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, sessionClaims{
		RegisteredClaims: jwt.RegisteredClaims{Subject: session.UserID.String(), ExpiresAt: jwt.NewNumericDate(expiresAt)},
		SessionID:        session.ID,
		Generation:       session.Generation,
	}).SignedString(s.deriveKey(kind))
	if err != nil {
		return "", fmt.Errorf("sign %s token of session %s: %w", kind, session.ID, err)
	}
	return signedToken, nil
}

func (s *Service) parseToken(kind tokenKind, signedToken string) (claims sessionClaims, isValid bool) {
	_, err := jwt.ParseWithClaims(signedToken, &claims,
		func(*jwt.Token) (any, error) { return s.deriveKey(kind), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Clock.Now),
	)
	return claims, err == nil
}

func (s *Service) deriveKey(kind tokenKind) []byte {
	return []byte(s.Signer.Sign("jwt", string(kind)))
}
