package inbound_test

import (
	"bytes"
	"context"
	"strings"
	"testing"

	"github.com/jhillyerd/enmime/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/channel/email"
	"needlebook/server/internal/contract"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/token"
	"needlebook/server/test/mailserver"
	"needlebook/server/test/testserver"
	"needlebook/server/test/testthread"
)

func getReplyToken(thread *testthread.Thread) string {
	return thread.LoadRequestRow(thread.RequestID).ReplyToken
}

func newMail(recipient, body string) enmime.MailBuilder {
	return enmime.Builder().From("Maya", "Maya@example.com").To("Ink Lab", recipient).
		Header("Message-ID", "<"+token.Generate()+"@example.com>").Text([]byte(body))
}

func newReply(thread *testthread.Thread, body string) enmime.MailBuilder {
	return newMail("reply+"+getReplyToken(thread)+"@needlebook.test", body)
}

func encodeMail(t *testing.T, mail enmime.MailBuilder) *bytes.Buffer {
	t.Helper()
	root, err := mail.Build()
	require.NoError(t, err)
	var raw bytes.Buffer
	require.NoError(t, root.Encode(&raw))
	return &raw
}

func receiveMail(t *testing.T, thread *testthread.Thread, mail enmime.MailBuilder) {
	t.Helper()
	require.NoError(t, thread.ReceiveEmail(t.Context(), encodeMail(t, mail)))
}

func TestEmail_RoundTripsThroughSMTPAndIMAP(t *testing.T) {
	t.Parallel()
	mailServer := mailserver.Start(t, mailserver.Options{})
	thread := testthread.StartOnEmail(t)
	channel := email.NewChannel(mailServer.Settings)
	channel.RootCAs = mailServer.RootCAs
	thread.Channel.SetInterceptor(func(ctx context.Context, envelope delivery.Envelope) error {
		_, err := channel.Send(ctx, envelope)
		return err
	})
	poller := email.Poller{Settings: mailServer.Settings, RootCAs: mailServer.RootCAs, Receive: thread.ReceiveEmail}

	thread.SendText("Which arm?")
	require.Len(t, mailServer.Submissions, 1)
	sent, err := enmime.ReadEnvelope(bytes.NewReader((<-mailServer.Submissions).Content))
	require.NoError(t, err)
	replyTo, err := sent.AddressList("Reply-To")
	require.NoError(t, err)
	history := "On 1 Jun 2027, at 09:00, " + sent.GetHeader("From") + " wrote:\n> " + strings.ReplaceAll(sent.Text, "\n", "\n> ")
	mailServer.AppendToInbox(encodeMail(t, newMail(replyTo[0].Address, "The left one\n\n"+history)).String())
	require.NoError(t, poller.PollInbox(t.Context()))

	assert.Contains(t, sent.Text, "Which arm?")
	assert.Equal(t, []string{"The left one"}, thread.ListReplyBodies())
}

func TestReceiveEmail_IgnoresCaseOfReplyAddress(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnEmail(t)

	receiveMail(t, thread, newMail(strings.ToUpper(thread.GetLastAccepted().ReplyTo), "Hi"))

	assert.Equal(t, []string{"Hi"}, thread.ListReplyBodies())
}

func TestReceiveEmail_DiscardsMailWithoutValidReplyAddress(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnEmail(t)

	for _, recipient := range []string{
		"reply@needlebook.test", "reply+@needlebook.test", "reply+unknown@needlebook.test", "reply+" + getReplyToken(thread) + "@example.com",
	} {
		receiveMail(t, thread, newMail(recipient, "Hi"))
	}

	assert.Empty(t, thread.ListReplyBodies())
}

func TestReceiveEmail_LabelsOnlyAnotherSenderAddress(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnEmail(t)
	for sender, expected := range map[string]*string{"MAYA@example.com": nil, "work@example.com": new("work@example.com")} {
		receiveMail(t, thread, newReply(thread, "Hi").From("Maya", sender))

		assert.Equal(t, expected, thread.GetLastMessage().SenderAddress)
	}
}

func TestReceiveEmail_StoresRepeatedMailOnce(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnEmail(t)
	mail := newReply(thread, "Hi")

	receiveMail(t, thread, mail)
	receiveMail(t, thread, mail)

	assert.Equal(t, []string{"Hi"}, thread.ListReplyBodies())
}

func TestReceiveEmail_DiscardsOutOfOfficeMail(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnEmail(t)

	receiveMail(t, thread, newReply(thread, "Away").Header("Auto-Submitted", "auto-replied"))

	assert.Empty(t, thread.ListReplyBodies())
}

func TestReceiveEmail_RemovesNUL(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnEmail(t)

	receiveMail(t, thread, newReply(thread, "H\x00i"))

	assert.Equal(t, []string{"Hi"}, thread.ListReplyBodies())
}

func TestReceiveEmail_KeepsPhoto(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnEmail(t)

	receiveMail(t, thread, newReply(thread, "").AddAttachment(testserver.EncodeJPEG(40, 30), "image/jpeg", "arm.jpg"))

	assertLastMessageHasPhoto(t, thread)
}

func TestReceiveEmail_KeepsTextBesideUnreadablePhoto(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnEmail(t)

	receiveMail(t, thread, newReply(thread, "Look").AddAttachment([]byte("damaged"), "image/jpeg", "arm.jpg"))

	assert.Equal(t, []string{"Look\n\nPhoto in an unsupported format (can't be shown here)"}, thread.ListReplyBodies())
}

func TestReceiveEmail_FailsBouncedMessage(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnEmail(t)
	thread.SendText("Hello")
	body := "552 5.2.2 Over quota\n\nMessage-ID: " + thread.GetLastAccepted().ProviderID

	receiveMail(t, thread, newMail("reply@needlebook.test", body).Header("X-Failed-Recipients", "maya@example.com"))

	message := thread.GetLastMessage()
	assert.Equal(t, contract.MessageStateFailed, message.State)
	assert.Equal(t, new("The email bounced because the client's mailbox is full."), message.FailureReason)
}

func assertLastMessageHasPhoto(t *testing.T, thread *testthread.Thread) {
	t.Helper()
	imageURL := thread.GetLastMessage().ImageURL
	require.NotNil(t, imageURL)
	assert.Equal(t, "image/jpeg", thread.GetPage(*imageURL).Header.Get("Content-Type"))
}
