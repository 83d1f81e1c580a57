package form

import (
	"slices"
	"strings"

	"github.com/google/uuid"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/model"
)

// RawAnswer is what a browser posted for one question. A yes/no value is "yes" or "no", and a
// date is YYYY-MM-DD.
type RawAnswer struct {
	Values   []string
	ImageIDs []uuid.UUID
}

// Answer is a validated answer with its question.
type Answer struct {
	Question model.Question
	Value    model.AnswerValue
}

// BuildFieldName returns the name of the form field, and of the field error, of a question.
func BuildFieldName(questionID uuid.UUID) string { return "answer." + questionID.String() }

// ParseAnswers is ParseAnswersInCurrency for a form that asks for no money.
func ParseAnswers(questions []model.Question, rawAnswers map[uuid.UUID]RawAnswer) ([]Answer, []apperror.FieldError) {
	return ParseAnswersInCurrency(questions, rawAnswers, "")
}

// ParseAnswersInCurrency validates rawAnswers, keyed by question ID, and returns the valid ones in
// the order of questions. An unanswered optional question has no Answer. A budget is read in
// currencyCode and stored in major units.
func ParseAnswersInCurrency(
	questions []model.Question, rawAnswers map[uuid.UUID]RawAnswer, currencyCode string,
) ([]Answer, []apperror.FieldError) {
	var answers []Answer
	var fieldErrors apperror.FieldErrors
	for _, question := range questions {
		raw := normalizeRawAnswer(question, rawAnswers[question.ID])
		if len(raw.Values) == 0 && len(raw.ImageIDs) == 0 {
			if question.Required {
				fieldErrors.Add(BuildFieldName(question.ID), describeExpectedAnswer(question))
			}
			continue
		}
		value, err := parseValue(question, raw, currencyCode)
		if err != nil {
			fieldErrors.Add(BuildFieldName(question.ID), apperror.Classify(err).Detail)
			continue
		}
		answers = append(answers, Answer{Question: question, Value: value})
	}
	return answers, fieldErrors
}

// normalizeRawAnswer keeps the distinct images of an image question, and the non-blank values of any other.
func normalizeRawAnswer(question model.Question, raw RawAnswer) RawAnswer {
	var normalized RawAnswer
	if question.Type == model.QuestionImage {
		for _, imageID := range raw.ImageIDs {
			if !slices.Contains(normalized.ImageIDs, imageID) {
				normalized.ImageIDs = append(normalized.ImageIDs, imageID)
			}
		}
		return normalized
	}
	for _, value := range raw.Values {
		// A browser counts a line break as one character, but posts it as two.
		if text := strings.TrimSpace(strings.ReplaceAll(value, "\r\n", "\n")); text != "" {
			normalized.Values = append(normalized.Values, text)
		}
	}
	return normalized
}

// describeExpectedAnswer returns the message for a missing or unreadable answer.
func describeExpectedAnswer(question model.Question) string {
	switch {
	case HasPreset(question, model.PresetIdea):
		return "Describe your idea in a few words"
	case HasPreset(question, model.PresetPlacement):
		return "Choose where you'd like it"
	case HasPreset(question, model.PresetSize):
		return "Enter a rough size, such as 12"
	case HasPreset(question, model.PresetBudget):
		return "Enter a rough budget, such as 300"
	}
	switch question.Type {
	case model.QuestionNumber:
		return "Enter a number, such as 12"
	case model.QuestionSingleChoice:
		return "Choose one of the options"
	case model.QuestionMultiChoice:
		return "Choose at least one of the options"
	case model.QuestionDate:
		return "Enter a date as year-month-day, such as 2027-06-21"
	case model.QuestionImage:
		return "Add at least one photo"
	case model.QuestionYesNo:
		return "Choose yes or no"
	default:
		return "Enter your answer"
	}
}
