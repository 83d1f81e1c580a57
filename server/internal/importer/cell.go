package importer

import (
	"fmt"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/display"
)

const maxQuotedLength = 60

// newRowError returns the cause for which one row is left out.
func newRowError(format string, arguments ...any) error {
	return apperror.New(apperror.CodeValidation, fmt.Sprintf(format, arguments...))
}

// quoteCell returns cell as a message shows it.
func quoteCell(cell string) string { return `"` + truncateCell(cell) + `"` }

func truncateCell(cell string) string {
	return display.TruncateText(display.CollapseWhitespace(cell), maxQuotedLength)
}

// normalizeCell returns cell in lower case, without accents, and with plain spaces, hyphens and apostrophes.
func normalizeCell(cell string) string {
	return display.CollapseWhitespace(strings.Map(func(character rune) rune {
		switch {
		case unicode.In(character, unicode.Mn, unicode.Cf):
			return -1
		case unicode.Is(unicode.Pd, character):
			return '-'
		case character == '’':
			return '\''
		default:
			return unicode.ToLower(character)
		}
	}, norm.NFKD.String(cell)))
}

// isBlank reports whether cell is empty or holds a marker for a missing value.
func isBlank(cell string) bool {
	switch strings.ToLower(cell) {
	case "", "-", "--", "–", "—", "?", "n/a", "#n/a", "none", "tbc", "tbd":
		return true
	default:
		// In another case these are names.
		return cell == "NA" || cell == "NaN" || cell == "NULL" || cell == "null"
	}
}
