package web

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"needlebook/server/internal/form"
	"needlebook/server/internal/model"
)

// answerPrefix starts every name that form.BuildFieldName returns.
const answerPrefix = "answer."

// field is the input of the "field" partial.
type field struct {
	Name  string
	Label string
	// Type selects the control. The default is a single-line <input> of InputType, or of text.
	Type         model.QuestionType
	InputType    string
	InputMode    string
	Autocomplete string
	Placeholder  string
	IsOptional   bool
	// Note follows the label, such as "up to 5".
	Note    string
	Value   string
	Options []fieldOption
	Images  []storedImage
	Error   string
}

type fieldOption struct {
	Value     string
	Label     string
	IsChecked bool
}

// storedImage is an upload that a rejected form carries to its next post.
type storedImage struct {
	SignedID     string
	ThumbnailURL string
}

// fillField returns input with the value and the error that the form has for it.
func (p *postedForm) fillField(input field) field {
	input.Value = p.Values.Get(input.Name)
	input.Error = p.getFieldError(input.Name)
	for index, option := range input.Options {
		input.Options[index].IsChecked = slices.Contains(p.Values[input.Name], option.Value)
	}
	return input
}

// fillImageField returns input as a photo picker that holds the images which posted has for it.
func (h *Handler) fillImageField(artistID uuid.UUID, posted postedForm, input field) field {
	input.Type = model.QuestionImage
	input.Note = fmt.Sprintf("up to %d", maxImagesPerField)
	for _, imageID := range posted.ImageIDsByField[input.Name] {
		input.Images = append(input.Images, storedImage{
			SignedID:     h.signValue(storedImagePurpose+artistID.String(), imageID.String()),
			ThumbnailURL: h.Media.SignURLs(imageID).Thumbnail,
		})
	}
	return posted.fillField(input)
}

// buildQuestionFields returns one field for each of questions, filled from posted.
func (h *Handler) buildQuestionFields(owner model.Artist, questions []model.Question, posted postedForm) []field {
	fields := make([]field, len(questions))
	for index, question := range questions {
		input := buildQuestionField(question, owner.Currency)
		if question.Type == model.QuestionImage {
			fields[index] = h.fillImageField(owner.ID, posted, input)
		} else {
			fields[index] = posted.fillField(input)
		}
	}
	return fields
}

func buildQuestionField(question model.Question, currency string) field {
	input := field{
		Name:       form.BuildFieldName(question.ID),
		Label:      question.Label,
		Type:       question.Type,
		IsOptional: !question.Required,
	}
	switch question.Type {
	case model.QuestionNumber:
		// type="number" refuses a decimal comma in some locales.
		input.InputMode = "decimal"
		if form.HasPreset(question, model.PresetBudget) {
			input.Note = "in " + currency
		}
	case model.QuestionDate:
		input.InputType = "date"
	case model.QuestionYesNo:
		input.Options = []fieldOption{{Value: "yes", Label: "Yes"}, {Value: "no", Label: "No"}}
	case model.QuestionMultiChoice:
		input.Note = "choose any"
	}
	for _, option := range question.Options {
		input.Options = append(input.Options, fieldOption{Value: option, Label: option})
	}
	return input
}

// collectAnswers returns the unvalidated answers to questions, for form.ParseAnswers.
func (p *postedForm) collectAnswers(questions []model.Question) map[uuid.UUID]form.RawAnswer {
	answers := make(map[uuid.UUID]form.RawAnswer, len(questions))
	for _, question := range questions {
		name := form.BuildFieldName(question.ID)
		answers[question.ID] = form.RawAnswer{Values: p.Values[name], ImageIDs: p.ImageIDsByField[name]}
	}
	return answers
}
