package web

import (
	"context"
	"net/http"
	"strings"
	"unicode/utf8"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/booking"
	"needlebook/server/internal/chat"
)

const (
	replyBodyField   = "body"
	replyPhotosField = "photos"
	maxReplyLength   = 4000
	rescheduleText   = "I’d like to reschedule."
)

func (h *Handler) sendReply(c *gin.Context, view booking.ClientView) error {
	posted, isAllowed, err := h.readRateLimitedForm(c, uploadPolicy{ArtistID: view.Artist.ID, FieldPrefix: replyPhotosField})
	if err != nil {
		return err
	}
	switch body := strings.TrimSpace(posted.Values.Get(replyBodyField)); {
	case !isAllowed:
		err = h.newRateLimitError()
	case len(posted.FieldErrors) > 0:
		err = apperror.NewValidationError(posted.FieldErrors)
	case body == "" && len(posted.ImageIDsByField[replyPhotosField]) == 0:
		err = apperror.NewFieldError(replyBodyField, "Write a message or add a photo.")
	case utf8.RuneCountInString(body) > maxReplyLength:
		err = apperror.NewFieldError(replyBodyField, "Please keep your message to 4,000 characters.")
	default:
		err = h.receiveMessage(c.Request.Context(), view, posted, body)
	}
	if err != nil {
		status := posted.recordRefusal(c, err)
		return h.renderClientBooking(c, status, view, posted)
	}
	return redirectAfterPost(c, buildClientBookingPath(view.Request)+"#reply")
}

func (h *Handler) showRescheduleForm(c *gin.Context, view booking.ClientView) error {
	return h.renderNoteForm(c, http.StatusOK, view.Artist, buildRescheduleForm(view), postedForm{})
}

// requestReschedule posts a message to the thread. Only the artist moves an appointment.
func (h *Handler) requestReschedule(c *gin.Context, view booking.ClientView) error {
	posted, isAllowed, err := h.readRateLimitedForm(c, uploadPolicy{})
	if err != nil {
		return err
	}
	note := strings.TrimSpace(posted.Values.Get(noteField))
	if !isAllowed {
		err = h.newRateLimitError()
	} else if err = chat.ValidateNote(note); err == nil {
		err = h.receiveMessage(c.Request.Context(), view, posted, strings.TrimSpace(rescheduleText+"\n\n"+note))
	}
	if err != nil {
		status := posted.recordRefusal(c, err)
		return h.renderNoteForm(c, status, view.Artist, buildRescheduleForm(view), posted)
	}
	return redirectAfterPost(c, buildClientBookingPath(view.Request)+"#reply")
}

func buildRescheduleForm(view booking.ClientView) noteForm {
	return noteForm{
		Heading:     "Ask to reschedule",
		Text:        "Your appointment stays as it is until you and " + view.Artist.DisplayName + " agree a new time.",
		SubmitLabel: "Send request",
		BackPath:    buildClientBookingPath(view.Request),
	}
}

// receiveMessage adds body and the photos of posted to the thread, as a message from the client.
func (h *Handler) receiveMessage(ctx context.Context, view booking.ClientView, posted postedForm, body string) error {
	return h.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return h.Chats.Receive(tx, chat.Incoming{
			ID:       new(posted.deriveRowID(view.Request.ID)),
			Request:  view.Request,
			Body:     body,
			ImageIDs: posted.ImageIDsByField[replyPhotosField],
		})
	})
}
