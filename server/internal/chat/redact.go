package chat

import (
	"regexp"
	"strings"
)

const redactedLink = "[private link]"

// privateLinkPattern matches the page or unsubscribe link of any request, also percent-encoded
// inside the redirect of a mail scanner.
var privateLinkPattern = regexp.MustCompile(`(?i)[^\s<("]*(?:bookings|unsubscribe)(?:/|%2F)[a-z2-7]{26}[\w/%&=?#+-]*`)

// redactPrivateLinks removes from a reply the links that would let the artist act as the client.
func redactPrivateLinks(body, pageToken string) string {
	// A mail program may wrap the link, and quote each of its lines, anywhere in the token.
	wrappedToken := regexp.MustCompile(`(?i)` + strings.Join(strings.Split(pageToken, ""), `[\s>]*`))
	body = wrappedToken.ReplaceAllLiteralString(body, pageToken)
	body = privateLinkPattern.ReplaceAllLiteralString(body, redactedLink)
	return strings.ReplaceAll(body, pageToken, redactedLink)
}
