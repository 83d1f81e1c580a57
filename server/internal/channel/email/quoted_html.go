package email

import (
	"strings"

	"github.com/PuerkitoBio/goquery"
)

const (
	quoteSelector = `.gmail_quote, .yahoo_quoted, .protonmail_quote, .moz-cite-prefix, blockquote[type="cite"]`
	// Outlook puts the history after its header, not inside an element.
	outlookHeaderSelector = `#appendonsend, #divRplyFwdMsg, #mail-editor-reference-message-container,
		div:haschild(div:only-child[style*="border-top:solid"])`
)

// stripQuotedHTML returns html without the elements that mail programs use for quoted history.
func stripQuotedHTML(html string) (string, error) {
	document, err := goquery.NewDocumentFromReader(strings.NewReader(html))
	if err != nil {
		return "", err
	}
	outlookHeader := document.Find(outlookHeaderSelector).First()
	outlookHeader.NextAll().Remove()
	outlookHeader.Remove()
	document.Find(quoteSelector).Remove()
	return document.Html()
}
