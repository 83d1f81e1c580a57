package chat

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/client"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/model"
)

const obsoleteReason = "Not sent, because it was out of date."

// PrepareEnvelope implements delivery.MessageSource. It reads the client anew for each attempt,
// and is the only step that adds the links of the private page and the offer, whose tokens can rotate.
func (s *Service) PrepareEnvelope(ctx context.Context, messageID uuid.UUID) (delivery.Envelope, error) {
	envelope, err := s.prepareEnvelope(ctx, messageID)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return delivery.Envelope{}, delivery.ErrObsolete
	}
	return envelope, err
}

func (s *Service) prepareEnvelope(ctx context.Context, messageID uuid.UUID) (delivery.Envelope, error) {
	db := s.DB.WithContext(ctx)
	stored, err := loadMessage(db, messageID)
	if err != nil {
		return delivery.Envelope{}, err
	}
	thread, err := LoadThread(db, stored.ArtistID, stored.RequestID)
	if err != nil {
		return delivery.Envelope{}, err
	}
	// First attempts keep the order of the thread, so only a retry can arrive after its successor.
	if thread.Artist.DeletionRequestedAt != nil || (isObsolete(stored) && stored.AttemptCount > 0) {
		return delivery.Envelope{}, discardMessage(db, messageID)
	}

	message := stored
	var action *model.MessageAction
	if message.Offer != nil {
		action = &model.MessageAction{Label: "Pick a time", URL: s.Links.BuildOfferURL(message.Offer.Token, thread.PageToken)}
	}
	if message.Kind == model.MessageAutomation {
		content, err := s.Automations.PrepareContent(ctx, thread, message)
		if err != nil {
			return delivery.Envelope{}, err
		}
		if content.IsSkipped {
			return delivery.Envelope{}, discardMessage(db, messageID)
		}
		message.Body, action = content.Body, content.Action
	}

	contact, err := s.Clients.ResolveContact(db, thread.Client)
	if isUnreachable(err) {
		return delivery.Envelope{}, &delivery.RefusalError{Class: delivery.RefusalPermanent, Reason: apperror.Classify(err).Detail}
	}
	if err != nil {
		return delivery.Envelope{}, err
	}
	if message.Body != stored.Body || contact.Channel != stored.Channel {
		if _, err := updateMessage(db, messageID, map[string]any{"body": message.Body, "channel": contact.Channel}); err != nil {
			return delivery.Envelope{}, err
		}
	}
	return s.buildEnvelope(thread, message, action, contact)
}

func (s *Service) buildEnvelope(thread Thread, message model.Message, action *model.MessageAction, contact client.Contact) (delivery.Envelope, error) {
	envelope := delivery.Envelope{
		Channel:    contact.Channel,
		To:         contact.Address,
		Purpose:    delivery.Purpose(message.Purpose),
		SenderName: thread.Artist.DisplayName,
		// Mail programs start a new conversation when the subject changes.
		Subject:     "Your tattoo with " + thread.Artist.DisplayName,
		Body:        message.Body,
		Action:      action,
		BookingURL:  s.Links.BuildBookingURL(thread.PageToken),
		IsAutomated: message.Kind == model.MessageAutomation || message.Kind == model.MessageReceipt,
	}
	var err error
	if message.ImageID != nil {
		if envelope.ImageJPEG, err = s.Media.ReadJPEG(*message.ImageID); err != nil {
			return delivery.Envelope{}, err
		}
	}
	if contact.Channel == model.ChannelEmail {
		envelope.ReplyTo = s.Deliveries.BuildReplyAddress(thread.ReplyToken)
		envelope.UnsubscribeURL = s.Links.BuildUnsubscribeURL(thread.ReplyToken)
		envelope.Calendar = message.Calendar
	}
	return envelope, nil
}

// discardMessage ends a message without a notification, and returns delivery.ErrObsolete.
func discardMessage(db *gorm.DB, messageID uuid.UUID) error {
	_, err := updateMessage(db, messageID, map[string]any{
		"state": model.MessageFailed, "is_superseded": true, "failure_reason": obsoleteReason, "next_attempt_at": nil,
	})
	if err != nil {
		return err
	}
	return delivery.ErrObsolete
}
