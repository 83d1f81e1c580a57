package delivery

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/client"
	"needlebook/server/internal/model"
)

const (
	maxReferenceCount = 10
	maxRecordTries    = 10
	recordRetryDelay  = time.Second
)

var errChannelUnavailable = &RefusalError{
	Class:  RefusalPermanent,
	Reason: "WhatsApp isn't set up on this service. Ask the client for an email address.",
}

// attempt is what one try to send a delivery produced.
type attempt struct {
	// recipient is zero when no envelope reached a channel.
	recipient client.Contact
	receipt   Receipt
	err       error
}

// runAttempt sends the leased row once and records the result.
func (s *Service) runAttempt(ctx context.Context, row model.Delivery) {
	leaseCtx, stopRenewal := context.WithCancel(ctx)
	defer stopRenewal()
	go s.renewLease(leaseCtx, row)

	result := s.sendDelivery(ctx, row)
	if result.err != nil && !errors.Is(result.err, ErrObsolete) {
		slog.WarnContext(ctx, "delivery attempt failed", "deliveryId", row.ID, "channel", row.Channel, "error", result.err)
	}

	// An unrecorded send is repeated when its lease expires, so a short database outage is waited out.
	err := s.recordAttempt(ctx, row, result)
	for tryCount := 1; err != nil && tryCount < maxRecordTries; tryCount++ {
		time.Sleep(recordRetryDelay)
		err = s.recordAttempt(ctx, row, result)
	}
	if err != nil {
		slog.ErrorContext(ctx, "delivery attempt was not recorded", "deliveryId", row.ID, "error", err)
	}
}

func (s *Service) sendDelivery(ctx context.Context, row model.Delivery) (result attempt) {
	// Without this, one delivery that panics would end every replica that leases it.
	defer func() {
		if cause := recover(); cause != nil {
			result.err = fmt.Errorf("panic: %v\n%s", cause, debug.Stack())
		}
	}()

	envelope, err := s.prepareEnvelope(ctx, row)
	if err != nil {
		return attempt{err: err}
	}
	channel := s.Channels[envelope.Channel]
	if channel == nil {
		return attempt{err: errChannelUnavailable}
	}
	receipt, err := channel.Send(ctx, envelope)
	return attempt{recipient: envelope.getRecipient(), receipt: receipt, err: err}
}

func (s *Service) prepareEnvelope(ctx context.Context, row model.Delivery) (Envelope, error) {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	if err := s.Connections.Acquire(ctx, 1); err != nil {
		return Envelope{}, fmt.Errorf("wait to prepare delivery %s: %w", row.ID, err)
	}
	defer s.Connections.Release(1)
	envelope, err := s.loadEnvelope(ctx, row)
	if err != nil {
		return Envelope{}, err
	}

	envelope.DeliveryID = row.ID
	switch {
	case envelope.Channel == model.ChannelWhatsapp && !row.IsTemplateRequired:
		envelope.IsWindowOpen, err = s.isWindowOpen(ctx, envelope.To)
	case envelope.Channel == model.ChannelEmail && row.MessageID != nil:
		envelope.References, err = s.listReferences(ctx, row)
	}
	return envelope, err
}

func (s *Service) loadEnvelope(ctx context.Context, row model.Delivery) (Envelope, error) {
	if row.MessageID != nil {
		return s.Source.PrepareEnvelope(ctx, *row.MessageID)
	}
	var envelope Envelope
	if err := json.Unmarshal([]byte(*row.Envelope), &envelope); err != nil {
		return Envelope{}, fmt.Errorf("decode envelope of delivery %s: %w", row.ID, err)
	}
	return envelope, s.checkOptOut(ctx, row, envelope)
}

// checkOptOut returns ErrObsolete for an envelope to a client who has sent STOP. A one-time code
// is exempt, because its recipient has just asked for it.
func (s *Service) checkOptOut(ctx context.Context, row model.Delivery, envelope Envelope) error {
	isForClient := row.RequestID != nil || envelope.Channel == model.ChannelWhatsapp
	if !isForClient || envelope.Code != "" {
		return nil
	}
	var artistID uuid.UUID
	if row.ArtistID != nil {
		artistID = *row.ArtistID
	}
	isOptedOut, err := client.IsOptedOut(s.DB.WithContext(ctx), artistID, envelope.getRecipient())
	if isOptedOut {
		return ErrObsolete
	}
	return err
}

// listReferences returns the Message-IDs of the first and the latest mail in the thread of row.
func (s *Service) listReferences(ctx context.Context, row model.Delivery) ([]string, error) {
	var messageIDs []string
	err := s.DB.WithContext(ctx).Model(&model.Delivery{}).
		Where("request_id = ? AND channel = 'email' AND state = 'sent' AND message_id IS NOT NULL", row.RequestID).
		Order("sequence").Pluck("provider_id", &messageIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list references of delivery %s: %w", row.ID, err)
	}
	if excessCount := len(messageIDs) - maxReferenceCount; excessCount > 0 {
		messageIDs = slices.Delete(messageIDs, 1, 1+excessCount)
	}
	return messageIDs, nil
}

// recordAttempt stores result, unless leased has been erased, cancelled or leased again.
func (s *Service) recordAttempt(ctx context.Context, leased model.Delivery, result attempt) error {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	if err := s.Connections.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("wait to record delivery %s: %w", leased.ID, err)
	}
	defer s.Connections.Release(1)
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if result.err == nil {
			if err := lockProviderID(tx, result.receipt.ProviderID); err != nil {
				return err
			}
		}
		row, err := lockDelivery(tx, "id = ? AND lease_id = ?", leased.ID, leased.LeaseID)
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return nil
		}
		if err != nil {
			return err
		}
		if err := s.applyAttempt(tx, &row, result); err != nil {
			return err
		}
		return s.applyUnmatchedReports(tx, &row)
	})
}
