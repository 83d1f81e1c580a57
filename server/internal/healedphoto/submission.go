package healedphoto

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/artist"
	"needlebook/server/internal/booking"
	"needlebook/server/internal/chat"
	"needlebook/server/internal/database"
	"needlebook/server/internal/display"
	"needlebook/server/internal/media"
	"needlebook/server/internal/model"
	"needlebook/server/internal/notification"
	"needlebook/server/internal/realtime"
)

const maxPhotosPerRequest = 20

// Submission is one post of the healed photo page. Repeating its ID changes nothing.
type Submission struct {
	ID uuid.UUID
	// ImageIDs are stored and not yet attached.
	ImageIDs           []uuid.UUID
	IsPostingPermitted bool
	IsTouchUpRequested bool
	Note               string
}

// AcceptsPhotos reports whether a tattoo or touch-up among appointments has taken place.
func AcceptsPhotos(appointments []model.Appointment, now time.Time) bool {
	return slices.ContainsFunc(appointments, func(appointment model.Appointment) bool {
		return appointment.Kind != model.AppointmentConsultation && appointment.Status != model.AppointmentCancelled &&
			appointment.StartAt.Before(now)
	})
}

// SubmitPhotos stores submission for a booking that AcceptsPhotos. A touch-up request and a note
// go to the thread.
func (s *Service) SubmitPhotos(ctx context.Context, view booking.ClientView, submission Submission) error {
	submission.Note = strings.TrimSpace(submission.Note)
	if len(submission.ImageIDs) == 0 && !submission.IsTouchUpRequested {
		return apperror.NewFieldError("photos", "Add at least one photo")
	}
	if err := chat.ValidateNote(submission.Note); err != nil {
		return err
	}
	return artist.RunLocked(s.DB.WithContext(ctx), view.Artist.ID, func(tx *gorm.DB, _ model.Artist) error {
		if err := s.insertPhotos(tx, view, submission); err != nil {
			return err
		}
		message := chat.Incoming{ID: &submission.ID, Request: view.Request, Body: submission.Note}
		if submission.IsTouchUpRequested {
			message.Body = "I've sent a healed photo, and I'd like a touch-up, please.\n\n" + submission.Note
		}
		return s.Chats.Receive(tx, message)
	})
}

func (s *Service) insertPhotos(tx *gorm.DB, view booking.ClientView, submission Submission) error {
	request := view.Request
	var storedSubmissionIDs []uuid.UUID
	if err := tx.Model(&model.HealedPhoto{}).Where("request_id = ?", request.ID).Pluck("submission_id", &storedSubmissionIDs).Error; err != nil {
		return fmt.Errorf("load healed photos of request %s: %w", request.ID, err)
	}
	if len(submission.ImageIDs) == 0 || slices.Contains(storedSubmissionIDs, submission.ID) {
		return nil
	}
	if len(storedSubmissionIDs)+len(submission.ImageIDs) > maxPhotosPerRequest {
		return apperror.NewFieldError("photos",
			fmt.Sprintf("You can send %d healed photos in all, and have sent %d", maxPhotosPerRequest, len(storedSubmissionIDs)))
	}

	photos := make([]model.HealedPhoto, len(submission.ImageIDs))
	for index, imageID := range submission.ImageIDs {
		if err := s.Media.Attach(tx, request.ArtistID, imageID, media.Attachment{RequestID: &request.ID}); err != nil {
			return err
		}
		photos[index] = model.HealedPhoto{
			ID:                 database.NewID(),
			ArtistID:           request.ArtistID,
			RequestID:          request.ID,
			ImageID:            imageID,
			SubmissionID:       submission.ID,
			IsPostingPermitted: submission.IsPostingPermitted,
			IsTouchUpRequested: submission.IsTouchUpRequested,
			CreatedAt:          s.Clock.Now(),
		}
	}
	if err := tx.Create(&photos).Error; err != nil {
		return fmt.Errorf("insert healed photos of request %s: %w", request.ID, err)
	}
	if err := s.Notifications.Notify(tx, buildNotification(view, submission)); err != nil {
		return err
	}
	return realtime.Publish(tx, realtime.RequestUpdated, request.ArtistID, request.ID)
}

func buildNotification(view booking.ClientView, submission Submission) notification.Input {
	body := "Just for you, not for posting."
	if submission.IsPostingPermitted {
		body = "You have their permission to post."
	}
	return notification.Input{
		ArtistID:  view.Artist.ID,
		RequestID: &view.Request.ID,
		Kind:      model.NotificationHealedPhoto,
		Title:     view.Client.Name + " sent " + display.FormatCount(len(submission.ImageIDs), "healed photo"),
		Body:      body,
	}
}
