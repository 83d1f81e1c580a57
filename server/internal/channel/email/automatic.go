package email

import (
	"regexp"
	"slices"
	"strings"

	"github.com/jhillyerd/enmime/v2"
	"github.com/jhillyerd/enmime/v2/dsn"

	"needlebook/server/internal/delivery"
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

var (
	calendarResponsePattern = regexp.MustCompile(`(?im)^METHOD:(REPLY|COUNTER)`)
	// outboundMessageIDPattern also matches X-Needlebook-Message-ID.
	outboundMessageIDPattern = regexp.MustCompile(`(?i)Message-ID:\s*(<[0-9a-f-]{36}@[a-z0-9.-]{1,253}>)`)
)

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

// parseBounce returns nil unless message reports the failure of a mail whose Message-ID it quotes.
// A notice of delay is not a failure.
func parseBounce(message *enmime.Envelope) *delivery.StatusReport {
	if report, err := dsn.ParseReport(message.Root); err == nil && report != nil {
		recipients := report.DeliveryStatus.RecipientDSNs
		if index := slices.IndexFunc(recipients, dsn.IsFailed); index >= 0 {
			return buildBounceReport(string(report.OriginalMessage)+message.Text, recipients[index].Get("Status"))
		}
	}
	if message.GetHeader("X-Failed-Recipients") != "" {
		return buildBounceReport(message.Text, "")
	}
	return nil
}

func buildBounceReport(quotedHeaders, statusCode string) *delivery.StatusReport {
	match := outboundMessageIDPattern.FindStringSubmatch(quotedHeaders)
	if match == nil {
		return nil
	}
	return &delivery.StatusReport{
		ProviderID: match[1],
		Outcome:    delivery.OutcomeFailed,
		Refusal:    &delivery.RefusalError{Class: delivery.RefusalPermanent, Reason: describeBounce(statusCode)},
	}
}

// describeBounce returns a sentence for the RFC 3463 statusCode, which may be empty.
func describeBounce(statusCode string) string {
	switch {
	case strings.HasPrefix(statusCode, "5.1.1"), strings.HasPrefix(statusCode, "5.1.2"):
		return "The email bounced because this address doesn't exist."
	case strings.Contains(statusCode, ".2.2"):
		return "The email bounced because the client's mailbox is full."
	default:
		return "The email bounced. Check the client's address."
	}
}
