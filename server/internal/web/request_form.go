package web

import (
	"context"
	"net/http"
	"slices"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/artist"
	"needlebook/server/internal/booking"
	"needlebook/server/internal/model"
)

const openedAtPurpose = "form-opened-at:"

// requestForm is the booking form as one client opened it.
type requestForm struct {
	owner       model.Artist
	version     model.FormVersion
	openedAt    time.Time
	flashDesign *model.FlashDesign
}

type requestFormData struct {
	Path           string
	Alert          string
	SubmissionID   string
	FormVersionID  uuid.UUID
	SignedOpenedAt string
	FlashDesign    *flashDesignView
	Questions      []field
	Contact        contactFields
}

func (h *Handler) registerRequestFormRoutes(r routes) {
	r.get("/:handle/book", h.requirePublishedArtist(h.showRequestForm))
	r.post("/:handle/book", h.requirePublishedArtist(h.submitRequest))
	r.get("/:handle/thanks", h.requirePublishedArtist(h.showThanks))
}

func buildRequestFormPath(owner model.Artist) string { return "/" + owner.Handle + "/book" }

func (h *Handler) showRequestForm(c *gin.Context, owner model.Artist) error {
	if !artist.IsIntakeOpen(owner, h.Clock.Now()) {
		return h.renderNotAccepting(c, owner)
	}
	var posted postedForm
	opened, err := h.loadRequestForm(c.Request.Context(), owner, posted)
	if err != nil {
		return err
	}
	status := http.StatusOK
	if opened.flashDesign, err = h.loadRequestableDesign(c.Request.Context(), owner.ID, c.Query(flashDesignField)); err != nil {
		status = posted.recordRefusal(c, err)
	}
	return h.renderCachedPage(c, status, h.buildRequestFormPage(opened, posted))
}

// loadRequestForm returns the form that the hidden fields of posted name. Without them, it is the
// current version, opened now.
func (h *Handler) loadRequestForm(ctx context.Context, owner model.Artist, posted postedForm) (requestForm, error) {
	openedAt := h.Clock.Now()
	verifiedTime := h.verifyValue(openedAtPurpose+owner.ID.String(), posted.Values.Get("openedAt"))
	if openedUnix, err := strconv.ParseInt(verifiedTime, 10, 64); err == nil {
		openedAt = time.Unix(openedUnix, 0)
	}
	version, err := h.loadFormVersion(ctx, owner.ID, posted.Values.Get("formVersionId"))
	return requestForm{owner: owner, version: version, openedAt: openedAt}, err
}

func (h *Handler) loadFormVersion(ctx context.Context, artistID uuid.UUID, rawID string) (model.FormVersion, error) {
	if rawID == "" {
		return h.Forms.GetCurrent(ctx, artistID, model.FormBooking)
	}
	versionID, err := uuid.Parse(rawID)
	if err != nil {
		return model.FormVersion{}, errUnreadableForm
	}
	version, err := h.Forms.GetVersion(ctx, artistID, versionID)
	if err == nil && version.Purpose != model.FormBooking {
		return model.FormVersion{}, apperror.ErrNotFound
	}
	return version, err
}

// buildRequestFormPage gives the forms opened in one second the same submission ID, so that they
// share one cached rendering. deriveRowID tells their posts apart by the answers.
func (h *Handler) buildRequestFormPage(opened requestForm, posted postedForm) page {
	openedUnix := strconv.FormatInt(opened.openedAt.Unix(), 10)
	owner, questions := opened.owner, opened.version.Questions
	data := requestFormData{
		Path:           buildRequestFormPath(owner),
		Alert:          posted.summarizeErrors(),
		SubmissionID:   openedUnix,
		FormVersionID:  opened.version.ID,
		SignedOpenedAt: h.signValue(openedAtPurpose+owner.ID.String(), openedUnix),
		Contact:        h.buildContactFields(owner, posted),
	}
	if opened.flashDesign != nil {
		data.FlashDesign = new(h.buildFlashDesignView(*opened.flashDesign))
		questions = slices.DeleteFunc(slices.Clone(questions), booking.IsAnsweredByFlashDesign)
	}
	data.Questions = h.buildQuestionFields(owner, questions, posted)
	return page{
		Template: "request_form",
		Title:    "Request a tattoo",
		Artist:   h.buildArtistView(owner),
		Preview:  h.buildLinkPreview(owner, "/book"),
		Data:     data,
	}
}
