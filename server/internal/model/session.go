package model

import (
	"time"

	"github.com/google/uuid"
)

// Session is the token family of one sign-in. Deleting the row revokes all of its tokens.
type Session struct {
	ID          uuid.UUID
	UserID      uuid.UUID
	IsMagicLink bool
	// Generation counts rotations. The current refresh token carries the same number.
	Generation int
	RotatedAt  time.Time
	ExpiresAt  time.Time
	CreatedAt  time.Time
}
