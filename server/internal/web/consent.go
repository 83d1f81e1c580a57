package web

import (
	"context"
	"errors"
	"net/http"
	"slices"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/booking"
	"needlebook/server/internal/consent"
	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
)

// earlySigningWindow lets a client sign for an appointment that is not their next one. Its day
// reminder can arrive before an appointment on the previous day has ended.
const earlySigningWindow = 48 * time.Hour

// consentForm is one version of the consent form, opened for one appointment.
type consentForm struct {
	booking.ClientView
	appointment model.Appointment
	version     model.FormVersion
}

type consentData struct {
	Alert         string
	When          string
	ArtistName    string
	BookingPath   string
	AppointmentID uuid.UUID
	FormVersionID uuid.UUID
	Text          string
	Questions     []field
	DateOfBirth   field
	SignerName    field
	Signature     field
	Agreement     field
}

func (h *Handler) registerConsentRoutes(r routes) {
	r.get("/bookings/:token/consent", h.requireClientView(h.showConsentForm))
	r.post("/bookings/:token/consent", h.requireClientView(h.signConsentForm))
	r.get("/consent-records/:id", h.showConsentRecord)
}

func (h *Handler) showConsentForm(c *gin.Context, view booking.ClientView) error {
	ctx := c.Request.Context()
	unsigned, hasSigned, err := h.findAppointmentToSign(ctx, view)
	if err != nil {
		return err
	}
	if hasSigned && (unsigned == nil || c.Request.URL.Query().Has("signed")) {
		return h.renderNotice(c, http.StatusOK, h.buildSignedNotice(view, unsigned != nil))
	}
	if unsigned == nil {
		return h.renderNothingToSign(c, http.StatusOK, view)
	}
	version, err := h.Forms.GetCurrent(ctx, view.Artist.ID, model.FormConsent)
	if err != nil {
		return err
	}
	return h.renderConsentForm(c, http.StatusOK, consentForm{ClientView: view, appointment: *unsigned, version: version}, postedForm{})
}

// findAppointmentToSign returns the upcoming appointment that is due a signature, or nil, and
// whether an upcoming one before it is signed.
func (h *Handler) findAppointmentToSign(ctx context.Context, view booking.ClientView) (unsigned *model.Appointment, hasSigned bool, err error) {
	statuses, err := consent.LoadStates(h.DB.WithContext(ctx), view.Artist.ID, view.Appointments)
	if err != nil {
		return nil, false, err
	}
	for _, appointment := range view.Appointments {
		state := statuses[appointment.ID].State
		if !h.isUpcoming(appointment) || state == consent.StateNotRequired {
			continue
		}
		if state != consent.StateUnsigned {
			hasSigned = true
		} else if !hasSigned || appointment.StartAt.Sub(h.Clock.Now()) <= earlySigningWindow {
			return &appointment, hasSigned, nil
		}
	}
	return nil, hasSigned, nil
}

func (h *Handler) signConsentForm(c *gin.Context, view booking.ClientView) error {
	posted, err := h.readForm(c, uploadPolicy{})
	if err != nil {
		return err
	}
	opened, err := h.loadPostedConsentForm(c.Request.Context(), view, posted)
	if err != nil {
		return err
	}
	err = h.Consents.SignForm(c.Request.Context(), view.Request, consent.Submission{
		AppointmentID: opened.appointment.ID,
		FormVersion:   opened.version,
		Answers:       posted.collectAnswers(opened.version.Questions),
		DateOfBirth:   posted.Values.Get("dateOfBirth"),
		SignerName:    posted.Values.Get("signerName"),
		SignaturePath: posted.Values.Get("signaturePath"),
		IsAgreed:      posted.Values.Get("isAgreed") == "yes",
	})
	if errors.Is(err, consent.ErrNotRequired) {
		return h.renderNothingToSign(c, http.StatusConflict, view)
	}
	if err != nil {
		status := posted.recordRefusal(c, err)
		return h.renderConsentForm(c, status, opened, posted)
	}
	return redirectAfterPost(c, c.Request.URL.Path+"?signed")
}

// loadPostedConsentForm returns the appointment and the version that the client saw.
func (h *Handler) loadPostedConsentForm(ctx context.Context, view booking.ClientView, posted postedForm) (consentForm, error) {
	appointmentIndex := slices.IndexFunc(view.Appointments, func(appointment model.Appointment) bool {
		return appointment.ID.String() == posted.Values.Get("appointmentId")
	})
	versionID, err := uuid.Parse(posted.Values.Get("formVersionId"))
	if err != nil || appointmentIndex < 0 {
		return consentForm{}, apperror.ErrNotFound
	}
	version, err := h.Forms.GetVersion(ctx, view.Artist.ID, versionID)
	return consentForm{ClientView: view, appointment: view.Appointments[appointmentIndex], version: version}, err
}

func (h *Handler) renderConsentForm(c *gin.Context, status int, opened consentForm, posted postedForm) error {
	formatter := display.TimeFormatter{Timezone: opened.appointment.Timezone, ClockFormat: opened.Artist.ClockFormat}
	data := consentData{
		Alert:         posted.summarizeErrors(),
		When:          formatter.FormatDateTime(opened.appointment.StartAt),
		ArtistName:    opened.Artist.DisplayName,
		BookingPath:   buildClientBookingPath(opened.Request),
		AppointmentID: opened.appointment.ID,
		FormVersionID: opened.version.ID,
		Text:          opened.version.Text,
		Questions:     h.buildQuestionFields(opened.Artist, opened.version.Questions, posted),
		DateOfBirth:   posted.fillField(field{Name: "dateOfBirth", Label: "Date of birth", InputType: "date", Autocomplete: "bday"}),
		SignerName:    posted.fillField(field{Name: "signerName", Label: "Full name", Note: "as it is on your ID", Autocomplete: "name"}),
		Signature:     posted.fillField(field{Name: "signaturePath"}),
		Agreement:     posted.fillField(field{Name: "isAgreed", Label: "I have read and agree to the above, and I sign it with my name."}),
	}
	return h.renderPage(c, status, page{Template: "consent", Title: "Consent form", Artist: h.buildArtistView(opened.Artist), Data: data})
}

func (h *Handler) buildSignedNotice(view booking.ClientView, hasAnotherToSign bool) notice {
	content := notice{
		Artist:    h.buildArtistView(view.Artist),
		Icon:      "check",
		IsSuccess: true,
		Title:     "Signed, thank you",
		Text:      view.Artist.DisplayName + " has your consent form. Please bring photo ID, and say so if your health changes before the day.",
		Action:    buildBookingAction(view.Request),
		Footnote:  "To keep them private, your answers aren’t shown here again.",
	}
	if hasAnotherToSign {
		content.Action = &noticeAction{Label: "Sign for your next sitting", URL: buildClientBookingPath(view.Request) + "/consent"}
	}
	return content
}

func (h *Handler) renderNothingToSign(c *gin.Context, status int, view booking.ClientView) error {
	return h.renderNotice(c, status, notice{
		Artist: h.buildArtistView(view.Artist),
		Icon:   "file-pen-line",
		Title:  "Nothing to sign",
		Text:   "You have no upcoming appointment that needs a consent form.",
		Action: buildBookingAction(view.Request),
	})
}

func buildBookingAction(request model.BookingRequest) *noticeAction {
	return &noticeAction{Label: "Back to your booking", URL: buildClientBookingPath(request)}
}
