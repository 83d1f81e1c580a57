package consent

import "needlebook/server/internal/model"

const starterText = `I am at least 18 years old and will bring photo ID to my appointment.

I understand that a tattoo is permanent, that it can fade or change over time, and that the healed result may differ from the design.

I understand that tattooing breaks the skin and carries risks, including infection, scarring and allergic reaction. I will follow the aftercare advice that I am given.

I will not be under the influence of alcohol or drugs, and I will check the design, spelling and placement before work begins.

My answers are true and complete, and I will tell my artist if anything changes. I agree to be tattooed, and to my artist keeping this form with my health answers.`

// buildStarterForm returns what an artist sees before the first save. Its version is 0.
func buildStarterForm() model.FormVersion {
	version := model.FormVersion{Purpose: model.FormConsent, Text: starterText}
	for _, label := range []string{
		"Do you have any allergies, such as to latex, adhesives, metals or inks?",
		"Do you have diabetes, epilepsy, a heart condition or a weakened immune system?",
		"Do you have a bleeding disorder, or take medicine that thins the blood?",
		"Do you have a skin condition, or tend to get raised scars?",
		"Are you pregnant or breastfeeding?",
	} {
		version.Questions = append(version.Questions,
			model.Question{Kind: model.QuestionCustom, Label: label, Type: model.QuestionYesNo, Required: true, Options: []string{}})
	}
	version.Questions = append(version.Questions, model.Question{
		Kind:    model.QuestionCustom,
		Label:   "Any details, or anything else I should know?",
		Type:    model.QuestionLongText,
		Options: []string{},
	})
	return version
}
