package consent_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func TestLoadStates_RequiresOneRecordPerTattooOrTouchUp(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.addAppointment("consultation", "2027-06-03T12:00:00Z")
	f.addAppointment("touchUp", "2027-08-02T12:00:00Z")

	f.SignConsentForm(f.requestID)

	assert.Equal(t, []contract.ConsentState{"notRequired", "signed", "unsigned"}, f.listStates())
}

func TestLoadStates_KeepsOnlySignedStatesOnceDisabled(t *testing.T) {
	t.Parallel()
	f := startSignedFixture(t)
	f.addAppointment("tattoo", "2027-08-02T12:00:00Z")

	f.artist.Put("/consent-form", testserver.JSON{"isEnabled": false, "text": consentText, "questions": []string{}}).RequireStatus(http.StatusOK)

	assert.Equal(t, []contract.ConsentState{"signed", "notRequired"}, f.listStates())
}

func TestLoadStates_FlagsSignerUnder18(t *testing.T) {
	t.Parallel()
	for dateOfBirth, expected := range map[string]contract.ConsentState{"2009-06-01": "signed", "2009-06-02": "underage"} {
		f := startFixture(t)
		path, fields := f.FillConsentForm(f.requestID)
		fields.Set("dateOfBirth", dateOfBirth)

		f.PostForm(path, fields)

		assert.Equal(t, []contract.ConsentState{expected}, f.listStates())
	}
}

func TestLoadStates_FlagsYesToHealthQuestion(t *testing.T) {
	t.Parallel()
	for answer, expected := range map[string]contract.ConsentState{"no": "signed", "yes": "answeredYes"} {
		f := startFixture(t)
		question := testserver.JSON{"kind": "custom", "label": "Any allergies?", "type": "yesNo", "required": true}
		f.artist.Put("/consent-form", testserver.JSON{"isEnabled": true, "text": consentText, "questions": []testserver.JSON{question}}).
			RequireStatus(http.StatusOK)
		path, fields := f.FillConsentForm(f.requestID)
		fields.Set(f.GetPage(path).ParseHTML().Find("input[type=radio]").AttrOr("name", ""), answer)

		f.PostForm(path, fields)

		assert.Equal(t, []contract.ConsentState{expected}, f.listStates())
	}
}
