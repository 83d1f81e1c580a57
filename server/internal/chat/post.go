package chat

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/client"
	"needlebook/server/internal/database"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/model"
)

// Outgoing is a message that a booking event causes.
type Outgoing struct {
	Request  model.BookingRequest
	Client   model.Client
	Kind     model.MessageKind
	Purpose  delivery.Purpose
	Body     string
	OfferID  *uuid.UUID
	Calendar *model.MessageCalendar
	// SupersessionKey, unless empty, stops the retries of earlier messages of Request with that key.
	SupersessionKey string
}

// Post queues outgoing. The caller holds the lock of the request, or has just created it.
//
// isQueued is false for an unreachable client and for a receipt over its limit. Over the daily
// limit of the artist, an offer or chat message is refused, while a status message is stored as
// failed, so that the booking change stands and the artist can retry later.
func (s *Service) Post(tx *gorm.DB, outgoing Outgoing) (isQueued bool, err error) {
	if err := Supersede(tx, outgoing.Request.ID, outgoing.SupersessionKey); err != nil {
		return false, err
	}
	contact, err := s.Clients.ResolveContact(tx, outgoing.Client)
	if isUnreachable(err) {
		return false, nil
	}
	if err != nil {
		return false, err
	}

	message := s.NewOutboundMessage(outgoing, contact.Channel)
	if outgoing.Kind == model.MessageReceipt {
		if isAllowed, err := s.consumeReceiptQuota(tx, message.ArtistID, contact); err != nil || !isAllowed {
			return false, err
		}
		return true, s.Enqueue(tx, message)
	}
	err = s.consumeDailyQuota(tx, message.ArtistID)
	if outgoing.Kind == model.MessageStatus && apperror.HasCode(err, apperror.CodeRateLimited) {
		return false, s.appendFailedMessage(tx, message, apperror.Classify(err).Detail)
	}
	if err != nil {
		return false, err
	}
	return true, s.Enqueue(tx, message)
}

// NewOutboundMessage returns outgoing as a queued message for Enqueue.
func (s *Service) NewOutboundMessage(outgoing Outgoing, channel model.Channel) model.Message {
	return model.Message{
		ID:              database.NewID(),
		ArtistID:        outgoing.Request.ArtistID,
		RequestID:       outgoing.Request.ID,
		Direction:       model.DirectionOut,
		Kind:            outgoing.Kind,
		Body:            outgoing.Body,
		OfferID:         outgoing.OfferID,
		Channel:         channel,
		State:           model.MessageQueued,
		Purpose:         string(outgoing.Purpose),
		Calendar:        outgoing.Calendar,
		SupersessionKey: outgoing.SupersessionKey,
		CreatedAt:       s.Clock.Now(),
	}
}

// Supersede stops the retries of the messages of requestID that were posted with key. Post does
// this itself: call it for a change of which the client is not told.
func Supersede(tx *gorm.DB, requestID uuid.UUID, key string) error {
	if key == "" {
		return nil
	}
	err := tx.Model(&model.Message{}).
		Where("request_id = ? AND supersession_key = ? AND NOT is_superseded", requestID, key).
		Update("is_superseded", true).Error
	if err != nil {
		return fmt.Errorf("supersede messages of request %s: %w", requestID, err)
	}
	return nil
}

func (s *Service) appendFailedMessage(tx *gorm.DB, message model.Message, failureReason string) error {
	message.State, message.FailureReason = model.MessageFailed, &failureReason
	if err := appendMessages(tx, message); err != nil {
		return err
	}
	return s.notifyFailure(tx, message, failureReason)
}

func isUnreachable(err error) bool {
	return errors.Is(err, client.ErrOptedOut) || errors.Is(err, client.ErrNoContact)
}
