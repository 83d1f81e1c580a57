package automation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"needlebook/server/internal/chat"
	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
)

const (
	localSendHour  = 10
	aftercareDelay = 2 * time.Hour
	// insertBatchSize keeps a statement under the 65,535 parameters that PostgreSQL accepts.
	insertBatchSize = 4000
)

var dayOffsetByKind = map[model.AutomationKind]int{
	model.AutomationWeek:     -7,
	model.AutomationDay:      -1,
	model.AutomationFollowup: 42,
}

// SyncSends gives each appointment of requestIDs its four sends. A send whose due time has
// changed starts over, even if it went out. The caller holds the lock of each request.
func (s *Service) SyncSends(tx *gorm.DB, requestIDs ...uuid.UUID) error {
	appointments, err := loadAppointments(tx, requestIDs)
	if err != nil || len(appointments) == 0 {
		return err
	}
	now := s.Clock.Now()
	var sends []model.ScheduledSend
	for _, appointment := range appointments {
		for _, kind := range kinds {
			sends = append(sends, newSend(appointment, kind, now))
		}
	}
	err = tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "appointment_id"}, {Name: "kind"}},
		DoUpdates: clause.AssignmentColumns([]string{"due_at", "state", "attempts", "skip_reason", "message_id"}),
		Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("scheduled_sends.due_at <> excluded.due_at")}},
	}).CreateInBatches(&sends, insertBatchSize).Error
	if err != nil {
		return fmt.Errorf("save scheduled sends of %d requests: %w", len(requestIDs), err)
	}
	return nil
}

// ListSends returns the sends of an appointment in due order, with the skip rules applied.
func (s *Service) ListSends(ctx context.Context, artistID, appointmentID uuid.UUID) ([]model.ScheduledSend, error) {
	db := s.DB.WithContext(ctx)
	appointment, err := database.LoadOwned[model.Appointment](db, artistID, appointmentID)
	if err != nil {
		return nil, err
	}
	thread, err := chat.LoadThread(db, artistID, appointment.RequestID)
	if err != nil {
		return nil, err
	}
	var sends []model.ScheduledSend
	if err := db.Order("due_at").Find(&sends, "appointment_id = ?", appointmentID).Error; err != nil {
		return nil, fmt.Errorf("list scheduled sends of appointment %s: %w", appointmentID, err)
	}
	snapshots, err := s.loadSnapshots(db, sends, []chat.Thread{thread})
	if err != nil {
		return nil, err
	}
	for index, current := range snapshots {
		if reason, isSkipped := current.findSkipReason(s.Clock.Now()); isSkipped && current.send.State == model.SendPending {
			sends[index].State, sends[index].SkipReason = model.SendSkipped, &reason
		}
	}
	return sends, nil
}

func newSend(appointment model.Appointment, kind model.AutomationKind, now time.Time) model.ScheduledSend {
	send := model.ScheduledSend{
		ID:            database.NewID(),
		RequestID:     appointment.RequestID,
		AppointmentID: appointment.ID,
		Kind:          kind,
		DueAt:         computeDueAt(appointment, kind),
		State:         model.SendPending,
	}
	if send.DueAt.Before(now) {
		send.State, send.SkipReason = model.SendSkipped, new(model.SkipAlreadyPast)
	}
	return send
}

// computeDueAt counts days by date in the zone of appointment, so a clock change shifts nothing.
func computeDueAt(appointment model.Appointment, kind model.AutomationKind) time.Time {
	if kind == model.AutomationAftercare {
		return appointment.EndAt.Add(aftercareDelay)
	}
	location := appointment.Timezone.Location
	year, month, day := appointment.StartAt.In(location).Date()
	return time.Date(year, month, day+dayOffsetByKind[kind], localSendHour, 0, 0, 0, location).UTC()
}
