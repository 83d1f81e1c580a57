package model

import (
	"time"

	"github.com/google/uuid"
)

// Image is a processed upload. Deleting the row queues the erasure of its files.
type Image struct {
	ID       uuid.UUID
	ArtistID uuid.UUID
	// RequestID makes the image part of a request, and erases it with that request.
	RequestID  *uuid.UUID
	IsPublic   bool
	AttachedAt *time.Time
	CreatedAt  time.Time
}
