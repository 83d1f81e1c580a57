package display

import (
	"regexp"
	"strings"
)

// linkPattern matches an HTTP URL, or a host with a path such as "paypal.me/inklab", without the
// punctuation that ends its sentence. Group 1 is the scheme.
var linkPattern = regexp.MustCompile(`(?i)(?:(https?://)|(?:[\pL\d-]+\.)+[a-z]{2,}/)[^\s<>"]*[^\s<>".,;:!?)'’”]`)

// TextSegment is plain text, or a link when URL is set.
type TextSegment struct {
	Text string
	URL  string
}

// SplitLinks splits text into links and the text around them. The segments concatenate to text.
func SplitLinks(text string) []TextSegment {
	// Every link has a slash, and most text has none.
	if !strings.Contains(text, "/") {
		return []TextSegment{{Text: text}}
	}
	var segments []TextSegment
	offset := 0
	for _, match := range linkPattern.FindAllStringSubmatchIndex(text, -1) {
		linkText := text[match[0]:match[1]]
		link := TextSegment{Text: linkText, URL: linkText}
		if hasScheme := match[2] >= 0; !hasScheme {
			link.URL = "https://" + linkText
		}
		segments = append(segments, TextSegment{Text: text[offset:match[0]]}, link)
		offset = match[1]
	}
	return append(segments, TextSegment{Text: text[offset:]})
}
