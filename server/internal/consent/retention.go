package consent

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/model"
)

// RetentionDays is how long a record outlives the client's deletion of its request.
const RetentionDays = 30

// ScheduleErasure detaches the records of a request, so that they survive its deletion for
// RetentionDays. Call it in the transaction that deletes the request, before the delete.
func (s *Service) ScheduleErasure(tx *gorm.DB, requestID uuid.UUID) (recordCount int, err error) {
	result := tx.Model(&model.ConsentRecord{}).Where("request_id = ?", requestID).Updates(map[string]any{
		"request_id":     nil,
		"appointment_id": nil,
		"erase_at":       s.Clock.Now().AddDate(0, 0, RetentionDays),
	})
	if result.Error != nil {
		return 0, fmt.Errorf("schedule erasure of consent records of request %s: %w", requestID, result.Error)
	}
	return int(result.RowsAffected), nil
}

// EraseExpiredRecords deletes the records whose retention has ended.
func (s *Service) EraseExpiredRecords(ctx context.Context) error {
	if err := s.DB.WithContext(ctx).Where("erase_at <= ?", s.Clock.Now()).Delete(&model.ConsentRecord{}).Error; err != nil {
		return fmt.Errorf("erase expired consent records: %w", err)
	}
	return nil
}
