// Package formula keeps the text of a CSV cell from running as a spreadsheet formula.
package formula

import (
	"regexp"
	"strings"
)

// A program that expects another delimiter starts a new cell after a semicolon, tab or line break,
// whatever the quoting.
const (
	cellStart     = `((?:^|[;\t\r\n])[\s"]*)`
	formulaPrefix = `([=+\-@＝＋－＠])`
)

var (
	unescapedPattern = regexp.MustCompile(cellStart + formulaPrefix)
	escapedPattern   = regexp.MustCompile(cellStart + `'` + formulaPrefix)
)

// Escape inserts an apostrophe wherever a spreadsheet program could see the start of a formula in text.
func Escape(text string) string { return unescapedPattern.ReplaceAllString(text, "$1'$2") }

// Unescape removes the apostrophes that Escape inserts.
func Unescape(text string) string {
	if !strings.Contains(text, "'") {
		return text
	}
	return escapedPattern.ReplaceAllString(text, "$1$2")
}
