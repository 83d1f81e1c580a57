package portfolio

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
)

// ErrFlashTaken refuses a one-off design that another request has.
var ErrFlashTaken = apperror.New(apperror.CodeFlashTaken, "This design has already been taken.")

// TakeFlashDesign counts a confirmed request for a design, repeatable or not. It returns
// ErrFlashTaken for a one-off that already has one.
func TakeFlashDesign(tx *gorm.DB, designID uuid.UUID) error {
	result := tx.Exec("UPDATE flash_designs SET booking_count = booking_count + 1 WHERE id = ? AND NOT is_taken", designID)
	if result.Error != nil {
		return fmt.Errorf("take flash design %s: %w", designID, result.Error)
	}
	if result.RowsAffected == 0 {
		return ErrFlashTaken
	}
	return nil
}

// ReleaseFlashDesign reverses one successful TakeFlashDesign.
func ReleaseFlashDesign(tx *gorm.DB, designID uuid.UUID) error {
	err := tx.Exec("UPDATE flash_designs SET booking_count = booking_count - 1 WHERE id = ? AND booking_count > 0", designID).Error
	if err != nil {
		return fmt.Errorf("release flash design %s: %w", designID, err)
	}
	return nil
}
