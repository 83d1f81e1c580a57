package email

import (
	"bytes"
	"cmp"
	"crypto/sha256"
	"fmt"
	"io"
	"net/http"
	"slices"
	"strings"

	"github.com/inbucket/html2text"
	"github.com/jhillyerd/enmime/v2"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/inbound"
)

const (
	maxMessageBytes = 25 << 20
	maxHeaderBytes  = 256 << 10
	maxPartCount    = 200
	// maxTextBytes bounds the work of finding quoted history. It far exceeds what a thread stores.
	maxTextBytes = 512 << 10
)

// ErrMalformed means that a mail can never be parsed.
var ErrMalformed = apperror.New(apperror.CodeMalformedRequest, "That email could not be read.")

var recipientHeaders = []string{"To", "Cc", "Delivered-To", "X-Original-To", "Envelope-To"}

var mimeParser = enmime.NewParser(
	enmime.DisableCharacterDetection(true),
	enmime.DisableTextConversion(true),
	enmime.SkipMalformedParts(true),
	enmime.MaxMIMEParts(maxPartCount),
)

// ParseMessage reads one RFC 5322 message. Of a mail over maxMessageBytes it keeps only the
// addresses and a label, so that the artist learns of it.
func ParseMessage(reader io.Reader) (inbound.Email, error) {
	raw, err := io.ReadAll(io.LimitReader(reader, maxMessageBytes+1))
	if err != nil {
		return inbound.Email{}, fmt.Errorf("read mail: %w", err)
	}
	isOversized := len(raw) > maxMessageBytes
	if isOversized {
		raw = raw[:maxHeaderBytes]
	}
	message, err := mimeParser.ReadEnvelope(bytes.NewReader(raw))
	if err != nil {
		// The error of the parser quotes the mail, so it must not reach a log.
		return inbound.Email{}, ErrMalformed
	}

	parsed := inbound.Email{
		MessageID:   cmp.Or(message.GetHeader("Message-ID"), fmt.Sprintf("%x", sha256.Sum256(raw))),
		Recipients:  listAddresses(message, recipientHeaders...),
		IsAutomatic: isAutomatic(message),
		Bounce:      parseBounce(message),
	}
	if senders := listAddresses(message, "From"); len(senders) > 0 {
		parsed.From = senders[0]
	}
	if isOversized {
		parsed.UnsupportedLabels = []string{fmt.Sprintf("Email over the %d MB limit", maxMessageBytes>>20)}
		return parsed, nil
	}
	if err := readContent(message, &parsed); err != nil {
		return inbound.Email{}, ErrMalformed
	}
	return parsed, nil
}

func listAddresses(message *enmime.Envelope, headerNames ...string) []string {
	var addresses []string
	for _, headerName := range headerNames {
		for _, value := range message.Root.Header.Values(headerName) {
			mailboxes, err := enmime.ParseAddressList(value)
			if err != nil {
				continue
			}
			for _, mailbox := range mailboxes {
				addresses = append(addresses, strings.ToLower(mailbox.Address))
			}
		}
	}
	return addresses
}

// readContent sets the body, images and labels of parsed, leaving out what message only quotes.
func readContent(message *enmime.Envelope, parsed *inbound.Email) error {
	text, html := message.Text[:min(len(message.Text), maxTextBytes)], message.HTML[:min(len(message.HTML), maxTextBytes)]
	replyHTML, err := stripQuotedHTML(html)
	if err != nil {
		return err
	}
	if strings.TrimSpace(text) == "" {
		if text, err = html2text.FromString(replyHTML); err != nil {
			return err
		}
	}
	parsed.Body = stripQuotedText(text)

	fileParts := slices.Concat(message.Inlines, message.Attachments, message.OtherParts)
	for index, part := range fileParts {
		reference := "cid:" + part.ContentID
		isQuoted := part.ContentID != "" && strings.Contains(html, reference) && !strings.Contains(replyHTML, reference)
		// enmime can put one part in two of its lists.
		if isQuoted || slices.Index(fileParts, part) < index {
			continue
		}
		if isImage(part) {
			parsed.Images = append(parsed.Images, part.Content)
		} else if part.FileName != "" && !strings.HasSuffix(part.ContentType, "-signature") {
			parsed.UnsupportedLabels = append(parsed.UnsupportedLabels, "File "+part.FileName)
		}
	}
	return nil
}

// isImage also looks at the bytes, because some mail programs declare photos as application/octet-stream.
func isImage(part *enmime.Part) bool {
	return strings.HasPrefix(part.ContentType, "image/") || strings.HasPrefix(http.DetectContentType(part.Content), "image/")
}
