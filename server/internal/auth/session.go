package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
	"needlebook/server/internal/realtime"
)

// rotationGracePeriod is how long the previous refresh token works, in case the response was lost.
const rotationGracePeriod = 2 * time.Minute

// RefreshTokens rotates refreshToken. Reuse of a rotated token revokes its session.
func (s *Service) RefreshTokens(ctx context.Context, refreshToken string) (TokenPair, error) {
	claims, isValid := s.parseToken(refreshTokenKind, refreshToken)
	if !isValid {
		return TokenPair{}, ErrUnauthenticated
	}
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	err := db.Model(&model.Session{}).
		Where("id = ? AND generation = ?", claims.SessionID, claims.Generation).
		Updates(model.Session{Generation: claims.Generation + 1, RotatedAt: now, ExpiresAt: now.Add(refreshTokenLifetime)}).Error
	if err != nil {
		return TokenPair{}, fmt.Errorf("rotate session %s: %w", claims.SessionID, err)
	}

	// The rotation was made either just now or by an earlier call with the same token.
	session, err := loadSession(db, claims.SessionID)
	if err != nil {
		return TokenPair{}, err
	}
	if session.Generation == claims.Generation+1 && now.Sub(session.RotatedAt) <= rotationGracePeriod {
		return s.IssueTokens(session)
	}
	if err := revokeSession(db, session); err != nil {
		return TokenPair{}, err
	}
	return TokenPair{}, ErrUnauthenticated
}

// SignOut revokes the session of refreshToken. It succeeds if there is nothing left to revoke.
func (s *Service) SignOut(ctx context.Context, refreshToken string) error {
	claims, isValid := s.parseToken(refreshTokenKind, refreshToken)
	if !isValid {
		return nil
	}
	db := s.DB.WithContext(ctx)
	session, err := loadSession(db, claims.SessionID)
	if errors.Is(err, ErrUnauthenticated) {
		return nil
	}
	if err != nil {
		return err
	}
	return revokeSession(db, session)
}

// DeleteExpiredSessions removes the sessions whose refresh token has expired.
func (s *Service) DeleteExpiredSessions(ctx context.Context) error {
	if err := s.DB.WithContext(ctx).Delete(&model.Session{}, "expires_at < ?", s.Clock.Now()).Error; err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	return nil
}

// startSession stores session, of which the caller sets UserID and IsMagicLink.
func (s *Service) startSession(tx *gorm.DB, session model.Session) (TokenPair, error) {
	session.ID = database.NewID()
	session.RotatedAt = s.Clock.Now()
	session.ExpiresAt = session.RotatedAt.Add(refreshTokenLifetime)
	if err := tx.Create(&session).Error; err != nil {
		return TokenPair{}, fmt.Errorf("insert session of user %s: %w", session.UserID, err)
	}
	return s.IssueTokens(session)
}

func loadSession(db *gorm.DB, sessionID uuid.UUID) (model.Session, error) {
	var session model.Session
	err := db.Take(&session, "id = ?", sessionID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return session, ErrUnauthenticated
	}
	if err != nil {
		return session, fmt.Errorf("load session %s: %w", sessionID, err)
	}
	return session, nil
}

func revokeSession(db *gorm.DB, session model.Session) error {
	return db.Transaction(func(tx *gorm.DB) error {
		if err := tx.Delete(&session).Error; err != nil {
			return fmt.Errorf("delete session %s: %w", session.ID, err)
		}
		return closeSockets(tx, session.UserID)
	})
}

// revokeSessionsExcept revokes every session of userID when keptSessionID is uuid.Nil.
func revokeSessionsExcept(tx *gorm.DB, userID, keptSessionID uuid.UUID) error {
	if err := tx.Delete(&model.Session{}, "user_id = ? AND id <> ?", userID, keptSessionID).Error; err != nil {
		return fmt.Errorf("delete sessions of user %s: %w", userID, err)
	}
	return closeSockets(tx, userID)
}

func closeSockets(tx *gorm.DB, userID uuid.UUID) error {
	var artistIDs []uuid.UUID
	if err := tx.Model(&model.Artist{}).Where("auth_user_id = ?", userID).Pluck("id", &artistIDs).Error; err != nil {
		return fmt.Errorf("load artist of user %s: %w", userID, err)
	}
	if len(artistIDs) == 0 {
		return nil
	}
	return realtime.Publish(tx, realtime.SessionsRevoked, artistIDs[0], uuid.Nil)
}
