package consent_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func TestSignForm_StoresWhatWasSigned(t *testing.T) {
	t.Parallel()

	record := startSignedFixture(t).getRecord()

	assert.Equal(t, consentText, record.Text)
	assert.Equal(t, "Any medication?", record.Answers[0].Label)
	assert.Equal(t, testserver.ConsentAnswer, record.Answers[0].DisplayValue)
	assert.Equal(t, "1995-03-04", record.DateOfBirth.String())
	assert.Equal(t, "Maya Okafor", record.SignerName)
	assert.Equal(t, "M10 20L30 40", record.SignaturePath)
	assert.Equal(t, testserver.StartTime, record.SignedAt)
}

func TestSignForm_AcceptsTypedNameWithoutDrawing(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	path, fields := f.FillConsentForm(f.requestID)
	fields.Del("signaturePath")

	f.PostForm(path, fields)

	assert.Equal(t, []contract.ConsentState{"signed"}, f.listStates())
}

func TestSignForm_UsesVersionThatClientSaw(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	path, fields := f.FillConsentForm(f.requestID)
	f.artist.EnableConsent("A later text.")

	f.PostForm(path, fields).RequireStatus(http.StatusSeeOther)

	assert.Equal(t, consentText, f.getRecord().Text)
}

func TestSignForm_RefusesVersionOfBookingForm(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	path, fields := f.FillConsentForm(f.requestID)
	fields.Set("formVersionId", f.LoadRequestRow(f.requestID).FormVersionID.String())

	assert.Equal(t, http.StatusNotFound, f.PostForm(path, fields).Status)
}

func TestSignForm_RefusesInvalidFieldAndKeepsAnswers(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	for _, testCase := range []struct{ field, value, expected string }{
		{"dateOfBirth", "", "Enter your date of birth"},
		{"dateOfBirth", "2027-03-04", "Check the year you were born"},
		{"dateOfBirth", "0095-03-04", "Check the year you were born"},
		{"signerName", " ", "Enter your full name"},
		{"signerName", strings.Repeat("a", 201), "Use up to 200 characters"},
		{"signerName", "Maya\x00", "invisible character"},
		{"signaturePath", `M1 1L2 2"/><b>`, "Clear it and sign again"},
		{"isAgreed", "", "Tick the box to agree"},
	} {
		path, fields := f.FillConsentForm(f.requestID)
		fields.Set(testCase.field, testCase.value)

		body := f.PostForm(path, fields).RequireStatus(http.StatusUnprocessableEntity).Body

		assert.Contains(t, body, testCase.expected)
		assert.Contains(t, body, testserver.ConsentAnswer)
	}
	assert.Empty(t, f.listRecords())
}

func TestSignForm_RefusesUnansweredRequiredQuestion(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	path, fields := f.FillConsentForm(f.requestID)
	for name := range fields {
		if strings.HasPrefix(name, "answer.") {
			fields.Del(name)
		}
	}

	assert.Contains(t, f.PostForm(path, fields).Body, "Enter your answer")
}

func TestSignForm_KeepsFirstRecordWhenRepeated(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	path, fields := f.FillConsentForm(f.requestID)
	f.PostForm(path, fields)
	fields.Set("signerName", "Jonas Weber")

	f.PostForm(path, fields).RequireStatus(http.StatusSeeOther)

	assert.Len(t, f.listRecords(), 1)
	assert.Equal(t, "Maya Okafor", f.getRecord().SignerName)
}

func TestSignForm_RefusesCancelledAppointment(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	path, fields := f.FillConsentForm(f.requestID)
	f.artist.Post("/requests/"+f.requestID.String()+"/status-changes", testserver.JSON{"to": "cancelled"})

	response := f.PostForm(path, fields)

	assert.Contains(t, response.RequireStatus(http.StatusConflict).Body, "Nothing to sign")
}

func TestSignForm_NotifiesArtistWithoutAnswers(t *testing.T) {
	t.Parallel()
	f := startSignedFixture(t)

	notification := f.artist.ListNotifications()[0]

	assert.Equal(t, "Maya Okafor signed the consent form", notification.Title)
	assert.Equal(t, "For Monday 7 June.", notification.Body)
}

func TestClientPages_ShowNoAnswersAfterSigning(t *testing.T) {
	t.Parallel()
	f := startSignedFixture(t)
	f.addAppointment("tattoo", "2027-06-02T12:00:00Z")

	for _, subpath := range []string{"", "/consent", "/consent?signed"} {
		body := f.GetPage(f.getBookingPath() + subpath).RequireStatus(http.StatusOK).Body

		assert.NotContains(t, body, testserver.ConsentAnswer)
		assert.NotContains(t, body, "1995-03-04")
	}
}

func TestConsentPage_DoesNotAskEarlyForLaterAppointment(t *testing.T) {
	t.Parallel()
	f := startSignedFixture(t)
	f.addAppointment("tattoo", "2027-08-02T12:00:00Z")

	assert.Contains(t, f.GetPage(f.getBookingPath()+"/consent").Body, "Signed, thank you")
}

func TestConsentPage_AsksForNextDayBeforeSignedAppointmentEnds(t *testing.T) {
	t.Parallel()
	f := startSignedFixture(t)
	f.addAppointment("tattoo", "2027-06-08T12:00:00Z")

	f.SetClock(testserver.ParseTime("2027-06-07T08:00:00Z"))

	assert.Contains(t, f.GetPage(f.getBookingPath()+"/consent").Body, "For Tuesday 8 June at 14:00 (Berlin time)")
}
