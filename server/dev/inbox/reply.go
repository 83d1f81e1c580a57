package inbox

import (
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/model"
)

// maxReplyBytes is the limit of an inbound email.
const maxReplyBytes = 25 << 20

var (
	errEmptyReply     = apperror.NewFieldError("body", "Write a reply or attach a photo under 18 MB.")
	errNoReplyAddress = apperror.New(apperror.CodeConflict, "This email takes no replies.")
)

type replyInput struct {
	Body string `json:"body"`
	// Photo is base64 in JSON.
	Photo []byte `json:"photo"`
	// IsQuoting makes a WhatsApp reply quote its parent. An email always does.
	IsQuoting bool `json:"isQuoting"`
}

// sendReply answers parent as its recipient, through the real inbound handler of its channel.
func (i *Inbox) sendReply(c *gin.Context, parent message) error {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxReplyBytes)
	var input replyInput
	if err := c.ShouldBindJSON(&input); err != nil || (strings.TrimSpace(input.Body) == "" && len(input.Photo) == 0) {
		return errEmptyReply
	}
	if parent.Channel == model.ChannelEmail && parent.ReplyTo == "" {
		return errNoReplyAddress
	}

	// The reply is stored first, because the webhook handler downloads its photo.
	reply := i.appendMessage(message{
		Envelope: delivery.Envelope{Channel: parent.Channel, To: parent.To, Body: input.Body, ImageJPEG: input.Photo},
		IsReply:  true,
	})
	c.Status(http.StatusNoContent)
	switch {
	case parent.Channel == model.ChannelEmail:
		return i.deliverEmailReply(c.Request.Context(), reply, parent)
	case input.IsQuoting:
		return i.deliverWhatsappReply(c.Request.Context(), reply, parent.ProviderID)
	default:
		return i.deliverWhatsappReply(c.Request.Context(), reply, "")
	}
}
