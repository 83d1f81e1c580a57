package auth

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
)

var (
	errInvalidCredentials   = apperror.New(apperror.CodeInvalidCredentials, "That email or password isn't right.")
	errWrongCurrentPassword = apperror.NewFieldError("currentPassword", "That isn't your current password.")
)

// Credentials are an email address and a password, as typed.
type Credentials struct {
	Email    string
	Password string
}

// SignUp creates a user, mails its verification code and signs it in.
func (s *Service) SignUp(ctx context.Context, credentials Credentials, clientIP string) (TokenPair, error) {
	email, err := normalizeEmail(credentials.Email)
	if err != nil {
		return TokenPair{}, err
	}
	if err := s.Limits.signUps.countEvent(clientIP); err != nil {
		return TokenPair{}, err
	}
	passwordHash, err := s.Passwords.hashPassword("password", credentials.Password)
	if err != nil {
		s.Limits.signUps.Release(clientIP)
		return TokenPair{}, err
	}

	var tokens TokenPair
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user := model.User{ID: database.NewID(), Email: email, PasswordHash: &passwordHash}
		if err := tx.Create(&user).Error; err != nil {
			return fmt.Errorf("insert user: %w", translateEmailConflict(err))
		}
		if err := s.enqueueVerificationCode(tx, user.ID, email); err != nil {
			return err
		}
		tokens, err = s.startSession(tx, model.Session{UserID: user.ID})
		return err
	})
	return tokens, err
}

// SignIn starts a session. An unknown address and a wrong password get the same refusal.
func (s *Service) SignIn(ctx context.Context, credentials Credentials, clientIP string) (TokenPair, error) {
	email, err := normalizeEmail(credentials.Email)
	if err != nil {
		return TokenPair{}, err
	}
	db := s.DB.WithContext(ctx)
	user, _, err := findUserByEmail(db, email)
	if err != nil {
		return TokenPair{}, err
	}
	if err := s.verifyPassword(clientIP+" "+email, user.PasswordHash, credentials.Password); err != nil {
		return TokenPair{}, err
	}

	var tokens TokenPair
	err = db.Transaction(func(tx *gorm.DB) error {
		// The password may have been revoked during the comparison, which holds no lock.
		lockedUser, err := LockUser(tx, user.ID)
		if err != nil {
			return err
		}
		if lockedUser.PasswordHash == nil || *lockedUser.PasswordHash != *user.PasswordHash {
			return errInvalidCredentials
		}
		tokens, err = s.startSession(tx, model.Session{UserID: user.ID})
		return err
	})
	return tokens, err
}

// SetPassword sets or changes the password and revokes every session but that of principal.
func (s *Service) SetPassword(ctx context.Context, principal Principal, currentPassword, newPassword string) (Account, error) {
	account, err := s.GetAccount(ctx, principal)
	if err != nil {
		return Account{}, err
	}
	if account.IsCurrentPasswordRequired {
		err := s.verifyPassword(principal.UserID.String(), account.PasswordHash, currentPassword)
		if errors.Is(err, errInvalidCredentials) {
			return Account{}, errWrongCurrentPassword
		}
		if err != nil {
			return Account{}, err
		}
	}
	passwordHash, err := s.Passwords.hashPassword("newPassword", newPassword)
	if err != nil {
		return Account{}, err
	}

	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Model(&account.User).Update("password_hash", passwordHash).Error; err != nil {
			return fmt.Errorf("store password of user %s: %w", principal.UserID, err)
		}
		// The session may have been revoked during hashing, which holds no lock.
		if _, err := loadSession(tx, principal.SessionID); err != nil {
			return err
		}
		return revokeSessionsExcept(tx, principal.UserID, principal.SessionID)
	})
	if err != nil {
		return Account{}, err
	}
	return s.GetAccount(ctx, principal)
}

// verifyPassword counts a mismatch against limitKey.
func (s *Service) verifyPassword(limitKey string, storedHash *string, password string) error {
	if err := s.Limits.passwordFailures.countEvent(limitKey); err != nil {
		return err
	}
	if !s.Passwords.matchesHash(storedHash, password) {
		return errInvalidCredentials
	}
	s.Limits.passwordFailures.Release(limitKey)
	return nil
}
