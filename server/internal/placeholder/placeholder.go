// Package placeholder validates and fills templates such as "Hi {client_name}".
package placeholder

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"needlebook/server/internal/apperror"
)

// placeholderPattern takes in doubled braces, so that "{{date}}" is reported and not half filled.
var placeholderPattern = regexp.MustCompile(`\{+[^{}\n]*\}+`)

// Segment is a run of literal text, or the value of one placeholder.
type Segment struct {
	Text          string
	IsPlaceholder bool
}

// Validate refuses, as an error of field, a template that is blank or has an unknown placeholder.
func Validate(field, template string) error {
	if strings.TrimSpace(template) == "" {
		return apperror.NewFieldError(field, "Write a message.")
	}
	if unknown := FindUnknown(template); len(unknown) > 0 {
		return apperror.NewFieldError(field, fmt.Sprintf(
			"We can't fill in %s. Use {client_name}, {artist_name}, {date} or {time}.", strings.Join(unknown, ", ")))
	}
	return nil
}

// FindUnknown returns each unsupported placeholder of template once, with its braces.
func FindUnknown(template string) []string {
	unknown := []string{}
	for _, match := range placeholderPattern.FindAllString(template, -1) {
		if _, isKnown := (Values{}).getValue(match); !isKnown && !slices.Contains(unknown, match) {
			unknown = append(unknown, match)
		}
	}
	return unknown
}

// Render fills template as plain text. Values are neither escaped nor searched for placeholders.
func Render(template string, values Values) string {
	var text strings.Builder
	for _, segment := range RenderSegments(template, values) {
		text.WriteString(segment.Text)
	}
	return text.String()
}

// RenderSegments fills template and marks the filled parts. Unknown placeholders stay literal.
func RenderSegments(template string, values Values) []Segment {
	var segments []Segment
	literalStart := 0
	for _, bounds := range placeholderPattern.FindAllStringIndex(template, -1) {
		if value, isKnown := values.getValue(template[bounds[0]:bounds[1]]); isKnown {
			segments = append(segments, Segment{Text: template[literalStart:bounds[0]]}, Segment{Text: value, IsPlaceholder: true})
			literalStart = bounds[1]
		}
	}
	segments = append(segments, Segment{Text: template[literalStart:]})
	return slices.DeleteFunc(segments, func(segment Segment) bool { return segment.Text == "" })
}
