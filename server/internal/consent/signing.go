package consent

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/artist"
	"needlebook/server/internal/database"
	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
	"needlebook/server/internal/notification"
	"needlebook/server/internal/realtime"
	"needlebook/server/internal/wallclock"
)

// ErrNotRequired refuses a signature for an appointment that needs none.
var ErrNotRequired = apperror.New(apperror.CodeConflict, "This appointment no longer needs a consent form.")

// SignForm stores the record of one appointment of request. An appointment that has a record
// keeps it, so a repeated post changes nothing.
func (s *Service) SignForm(ctx context.Context, request model.BookingRequest, submission Submission) error {
	if submission.FormVersion.Purpose != model.FormConsent || submission.FormVersion.ArtistID != request.ArtistID {
		return apperror.ErrNotFound
	}
	return artist.RunLocked(s.DB.WithContext(ctx), request.ArtistID, func(tx *gorm.DB, _ model.Artist) error {
		var appointment model.Appointment
		if err := tx.Take(&appointment, "id = ? AND request_id = ?", submission.AppointmentID, request.ID).Error; err != nil {
			return fmt.Errorf("load appointment %s: %w", submission.AppointmentID, err)
		}
		statuses, err := LoadStates(tx, request.ArtistID, []model.Appointment{appointment})
		if err != nil || statuses[appointment.ID].RecordID != nil {
			return err
		}
		if statuses[appointment.ID].State == StateNotRequired {
			return ErrNotRequired
		}
		return s.insertRecord(tx, appointment, submission)
	})
}

func (s *Service) insertRecord(tx *gorm.DB, appointment model.Appointment, submission Submission) error {
	now := s.Clock.Now()
	today, _ := wallclock.SplitInstant(now, appointment.Timezone.Location)
	record, err := parseSubmission(submission, today)
	if err != nil {
		return err
	}
	record.ID, record.SignedAt = database.NewID(), now
	record.ArtistID, record.RequestID, record.AppointmentID = appointment.ArtistID, &appointment.RequestID, &appointment.ID
	record.AppointmentStartAt, record.Timezone = appointment.StartAt, appointment.Timezone
	if err := tx.Create(&record).Error; err != nil {
		return fmt.Errorf("insert consent record of appointment %s: %w", appointment.ID, err)
	}
	if err := s.Notifications.Notify(tx, buildSignedNotification(record)); err != nil {
		return err
	}
	return realtime.Publish(tx, realtime.RequestUpdated, appointment.ArtistID, appointment.RequestID)
}

// buildSignedNotification holds no health answer, because a lock screen or an email may show it.
func buildSignedNotification(record model.ConsentRecord) notification.Input {
	body := "For " + display.TimeFormatter{Timezone: record.Timezone}.FormatLongDate(record.AppointmentStartAt) + "."
	if record.IsUnderage {
		body += " Their date of birth makes them under 18."
	}
	return notification.Input{
		ArtistID:  record.ArtistID,
		RequestID: record.RequestID,
		Kind:      model.NotificationConsentSigned,
		Title:     record.SignerName + " signed the consent form",
		Body:      body,
	}
}
