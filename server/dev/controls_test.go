package main

import (
	"net/http"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func TestDeliveries_ListMessageWithItsLinks(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	actual := server.deliverMessage(server.createThread("email"))

	assert.Equal(t, "email", actual.Channel)
	assert.Equal(t, "maya@example.com", actual.To)
	assert.Regexp(t, `^Hello\n\nYour booking: http://localhost:\d+/bookings/\w+$`, actual.Body)
	assert.Regexp(t, `^reply\+\w+@needlebook.test$`, actual.ReplyTo)
	assert.Regexp(t, `^<.+@needlebook.test>$`, actual.ProviderID)
}

func TestChannel_RefusesTransientlyUntilSetToAccept(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	messagesPath := server.createThread("whatsapp")

	server.sendJSON(http.MethodPut, "/dev/channel", gin.H{"mode": "refuse"}, nil)
	server.deliverMessage(messagesPath)
	assert.Equal(t, contract.MessageStateQueued, server.getLatestMessage(messagesPath).State)

	server.sendJSON(http.MethodPut, "/dev/channel", gin.H{"mode": "accept"}, nil)
	server.setClock("2027-06-01T07:08:00Z")
	assert.Equal(t, contract.MessageStateSent, server.getLatestMessage(messagesPath).State)
}

func TestInboundEmails_ReachThread(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	messagesPath := server.createThread("email")
	replyAddress := server.deliverMessage(messagesPath).ReplyTo

	server.sendText(http.MethodPost, "/dev/inbound-emails", "From: maya@example.com\r\nTo: "+replyAddress+"\r\n\r\nYes please")

	assert.Equal(t, "Yes please", server.getLatestMessage(messagesPath).Body)
}

func TestInboxReply_ReachesThreadWithPhoto(t *testing.T) {
	t.Parallel()

	for _, channel := range []string{"email", "whatsapp"} {
		server := startServer(t)
		messagesPath := server.createThread(channel)
		repliesPath := "/dev/inbox/messages/" + server.deliverMessage(messagesPath).ID + "/replies"

		server.sendJSON(http.MethodPost, repliesPath, gin.H{"body": "Like this, Zoë", "photo": testserver.EncodeJPEG(40, 30)}, nil)

		actual := server.getLatestMessage(messagesPath)
		assert.Equal(t, "Like this, Zoë", actual.Body, channel)
		assert.NotNil(t, actual.ImageURL, channel)
	}
}

func TestControls_RefuseInvalidBody(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	assert.Equal(t, http.StatusUnprocessableEntity, server.sendText(http.MethodPut, "/dev/clock", `{}`).status)
	assert.Equal(t, http.StatusUnprocessableEntity, server.sendText(http.MethodPut, "/dev/channel", `{"mode": "off"}`).status)
}

func TestCORS_AllowsOnlyLoopbackOrigins(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	for origin, expected := range map[string]string{"http://localhost:8081": "http://localhost:8081", "http://localhost.example.com": ""} {
		server.header.Set("Origin", origin)

		assert.Equal(t, expected, server.sendText(http.MethodOptions, "/api/v1/profile", "").header.Get("Access-Control-Allow-Origin"))
	}
}
