// Package onetimecode issues and redeems the single-use secrets that prove control of a contact.
package onetimecode

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/clock"
	"needlebook/server/internal/database"
	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
	"needlebook/server/internal/token"
)

// expiredRetention is how long an expired code can still be told apart from a mistyped one.
const expiredRetention = 24 * time.Hour

// Service issues and redeems one-time codes.
type Service struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Signer token.Signer
	// CodesPerHour limits the codes of one purpose, per subject and per user, across replicas.
	CodesPerHour int
}

// Scope identifies the codes that are interchangeable.
type Scope struct {
	Purpose model.CodePurpose
	Subject string
}

// Secret is the plain text of a new code. Only its hashes are stored.
type Secret struct {
	Code  string
	Token string
}

// Issue stores a code that is valid for lifetime. userID is nil for a recipient without an account.
func (s *Service) Issue(tx *gorm.DB, scope Scope, userID *uuid.UUID, lifetime time.Duration) (Secret, error) {
	if err := s.enforceRateLimit(tx, scope, userID); err != nil {
		return Secret{}, err
	}
	code, err := token.GenerateCode()
	if err != nil {
		return Secret{}, err
	}
	secret := Secret{Code: code, Token: token.Generate()}
	err = tx.Create(&model.OneTimeCode{
		ID:        database.NewID(),
		UserID:    userID,
		Purpose:   scope.Purpose,
		Subject:   scope.Subject,
		TokenHash: s.Signer.Sign(string(scope.Purpose), secret.Token),
		CodeHash:  s.Signer.Sign(string(scope.Purpose), scope.Subject+secret.Code),
		ExpiresAt: s.Clock.Now().Add(lifetime),
	}).Error
	if err != nil {
		return Secret{}, fmt.Errorf("insert %s code: %w", scope.Purpose, err)
	}
	return secret, nil
}

func (s *Service) enforceRateLimit(tx *gorm.DB, scope Scope, userID *uuid.UUID) error {
	// The lock makes concurrent requests for one subject count each other.
	if err := database.LockKey(tx, string(scope.Purpose)+" "+scope.Subject); err != nil {
		return err
	}
	var recentCount int64
	err := tx.Model(&model.OneTimeCode{}).
		Where("purpose = ? AND created_at > ?", scope.Purpose, s.Clock.Now().Add(-time.Hour)).
		Where("subject = ? OR user_id = ?", scope.Subject, userID).
		Count(&recentCount).Error
	if err != nil {
		return fmt.Errorf("count recent %s codes: %w", scope.Purpose, err)
	}
	if recentCount >= int64(s.CodesPerHour) {
		return apperror.New(apperror.CodeRateLimited, fmt.Sprintf(
			"We can send %s an hour. Use the latest one, or try again later.", display.FormatCount(s.CodesPerHour, "code")))
	}
	return nil
}

// DeleteForSubject removes the codes of subject, whatever their purpose.
func DeleteForSubject(tx *gorm.DB, subject string) error {
	if err := tx.Delete(&model.OneTimeCode{}, "subject = ?", subject).Error; err != nil {
		return fmt.Errorf("delete codes of subject: %w", err)
	}
	return nil
}

// DeleteExpired removes the codes that expired more than expiredRetention ago.
func (s *Service) DeleteExpired(ctx context.Context) error {
	err := s.DB.WithContext(ctx).Delete(&model.OneTimeCode{}, "expires_at < ?", s.Clock.Now().Add(-expiredRetention)).Error
	if err != nil {
		return fmt.Errorf("delete expired codes: %w", err)
	}
	return nil
}
