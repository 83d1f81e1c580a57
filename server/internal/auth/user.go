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
	"needlebook/server/internal/onetimecode"
)

// passwordResetPeriod is how long a magic-link session may set a password without the current one.
const passwordResetPeriod = time.Hour

// Account is a user as one of its sessions sees it.
type Account struct {
	model.User
	IsCurrentPasswordRequired bool
	IsOnboarded               bool
}

// GetAccount returns the account of principal.
func (s *Service) GetAccount(ctx context.Context, principal Principal) (Account, error) {
	db := s.DB.WithContext(ctx)
	user, err := loadUser(db, principal.UserID)
	if err != nil {
		return Account{}, err
	}
	session, err := loadSession(db, principal.SessionID)
	if err != nil {
		return Account{}, err
	}
	canResetPassword := session.IsMagicLink && s.Clock.Now().Sub(session.CreatedAt) < passwordResetPeriod
	return Account{
		User:                      user,
		IsCurrentPasswordRequired: user.PasswordHash != nil && !canResetPassword,
		IsOnboarded:               principal.ArtistID != uuid.Nil,
	}, nil
}

// DeactivateUser marks a user for erasure, revokes its tokens and codes, and frees its address.
func (s *Service) DeactivateUser(tx *gorm.DB, userID uuid.UUID) error {
	user, err := loadUser(tx, userID)
	if err != nil {
		return err
	}
	// Codes come before the user row, which is the lock order of a redemption.
	if err := onetimecode.DeleteForSubject(tx, user.Email); err != nil {
		return err
	}
	err = tx.Model(&user).Updates(map[string]any{"deletion_requested_at": s.Clock.Now(), "password_hash": nil}).Error
	if err != nil {
		return fmt.Errorf("mark user %s for erasure: %w", userID, err)
	}
	return revokeSessionsExcept(tx, userID, uuid.Nil)
}

// LockUser serialises the changes to a user. It returns ErrUnauthenticated for a deactivated one.
func LockUser(tx *gorm.DB, userID uuid.UUID) (model.User, error) {
	return loadUser(tx.Clauses(database.ForNoKeyUpdate), userID)
}

func loadUser(db *gorm.DB, userID uuid.UUID) (model.User, error) {
	var user model.User
	err := db.Take(&user, "id = ? AND deletion_requested_at IS NULL", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return user, ErrUnauthenticated
	}
	if err != nil {
		return user, fmt.Errorf("load user %s: %w", userID, err)
	}
	return user, nil
}

func findUserByEmail(db *gorm.DB, email string) (user model.User, isFound bool, err error) {
	result := db.Find(&user, "email = ? AND deletion_requested_at IS NULL", email)
	if result.Error != nil {
		return user, false, fmt.Errorf("load user by email: %w", result.Error)
	}
	return user, result.RowsAffected > 0, nil
}
