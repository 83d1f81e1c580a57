package chat

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/database"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/media"
	"needlebook/server/internal/model"
)

var (
	errEmptyMessage = apperror.NewFieldError("body", "Write a message or add a photo.")
	errNotRetryable = apperror.New(apperror.CodeConflict, "This message is out of date, so it can't be sent again.")
)

// SendInput is a message that the artist typed.
type SendInput struct {
	// ID is client-generated. Repeating it returns the first result.
	ID      *uuid.UUID
	Body    string
	ImageID *uuid.UUID
}

// Send queues a message of the artist to the client of requestID.
func (s *Service) Send(ctx context.Context, artistID, requestID uuid.UUID, input SendInput) (model.Message, error) {
	input.Body = strings.TrimSpace(input.Body)
	if input.Body == "" && input.ImageID == nil {
		return model.Message{}, errEmptyMessage
	}
	var message model.Message
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		thread, err := lockThread(tx, artistID, requestID)
		if err != nil {
			return err
		}
		message, err = s.sendOnce(tx, thread, input)
		return err
	})
	if database.ViolatesConstraint(err, "messages_pkey") {
		return model.Message{}, apperror.ErrNotFound
	}
	return message, err
}

func (s *Service) sendOnce(tx *gorm.DB, thread Thread, input SendInput) (model.Message, error) {
	messageID := database.ResolveID(input.ID)
	isRepeated, err := hasMessage(tx, "id = ? AND request_id = ?", messageID, thread.ID)
	if err != nil {
		return model.Message{}, err
	}
	if isRepeated {
		return loadMessage(tx, messageID)
	}

	contact, err := s.Clients.ResolveContact(tx, thread.Client)
	if err != nil {
		return model.Message{}, err
	}
	if input.ImageID != nil {
		if err := s.Media.Attach(tx, thread.ArtistID, *input.ImageID, media.Attachment{RequestID: &thread.ID}); err != nil {
			return model.Message{}, err
		}
	}
	message := s.NewOutboundMessage(Outgoing{
		Request: thread.BookingRequest, Kind: model.MessageChat, Purpose: delivery.PurposeNewMessage, Body: input.Body,
	}, contact.Channel)
	message.ID, message.ImageID = messageID, input.ImageID
	if err := s.Enqueue(tx, message); err != nil {
		return model.Message{}, err
	}
	// The quota row is shared by all threads of the artist, so it is locked last.
	return message, s.consumeDailyQuota(tx, thread.ArtistID)
}

// Retry queues a failed message again, on the current channel of the client. A message that has
// not failed is returned unchanged, so that a repeated call sends nothing twice.
func (s *Service) Retry(ctx context.Context, artistID, messageID uuid.UUID) (model.Message, error) {
	message, err := s.GetMessage(ctx, artistID, messageID)
	if err != nil {
		return model.Message{}, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		thread, err := lockThread(tx, artistID, message.RequestID)
		if err != nil {
			return err
		}
		if message, err = loadMessage(tx, messageID); err != nil || message.State != model.MessageFailed {
			return err
		}
		if err := s.requeueMessage(tx, thread, message); err != nil {
			return err
		}
		message, err = loadMessage(tx, messageID)
		return err
	})
	return message, err
}

func (s *Service) requeueMessage(tx *gorm.DB, thread Thread, message model.Message) error {
	if !CanRetry(message) {
		return errNotRetryable
	}
	contact, err := s.Clients.ResolveContact(tx, thread.Client)
	if err != nil {
		return err
	}
	message.Channel = contact.Channel
	// The outbox locks the delivery before the message, and so does this.
	if err := s.Deliveries.EnqueueMessage(tx, buildMessageRef(message)); err != nil {
		return err
	}
	_, err = updateMessage(tx, message.ID, map[string]any{
		"state": model.MessageQueued, "channel": message.Channel, "failure_reason": nil,
	})
	if err != nil {
		return err
	}
	return s.consumeDailyQuota(tx, thread.ArtistID)
}

// CanRetry reports whether Retry would queue message, whose Offer must be loaded.
func CanRetry(message model.Message) bool {
	return message.State == model.MessageFailed && !isObsolete(message)
}

func isObsolete(message model.Message) bool {
	return message.IsSuperseded || (message.Offer != nil && message.Offer.State != model.OfferOpen)
}
