package model

import (
	"time"

	"github.com/google/uuid"
)

// User is a sign-in identity. It has an Artist once onboarding is complete.
type User struct {
	ID                  uuid.UUID
	Email               string
	PasswordHash        *string
	EmailVerifiedAt     *time.Time
	DeletionRequestedAt *time.Time
	CreatedAt           time.Time
}
