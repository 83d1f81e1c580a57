// Package delivery runs the outbox and its retries.
package delivery

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"needlebook/server/internal/clock"
	"needlebook/server/internal/model"
	"needlebook/server/internal/token"
)

const (
	unmatchedReportRetention = 24 * time.Hour
	// envelopeRetention applies outside threads. Thread deliveries stay, because replies refer to them.
	envelopeRetention = 7 * 24 * time.Hour
)

// Service runs the outbox and its retries.
type Service struct {
	DB       *gorm.DB
	Clock    clock.Clock
	Signer   token.Signer
	Channels map[model.Channel]MessageChannel
	Source   MessageSource
	// ReplyAddress is the mailbox that takes a plus suffix per request.
	ReplyAddress string
	// Connections bounds the attempts that use the database at one time, so that a backlog leaves
	// the rest of the pool to requests. An attempt holds none while its channel sends.
	Connections *semaphore.Weighted
}

// MeasureOldestDueAge returns how long the oldest due delivery has waited, or 0 when none is due.
func (s *Service) MeasureOldestDueAge(ctx context.Context) (time.Duration, error) {
	var dueSince sql.NullTime
	if err := s.queryDue(ctx).Select("min(greatest(due_at, created_at))").Scan(&dueSince).Error; err != nil {
		return 0, fmt.Errorf("find oldest due delivery: %w", err)
	}
	if !dueSince.Valid {
		return 0, nil
	}
	return max(0, s.Clock.Now().Sub(dueSince.Time)), nil
}

// DeleteExpired removes closed WhatsApp windows, old unmatched reports and old finished
// deliveries outside threads.
func (s *Service) DeleteExpired(ctx context.Context) error {
	now := s.Clock.Now()
	err := s.DB.WithContext(ctx).Exec(`
		WITH windows AS (DELETE FROM whatsapp_windows WHERE expires_at <= ?),
		     reports AS (DELETE FROM unmatched_status_reports WHERE created_at <= ?)
		DELETE FROM deliveries WHERE message_id IS NULL AND state <> 'pending' AND created_at <= ?`,
		now, now.Add(-unmatchedReportRetention), now.Add(-envelopeRetention)).Error
	if err != nil {
		return fmt.Errorf("delete expired delivery rows: %w", err)
	}
	return nil
}

func (s *Service) queryDue(ctx context.Context) *gorm.DB {
	return s.DB.WithContext(ctx).Model(&model.Delivery{}).Where("state = 'pending' AND due_at <= ?", s.Clock.Now())
}
