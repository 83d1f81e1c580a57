package email_test

import (
	"bytes"
	"context"
	"crypto/tls"
	"net/mail"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/google/uuid"
	"github.com/jhillyerd/enmime/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/channel/email"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/model"
	"needlebook/server/test/mailserver"
)

const (
	deliveryID        = "0198c0de-0000-7000-8000-000000000001"
	outboundMessageID = "<" + deliveryID + "@needlebook.test>"
)

func newEnvelope() delivery.Envelope {
	return delivery.Envelope{
		DeliveryID: uuid.MustParse(deliveryID),
		To:         "maya@example.com",
		SenderName: "Zoë, Ink & Iron",
		Subject:    "Your booking",
		Body:       "Hi O'Neil,\n<b>see you</b>",
		ReplyTo:    "reply+abc@needlebook.test",
	}
}

func newChannel(server *mailserver.Server) *email.Channel {
	channel := email.NewChannel(server.Settings)
	channel.RootCAs = server.RootCAs
	return channel
}

func sendEnvelope(t *testing.T, envelope delivery.Envelope) *enmime.Envelope {
	t.Helper()
	server := mailserver.Start(t, mailserver.Options{})
	_, err := newChannel(server).Send(t.Context(), envelope)
	require.NoError(t, err)
	message, err := enmime.ReadEnvelope(bytes.NewReader((<-server.Submissions).Content))
	require.NoError(t, err)
	return message
}

func TestSend_ReturnsMessageID(t *testing.T) {
	t.Parallel()
	server := mailserver.Start(t, mailserver.Options{})

	receipt, err := newChannel(server).Send(t.Context(), newEnvelope())

	require.NoError(t, err)
	assert.Equal(t, outboundMessageID, receipt.ProviderID)
	assert.Contains(t, string((<-server.Submissions).Content), "\r\nMessage-ID: "+outboundMessageID)
}

func TestSend_DirectsBouncesToPolledMailbox(t *testing.T) {
	t.Parallel()
	server := mailserver.Start(t, mailserver.Options{})

	_, err := newChannel(server).Send(t.Context(), newEnvelope())

	require.NoError(t, err)
	assert.Equal(t, "reply@needlebook.test", (<-server.Submissions).Sender)
}

func TestSend_PutsArtistNameOnServiceAddresses(t *testing.T) {
	t.Parallel()
	message := sendEnvelope(t, newEnvelope())

	for headerName, expected := range map[string]string{"From": "hello@needlebook.test", "Reply-To": "reply+abc@needlebook.test"} {
		actual, err := message.AddressList(headerName)
		require.NoError(t, err)
		assert.Equal(t, []*mail.Address{{Name: "Zoë, Ink & Iron", Address: expected}}, actual)
	}
}

func TestSend_EscapesBodyOnlyInHTMLPart(t *testing.T) {
	t.Parallel()
	message := sendEnvelope(t, newEnvelope())

	assert.Equal(t, "Hi O'Neil,\r\n<b>see you</b>", message.Text)
	assert.Contains(t, message.HTML, "Hi O&#39;Neil,<br>&lt;b&gt;see you&lt;/b&gt;")
}

func TestSend_LinksURLsInHTMLPart(t *testing.T) {
	t.Parallel()
	envelope := newEnvelope()
	envelope.Body = "Pay at https://pay.example/ink."

	assert.Contains(t, sendEnvelope(t, envelope).HTML, `<a href="https://pay.example/ink"`)
}

func TestSend_SetsThreadingHeaders(t *testing.T) {
	t.Parallel()
	envelope := newEnvelope()
	envelope.References = []string{"<1@needlebook.test>", "<2@needlebook.test>"}

	message := sendEnvelope(t, envelope)

	assert.Equal(t, "<2@needlebook.test>", message.GetHeader("In-Reply-To"))
	assert.Equal(t, "<1@needlebook.test> <2@needlebook.test>", message.GetHeader("References"))
}

func TestSend_SetsOneClickUnsubscribeHeaders(t *testing.T) {
	t.Parallel()
	envelope := newEnvelope()
	envelope.UnsubscribeURL = "https://needlebook.test/unsubscribe/abcdefghijklmnopqrstuvwxyz"

	message := sendEnvelope(t, envelope)

	assert.Equal(t, "<"+envelope.UnsubscribeURL+">", message.GetHeader("List-Unsubscribe"))
	assert.Equal(t, "List-Unsubscribe=One-Click", message.GetHeader("List-Unsubscribe-Post"))
}

func TestSend_MarksOnlyAutomatedMail(t *testing.T) {
	t.Parallel()
	for isAutomated, expected := range map[bool]string{true: "auto-generated", false: ""} {
		envelope := newEnvelope()
		envelope.IsAutomated = isAutomated

		assert.Equal(t, expected, sendEnvelope(t, envelope).GetHeader("Auto-Submitted"))
	}
}

func TestSend_EmbedsImage(t *testing.T) {
	t.Parallel()
	envelope := newEnvelope()
	envelope.ImageJPEG = []byte("\xff\xd8\xff photo")

	message := sendEnvelope(t, envelope)

	require.Len(t, message.Inlines, 1)
	assert.Equal(t, envelope.ImageJPEG, message.Inlines[0].Content)
	assert.Contains(t, message.HTML, `src="cid:`+message.Inlines[0].ContentID+`"`)
}

func TestSend_AddsCalendarPartWithMethod(t *testing.T) {
	t.Parallel()
	envelope := newEnvelope()
	envelope.Calendar = &model.MessageCalendar{Method: "CANCEL", Content: "BEGIN:VCALENDAR\r\nMETHOD:CANCEL\r\nEND:VCALENDAR\r\n"}

	part := sendEnvelope(t, envelope).Root.DepthMatchFirst(func(part *enmime.Part) bool { return part.ContentType == "text/calendar" })

	require.NotNil(t, part)
	assert.Equal(t, "text/calendar; method=CANCEL; charset=UTF-8", part.Header.Get("Content-Type"))
	assert.Equal(t, envelope.Calendar.Content, string(part.Content))
}

func TestSend_KeepsLineBreaksOutOfHeaders(t *testing.T) {
	t.Parallel()
	envelope := newEnvelope()
	envelope.SenderName, envelope.Subject = "Ink\r\nBcc: a@example.com", "Hi\r\nBcc: b@example.com"

	message := sendEnvelope(t, envelope)

	assert.Empty(t, message.GetHeader("Bcc"))
	assert.Equal(t, "Hi Bcc: b@example.com", message.GetHeader("Subject"))
}

func TestSend_RefusesRecipientWithLineBreak(t *testing.T) {
	t.Parallel()
	envelope := newEnvelope()
	envelope.To = "maya@example.com\r\nBcc: a@example.com"

	_, err := newChannel(mailserver.Start(t, mailserver.Options{})).Send(t.Context(), envelope)

	assert.Equal(t, &delivery.RefusalError{Class: delivery.RefusalPermanent, Reason: "This email address isn't valid."}, err)
}

func TestSend_ClassifiesReplyCodeWithoutItsText(t *testing.T) {
	t.Parallel()
	for replyCode, expected := range map[int]string{
		451: "transient refusal with provider code 451",
		550: "permanent refusal with provider code 550",
	} {
		server := mailserver.Start(t, mailserver.Options{RecipientRefusal: &smtp.SMTPError{Code: replyCode, Message: "maya@example.com"}})

		_, err := newChannel(server).Send(t.Context(), newEnvelope())

		require.EqualError(t, err, expected)
	}
}

func TestSend_RefusesServerWithoutTLS(t *testing.T) {
	t.Parallel()
	server := mailserver.Start(t, mailserver.Options{IsTLSDisabled: true})

	_, err := newChannel(server).Send(t.Context(), newEnvelope())

	require.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, server.Submissions)
}

func TestSend_RefusesUntrustedCertificate(t *testing.T) {
	t.Parallel()
	server := mailserver.Start(t, mailserver.Options{})

	_, err := email.NewChannel(server.Settings).Send(t.Context(), newEnvelope())

	require.ErrorAs(t, err, new(*tls.CertificateVerificationError))
}

func TestSend_AbortsUnresponsiveServerWhenContextEnds(t *testing.T) {
	t.Parallel()
	server := mailserver.Start(t, mailserver.Options{})
	listener := mailserver.ListenOnLoopback(t)
	server.Settings.SMTPAddr = listener.Addr().String()
	ctx, cancel := context.WithCancel(t.Context())
	sendErrors := make(chan error)
	go func() {
		_, err := newChannel(server).Send(ctx, newEnvelope())
		sendErrors <- err
	}()
	conn, err := listener.Accept()
	require.NoError(t, err)

	cancel()

	require.ErrorContains(t, <-sendErrors, "send by SMTP")
	require.NoError(t, conn.Close())
}
