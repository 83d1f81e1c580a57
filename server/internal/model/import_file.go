package model

import (
	"time"

	"github.com/google/uuid"
)

// ImportFile is the parsed table of an upload, kept briefly for its preview and commit.
type ImportFile struct {
	ID        uuid.UUID
	ArtistID  uuid.UUID
	Content   []byte
	CreatedAt time.Time
}

// ImportOrigin is the start that an imported request had in its file.
type ImportOrigin struct {
	RequestID uuid.UUID `gorm:"primaryKey"`
	StartAt   time.Time
}
