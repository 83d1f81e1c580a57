package media

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/model"
)

// ErrImageUnavailable answers an unknown image, that of another artist and one that is in use alike.
var ErrImageUnavailable = apperror.New(apperror.CodeNotFound, "That photo is no longer available. Please add it again.")

// Attachment says what an image belongs to and who may see it.
type Attachment struct {
	RequestID *uuid.UUID
	IsPublic  bool
}

// Attach claims an unattached image of the artist. Repeating it for the same request changes
// nothing. Any other attached image gives ErrImageUnavailable.
func (s *Service) Attach(tx *gorm.DB, artistID, imageID uuid.UUID, attachment Attachment) error {
	result := tx.Model(&model.Image{}).
		Where("id = ? AND artist_id = ?", imageID, artistID).
		Where("attached_at IS NULL OR (request_id = ? AND is_public = ?)", attachment.RequestID, attachment.IsPublic).
		Updates(map[string]any{
			"request_id":  attachment.RequestID,
			"is_public":   attachment.IsPublic,
			"attached_at": gorm.Expr("COALESCE(attached_at, ?)", s.Clock.Now()),
		})
	if result.Error != nil {
		return fmt.Errorf("attach image %s: %w", imageID, result.Error)
	}
	if result.RowsAffected == 0 {
		return ErrImageUnavailable
	}
	return nil
}

// SetPublic changes the visibility of an attached image. imageID must come from a stored row that
// permits the change, never from the input of a caller.
func SetPublic(tx *gorm.DB, artistID, imageID uuid.UUID, isPublic bool) error {
	result := tx.Model(&model.Image{}).
		Where("id = ? AND artist_id = ? AND attached_at IS NOT NULL", imageID, artistID).
		Update("is_public", isPublic)
	if result.Error != nil {
		return fmt.Errorf("set visibility of image %s: %w", imageID, result.Error)
	}
	if result.RowsAffected == 0 {
		return ErrImageUnavailable
	}
	return nil
}

// Delete removes an image with the rows that depend on it, and queues the erasure of its files.
func Delete(tx *gorm.DB, artistID, imageID uuid.UUID) error {
	if err := tx.Delete(&model.Image{}, "id = ? AND artist_id = ?", imageID, artistID).Error; err != nil {
		return fmt.Errorf("delete image %s: %w", imageID, err)
	}
	return nil
}
