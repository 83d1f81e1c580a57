// Package contact normalises email addresses and phone numbers as people type or paste them.
package contact

import (
	"net/mail"
	"regexp"
	"strings"

	"golang.org/x/net/idna"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/display"
)

const (
	// maxEmailBytes is the limit of an SMTP path (RFC 5321).
	maxEmailBytes = 254
	atomPattern   = "[a-z0-9!#$%&'*+/=?^_`{|}~-]+"
)

// ErrInvalidEmail refuses text that is not one deliverable address.
var ErrInvalidEmail = apperror.New(apperror.CodeValidation, "Enter an email address, such as name@example.com")

// deliverableAddress excludes what RFC 5322 allows but mail servers commonly refuse: a quoted or
// non-ASCII local part, an IP address, and a domain without a top-level label.
var deliverableAddress = regexp.MustCompile(`^` + atomPattern + `(\.` + atomPattern + `)*@([a-z0-9-]+\.)+[a-z][a-z0-9-]+$`)

// NormalizeEmail returns the bare, lowercase address in raw, with its domain in ASCII.
func NormalizeEmail(raw string) (string, error) {
	text := strings.ToLower(strings.TrimSpace(display.RemoveFormatCharacters(raw)))
	parsed, err := mail.ParseAddress(strings.TrimPrefix(text, "mailto:"))
	if err != nil {
		return "", ErrInvalidEmail
	}
	localPart, domain, _ := strings.Cut(parsed.Address, "@")
	asciiDomain, err := idna.Lookup.ToASCII(domain)
	address := localPart + "@" + asciiDomain
	if err != nil || len(address) > maxEmailBytes || !deliverableAddress.MatchString(address) {
		return "", ErrInvalidEmail
	}
	return address, nil
}
