package model

import "github.com/google/uuid"

// ImageErasure queues the files of a deleted image for erasure. A trigger inserts it.
type ImageErasure struct {
	ImageID uuid.UUID `gorm:"primaryKey"`
}
