package placeholder_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/model"
	"needlebook/server/internal/placeholder"
)

var values = placeholder.Values{ClientName: "Maya", ArtistName: "Ink Lab", Date: "Monday 7 June", Time: "14:00"}

func TestRender_FillsEveryPlaceholder(t *testing.T) {
	t.Parallel()
	actual := placeholder.Render("{client_name}: {artist_name}, {date} at {time}. Bye {client_name}", values)
	assert.Equal(t, "Maya: Ink Lab, Monday 7 June at 14:00. Bye Maya", actual)
}

func TestRender_AcceptsKeyboardVariants(t *testing.T) {
	t.Parallel()
	for _, template := range []string{"{Client_name}", "{ client_name }", "{client name}", "{clientName}"} {
		assert.Equal(t, "Maya", placeholder.Render(template, values), template)
	}
}

func TestRender_DoesNotFillPlaceholdersInsideValues(t *testing.T) {
	t.Parallel()
	actual := placeholder.Render("Hi {client_name}", placeholder.Values{ClientName: "{date}", Date: "Monday"})
	assert.Equal(t, "Hi {date}", actual)
}

func TestValidate_NamesEachUnknownPlaceholderOnce(t *testing.T) {
	t.Parallel()
	actual := apperror.Classify(placeholder.Validate("template", "{name} {{date}} {name} {time}")).Fields
	expected := []apperror.FieldError{{
		Field: "template", Message: "We can't fill in {name}, {{date}}. Use {client_name}, {artist_name}, {date} or {time}.",
	}}
	assert.Equal(t, expected, actual)
}

func TestValidate_AcceptsUnpairedBrace(t *testing.T) {
	t.Parallel()
	assert.NoError(t, placeholder.Validate("template", "See you {date} :-}"))
}

func TestValidate_RejectsBlankTemplate(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Write a message.", apperror.Classify(placeholder.Validate("template", " \n")).Detail)
}

func TestNewValues_UsesZoneOfAppointmentAndClockOfArtist(t *testing.T) {
	t.Parallel()
	zone, err := model.ParseTimezone("America/Los_Angeles")
	require.NoError(t, err)
	appointment := model.Appointment{StartAt: time.Date(2027, time.June, 8, 1, 30, 0, 0, time.UTC), Timezone: zone}

	actual := placeholder.NewValues(
		model.Artist{DisplayName: "Ink Lab", ClockFormat: model.ClockFormat12}, model.Client{Name: "Maya Okafor"}, &appointment)

	expected := placeholder.Values{ClientName: "Maya", ArtistName: "Ink Lab", Date: "Monday 7 June", Time: "6:30 PM (Los Angeles time)"}
	assert.Equal(t, expected, actual)
}

func FuzzRenderSegments_KeepsLiteralTextInOrder(f *testing.F) {
	for _, seed := range []string{"Hi {client_name}", "{{date}} {", "}{time}{x}", "{date}{time}\xff"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, template string) {
		remainder := template
		for _, segment := range placeholder.RenderSegments(template, values) {
			var isFound bool
			if segment.IsPlaceholder {
				_, remainder, isFound = strings.Cut(remainder, "}")
			} else {
				remainder, isFound = strings.CutPrefix(remainder, segment.Text)
			}
			require.True(t, isFound)
		}
		assert.Empty(t, remainder)
	})
}
