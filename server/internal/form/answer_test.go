package form_test

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/form"
	"needlebook/server/internal/model"
)

var (
	shortText    = buildQuestion(model.QuestionShortText, nil)
	longText     = buildQuestion(model.QuestionLongText, nil)
	number       = buildQuestion(model.QuestionNumber, nil)
	singleChoice = buildQuestion(model.QuestionSingleChoice, nil)
	multiChoice  = buildQuestion(model.QuestionMultiChoice, nil)
	date         = buildQuestion(model.QuestionDate, nil)
	images       = buildQuestion(model.QuestionImage, nil)
	yesNo        = buildQuestion(model.QuestionYesNo, nil)
	size         = buildQuestion(model.QuestionNumber, new(model.PresetSize))
	budget       = buildQuestion(model.QuestionNumber, new(model.PresetBudget))
)

func buildQuestion(questionType model.QuestionType, presetKey *model.PresetKey) model.Question {
	return model.Question{ID: uuid.New(), Type: questionType, PresetKey: presetKey, Required: true, Options: []string{"Fine line", "Dotwork"}}
}

func parseAnswer(question model.Question, raw form.RawAnswer) ([]form.Answer, []apperror.FieldError) {
	return form.ParseAnswersInCurrency([]model.Question{question}, map[uuid.UUID]form.RawAnswer{question.ID: raw}, "EUR")
}

func TestParseAnswers_AcceptsAndFormatsValidValues(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		question model.Question
		values   []string
		expected string
	}{
		{shortText, []string{" Late\r\nJune "}, "Late June"},
		{shortText, []string{strings.Repeat("é", 200)}, strings.Repeat("é", 200)},
		{longText, []string{"A moth\r\n<b>& a moon</b>"}, "A moth\n<b>& a moon</b>"},
		{number, []string{"0"}, "0"},
		{size, []string{"12,5 cm"}, "12.5 cm"},
		{budget, []string{"1.200 €"}, "€1,200"},
		{budget, []string{"19,99"}, "€19.99"},
		{singleChoice, []string{"Dotwork"}, "Dotwork"},
		{multiChoice, []string{"Dotwork", "Fine line", "Dotwork"}, "Fine line, Dotwork"},
		{date, []string{"2027-06-07"}, "7 June 2027"},
		{yesNo, []string{"yes"}, "Yes"},
		{yesNo, []string{"no"}, "No"},
	} {
		answers, fieldErrors := parseAnswer(testCase.question, form.RawAnswer{Values: testCase.values})

		require.Empty(t, fieldErrors)
		assert.Equal(t, testCase.expected, form.FormatAnswer(answers[0], "EUR"))
	}
}

func TestParseAnswers_ExplainsMissingOrInvalidValue(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		question model.Question
		values   []string
		expected string
	}{
		{shortText, []string{"  "}, "Enter your answer"},
		{shortText, []string{strings.Repeat("a", 201)}, "Use at most 200 characters. This has 201"},
		{longText, []string{strings.Repeat("a", 5001)}, "Use at most 5000 characters. This has 5001"},
		{longText, []string{"a\x00b"}, "This has an invisible character that can't be saved. Please retype it"},
		{number, []string{"many"}, "Enter a number, such as 12"},
		{size, nil, "Enter a rough size, such as 12"},
		{size, []string{"palm-sized"}, "Enter a rough size, such as 12"},
		{size, []string{"5 inches"}, "Enter the size in centimetres, such as 12"},
		{size, []string{"10-12"}, "That looks like more than one number. Enter just one"},
		{size, []string{"0"}, "Enter a size above 0 and up to 300 cm"},
		{budget, []string{"$300"}, "Enter an amount in EUR, such as 300"},
		{singleChoice, nil, "Choose one of the options"},
		{singleChoice, []string{"Tribal"}, "Choose one of the options"},
		{singleChoice, []string{"Dotwork", "Fine line"}, "Give just one answer"},
		{multiChoice, []string{"Dotwork", "Tribal"}, "Choose only from the options"},
		{date, []string{"2027-02-30"}, "Enter a date as year-month-day, such as 2027-06-21"},
		{yesNo, []string{"maybe"}, "Choose yes or no"},
		{images, []string{"moth.jpg"}, "Add at least one photo"},
	} {
		_, actual := parseAnswer(testCase.question, form.RawAnswer{Values: testCase.values})

		assert.Equal(t, []apperror.FieldError{{Field: "answer." + testCase.question.ID.String(), Message: testCase.expected}}, actual)
	}
}

func TestParseAnswers_CountsRepeatedImageOnce(t *testing.T) {
	t.Parallel()
	expected := []uuid.UUID{uuid.New(), uuid.New(), uuid.New(), uuid.New(), uuid.New()}

	answers, fieldErrors := parseAnswer(images, form.RawAnswer{ImageIDs: append(expected, expected[0])})

	require.Empty(t, fieldErrors)
	assert.Equal(t, expected, answers[0].Value.ImageIDs)
}

func TestParseAnswers_RefusesSixImages(t *testing.T) {
	t.Parallel()

	_, fieldErrors := parseAnswer(images, form.RawAnswer{ImageIDs: []uuid.UUID{{1}, {2}, {3}, {4}, {5}, {6}}})

	require.Len(t, fieldErrors, 1)
	assert.Equal(t, "Add up to 5 photos", fieldErrors[0].Message)
}

func TestParseAnswers_OmitsUnansweredOptionalQuestion(t *testing.T) {
	t.Parallel()

	answers, fieldErrors := parseAnswer(model.Question{Type: model.QuestionNumber}, form.RawAnswer{Values: []string{""}})

	assert.Empty(t, answers)
	assert.Empty(t, fieldErrors)
}

func TestParseAnswers_ReportsEveryFieldAtOnce(t *testing.T) {
	t.Parallel()

	_, fieldErrors := form.ParseAnswers([]model.Question{size, date, yesNo}, nil)

	assert.Len(t, fieldErrors, 3)
}

func FuzzParseAnswers(f *testing.F) {
	for _, seed := range []string{"12,5 cm", "Dotwork", "2027-06-07", "yes", "\xff"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, value string) {
		for _, question := range []model.Question{shortText, longText, number, singleChoice, multiChoice, date, yesNo, size, budget} {
			answers, fieldErrors := parseAnswer(question, form.RawAnswer{Values: []string{value}})

			assert.Equal(t, 1, len(answers)+len(fieldErrors))
			_, err := json.Marshal(answers)
			assert.NoError(t, err)
		}
	})
}
