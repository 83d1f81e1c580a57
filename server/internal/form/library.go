package form

import (
	"slices"

	"needlebook/server/internal/model"
)

var defaultPresetKeys = []model.PresetKey{
	model.PresetIdea, model.PresetPlacement, model.PresetSize, model.PresetReferenceImages,
}

// ListPredefinedQuestions returns the question library.
func ListPredefinedQuestions() []model.Question {
	questions := []model.Question{
		{PresetKey: new(model.PresetIdea), Label: "Describe your idea", Type: model.QuestionLongText, Required: true},
		{
			PresetKey: new(model.PresetPlacement), Label: "Placement", Type: model.QuestionSingleChoice, Required: true,
			Options: []string{
				"Forearm", "Upper arm", "Shoulder", "Hand", "Chest", "Sternum", "Back", "Ribs", "Thigh", "Calf", "Ankle", "Other",
			},
		},
		{PresetKey: new(model.PresetSize), Label: "Size in cm", Type: model.QuestionNumber, Required: true},
		{
			PresetKey: new(model.PresetColour), Label: "Colour or black and grey?", Type: model.QuestionSingleChoice,
			Options: []string{"Colour", "Black and grey", "Not sure yet"},
		},
		{PresetKey: new(model.PresetReferenceImages), Label: "Reference images", Type: model.QuestionImage},
		{PresetKey: new(model.PresetBudget), Label: "Budget", Type: model.QuestionNumber},
		{PresetKey: new(model.PresetFirstTattoo), Label: "First tattoo?", Type: model.QuestionYesNo},
		{PresetKey: new(model.PresetAllergies), Label: "Allergies", Type: model.QuestionLongText},
		{PresetKey: new(model.PresetPreferredDates), Label: "Preferred dates", Type: model.QuestionShortText},
	}
	for index := range questions {
		questions[index].Kind = model.QuestionPredefined
	}
	return questions
}

// HasPreset reports whether question is the predefined question with key.
func HasPreset(question model.Question, key model.PresetKey) bool {
	return question.PresetKey != nil && *question.PresetKey == key
}

func listDefaultQuestions() []model.Question {
	return slices.DeleteFunc(ListPredefinedQuestions(), func(question model.Question) bool {
		return !slices.Contains(defaultPresetKeys, *question.PresetKey)
	})
}

func findPreset(questions []model.Question, key *model.PresetKey) (model.Question, bool) {
	for _, question := range questions {
		if key != nil && HasPreset(question, *key) {
			return question, true
		}
	}
	return model.Question{}, false
}
