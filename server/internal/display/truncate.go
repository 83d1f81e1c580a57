package display

// TruncateText returns text with at most maxLength characters, the last an ellipsis if any were cut.
func TruncateText(text string, maxLength int) string {
	characters := []rune(text)
	if len(characters) <= maxLength {
		return text
	}
	return string(characters[:max(0, maxLength-1)]) + "…"
}
