package email

import (
	"regexp"
	"strings"

	"github.com/jhillyerd/enmime/v2"
)

var anyValuePattern = regexp.MustCompile(`\S`)

var automaticPatternsByHeader = map[string]*regexp.Regexp{
	"X-Autoreply":         anyValuePattern,
	"X-Autorespond":       anyValuePattern,
	"X-Failed-Recipients": anyValuePattern,
	// Exchange also sets this header on typed mail, with values other than All.
	"X-Auto-Response-Suppress": regexp.MustCompile(`(?i)\ball\b`),
	"X-Apple-Action":           regexp.MustCompile(`(?i)^vacation`),
	"Precedence":               regexp.MustCompile(`(?i)^(auto_reply|bulk|junk)`),
	"Return-Path":              regexp.MustCompile(`^<\s*>`),
	"From":                     regexp.MustCompile(`(?i)\bmailer-daemon@`),
}

var calendarResponsePattern = regexp.MustCompile(`(?im)^METHOD:(REPLY|COUNTER)`)

// isAutomatic reports whether no person wrote message.
func isAutomatic(message *enmime.Envelope) bool {
	for headerName, pattern := range automaticPatternsByHeader {
		if pattern.MatchString(message.GetHeader(headerName)) {
			return true
		}
	}
	if value := strings.ToLower(message.GetHeader("Auto-Submitted")); value != "" && value != "no" {
		return true
	}
	return message.Root.ContentType == "multipart/report" || message.Root.DepthMatchFirst(isCalendarResponse) != nil
}

func isCalendarResponse(part *enmime.Part) bool {
	isCalendar := part.ContentType == "text/calendar" || part.ContentType == "application/ics"
	return isCalendar && calendarResponsePattern.Match(part.Content)
}
