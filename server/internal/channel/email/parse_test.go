package email_test

import (
	"bytes"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/channel/email"
	"needlebook/server/internal/inbound"
)

const (
	replyHeaders = "From: Maya <Maya@example.com>\nTo: Ink Lab <Reply+ABC@needlebook.test>\n"
	textPart     = "Content-Type: text/plain; charset=utf-8\n\n"
	htmlPart     = "Content-Type: text/html; charset=utf-8\n\n"
)

// parseReply parses replyHeaders followed by content, which starts with any further headers.
func parseReply(t *testing.T, content string) inbound.Email {
	t.Helper()
	parsed, err := email.ParseMessage(strings.NewReader(strings.ReplaceAll(replyHeaders+content, "\n", "\r\n")))
	require.NoError(t, err)
	return parsed
}

func encodeMultipart(subtype string, parts ...string) string {
	return "Content-Type: multipart/" + subtype + "; boundary=b\n\n--b\n" + strings.Join(parts, "\n--b\n") + "\n--b--\n"
}

func encodeDeliveryReport(action, statusCode string) string {
	return "Return-Path: <>\n" + encodeMultipart("report; report-type=delivery-status",
		textPart+"This is the mail system.",
		"Content-Type: message/delivery-status\n\nReporting-MTA: dns; mx.example.com\n\n"+
			"Final-Recipient: rfc822; maya@example.com\nAction: "+action+"\nStatus: "+statusCode+"\n",
		"Content-Type: text/rfc822-headers\n\nMessage-ID: <rewritten@relay.example>\nX-Needlebook-Message-ID:\n "+outboundMessageID+"\n")
}

func TestParseMessage_ListsAddressesInLowerCase(t *testing.T) {
	t.Parallel()
	parsed := parseReply(t, "Cc: friend@example.com\nDelivered-To: reply+def@needlebook.test\n\nHi")

	assert.Equal(t, "maya@example.com", parsed.From)
	assert.Equal(t, []string{"reply+abc@needlebook.test", "friend@example.com", "reply+def@needlebook.test"}, parsed.Recipients)
}

func TestParseMessage_DerivesMissingMessageIDFromContent(t *testing.T) {
	t.Parallel()
	first, repeated, other := parseReply(t, "\nHi"), parseReply(t, "\nHi"), parseReply(t, "\nBye")

	assert.Equal(t, first.MessageID, repeated.MessageID)
	assert.NotEqual(t, first.MessageID, other.MessageID)
}

func TestParseMessage_DecodesDeclaredCharset(t *testing.T) {
	t.Parallel()
	parsed := parseReply(t, "Content-Type: text/plain; charset=iso-8859-1\nContent-Transfer-Encoding: quoted-printable\n\nGr=FC=DFe")

	assert.Equal(t, "Grüße", parsed.Body)
}

func TestParseMessage_KeepsAttachedAndInlinePhotos(t *testing.T) {
	t.Parallel()
	parsed := parseReply(t, encodeMultipart("mixed", textPart+"Look",
		"Content-Type: image/jpeg\nContent-Disposition: inline; filename=a.jpg\n\ninline",
		"Content-Type: image/png\nContent-Disposition: attachment; filename=b.png\n\nattached",
		"Content-Type: image/jpeg\nContent-ID: <c>\n\nrelated",
		"Content-Type: application/octet-stream\nContent-Disposition: inline\nContent-Transfer-Encoding: base64\n\n/9j/"))

	assert.ElementsMatch(t, [][]byte{[]byte("inline"), []byte("attached"), []byte("related"), {0xff, 0xd8, 0xff}}, parsed.Images)
}

func TestParseMessage_DropsPhotoOfQuotedHistory(t *testing.T) {
	t.Parallel()
	parsed := parseReply(t, encodeMultipart("related",
		htmlPart+`<img src="cid:new"><div class="gmail_quote"><img src="cid:old"></div>`,
		"Content-Type: image/jpeg\nContent-ID: <old>\n\nold",
		"Content-Type: image/jpeg\nContent-ID: <new>\n\nnew"))

	assert.Equal(t, [][]byte{[]byte("new")}, parsed.Images)
}

func TestParseMessage_LabelsUnsupportedFile(t *testing.T) {
	t.Parallel()
	parsed := parseReply(t, encodeMultipart("mixed", textPart+"Look",
		"Content-Type: application/pdf\nContent-Disposition: attachment; filename=sketch.pdf\n\n%PDF",
		"Content-Type: application/pkcs7-signature\nContent-Disposition: attachment; filename=smime.p7s\n\nsignature"))

	assert.Equal(t, []string{"File sketch.pdf"}, parsed.UnsupportedLabels)
}

func TestParseMessage_ReducesOversizedMailToLabel(t *testing.T) {
	t.Parallel()
	parsed := parseReply(t, encodeMultipart("mixed", textPart+"Look",
		"Content-Type: image/jpeg\nContent-Transfer-Encoding: base64\n\n"+strings.Repeat("A", 25<<20)))

	assert.Equal(t, []string{"Email over the 25 MB limit"}, parsed.UnsupportedLabels)
	assert.Equal(t, []string{"reply+abc@needlebook.test"}, parsed.Recipients)
	assert.Empty(t, parsed.Images)
}

func TestParseMessage_LimitsTextSize(t *testing.T) {
	t.Parallel()
	parsed := parseReply(t, textPart+strings.Repeat("a", 1<<20))

	assert.Len(t, parsed.Body, 512<<10)
}

func TestParseMessage_DetectsAutomaticMail(t *testing.T) {
	t.Parallel()
	calendarResponse := encodeMultipart("alternative", textPart+"Accepted",
		"Content-Type: text/calendar; method=REPLY\n\nBEGIN:VCALENDAR\nMETHOD:REPLY\nEND:VCALENDAR")
	for content, expected := range map[string]bool{
		"Auto-Submitted: auto-replied\n\nAway":               true,
		"X-Auto-Response-Suppress: All\n\nAway":              true,
		"X-Autoreply: yes\n\nAway":                           true,
		"X-Apple-Action: VACATION\n\nAway":                   true,
		"Return-Path: <>\n\nAway":                            true,
		calendarResponse:                                     true,
		"Auto-Submitted: no\n\nHi":                           false,
		"X-Auto-Response-Suppress: DR, OOF, AutoReply\n\nHi": false,
		"Return-Path: <maya@example.com>\n\nHi":              false,
	} {
		assert.Equal(t, expected, parseReply(t, content).IsAutomatic, content)
	}
}

func TestParseMessage_ReadsBounceFromDeliveryReport(t *testing.T) {
	t.Parallel()
	bounce := parseReply(t, encodeDeliveryReport("failed", "5.1.1")).Bounce

	require.NotNil(t, bounce)
	assert.Equal(t, outboundMessageID, bounce.ProviderID)
	assert.Equal(t, "The email bounced because this address doesn't exist.", bounce.Refusal.Reason)
}

func TestParseMessage_ReadsPlainTextBounce(t *testing.T) {
	t.Parallel()
	bounce := parseReply(t, "X-Failed-Recipients: maya@example.com\n\nA copy follows.\n\nMessage-Id: "+outboundMessageID).Bounce

	require.NotNil(t, bounce)
	assert.Equal(t, outboundMessageID, bounce.ProviderID)
}

func TestParseMessage_DoesNotTreatDelayAsBounce(t *testing.T) {
	t.Parallel()
	parsed := parseReply(t, encodeDeliveryReport("delayed", "4.4.1"))

	assert.Nil(t, parsed.Bounce)
	assert.True(t, parsed.IsAutomatic)
}

func FuzzParseMessage(f *testing.F) {
	f.Add([]byte(replyHeaders + textPart + "Yes\n\nOn 1 Jun 2027, at 15:11, Ink Lab wrote:\n> Hi"))
	f.Add([]byte(replyHeaders + htmlPart + `Yes<div class="gmail_quote">Hi</div>`))
	f.Add([]byte(replyHeaders + encodeDeliveryReport("failed", "5.1.1")))
	f.Fuzz(func(t *testing.T, raw []byte) {
		parsed, err := email.ParseMessage(bytes.NewReader(raw))
		if err != nil {
			require.ErrorIs(t, err, email.ErrMalformed)
			return
		}
		assert.NotEmpty(t, parsed.MessageID)
		assert.Equal(t, strings.TrimSpace(parsed.Body), parsed.Body)
	})
}
