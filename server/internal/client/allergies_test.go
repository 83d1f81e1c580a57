package client_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/client"
	"needlebook/server/internal/contract"
	"needlebook/server/internal/form"
	"needlebook/server/internal/model"
	"needlebook/server/test/testserver"
)

func submitAllergyAnswer(t *testing.T, artist *testserver.Artist, answer string) {
	t.Helper()
	question := testserver.JSON{
		"kind": "predefined", "presetKey": "allergies", "type": "longText", "label": "Allergies", "required": false, "options": []string{},
	}
	version := testserver.Decode[contract.FormVersion](artist.Post("/form-versions", testserver.JSON{"questions": []testserver.JSON{question}}))
	submission := artist.BuildSubmission(testserver.RequestOptions{})
	submission.Answers[version.Questions[0].ID] = form.RawAnswer{Values: []string{answer}}
	require.NoError(t, artist.Submit(submission))
}

func TestAllergyAnswer_WarnsOnOtherRequestWithoutChangingClient(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	submitAllergyAnswer(t, artist, "Latex")

	actual := artist.CreateRequest(testserver.RequestOptions{}).Client

	assert.Equal(t, []string{"Latex"}, actual.AllergyWarnings)
	assert.Empty(t, actual.Allergies)
}

func TestAllergyAnswer_MarksListRowUnlessNegative(t *testing.T) {
	t.Parallel()
	for answer, expected := range map[string]bool{"Latex": true, "None": false} {
		artist := testserver.Start(t).CreateArtist()
		submitAllergyAnswer(t, artist, answer)

		actual := testserver.Decode[contract.ClientPage](artist.Get("/clients")).Items[0]

		assert.Equal(t, expected, actual.HasAllergies, answer)
	}
}

func TestListAllergyWarnings_OmitsRepeatedAndNegativeAnswers(t *testing.T) {
	t.Parallel()
	summary := client.Summary{
		Client:         model.Client{Allergies: "Nickel"},
		AllergyAnswers: []string{"Latex", "None.", "latex", "n/a", "Not that I know of", "No nuts, please", "Латекс"},
	}

	assert.Equal(t, []string{"Nickel", "Latex", "No nuts, please", "Латекс"}, summary.ListAllergyWarnings())
}
