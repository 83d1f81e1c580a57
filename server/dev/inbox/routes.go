package inbox

import (
	"embed"
	"net/http"

	"github.com/gin-gonic/gin"

	"needlebook/server/internal/api"
	"needlebook/server/internal/apperror"
	"needlebook/server/internal/channel/email"
)

//go:embed assets
var assets embed.FS

// RegisterRoutes adds the page, its data and the channel controls to the /dev group.
func (i *Inbox) RegisterRoutes(group gin.IRoutes) {
	group.StaticFileFS("/inbox", "assets/inbox.html", http.FS(assets))
	group.StaticFileFS("/inbox/inbox.css", "assets/inbox.css", http.FS(assets))
	group.StaticFileFS("/inbox/inbox.js", "assets/inbox.js", http.FS(assets))
	group.StaticFileFS("/inbox/elements.js", "assets/elements.js", http.FS(assets))
	group.GET("/inbox/updates", i.listUpdates)
	group.GET("/inbox/messages/:id/image", i.withMessage(serveImage))
	group.GET("/inbox/messages/:id/html", i.withMessage(serveEmailHTML))
	group.GET("/inbox/messages/:id/invite.ics", i.withMessage(serveInvitation))
	group.POST("/inbox/messages/:id/replies", i.withMessage(i.sendReply))
	group.GET("/whatsapp/:id", i.withMessage(i.describeWhatsappMedia))
	group.GET("/whatsapp/:id/content", i.withMessage(serveImage))
	group.GET("/deliveries", i.listDeliveries)
	group.PUT("/channel", i.setChannelMode)
}

// withMessage hands handle the message that the path names, and writes its error.
func (i *Inbox) withMessage(handle func(*gin.Context, message) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		messages := i.listMessages()
		index := findMessageIndex(messages, c.Param("id"))
		if index < 0 {
			api.WriteProblem(c, apperror.ErrNotFound)
		} else if err := handle(c, messages[index]); err != nil {
			api.WriteProblem(c, err)
		}
	}
}

// listUpdates returns the messages after the one that "after" names. startIndex is 0 when that one
// is unknown, as it is after a restart.
func (i *Inbox) listUpdates(c *gin.Context) {
	messages := i.listMessages()
	startIndex := findMessageIndex(messages, c.Query("after")) + 1
	c.JSON(http.StatusOK, gin.H{
		"now":        i.Clock.Now(),
		"isRefusing": i.isRefusing.Load(),
		"startIndex": startIndex,
		"messages":   append([]message{}, messages[startIndex:]...),
	})
}

// listDeliveries gives each body as its recipient reads it, with its code and links.
func (i *Inbox) listDeliveries(c *gin.Context) {
	deliveries := []message{}
	for _, stored := range i.listMessages() {
		if !stored.IsReply {
			stored.Body = stored.FormatText()
			deliveries = append(deliveries, stored)
		}
	}
	c.JSON(http.StatusOK, gin.H{"items": deliveries, "nextCursor": nil})
}

func (i *Inbox) setChannelMode(c *gin.Context) {
	var body struct {
		Mode string `json:"mode" binding:"oneof=accept refuse"`
	}
	if err := c.ShouldBindJSON(&body); err != nil {
		api.WriteProblem(c, apperror.NewFieldError("mode", `Use "accept" or "refuse".`))
		return
	}
	i.isRefusing.Store(body.Mode == "refuse")
	c.Status(http.StatusNoContent)
}

func serveImage(c *gin.Context, stored message) error {
	if !stored.HasImage {
		return apperror.ErrNotFound
	}
	c.Data(http.StatusOK, http.DetectContentType(stored.ImageJPEG), stored.ImageJPEG)
	return nil
}

func serveEmailHTML(c *gin.Context, stored message) error {
	document, err := email.RenderHTML(stored.Envelope)
	if err != nil {
		return err
	}
	c.Data(http.StatusOK, "text/html; charset=utf-8", []byte(document))
	return nil
}

func serveInvitation(c *gin.Context, stored message) error {
	if stored.Calendar == nil {
		return apperror.ErrNotFound
	}
	c.Data(http.StatusOK, "text/calendar; charset=utf-8", []byte(stored.Calendar.Content))
	return nil
}
