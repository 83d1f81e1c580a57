package display

import (
	"strings"
	"unicode"
)

// CollapseWhitespace trims text and replaces each run of whitespace, line breaks included, with one space.
func CollapseWhitespace(text string) string { return strings.Join(strings.Fields(text), " ") }

// RemoveFormatCharacters drops the direction marks and zero-width characters of pasted text.
func RemoveFormatCharacters(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Cf, character) {
			return -1
		}
		return character
	}, text)
}
