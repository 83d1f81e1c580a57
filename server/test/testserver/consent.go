package testserver

import (
	"net/http"
	"net/url"

	"github.com/google/uuid"

	"needlebook/server/internal/contract"
)

// ConsentAnswer is what FillConsentForm answers to each question.
const ConsentAnswer = "Warfarin since March"

// EnableConsent turns the consent form on, with text and one required question.
func (a *Artist) EnableConsent(text string) contract.ConsentForm {
	a.Server.t.Helper()
	question := JSON{"kind": "custom", "label": "Any medication?", "type": "longText", "required": true}
	return Decode[contract.ConsentForm](a.Put("/consent-form", JSON{"isEnabled": true, "text": text, "questions": []JSON{question}}))
}

// FillConsentForm opens the consent page of a request, and returns its path with valid fields to post there.
func (s *Server) FillConsentForm(requestID uuid.UUID) (path string, fields url.Values) {
	s.t.Helper()
	path = "/bookings/" + s.LoadRequestRow(requestID).PageToken + "/consent"
	document := s.GetPage(path).RequireStatus(http.StatusOK).ParseHTML()

	fields = url.Values{
		"appointmentId": {document.Find("[name=appointmentId]").AttrOr("value", "")},
		"formVersionId": {document.Find("[name=formVersionId]").AttrOr("value", "")},
		"dateOfBirth":   {"1995-03-04"},
		"signerName":    {"Maya Okafor"},
		"signaturePath": {"M10 20L30 40"},
		"isAgreed":      {"yes"},
	}
	for _, textarea := range document.Find("textarea").EachIter() {
		fields.Set(textarea.AttrOr("name", ""), ConsentAnswer)
	}
	return path, fields
}

// SignConsentForm signs the consent form of a request as its adult client.
func (s *Server) SignConsentForm(requestID uuid.UUID) {
	s.t.Helper()
	s.PostForm(s.FillConsentForm(requestID)).RequireStatus(http.StatusSeeOther)
}
