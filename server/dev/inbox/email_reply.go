package inbox

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"net/http"
	"strings"

	"gopkg.in/gomail.v2"
)

// deliverEmailReply composes reply as a mail program would, above the quoted parent.
func (i *Inbox) deliverEmailReply(ctx context.Context, reply, parent message) error {
	mail := gomail.NewMessage()
	mail.SetHeader("From", reply.To)
	mail.SetHeader("To", parent.ReplyTo)
	mail.SetHeader("Subject", "Re: "+parent.Subject)
	mail.SetHeader("Message-ID", "<"+reply.ID+"@inbox.needlebook.test>")
	mail.SetHeader("In-Reply-To", parent.ProviderID)
	mail.SetDateHeader("Date", reply.CreatedAt)
	mail.SetBody("text/plain", reply.Body+"\n\n"+quoteMessage(parent))
	if reply.HasImage {
		mail.Attach("photo",
			gomail.SetHeader(map[string][]string{"Content-Type": {http.DetectContentType(reply.ImageJPEG)}}),
			gomail.SetCopyFunc(func(writer io.Writer) error {
				_, err := writer.Write(reply.ImageJPEG)
				return err
			}),
		)
	}

	var rawMail bytes.Buffer
	if _, err := mail.WriteTo(&rawMail); err != nil {
		return fmt.Errorf("compose reply %s: %w", reply.ID, err)
	}
	return i.App.ReceiveEmail(ctx, &rawMail)
}

func quoteMessage(parent message) string {
	return fmt.Sprintf("On %s %s <%s> wrote:\n> %s\n",
		parent.CreatedAt.Format("Mon, Jan 2, 2006 at 3:04 PM"), parent.SenderName, parent.ReplyTo,
		strings.ReplaceAll(parent.FormatText(), "\n", "\n> "))
}
