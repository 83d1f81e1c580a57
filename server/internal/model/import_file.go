package model

import (
	"time"

	"github.com/google/uuid"
)

// ImportFile is an uploaded CSV or XLSX file, kept briefly for its preview and commit.
type ImportFile struct {
	ID        uuid.UUID
	ArtistID  uuid.UUID
	Content   []byte
	CreatedAt time.Time
}
