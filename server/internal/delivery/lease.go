package delivery

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
)

const (
	// leaseDuration is how long the deliveries of a crashed replica wait for another one.
	leaseDuration        = 30 * time.Second
	leaseRenewalInterval = leaseDuration / 6
	queryTimeout         = 20 * time.Second
)

// A first attempt waits for the first attempts of earlier messages in its thread. The subquery
// filters in the aggregate, so that it reads the thread index even when statistics are stale.
const leaseStatement = `
	UPDATE deliveries SET lease_id = ?, lease_expires_at = now() + make_interval(secs => ?)
	WHERE id = ANY (ARRAY(
		SELECT id FROM deliveries candidate
		WHERE state = 'pending' AND channel = ? AND due_at <= ?
		  AND (lease_expires_at IS NULL OR lease_expires_at < now())
		  AND (attempt_count > 0 OR message_id IS NULL OR (
			SELECT bool_or(earlier.state = 'pending' AND earlier.attempt_count = 0 AND earlier.channel = candidate.channel)
			FROM deliveries earlier
			WHERE earlier.request_id = candidate.request_id AND earlier.sequence < candidate.sequence) IS NOT TRUE)
		ORDER BY is_urgent DESC, due_at, sequence
		LIMIT ? FOR UPDATE SKIP LOCKED))
	RETURNING *`

// leaseDue leases at most limit due deliveries of channel.
func (s *Service) leaseDue(ctx context.Context, channel model.Channel, limit int) ([]model.Delivery, error) {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	var rows []model.Delivery
	err := s.DB.WithContext(ctx).
		Raw(leaseStatement, database.NewID(), leaseDuration.Seconds(), channel, s.Clock.Now(), limit).
		Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("lease %s deliveries: %w", channel, err)
	}
	return rows, nil
}

// renewLease extends the lease of row until ctx ends, so that no other worker repeats a slow send.
func (s *Service) renewLease(ctx context.Context, row model.Delivery) {
	ticks := time.Tick(leaseRenewalInterval)
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
		}
		err := s.DB.WithContext(ctx).Exec(
			"UPDATE deliveries SET lease_expires_at = now() + make_interval(secs => ?) WHERE id = ? AND lease_id = ?",
			leaseDuration.Seconds(), row.ID, row.LeaseID).Error
		if err != nil && ctx.Err() == nil {
			slog.WarnContext(ctx, "lease renewal failed", "deliveryId", row.ID, "error", err)
		}
	}
}
