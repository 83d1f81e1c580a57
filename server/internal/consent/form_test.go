package consent_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func TestGetForm_StartsDisabledWithStarterContent(t *testing.T) {
	t.Parallel()

	form := testserver.Decode[contract.ConsentForm](testserver.Start(t).CreateArtist().Get("/consent-form"))

	assert.False(t, form.IsEnabled)
	assert.Zero(t, form.Version)
	assert.Contains(t, form.Text, "a tattoo is permanent")
	assert.Len(t, form.Questions, 6)
}

func TestUpdateForm_SavesUnchangedStarterAsFirstVersion(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	expected := testserver.Decode[contract.ConsentForm](artist.Get("/consent-form"))
	expected.IsEnabled, expected.Version = true, 1

	artist.Put("/consent-form", expected)

	assert.Equal(t, expected, testserver.Decode[contract.ConsentForm](artist.Get("/consent-form")))
}

func TestUpdateForm_KeepsVersionWhenOnlyDisabled(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	expected := artist.EnableConsent(consentText)
	expected.IsEnabled = false

	artist.Put("/consent-form", expected)

	assert.Equal(t, expected, testserver.Decode[contract.ConsentForm](artist.Get("/consent-form")))
}

func TestUpdateForm_AddsVersionWhenQuestionChanges(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	form := artist.EnableConsent(consentText)
	form.Questions[0].Required = false

	saved := testserver.Decode[contract.ConsentForm](artist.Put("/consent-form", form))

	assert.Equal(t, 2, saved.Version)
}

func TestUpdateForm_RefusesBlankTextAndImageQuestion(t *testing.T) {
	t.Parallel()
	question := testserver.JSON{"kind": "custom", "label": "Your ID", "type": "image", "required": true}

	response := testserver.Start(t).CreateArtist().Put("/consent-form",
		testserver.JSON{"isEnabled": true, "text": " ", "questions": []testserver.JSON{question}})

	assert.Equal(t, &[]contract.FieldError{
		{Field: "text", Message: "Enter the text that your clients sign."},
		{Field: "questions.0.type", Message: "A consent form can't ask for photos."},
	}, response.DecodeProblem().Errors)
}
