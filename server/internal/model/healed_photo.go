package model

import (
	"time"

	"github.com/google/uuid"
)

// HealedPhoto is a photo of a healed tattoo, uploaded by the client.
type HealedPhoto struct {
	ID        uuid.UUID
	ArtistID  uuid.UUID
	RequestID uuid.UUID
	ImageID   uuid.UUID
	// SubmissionID is shared by the photos of one form post, and makes that post idempotent.
	SubmissionID       uuid.UUID
	IsPostingPermitted bool
	IsTouchUpRequested bool
	CreatedAt          time.Time
}
