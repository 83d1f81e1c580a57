package form_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func buildCustomInput(questionType string, options ...string) testserver.JSON {
	return testserver.JSON{"kind": "custom", "label": "Style", "type": questionType, "required": true, "options": append([]string{}, options...)}
}

func buildPresetInput(presetKey, questionType string) testserver.JSON {
	return testserver.JSON{"kind": "predefined", "presetKey": presetKey, "label": "Size", "type": questionType, "required": true}
}

func saveForm(artist *testserver.Artist, questions ...testserver.JSON) testserver.Response {
	return artist.Post("/form-versions", testserver.JSON{"questions": append([]testserver.JSON{}, questions...)})
}

func getCurrentForm(artist *testserver.Artist) contract.FormVersion {
	return testserver.Decode[contract.FormVersion](artist.Get("/form-versions/current"))
}

func TestDefaultForm_HasCoreQuestions(t *testing.T) {
	t.Parallel()

	version := getCurrentForm(testserver.Start(t).CreateArtist())

	isRequiredByKey := map[contract.PresetKey]bool{}
	for _, question := range version.Questions {
		isRequiredByKey[*question.PresetKey] = question.Required
	}
	assert.Equal(t, map[contract.PresetKey]bool{"idea": true, "placement": true, "size": true, "referenceImages": false}, isRequiredByKey)
}

func TestPredefinedQuestions_CanAllBeSaved(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	library := testserver.Decode[contract.PredefinedQuestionList](artist.Get("/predefined-questions"))

	artist.Post("/form-versions", testserver.JSON{"questions": library.Items}).RequireStatus(http.StatusCreated)

	assert.Len(t, getCurrentForm(artist).Questions, 9)
}

func TestCreateFormVersion_BecomesCurrent(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	require.Equal(t, 1, getCurrentForm(artist).Version)

	saved := testserver.Decode[contract.FormVersion](saveForm(artist, buildCustomInput("yesNo"), buildPresetInput("size", "number")))

	assert.Equal(t, 2, saved.Version)
	assert.Equal(t, saved, getCurrentForm(artist))
}

func TestCreateFormVersion_KeepsQuestionsOfEarlierVersion(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	earlierID := testserver.Decode[contract.FormVersion](saveForm(artist, buildCustomInput("date"))).ID
	saveForm(artist).RequireStatus(http.StatusCreated)

	earlier, err := server.Services.Forms.GetVersion(t.Context(), artist.ID, earlierID)

	require.NoError(t, err)
	require.Len(t, earlier.Questions, 1)
	assert.Equal(t, "Style", earlier.Questions[0].Label)
}

func TestCreateFormVersion_NumbersConcurrentSavesConsecutively(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()

	var group sync.WaitGroup
	for range 6 {
		group.Go(func() { saveForm(artist, buildCustomInput("date")) })
	}
	group.Wait()

	assert.Equal(t, 7, getCurrentForm(artist).Version)
}

func TestCreateFormVersion_NormalizesOptions(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()

	version := testserver.Decode[contract.FormVersion](saveForm(artist,
		buildCustomInput("multiChoice", " Fine\nline ", " ", "Dotwork"),
		buildCustomInput("shortText", "Unused"),
		buildPresetInput("colour", "singleChoice")))

	assert.Equal(t, []string{"Fine line", "Dotwork"}, version.Questions[0].Options)
	assert.Empty(t, version.Questions[1].Options)
	assert.Equal(t, []string{"Colour", "Black and grey", "Not sure yet"}, version.Questions[2].Options)
}

func TestCreateFormVersion_NamesInvalidField(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	for expected, questions := range map[string][]testserver.JSON{
		"questions.0.label: Enter the question.":                        {{"kind": "custom", "label": " ", "type": "date", "required": false}},
		"questions.0.options: Add at least 2 options.":                  {buildCustomInput("singleChoice", "Dotwork")},
		"questions.0.options: “dotwork” is listed twice.":               {buildCustomInput("multiChoice", "Dotwork", "dotwork")},
		"questions.0.presetKey: Choose a question from the library.":    {{"kind": "predefined", "label": "Size", "type": "number", "required": false}},
		"questions.1.presetKey: This question is already on your form.": {buildPresetInput("size", "number"), buildPresetInput("size", "number")},
		"questions: A form can have up to 5 image questions.":           slices.Repeat([]testserver.JSON{buildCustomInput("image")}, 6),
		"questions: The limit is 50.":                                   slices.Repeat([]testserver.JSON{buildCustomInput("date")}, 51),

		"questions.0.type: A predefined question keeps its type. Add a custom question instead.": {buildPresetInput("size", "date")},
	} {
		problem := saveForm(artist, questions...).DecodeProblem()

		require.NotNil(t, problem.Errors)
		assert.Equal(t, expected, (*problem.Errors)[0].Field+": "+(*problem.Errors)[0].Message)
	}
}

func TestGetVersion_HidesCachedVersionOfAnotherArtist(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	versionID := getCurrentForm(server.CreateArtistWith(testserver.ArtistOptions{Handle: "other"})).ID

	_, err := server.Services.Forms.GetVersion(t.Context(), server.CreateArtist().ID, versionID)

	assert.Equal(t, apperror.ErrNotFound, apperror.Classify(err))
}
