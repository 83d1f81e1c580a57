package testserver

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"needlebook/server/internal/chat"
	"needlebook/server/internal/client"
	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
)

// SendMessage sends a chat message and returns it as queued.
func (a *Artist) SendMessage(requestID uuid.UUID, body string) contract.Message {
	a.Server.t.Helper()
	return Decode[contract.Message](a.Post("/requests/"+requestID.String()+"/messages", JSON{"body": body}))
}

// ListMessages returns up to 100 messages of a thread, newest first.
func (a *Artist) ListMessages(requestID uuid.UUID) []contract.Message {
	a.Server.t.Helper()
	return Decode[contract.MessagePage](a.Get("/requests/" + requestID.String() + "/messages?limit=100")).Items
}

// ListScheduledSends returns the four sends of an appointment in due order.
func (a *Artist) ListScheduledSends(appointmentID uuid.UUID) []contract.ScheduledSend {
	a.Server.t.Helper()
	return Decode[contract.ScheduledSendList](a.Get("/appointments/" + appointmentID.String() + "/scheduled-sends")).Items
}

// ListNotifications returns up to 100 entries of the feed, newest first.
func (a *Artist) ListNotifications() []contract.Notification {
	a.Server.t.Helper()
	return Decode[contract.NotificationPage](a.Get("/notifications?limit=100")).Items
}

// ReceiveReply appends incoming to the thread of requestID, as a channel does after matching it.
func (s *Server) ReceiveReply(requestID uuid.UUID, incoming chat.Incoming) {
	s.t.Helper()
	incoming.Request = s.LoadRequestRow(requestID)
	require.NoError(s.t, s.DB.Transaction(func(tx *gorm.DB) error { return s.Services.Chats.Receive(tx, incoming) }))
}

// SetEmailOptOut records STOP or START from address.
func (a *Artist) SetEmailOptOut(address string, isOptedOut bool) {
	a.Server.t.Helper()
	contact := client.Contact{Channel: model.ChannelEmail, Address: address}
	require.NoError(a.Server.t, a.Server.Services.Clients.SetOptOut(a.Server.DB, a.ID, contact, isOptedOut))
}
