package form

import (
	"errors"
	"slices"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"needlebook/server/internal/amount"
	"needlebook/server/internal/database"
	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
)

// The limits of an answer. Lengths count characters.
const (
	MaxShortTextLength   = 200
	MaxLongTextLength    = 5000
	MaxImagesPerQuestion = 5
	maxSizeCm            = 300
)

var booleansByValue = map[string]bool{"yes": true, "true": true, "no": false, "false": false}

// parseValue validates a normalised answer that is not empty.
func parseValue(question model.Question, raw RawAnswer, currencyCode string) (model.AnswerValue, error) {
	switch question.Type {
	case model.QuestionImage:
		if len(raw.ImageIDs) > MaxImagesPerQuestion {
			return model.AnswerValue{}, newRefusal("Add up to %d photos", MaxImagesPerQuestion)
		}
		return model.AnswerValue{ImageIDs: raw.ImageIDs}, nil
	case model.QuestionMultiChoice:
		return parseChoices(question, raw.Values)
	default:
		if len(raw.Values) > 1 {
			return model.AnswerValue{}, newRefusal("Give just one answer")
		}
		return parseSingleValue(question, raw.Values[0], currencyCode)
	}
}

func parseSingleValue(question model.Question, text, currencyCode string) (model.AnswerValue, error) {
	switch question.Type {
	case model.QuestionShortText:
		return parseText(display.CollapseWhitespace(text), MaxShortTextLength)
	case model.QuestionLongText:
		return parseText(text, MaxLongTextLength)
	case model.QuestionNumber:
		if number, err := parseNumber(question, text, currencyCode); !errors.Is(err, amount.ErrNotANumber) {
			return model.AnswerValue{Number: &number}, err
		}
	case model.QuestionSingleChoice:
		if slices.Contains(question.Options, text) {
			return model.AnswerValue{Text: text}, nil
		}
	case model.QuestionDate:
		if _, err := time.Parse(time.DateOnly, text); err == nil {
			return model.AnswerValue{Text: text}, nil
		}
	case model.QuestionYesNo:
		if isYes, isKnown := booleansByValue[strings.ToLower(text)]; isKnown {
			return model.AnswerValue{Boolean: &isYes}, nil
		}
	}
	return model.AnswerValue{}, newRefusal("%s", describeExpectedAnswer(question))
}

func parseText(text string, maxLength int) (model.AnswerValue, error) {
	if !database.IsStorableText(text) {
		return model.AnswerValue{}, newRefusal("This has an invisible character that can't be saved. Please retype it")
	}
	if length := utf8.RuneCountInString(text); length > maxLength {
		return model.AnswerValue{}, newRefusal("Use at most %d characters. This has %d", maxLength, length)
	}
	return model.AnswerValue{Text: text}, nil
}

func parseNumber(question model.Question, text, currencyCode string) (float64, error) {
	switch {
	case HasPreset(question, model.PresetBudget) && currencyCode != "":
		budgetMinor, err := amount.ParseMinor(text, currencyCode)
		return amount.ConvertToMajor(budgetMinor, currencyCode), err
	case HasPreset(question, model.PresetSize):
		return parseSize(text)
	default:
		return amount.ParseNumber(text)
	}
}

func parseSize(text string) (float64, error) {
	sizeCm, err := amount.ParseNumber(text)
	if errors.Is(err, amount.ErrNotANumber) && strings.ContainsFunc(text, unicode.IsDigit) {
		return 0, newRefusal("Enter the size in centimetres, such as 12")
	}
	if err == nil && (sizeCm == 0 || sizeCm > maxSizeCm) {
		return 0, newRefusal("Enter a size above 0 and up to %d cm", maxSizeCm)
	}
	return sizeCm, err
}

// parseChoices returns the chosen options once each, in the order of the question.
func parseChoices(question model.Question, values []string) (model.AnswerValue, error) {
	for _, value := range values {
		if !slices.Contains(question.Options, value) {
			return model.AnswerValue{}, newRefusal("Choose only from the options")
		}
	}
	choices := slices.DeleteFunc(slices.Clone(question.Options), func(option string) bool {
		return !slices.Contains(values, option)
	})
	return model.AnswerValue{Choices: choices}, nil
}
