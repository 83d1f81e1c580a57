package demo

import (
	"context"
	"fmt"
	"slices"
	"time"

	"needlebook/server/internal/app"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/model"
	"needlebook/server/internal/notification"
	"needlebook/server/internal/service"
)

// script collects steps in any order and runs them by time.
type script struct {
	*service.Set
	replica *app.App
	clock   Clock
	// now is the end of the script, in the time zone of the artist.
	now     time.Time
	steps   []step
	uploads []upload

	// The steps of addStudio set these.
	artist      model.Artist
	bookingForm model.FormVersion
	consentForm model.FormVersion
}

type step struct {
	at  time.Time
	run func(context.Context) error
}

// addStep drops a step that is later than s.now, so that one script suits every hour of the day.
func (s *script) addStep(at time.Time, run func(context.Context) error) {
	if !at.After(s.now) {
		s.steps = append(s.steps, step{at: at, run: run})
	}
}

func (s *script) subtractHours(hourCount float64) time.Time {
	return s.now.Add(-time.Duration(hourCount * float64(time.Hour)))
}

// resolveWorkday returns hour on the date that is dayOffset days from today, not counting Sundays.
// Offset 0 is today, also on a Sunday.
func (s *script) resolveWorkday(dayOffset, hour int) time.Time {
	direction := 1
	if dayOffset < 0 {
		direction = -1
	}
	instant := time.Date(s.now.Year(), s.now.Month(), s.now.Day(), hour, 0, 0, 0, s.now.Location())
	for dayOffset != 0 {
		instant = instant.AddDate(0, 0, direction)
		if instant.Weekday() != time.Sunday {
			dayOffset -= direction
		}
	}
	return instant
}

func (s *script) runSteps(ctx context.Context) error {
	slices.SortStableFunc(s.steps, func(first, second step) int { return first.at.Compare(second.at) })
	for _, current := range s.steps {
		if err := s.runStep(ctx, current); err != nil {
			return fmt.Errorf("run step at %s: %w", current.at.Format(time.RFC3339), err)
		}
	}
	return nil
}

func (s *script) runStep(ctx context.Context, current step) error {
	if err := s.advanceClock(ctx, current.at); err != nil {
		return err
	}
	if err := current.run(ctx); err != nil {
		return err
	}
	return s.deliverMessages(ctx, delivery.StatusReport{Outcome: delivery.OutcomeDelivered})
}

// advanceClock runs the jobs at each instant up to target at which an automated message is due.
func (s *script) advanceClock(ctx context.Context, target time.Time) error {
	var dueInstants []time.Time
	err := s.replica.DB.WithContext(ctx).Model(&model.ScheduledSend{}).
		Where("state = ? AND due_at <= ?", model.SendPending, target).
		Distinct().Order("due_at").Pluck("due_at", &dueInstants).Error
	if err != nil {
		return fmt.Errorf("list due scheduled sends: %w", err)
	}
	for _, dueAt := range dueInstants {
		s.clock.Set(dueAt)
		if err := s.replica.RunJobsOnce(ctx); err != nil {
			return err
		}
		if err := s.deliverMessages(ctx, delivery.StatusReport{Outcome: delivery.OutcomeDelivered}); err != nil {
			return err
		}
	}
	s.clock.Set(target)
	return nil
}

// deliverMessages sends the queued messages, and applies report to those that went by WhatsApp.
func (s *script) deliverMessages(ctx context.Context, report delivery.StatusReport) error {
	if err := s.Deliveries.SendDue(ctx); err != nil {
		return err
	}
	var providerIDs []string
	err := s.replica.DB.WithContext(ctx).Model(&model.Delivery{}).
		Where("artist_id = ? AND channel = ? AND state = ?", s.artist.ID, model.ChannelWhatsapp, model.DeliverySent).
		Pluck("provider_id", &providerIDs).Error
	if err != nil {
		return fmt.Errorf("list sent WhatsApp deliveries: %w", err)
	}
	for _, providerID := range providerIDs {
		report.ProviderID = providerID
		if err := s.Deliveries.ReportStatus(ctx, report); err != nil {
			return err
		}
	}
	return nil
}

func (s *script) markNotificationsRead(ctx context.Context) error {
	return s.Notifications.MarkRead(ctx, s.artist.ID, notification.Selection{})
}
