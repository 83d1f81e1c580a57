package web

import (
	"regexp"
	"slices"
	"strings"
)

// linkPattern matches an HTTP URL without the punctuation that ends its sentence.
var linkPattern = regexp.MustCompile(`https?://[^\s<>"]*[^\s<>".,;:!?)'’”]`)

type textSegment struct {
	Text   string
	IsLink bool
}

// splitLinks splits text into HTTP URLs and the text around them. The segments concatenate to text.
func splitLinks(text string) []textSegment {
	var segments []textSegment
	offset := 0
	for _, match := range linkPattern.FindAllStringIndex(text, -1) {
		segments = append(segments,
			textSegment{Text: text[offset:match[0]]},
			textSegment{Text: text[match[0]:match[1]], IsLink: true})
		offset = match[1]
	}
	return append(segments, textSegment{Text: text[offset:]})
}

// joinDetails returns text such as "Sternum · 14 cm" from the details that are not empty.
func joinDetails(details ...string) string {
	return strings.Join(slices.DeleteFunc(details, func(detail string) bool { return detail == "" }), " · ")
}
