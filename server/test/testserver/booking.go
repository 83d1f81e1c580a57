package testserver

import (
	"cmp"
	"net/url"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/booking"
	"needlebook/server/internal/contract"
	"needlebook/server/internal/database"
	"needlebook/server/internal/form"
	"needlebook/server/internal/model"
)

// RequestOptions describes the client of a request. The default is Maya Okafor on maya@example.com.
type RequestOptions struct {
	Name  string
	Email string
	// WhatsappNumber makes WhatsApp the preferred channel.
	WhatsappNumber string
	FlashDesignID  *uuid.UUID
}

var answerByPresetKey = map[model.PresetKey]string{
	model.PresetIdea:      "Luna moth with a small crescent above",
	model.PresetPlacement: "Sternum",
	model.PresetSize:      "14",
}

// BuildSubmission returns a submission that answers the idea, placement and size of the current form.
func (a *Artist) BuildSubmission(options RequestOptions) booking.Submission {
	t := a.Server.t
	t.Helper()
	version, err := a.Server.Services.Forms.GetCurrent(t.Context(), a.ID, model.FormBooking)
	require.NoError(t, err)
	submission := booking.Submission{
		ID:               database.NewID(),
		FormVersion:      version,
		FormOpenedAt:     a.Server.Clock.Now(),
		FlashDesignID:    options.FlashDesignID,
		Name:             cmp.Or(options.Name, "Maya Okafor"),
		PreferredChannel: string(model.ChannelEmail),
		Email:            cmp.Or(options.Email, "maya@example.com"),
		WhatsappNumber:   options.WhatsappNumber,
		Answers:          map[uuid.UUID]form.RawAnswer{},
	}
	if options.WhatsappNumber != "" {
		submission.PreferredChannel = string(model.ChannelWhatsapp)
	}
	for _, question := range version.Questions {
		if question.PresetKey != nil && answerByPresetKey[*question.PresetKey] != "" {
			submission.Answers[question.ID] = form.RawAnswer{Values: []string{answerByPresetKey[*question.PresetKey]}}
		}
	}
	return submission
}

// BuildFormFields returns BuildSubmission as the fields of the public booking form.
func (a *Artist) BuildFormFields(options RequestOptions) url.Values {
	a.Server.t.Helper()
	submission := a.BuildSubmission(options)
	fields := url.Values{
		"submissionId":     {submission.ID.String()},
		"name":             {submission.Name},
		"preferredChannel": {submission.PreferredChannel},
		"email":            {submission.Email},
		"whatsappNumber":   {submission.WhatsappNumber},
	}
	for questionID, answer := range submission.Answers {
		fields[form.BuildFieldName(questionID)] = answer.Values
	}
	return fields
}

// Submit hands submission to the booking service, as the public form does after decoding it.
func (a *Artist) Submit(submission booking.Submission) error {
	ctx := a.Server.t.Context()
	owner, err := a.Server.Services.Artists.GetByHandle(ctx, a.Handle)
	if err != nil {
		return err
	}
	return a.Server.Services.Bookings.Submit(ctx, owner, submission)
}

// CreateRequest submits the booking form and returns the new request. Its receipt is queued.
func (a *Artist) CreateRequest(options RequestOptions) contract.BookingRequest {
	a.Server.t.Helper()
	submission := a.BuildSubmission(options)
	require.NoError(a.Server.t, a.Submit(submission))
	return a.GetRequest(submission.ID)
}

// GetRequest returns the detail of a request.
func (a *Artist) GetRequest(requestID uuid.UUID) contract.BookingRequest {
	a.Server.t.Helper()
	return Decode[contract.BookingRequest](a.Get("/requests/" + requestID.String()))
}

// ConfirmRequest confirms a request manually, with one tattoo appointment.
func (a *Artist) ConfirmRequest(requestID uuid.UUID, startAt time.Time, durationMin int) contract.BookingRequest {
	a.Server.t.Helper()
	body := JSON{"to": "confirmed", "startAt": startAt, "durationMin": durationMin}
	return Decode[contract.BookingRequest](a.Post("/requests/"+requestID.String()+"/status-changes", body))
}

// OfferSlots sends an offer of starts to the client of a request.
func (a *Artist) OfferSlots(requestID uuid.UUID, durationMin int, starts ...time.Time) contract.SlotOffer {
	a.Server.t.Helper()
	body := JSON{"starts": starts, "durationMin": durationMin}
	return Decode[contract.SlotOffer](a.Post("/requests/"+requestID.String()+"/slot-offers", body))
}

// LoadRequestRow returns the stored request, with the tokens that no API response carries.
func (s *Server) LoadRequestRow(requestID uuid.UUID) model.BookingRequest {
	s.t.Helper()
	var request model.BookingRequest
	require.NoError(s.t, s.DB.Take(&request, "id = ?", requestID).Error)
	return request
}
