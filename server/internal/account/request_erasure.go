package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/artist"
	"needlebook/server/internal/booking"
	"needlebook/server/internal/client"
	"needlebook/server/internal/database"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/importer"
	"needlebook/server/internal/model"
	"needlebook/server/internal/onetimecode"
)

const erasureCodeLifetime = 15 * time.Minute

var errNoContactForCode = apperror.New(apperror.CodeClientUnreachable,
	"We have no email address or WhatsApp number to send a code to. Please ask your artist to delete your data.")

// SendErasureCode sends the code that EraseRequest needs over the channel of the client. It goes
// out despite an opt-out, because the client asked for it.
func (s *Service) SendErasureCode(ctx context.Context, view booking.ClientView) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		recipient, err := s.Clients.ResolveContact(tx, view.Client)
		if errors.Is(err, client.ErrNoContact) {
			return errNoContactForCode
		}
		if err != nil && !errors.Is(err, client.ErrOptedOut) {
			return err
		}
		secret, err := s.Codes.Issue(tx, buildErasureScope(view.Request.ID), nil, erasureCodeLifetime)
		if err != nil {
			return err
		}
		return s.Deliveries.EnqueueEnvelope(tx, delivery.Owner{ArtistID: &view.Artist.ID, RequestID: &view.Request.ID}, delivery.Envelope{
			Channel:    recipient.Channel,
			To:         recipient.Address,
			Purpose:    delivery.PurposeCode,
			SenderName: view.Artist.DisplayName,
			Subject:    "Your code to delete your data",
			Body: "Enter this code to delete your booking with " + view.Artist.DisplayName + ". It works for 15 minutes.\n\n" +
				"If you didn't ask for this, ignore this message and nothing will change.",
			Code:        secret.Code,
			IsAutomated: true,
		})
	})
}

// EraseRequest is the deletion that a client confirms with typedCode. It erases the request, and
// the client if no request is left, and notifies the artist. Consent records follow later.
func (s *Service) EraseRequest(ctx context.Context, artistID, requestID uuid.UUID, typedCode string) error {
	return s.Codes.RedeemCode(ctx, buildErasureScope(requestID), typedCode, func(tx *gorm.DB, _ string) error {
		erased, err := s.lockRequestForErasure(tx, artistID, requestID)
		if err != nil {
			return err
		}
		if erased.consentRecordCount, err = s.Consents.ScheduleErasure(tx, requestID); err != nil {
			return err
		}
		if err := s.deleteRequest(tx, erased.request); err != nil {
			return err
		}
		if err := deleteClientWithoutRequests(tx, erased.request.ClientID); err != nil {
			return err
		}
		if err := importer.EraseFiles(tx, artistID); err != nil {
			return err
		}
		return s.Notifications.Notify(tx, erased.buildNotification())
	})
}

func (s *Service) lockRequestForErasure(tx *gorm.DB, artistID, requestID uuid.UUID) (erased erasedRequest, err error) {
	if erased.artist, err = artist.Lock(tx, artistID); err != nil {
		return erased, err
	}
	if err := tx.Clauses(database.ForUpdate).Take(&erased.request, "artist_id = ? AND id = ?", artistID, requestID).Error; err != nil {
		return erased, fmt.Errorf("lock request %s: %w", requestID, err)
	}
	err = tx.Scopes(s.matchUpcomingAppointments).Order("start_at").Find(&erased.upcomingAppointments, "request_id = ?", requestID).Error
	if err != nil {
		return erased, fmt.Errorf("load upcoming appointments of request %s: %w", requestID, err)
	}
	return erased, nil
}

func deleteClientWithoutRequests(tx *gorm.DB, clientID uuid.UUID) error {
	// The lock waits for a submission in progress, so that the next statement sees its request.
	var locked model.Client
	if err := tx.Clauses(database.ForUpdate).Take(&locked, "id = ?", clientID).Error; err != nil {
		return fmt.Errorf("lock client %s: %w", clientID, err)
	}
	if err := tx.Where("NOT EXISTS (SELECT FROM booking_requests WHERE client_id = ?)", clientID).Delete(&locked).Error; err != nil {
		return fmt.Errorf("delete client %s: %w", clientID, err)
	}
	return nil
}

func buildErasureScope(requestID uuid.UUID) onetimecode.Scope {
	return onetimecode.Scope{Purpose: model.CodePurposeErasure, Subject: requestID.String()}
}
