package form

import (
	"fmt"
	"slices"
	"strings"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
)

// maxImageQuestionCount is the one limit of a form that the API contract cannot express.
const maxImageQuestionCount = 5

// NormalizeQuestions returns inputs as CreateVersion stores them, without IDs, or a validation
// error with fields such as "questions.0.label".
func NormalizeQuestions(inputs []model.Question) ([]model.Question, error) {
	var fieldErrors apperror.FieldErrors
	questions := make([]model.Question, 0, len(inputs))
	imageQuestionCount := 0
	for index, input := range inputs {
		question, questionErrors := normalizeQuestion(input)
		question.Position = index
		if _, isRepeat := findPreset(questions, question.PresetKey); isRepeat {
			questionErrors.Add("presetKey", "This question is already on your form.")
		}
		for _, questionError := range questionErrors {
			fieldErrors.Add(fmt.Sprintf("questions.%d.%s", index, questionError.Field), questionError.Message)
		}
		if question.Type == model.QuestionImage {
			imageQuestionCount++
		}
		questions = append(questions, question)
	}
	if imageQuestionCount > maxImageQuestionCount {
		fieldErrors.Add("questions", fmt.Sprintf("A form can have up to %d image questions.", maxImageQuestionCount))
	}
	if len(fieldErrors) > 0 {
		return nil, apperror.NewValidationError(fieldErrors)
	}
	return questions, nil
}

func normalizeQuestion(input model.Question) (model.Question, apperror.FieldErrors) {
	var fieldErrors apperror.FieldErrors
	question := model.Question{
		Kind:     input.Kind,
		Label:    display.CollapseWhitespace(input.Label),
		Type:     input.Type,
		Required: input.Required,
		Options:  []string{},
	}
	if question.Label == "" {
		fieldErrors.Add("label", "Enter the question.")
	}

	if input.Kind == model.QuestionPredefined {
		preset, isKnown := findPreset(ListPredefinedQuestions(), input.PresetKey)
		if !isKnown {
			fieldErrors.Add("presetKey", "Choose a question from the library.")
		} else if preset.Type != input.Type {
			fieldErrors.Add("type", "A predefined question keeps its type. Add a custom question instead.")
		}
		question.PresetKey = preset.PresetKey
		if len(input.Options) == 0 {
			input.Options = preset.Options
		}
	}

	if input.Type == model.QuestionSingleChoice || input.Type == model.QuestionMultiChoice {
		var err error
		if question.Options, err = normalizeOptions(input.Options); err != nil {
			fieldErrors.Add("options", apperror.Classify(err).Detail)
		}
	}
	return question, fieldErrors
}

func normalizeOptions(rawOptions []string) ([]string, error) {
	var options []string
	for _, rawOption := range rawOptions {
		option := display.CollapseWhitespace(rawOption)
		if slices.ContainsFunc(options, func(other string) bool { return strings.EqualFold(option, other) }) {
			return nil, newRefusal("“%s” is listed twice.", option)
		}
		if option != "" {
			options = append(options, option)
		}
	}
	if len(options) < 2 {
		return nil, newRefusal("Add at least 2 options.")
	}
	return options, nil
}

func newRefusal(format string, arguments ...any) error {
	return apperror.New(apperror.CodeValidation, fmt.Sprintf(format, arguments...))
}
