package web

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSplitLinks_ExcludesSentencePunctuation(t *testing.T) {
	t.Parallel()
	expected := []textSegment{{Text: "Pay ("}, {Text: "https://pay.example/a?b=1", IsLink: true}, {Text: ")."}}

	assert.Equal(t, expected, splitLinks("Pay (https://pay.example/a?b=1)."))
}

func FuzzSplitLinks_KeepsTextAndLinksOnlyHTTP(f *testing.F) {
	for _, seed := range []string{"", "javascript:alert(1)", "http://a.example, https://b.example/é!", "https://"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, expected string) {
		var actual strings.Builder
		for _, segment := range splitLinks(expected) {
			actual.WriteString(segment.Text)
			if segment.IsLink {
				assert.Regexp(t, `^https?://\S+$`, segment.Text)
			}
		}
		assert.Equal(t, expected, actual.String())
	})
}
