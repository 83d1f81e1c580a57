package web

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/booking"
	"needlebook/server/internal/model"
)

func (h *Handler) submitRequest(c *gin.Context, owner model.Artist) error {
	ctx := c.Request.Context()
	posted, isAllowed, err := h.readRateLimitedForm(c, uploadPolicy{ArtistID: owner.ID, FieldPrefix: answerPrefix})
	if err != nil {
		return err
	}
	opened, err := h.loadRequestForm(ctx, owner, posted)
	if err != nil {
		return err
	}

	opened.flashDesign, err = h.loadRequestableDesign(ctx, owner.ID, posted.Values.Get(flashDesignField))
	if !isAllowed {
		err = h.newRateLimitError()
	}
	if err == nil {
		err = h.storeSubmission(ctx, opened, posted)
	}
	if err != nil {
		status := posted.recordRefusal(c, err)
		return h.renderPage(c, status, h.buildRequestFormPage(opened, posted))
	}
	return redirectAfterPost(c, "/"+owner.Handle+"/thanks")
}

// storeSubmission stores nothing after a refused upload, but still reports the other fields.
func (h *Handler) storeSubmission(ctx context.Context, opened requestForm, posted postedForm) error {
	submission := booking.Submission{
		ID:               posted.deriveRowID(opened.owner.ID),
		FormVersion:      opened.version,
		FormOpenedAt:     opened.openedAt,
		Name:             posted.Values.Get(nameField),
		PreferredChannel: posted.Values.Get(preferredChannelField),
		Email:            posted.Values.Get(emailField),
		WhatsappNumber:   posted.Values.Get(whatsappNumberField),
		PhoneRegion:      posted.Values.Get(phoneRegionField),
		Answers:          posted.collectAnswers(opened.version.Questions),
	}
	if opened.flashDesign != nil {
		submission.FlashDesignID = &opened.flashDesign.ID
	}
	if len(posted.FieldErrors) > 0 {
		return apperror.NewValidationError(append(h.Bookings.ValidateSubmission(opened.owner, submission), posted.FieldErrors...))
	}
	return h.Bookings.Submit(ctx, opened.owner, submission)
}

// showThanks is the same for every client, so that it reveals neither a request nor a denial.
func (h *Handler) showThanks(c *gin.Context, owner model.Artist) error {
	ownerView := h.buildArtistView(owner)
	return h.renderNotice(c, http.StatusOK, notice{
		Artist:    ownerView,
		Icon:      "check",
		IsSuccess: true,
		Title:     "Request sent",
		Text: "Thank you. " + owner.DisplayName + " will be in touch. Look out for a message with " +
			"your private booking page, where you can add anything you forgot.",
		Action:   ownerView.buildBackAction(),
		Footnote: "No message? Check your spam folder. If you once replied STOP, reply START to an earlier message to get them again.",
	})
}
