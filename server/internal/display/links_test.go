package display

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSplitLinks_ExcludesSentencePunctuation(t *testing.T) {
	t.Parallel()
	expected := []TextSegment{{Text: "Pay ("}, {Text: "https://pay.example/a?b=1", URL: "https://pay.example/a?b=1"}, {Text: ")."}}

	assert.Equal(t, expected, SplitLinks("Pay (https://pay.example/a?b=1)."))
}

func TestSplitLinks_AddsSchemeToHostWithPath(t *testing.T) {
	t.Parallel()
	assert.Equal(t, TextSegment{Text: "PayPal.me/inklab", URL: "https://PayPal.me/inklab"}, SplitLinks("Use PayPal.me/inklab, please")[1])
}

func TestSplitLinks_IgnoresTextWithDotsAndSlashes(t *testing.T) {
	t.Parallel()
	assert.Len(t, SplitLinks("12.50/hour, e.g. black/grey, pay@example.com"), 1)
}

func FuzzSplitLinks_KeepsTextAndLinksOnlyHTTP(f *testing.F) {
	for _, seed := range []string{"", "javascript:alert(1)", "http://a.example, https://b.example/é!", "https://"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, expected string) {
		var actual strings.Builder
		for _, segment := range SplitLinks(expected) {
			actual.WriteString(segment.Text)
			if segment.URL != "" {
				assert.Regexp(t, `(?i)^https?://\S+$`, segment.URL)
			}
		}
		assert.Equal(t, expected, actual.String())
	})
}
