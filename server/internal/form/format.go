package form

import (
	"strconv"
	"strings"
	"time"

	"needlebook/server/internal/amount"
	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
)

// FormatAnswer returns answer as text with its unit, such as "14 cm" or "€300". It is empty for images.
func FormatAnswer(answer Answer, currencyCode string) string {
	value := answer.Value
	switch {
	case value.Number != nil:
		return formatNumber(answer.Question, *value.Number, currencyCode)
	case value.Boolean != nil && *value.Boolean:
		return "Yes"
	case value.Boolean != nil:
		return "No"
	case len(value.Choices) > 0:
		return strings.Join(value.Choices, ", ")
	case answer.Question.Type == model.QuestionDate:
		if date, err := time.Parse(time.DateOnly, value.Text); err == nil {
			return date.Format("2 January 2006")
		}
	}
	return value.Text
}

func formatNumber(question model.Question, number float64, currencyCode string) string {
	if HasPreset(question, model.PresetBudget) && currencyCode != "" {
		return display.FormatMoney(amount.ConvertToMinor(number, currencyCode), currencyCode)
	}
	text := strconv.FormatFloat(number, 'f', -1, 64)
	if HasPreset(question, model.PresetSize) {
		return text + " cm"
	}
	return text
}
