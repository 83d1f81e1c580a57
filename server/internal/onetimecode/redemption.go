package onetimecode

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"unicode"

	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
)

const maxFailureCount = 5

// The refusals of a link token. An unknown token counts as expired, since old ones are deleted.
var (
	ErrLinkExpired = apperror.New(apperror.CodeCodeExpired, "This link has expired. Ask for a new one.")
	ErrLinkUsed    = apperror.New(apperror.CodeCodeUsed, "This link has already been used. Ask for a new one.")
)

var (
	errCodeInvalid   = apperror.New(apperror.CodeCodeInvalid, "That code isn't right. Check it and try again.")
	errCodeExpired   = apperror.New(apperror.CodeCodeExpired, "That code has expired. Ask for a new one.")
	errCodeUsed      = apperror.New(apperror.CodeCodeUsed, "That code has already been used. Ask for a new one.")
	errCodeExhausted = apperror.New(apperror.CodeRateLimited,
		fmt.Sprintf("A code allows %d tries. Ask for a new one.", maxFailureCount))
)

// Operation is what a code authorises. It runs in the transaction that consumes the code.
type Operation func(tx *gorm.DB, subject string) error

// CheckToken returns the refusal that RedeemToken would give, and consumes nothing.
func (s *Service) CheckToken(ctx context.Context, purpose model.CodePurpose, linkToken string) error {
	_, err := s.loadUsableLink(s.DB.WithContext(ctx), purpose, linkToken)
	return err
}

// RedeemToken consumes the code whose link carries linkToken, and runs operation.
func (s *Service) RedeemToken(ctx context.Context, purpose model.CodePurpose, linkToken string, operation Operation) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		code, err := s.loadUsableLink(tx.Clauses(database.ForUpdate), purpose, linkToken)
		if err != nil {
			return err
		}
		return s.consumeCode(tx, code, operation)
	})
}

// RedeemCode consumes the code of scope that typedCode matches, and runs operation. Anything but
// digits in typedCode is ignored. A mismatch counts as a failure of every code of scope.
func (s *Service) RedeemCode(ctx context.Context, scope Scope, typedCode string, operation Operation) error {
	signedValue := scope.Subject + extractDigits(typedCode)
	// A mismatch is returned after the commit, because a rollback would undo its count.
	var mismatchErr error
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var codes []model.OneTimeCode
		if err := filterByScope(tx, scope).Clauses(database.ForUpdate).Order("id DESC").Find(&codes).Error; err != nil {
			return fmt.Errorf("load %s codes: %w", scope.Purpose, err)
		}
		if len(codes) > 0 && codes[0].FailureCount >= maxFailureCount {
			return errCodeExhausted
		}
		index := slices.IndexFunc(codes, func(code model.OneTimeCode) bool {
			return code.FailureCount < maxFailureCount && s.Signer.Verify(string(scope.Purpose), signedValue, code.CodeHash)
		})
		switch {
		case index < 0:
			mismatchErr = errCodeInvalid
			return countFailure(tx, scope)
		case codes[index].ConsumedAt != nil:
			return errCodeUsed
		case s.isExpired(codes[index]):
			return errCodeExpired
		default:
			return s.consumeCode(tx, codes[index], operation)
		}
	})
	if err != nil {
		return err
	}
	return mismatchErr
}

func (s *Service) loadUsableLink(db *gorm.DB, purpose model.CodePurpose, linkToken string) (model.OneTimeCode, error) {
	var code model.OneTimeCode
	err := db.Take(&code, "token_hash = ?", s.Signer.Sign(string(purpose), linkToken)).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return code, ErrLinkExpired
	case err != nil:
		return code, fmt.Errorf("load %s code by token: %w", purpose, err)
	case code.ConsumedAt != nil:
		return code, ErrLinkUsed
	case s.isExpired(code):
		return code, ErrLinkExpired
	default:
		return code, nil
	}
}

func (s *Service) isExpired(code model.OneTimeCode) bool {
	return !s.Clock.Now().Before(code.ExpiresAt)
}

func (s *Service) consumeCode(tx *gorm.DB, code model.OneTimeCode, operation Operation) error {
	if err := tx.Model(&code).Update("consumed_at", s.Clock.Now()).Error; err != nil {
		return fmt.Errorf("consume code %s: %w", code.ID, err)
	}
	return operation(tx, code.Subject)
}

func countFailure(tx *gorm.DB, scope Scope) error {
	if err := filterByScope(tx, scope).Update("failure_count", gorm.Expr("failure_count + 1")).Error; err != nil {
		return fmt.Errorf("count failure of %s codes: %w", scope.Purpose, err)
	}
	return nil
}

func filterByScope(tx *gorm.DB, scope Scope) *gorm.DB {
	return tx.Model(&model.OneTimeCode{}).Where("subject = ? AND purpose = ?", scope.Subject, scope.Purpose)
}

func extractDigits(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsDigit(character) {
			return character
		}
		return -1
	}, text)
}
