package inbox

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin"

	"needlebook/server/internal/channel/whatsapp"
)

// deliverWhatsappReply posts reply as a signed Cloud API webhook. quotedProviderID may be empty.
func (i *Inbox) deliverWhatsappReply(ctx context.Context, reply message, quotedProviderID string) error {
	change := gin.H{"field": "messages", "value": gin.H{
		"messaging_product": "whatsapp",
		"metadata":          gin.H{"phone_number_id": i.Whatsapp.PhoneNumberID},
		"messages":          []gin.H{encodeWhatsappMessage(reply, quotedProviderID)},
	}}
	payload, err := json.Marshal(gin.H{"object": "whatsapp_business_account", "entry": []gin.H{{"changes": []gin.H{change}}}})
	if err != nil {
		return fmt.Errorf("encode webhook of reply %s: %w", reply.ID, err)
	}

	request := httptest.NewRequestWithContext(ctx, http.MethodPost, "/webhooks/whatsapp", bytes.NewReader(payload))
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("X-Hub-Signature-256", whatsapp.SignPayload(i.Whatsapp.AppSecret, payload))
	response := httptest.NewRecorder()
	i.App.Router.ServeHTTP(response, request)
	if response.Code != http.StatusOK {
		return fmt.Errorf("webhook answered reply %s with status %d", reply.ID, response.Code)
	}
	return nil
}

func encodeWhatsappMessage(reply message, quotedProviderID string) gin.H {
	encoded := gin.H{
		"id":        "wamid." + reply.ID,
		"from":      strings.TrimPrefix(reply.To, "+"),
		"timestamp": strconv.FormatInt(reply.CreatedAt.Unix(), 10),
	}
	if reply.HasImage {
		encoded["type"] = "image"
		encoded["image"] = gin.H{"id": reply.ID, "mime_type": http.DetectContentType(reply.ImageJPEG), "caption": reply.Body}
	} else {
		encoded["type"] = "text"
		encoded["text"] = gin.H{"body": reply.Body}
	}
	if quotedProviderID != "" {
		encoded["context"] = gin.H{"id": quotedProviderID}
	}
	return encoded
}

// describeWhatsappMedia answers the media lookup of the Cloud API. The media ID is that of the reply.
func (i *Inbox) describeWhatsappMedia(c *gin.Context, reply message) error {
	c.JSON(http.StatusOK, gin.H{
		"url":       i.Whatsapp.APIURL + "/" + reply.ID + "/content",
		"mime_type": http.DetectContentType(reply.ImageJPEG),
		"file_size": len(reply.ImageJPEG),
	})
	return nil
}
