package model

import (
	"time"

	"github.com/google/uuid"
)

// CodePurpose is the operation that a one-time code authorises.
type CodePurpose string

// The values of CodePurpose.
const (
	CodePurposeMagicLink    CodePurpose = "magicLink"
	CodePurposeVerification CodePurpose = "verification"
	CodePurposeErasure      CodePurpose = "erasure"
)

// OneTimeCode holds the hashes of a typed code and of its link token. Using either consumes both.
type OneTimeCode struct {
	ID uuid.UUID
	// UserID is nil for a recipient without an account.
	UserID  *uuid.UUID
	Purpose CodePurpose
	// Subject is an email address, or the ID of the request to erase.
	Subject      string
	TokenHash    string
	CodeHash     string
	FailureCount int
	ExpiresAt    time.Time
	ConsumedAt   *time.Time
	CreatedAt    time.Time
}
