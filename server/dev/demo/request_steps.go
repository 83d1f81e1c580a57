package demo

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/booking"
	"needlebook/server/internal/chat"
	"needlebook/server/internal/client"
	"needlebook/server/internal/database"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/model"
)

// stepInterval separates consecutive steps of one request.
const stepInterval = 7 * time.Minute

// requestScript adds the steps of one request to a script. Its methods chain.
type requestScript struct {
	*script
	requestID  uuid.UUID
	submission submission
	nextStepAt time.Time
}

func (s *script) submitRequest(at time.Time, input submission) *requestScript {
	requestID := database.NewID()
	imageIDs := s.addUploads(input.artwork...)
	s.addStep(at, func(ctx context.Context) error { return s.postSubmission(ctx, requestID, input, imageIDs) })
	return &requestScript{script: s, requestID: requestID, submission: input, nextStepAt: at.Add(stepInterval)}
}

// setTime sets the time of the next step.
func (r *requestScript) setTime(at time.Time) *requestScript {
	r.nextStepAt = at
	return r
}

// addRequestStep adds a step that receives the request as it is stored when the step runs.
func (r *requestScript) addRequestStep(run func(context.Context, model.BookingRequest) error) *requestScript {
	r.addStep(r.nextStepAt, func(ctx context.Context) error {
		var request model.BookingRequest
		if err := r.replica.DB.WithContext(ctx).Take(&request, "id = ?", r.requestID).Error; err != nil {
			return fmt.Errorf("load request of %s: %w", r.submission.name, err)
		}
		if err := run(ctx, request); err != nil {
			return fmt.Errorf("update request of %s: %w", r.submission.name, err)
		}
		return nil
	})
	return r.setTime(r.nextStepAt.Add(stepInterval))
}

func (r *requestScript) changeStatus(to model.RequestStatus) *requestScript {
	return r.applyStatusChange(booking.StatusChangeInput{To: to, Message: booking.MessageOptions{NotifyClient: true}})
}

func (r *requestScript) declineRequest(reason string) *requestScript {
	return r.applyStatusChange(booking.StatusChangeInput{
		To: model.RequestDeclined, DeclineReason: reason, Message: booking.MessageOptions{NotifyClient: true},
	})
}

func (r *requestScript) applyStatusChange(input booking.StatusChangeInput) *requestScript {
	return r.addRequestStep(func(ctx context.Context, request model.BookingRequest) error {
		_, err := r.Bookings.ChangeStatus(ctx, request.ArtistID, request.ID, input)
		return err
	})
}

func (r *requestScript) updateRequest(patch booking.RequestPatch) *requestScript {
	return r.addRequestStep(func(ctx context.Context, request model.BookingRequest) error {
		_, err := r.Bookings.UpdateRequest(ctx, request.ArtistID, request.ID, patch)
		return err
	})
}

func (r *requestScript) updateClient(patch client.Patch) *requestScript {
	return r.addRequestStep(func(ctx context.Context, request model.BookingRequest) error {
		_, err := r.Clients.Update(ctx, request.ArtistID, request.ClientID, patch)
		return err
	})
}

func (r *requestScript) sendMessage(body string) *requestScript {
	return r.addRequestStep(func(ctx context.Context, request model.BookingRequest) error {
		return r.answerThread(ctx, request, body)
	})
}

// sendFailingMessage sends a WhatsApp message that the provider accepts and then reports as failed.
func (r *requestScript) sendFailingMessage(body string) *requestScript {
	return r.addRequestStep(func(ctx context.Context, request model.BookingRequest) error {
		if err := r.answerThread(ctx, request, body); err != nil {
			return err
		}
		return r.deliverMessages(ctx, delivery.StatusReport{
			Outcome: delivery.OutcomeFailed,
			Refusal: &delivery.RefusalError{Class: delivery.RefusalPermanent, Reason: "WhatsApp couldn’t deliver this message."},
		})
	})
}

func (r *requestScript) answerThread(ctx context.Context, request model.BookingRequest, body string) error {
	if err := r.Chats.MarkRead(ctx, request.ArtistID, request.ID); err != nil {
		return err
	}
	_, err := r.Chats.Send(ctx, request.ArtistID, request.ID, chat.SendInput{Body: body})
	return err
}

// receiveMessage leaves the thread unread until the next sendMessage.
func (r *requestScript) receiveMessage(body string, artwork ...string) *requestScript {
	imageIDs := r.addUploads(artwork...)
	return r.addRequestStep(func(ctx context.Context, request model.BookingRequest) error {
		return r.replica.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			return r.Chats.Receive(tx, chat.Incoming{Request: request, Channel: r.submission.getChannel(), Body: body, ImageIDs: imageIDs})
		})
	})
}
