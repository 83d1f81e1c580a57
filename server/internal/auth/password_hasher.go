package auth

import (
	"fmt"
	"strings"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/token"
)

const (
	minPasswordLength = 8
	// maxPasswordBytes is the limit of bcrypt, whose comparison ignores any excess.
	maxPasswordBytes = 72
)

// PasswordHasher hashes and compares passwords with bcrypt.
type PasswordHasher struct {
	cost int
	// dummyHash is compared when no hash is stored, so that the duration reveals no account.
	dummyHash []byte
}

// NewPasswordHasher returns a hasher with the given bcrypt cost.
func NewPasswordHasher(cost int) (PasswordHasher, error) {
	dummyHash, err := bcrypt.GenerateFromPassword([]byte(token.Generate()), cost)
	if err != nil {
		return PasswordHasher{}, fmt.Errorf("hash with bcrypt cost %d: %w", cost, err)
	}
	return PasswordHasher{cost: cost, dummyHash: dummyHash}, nil
}

// hashPassword refuses an unacceptable password as an error of field.
func (h PasswordHasher) hashPassword(field, password string) (string, error) {
	if utf8.RuneCountInString(strings.TrimSpace(password)) < minPasswordLength {
		return "", apperror.NewFieldError(field, fmt.Sprintf("Use at least %d characters.", minPasswordLength))
	}
	if len(password) > maxPasswordBytes {
		return "", apperror.NewFieldError(field,
			fmt.Sprintf("Use at most %d characters. Accented letters and symbols can count as several.", maxPasswordBytes))
	}
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), h.cost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(passwordHash), nil
}

func (h PasswordHasher) matchesHash(storedHash *string, password string) bool {
	passwordHash := h.dummyHash
	if storedHash != nil {
		passwordHash = []byte(*storedHash)
	}
	return len(password) <= maxPasswordBytes && bcrypt.CompareHashAndPassword(passwordHash, []byte(password)) == nil
}
