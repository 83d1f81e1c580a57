package automation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/placeholder"
	"needlebook/server/test/testserver"
)

func TestListAutomations_StartsWithFourEnabledDefaults(t *testing.T) {
	t.Parallel()
	automations := testserver.Decode[contract.AutomationList](testserver.Start(t).CreateArtist().Get("/automations")).Items

	var actualKinds []contract.AutomationKind
	for _, automation := range automations {
		actualKinds = append(actualKinds, automation.Kind)
		assert.True(t, automation.Enabled)
		assert.Equal(t, automation.DefaultTemplate, automation.Template)
		assert.Empty(t, placeholder.FindUnknown(automation.Template))
	}
	assert.Equal(t, []contract.AutomationKind{"week", "day", "aftercare", "followup"}, actualKinds)
}

func TestUpdateAutomation_RejectsUnknownPlaceholderByName(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	problem := artist.Put("/automations/day", testserver.JSON{"enabled": true, "template": "Hi {first_name}"}).DecodeProblem()
	assert.Contains(t, problem.Detail, "{first_name}")
}

func TestPreviewTemplate_MarksFilledAndUnknownPlaceholders(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()

	actual := testserver.Decode[contract.TemplatePreview](artist.Post("/template-previews", testserver.JSON{"template": "On {date} at {studio}"}))

	expected := contract.TemplatePreview{
		Segments:            []contract.TemplateSegment{{Text: "On "}, {Text: "Tuesday 8 June", IsPlaceholder: true}, {Text: " at {studio}"}},
		UnknownPlaceholders: []string{"{studio}"},
	}
	assert.Equal(t, expected, actual)
}
