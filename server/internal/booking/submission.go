package booking

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/amount"
	"needlebook/server/internal/apperror"
	"needlebook/server/internal/artist"
	"needlebook/server/internal/chat"
	"needlebook/server/internal/client"
	"needlebook/server/internal/database"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/form"
	"needlebook/server/internal/media"
	"needlebook/server/internal/model"
	"needlebook/server/internal/notification"
	"needlebook/server/internal/realtime"
)

// Submission is a booking form as the client sent it.
type Submission struct {
	// ID is generated with the form and becomes the ID of the request.
	ID uuid.UUID
	// FormVersion is the version that the client saw, with its questions.
	FormVersion      model.FormVersion
	FormOpenedAt     time.Time
	FlashDesignID    *uuid.UUID
	Name             string
	PreferredChannel string
	Email            string
	WhatsappNumber   string
	// PhoneRegion is the ISO 3166 region of a WhatsappNumber in national form.
	PhoneRegion string
	Answers     map[uuid.UUID]form.RawAnswer
}

// Submit stores a submission as a new request, and queues its receipt and notification. A repeated
// submission, and one from a denied client, succeed and store nothing. It takes no artist lock.
func (s *Service) Submit(ctx context.Context, owner model.Artist, submission Submission) error {
	db := s.DB.WithContext(ctx)
	submitErr := s.storeSubmission(db, owner, submission)
	if submitErr == nil {
		return nil
	}
	// A repeat is looked up only after a refusal, whichever it is: the intake may have closed, or
	// the design been taken, since the first attempt was stored.
	isRepeated, err := database.ContainsID(db.Model(&model.BookingRequest{}).Where("artist_id = ?", owner.ID), &submission.ID)
	if err != nil || isRepeated {
		return err
	}
	return submitErr
}

func (s *Service) storeSubmission(db *gorm.DB, owner model.Artist, submission Submission) error {
	if !artist.AcceptsSubmission(owner, submission.FormOpenedAt, s.Clock.Now()) {
		return artist.ErrNotAcceptingRequests
	}
	parsed, fieldErrors := s.parseSubmission(submission, owner.Currency)
	if len(fieldErrors) > 0 {
		return apperror.NewValidationError(fieldErrors)
	}
	request := s.buildRequest(database.ResolveID(&submission.ID), owner, model.SourceForm)
	request.FormVersionID = &submission.FormVersion.ID
	if submission.FlashDesignID != nil {
		if err := attachFlashDesign(db, &request, *submission.FlashDesignID); err != nil {
			return err
		}
	}
	summarizeAnswers(&request, parsed.answers)

	if isDenied, err := client.IsSubmissionDenied(db, owner.ID, parsed.contact); err != nil || isDenied {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		requester, err := s.Clients.FindOrCreate(tx, owner.ID, parsed.name, parsed.contact)
		if err != nil {
			return err
		}
		request.ClientID = requester.ID
		if err := s.insertSubmittedRequest(tx, request, parsed.answers); err != nil {
			return err
		}
		return s.announceSubmission(tx, request, requester)
	})
}

// summarizeAnswers copies the predefined answers to the fields of request that a flash design has not filled.
func summarizeAnswers(request *model.BookingRequest, answers []form.Answer) {
	for _, answer := range answers {
		if request.CoverImageID == nil && len(answer.Value.ImageIDs) > 0 {
			request.CoverImageID = &answer.Value.ImageIDs[0]
		}
		if answer.Question.PresetKey == nil {
			continue
		}
		switch value := answer.Value; *answer.Question.PresetKey {
		case model.PresetIdea:
			request.Idea = cmp.Or(request.Idea, value.Text)
		case model.PresetPlacement:
			request.Placement = trimToOptional(value.Text)
		case model.PresetSize:
			request.SizeCm = cmp.Or(request.SizeCm, value.Number)
		case model.PresetBudget:
			request.BudgetMinor = new(amount.ConvertToMinor(*value.Number, request.Currency))
		case model.PresetAllergies:
			request.AllergyAnswer = value.Text
		case model.PresetFirstTattoo:
			request.IsFirstTattoo = value.Boolean != nil && *value.Boolean
		}
	}
}

func (s *Service) insertSubmittedRequest(tx *gorm.DB, request model.BookingRequest, answers []form.Answer) error {
	if err := database.InsertUnique(tx, &request); err != nil || len(answers) == 0 {
		return err
	}
	rows := make([]model.Answer, len(answers))
	for index, answer := range answers {
		rows[index] = model.Answer{RequestID: request.ID, QuestionID: answer.Question.ID, Value: answer.Value}
		if err := s.attachAnswerImages(tx, request, answer); err != nil {
			return err
		}
	}
	if err := tx.Create(&rows).Error; err != nil {
		return fmt.Errorf("insert answers of request %s: %w", request.ID, err)
	}
	return nil
}

func (s *Service) attachAnswerImages(tx *gorm.DB, request model.BookingRequest, answer form.Answer) error {
	for _, imageID := range answer.Value.ImageIDs {
		err := s.Media.Attach(tx, request.ArtistID, imageID, media.Attachment{RequestID: &request.ID})
		if errors.Is(err, media.ErrImageUnavailable) {
			return apperror.NewFieldError(form.BuildFieldName(answer.Question.ID), media.ErrImageUnavailable.Detail)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) announceSubmission(tx *gorm.DB, request model.BookingRequest, requester model.Client) error {
	_, err := s.Chats.Post(tx, chat.Outgoing{
		Request: request,
		Client:  requester,
		Kind:    model.MessageReceipt,
		Purpose: delivery.PurposeReceipt,
		Body:    receiptText,
	})
	if err != nil {
		return err
	}
	err = s.Notifications.Notify(tx, notification.Input{
		ArtistID:  request.ArtistID,
		RequestID: &request.ID,
		Kind:      model.NotificationNewRequest,
		Title:     "New request from " + requester.Name,
		Body:      cmp.Or(request.Idea, "Open it to read their answers."),
	})
	if err != nil {
		return err
	}
	return realtime.Publish(tx, realtime.RequestUpdated, request.ArtistID, request.ID)
}
