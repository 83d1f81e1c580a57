package email

import (
	"regexp"
	"strings"

	"github.com/jhillyerd/enmime/v2"

	"needlebook/server/internal/delivery"
)

var (
	failedActionPattern = regexp.MustCompile(`(?im)^Action:\s*failed`)
	// These two match the enhanced status codes of RFC 3463.
	unknownAddressPattern = regexp.MustCompile(`\b5\.1\.(1|2|10)\b`)
	fullMailboxPattern    = regexp.MustCompile(`\b[45]\.2\.2\b`)
	// outboundMessageIDPattern also matches X-Needlebook-Message-ID.
	outboundMessageIDPattern = regexp.MustCompile(`(?i)Message-ID:\s*(<[0-9a-f-]{36}@[a-z0-9.-]{1,253}>)`)
)

// parseBounce returns nil unless message reports the failure of a mail whose Message-ID it quotes.
// A notice of delay is not a failure. The dsn package of enmime is not used, because it skips a
// report that has a multipart/related explanation or returns only the headers.
func parseBounce(message *enmime.Envelope) *delivery.StatusReport {
	status := message.Root.DepthMatchFirst(func(part *enmime.Part) bool {
		return strings.HasSuffix(part.ContentType, "delivery-status")
	})
	switch {
	case status != nil && status.NextSibling != nil && failedActionPattern.Match(status.Content):
		return buildBounceReport(string(status.NextSibling.Content), string(status.Content))
	case message.GetHeader("X-Failed-Recipients") != "":
		return buildBounceReport(message.Text, message.Text)
	default:
		return nil
	}
}

func buildBounceReport(quotedHeaders, diagnostic string) *delivery.StatusReport {
	match := outboundMessageIDPattern.FindStringSubmatch(quotedHeaders)
	if match == nil {
		return nil
	}
	return &delivery.StatusReport{
		ProviderID: match[1],
		Outcome:    delivery.OutcomeFailed,
		Refusal:    &delivery.RefusalError{Class: delivery.RefusalPermanent, Reason: describeBounce(diagnostic)},
	}
}

func describeBounce(diagnostic string) string {
	switch {
	case unknownAddressPattern.MatchString(diagnostic):
		return "The email bounced because this address doesn't exist."
	case fullMailboxPattern.MatchString(diagnostic):
		return "The email bounced because the client's mailbox is full."
	default:
		return "The email bounced. Check the client's address."
	}
}
