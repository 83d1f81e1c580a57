package database

import (
	"strings"
	"unicode/utf8"
)

// IsStorableText reports whether PostgreSQL accepts text, which must be UTF-8 without NUL.
func IsStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}
