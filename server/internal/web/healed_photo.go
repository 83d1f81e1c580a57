package web

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/booking"
	"needlebook/server/internal/healedphoto"
	"needlebook/server/internal/model"
)

const healedPhotosField = "photos"

type healedPhotoData struct {
	Alert        string
	BookingPath  string
	SubmissionID string
	Photos       field
	Note         field
	Permission   field
	TouchUp      field
}

func (h *Handler) registerHealedPhotoRoutes(r routes) {
	r.get("/bookings/:token/healed", h.requireTattooedClient(h.showHealedPhotoForm))
	r.post("/bookings/:token/healed", h.requireTattooedClient(h.submitHealedPhotos))
	r.get("/bookings/:token/healed/thanks", h.requireTattooedClient(h.showHealedPhotoThanks))
}

// requireTattooedClient calls serve only once a tattoo or touch-up of the booking has taken place.
func (h *Handler) requireTattooedClient(serve func(*gin.Context, booking.ClientView) error) pageFunc {
	return h.requireClientView(func(c *gin.Context, view booking.ClientView) error {
		if healedphoto.AcceptsPhotos(view.Appointments, h.Clock.Now()) {
			return serve(c, view)
		}
		return h.renderNotice(c, http.StatusConflict, notice{
			Artist: h.buildArtistView(view.Artist),
			Icon:   "camera",
			Title:  "Not just yet",
			Text:   "You can send healed photos here once you’ve had your tattoo.",
			Action: buildBookingAction(view.Request),
		})
	})
}

func (h *Handler) showHealedPhotoForm(c *gin.Context, view booking.ClientView) error {
	return h.renderHealedPhotoForm(c, http.StatusOK, view, postedForm{})
}

func (h *Handler) submitHealedPhotos(c *gin.Context, view booking.ClientView) error {
	posted, isAllowed, err := h.readRateLimitedForm(c, uploadPolicy{ArtistID: view.Artist.ID, FieldPrefix: healedPhotosField})
	if err != nil {
		return err
	}
	switch {
	case !isAllowed:
		err = h.newRateLimitError()
	case len(posted.FieldErrors) > 0:
		err = apperror.NewValidationError(posted.FieldErrors)
	default:
		err = h.HealedPhotos.SubmitPhotos(c.Request.Context(), view, healedphoto.Submission{
			ID:                 posted.deriveRowID(view.Request.ID),
			ImageIDs:           posted.ImageIDsByField[healedPhotosField],
			IsPostingPermitted: posted.Values.Get("isPostingPermitted") == "yes",
			IsTouchUpRequested: posted.Values.Get("isTouchUpRequested") == "yes",
			Note:               posted.Values.Get("note"),
		})
	}
	if err != nil {
		status := posted.recordRefusal(c, err)
		return h.renderHealedPhotoForm(c, status, view, posted)
	}
	return redirectAfterPost(c, c.Request.URL.Path+"/thanks")
}

func (h *Handler) renderHealedPhotoForm(c *gin.Context, status int, view booking.ClientView, posted postedForm) error {
	data := healedPhotoData{
		Alert:        posted.summarizeErrors(),
		BookingPath:  buildClientBookingPath(view.Request),
		SubmissionID: uuid.NewString(),
		Photos:       h.fillImageField(view.Artist.ID, posted, field{Name: healedPhotosField, Label: "Your photos"}),
		Note:         posted.fillField(field{Name: "note", Label: "Anything to add?", Type: model.QuestionLongText, IsOptional: true}),
		Permission: posted.fillField(field{
			Name:       "isPostingPermitted",
			Label:      view.Artist.DisplayName + " may post these photos",
			Note:       "In their portfolio and on social media. Leave this unticked to keep them private.",
			IsOptional: true,
		}),
		TouchUp: posted.fillField(field{
			Name:       "isTouchUpRequested",
			Label:      "I’d like a touch-up",
			Note:       "If a line or some colour hasn’t settled as you hoped.",
			IsOptional: true,
		}),
	}
	return h.renderPage(c, status, page{Template: "healed_photo", Title: "Healed photos", Artist: h.buildArtistView(view.Artist), Data: data})
}

func (h *Handler) showHealedPhotoThanks(c *gin.Context, view booking.ClientView) error {
	return h.renderNotice(c, http.StatusOK, notice{
		Artist:    h.buildArtistView(view.Artist),
		Icon:      "check",
		IsSuccess: true,
		Title:     "Sent, thank you",
		Text:      view.Artist.DisplayName + " will take a look. If you asked for a touch-up, their reply will come as a message.",
		Action:    buildBookingAction(view.Request),
	})
}
