package api

import (
	"crypto/hmac"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"

	"needlebook/server/internal/channel/whatsapp"
	"needlebook/server/internal/config"
	"needlebook/server/internal/inbound"
)

const (
	// WhatsappWebhookPath is the callback URL that the operator registers with Meta.
	WhatsappWebhookPath = "/webhooks/whatsapp"
	maxWebhookBytes     = 3 << 20
)

// WhatsappWebhook receives messages and statuses from the WhatsApp Cloud API.
type WhatsappWebhook struct {
	Settings config.Whatsapp
	Inbound  *inbound.Service
}

// RegisterRoutes adds the webhook to router.
func (w WhatsappWebhook) RegisterRoutes(router gin.IRouter) {
	router.GET(WhatsappWebhookPath, w.verifySubscription)
	router.POST(WhatsappWebhookPath, w.receiveUpdates)
}

func (w WhatsappWebhook) verifySubscription(c *gin.Context) {
	verifyToken := c.Query("hub.verify_token")
	if c.Query("hub.mode") != "subscribe" || verifyToken == "" || !hmac.Equal([]byte(verifyToken), []byte(w.Settings.VerifyToken)) {
		c.AbortWithStatus(http.StatusForbidden)
		return
	}
	c.String(http.StatusOK, "%s", c.Query("hub.challenge"))
}

func (w WhatsappWebhook) receiveUpdates(c *gin.Context) {
	payload, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxWebhookBytes))
	if err != nil {
		WriteProblem(c, err)
		return
	}
	if !whatsapp.VerifySignature(w.Settings.AppSecret, payload, c.GetHeader(whatsapp.SignatureHeader)) {
		c.AbortWithStatus(http.StatusForbidden)
		return
	}
	updates, err := whatsapp.ParseWebhook(payload, w.Settings.PhoneNumberID)
	if err != nil {
		WriteProblem(c, errMalformedRequest)
		return
	}
	if err := w.Inbound.ReceiveWhatsapp(c.Request.Context(), updates); err != nil {
		WriteProblem(c, err)
		return
	}
	c.Status(http.StatusOK)
}
