package app

import (
	"time"

	"github.com/gin-gonic/gin"

	"needlebook/server/internal/automation"
	"needlebook/server/internal/chat"
	"needlebook/server/internal/notification"
	"needlebook/server/internal/realtime"
)

func (a *App) wireMessaging() error {
	notifications := &notification.Service{DB: a.DB, Clock: a.clock, Deliveries: a.Services.Deliveries}
	chats := &chat.Service{
		DB:            a.DB,
		Clock:         a.clock,
		Links:         a.links,
		Signer:        a.signer,
		RateLimits:    a.settings.RateLimits,
		Clients:       a.Services.Clients,
		Media:         a.Services.Media,
		Deliveries:    a.Services.Deliveries,
		Notifications: notifications,
	}
	automations := &automation.Service{DB: a.DB, Clock: a.clock, Links: a.links, Clients: a.Services.Clients, Chats: chats}
	chats.Automations = automations
	a.Services.Deliveries.Source = chats
	a.Services.Notifications, a.Services.Chats, a.Services.Automations = notifications, chats, automations

	a.addJob("enqueue scheduled sends", 10*time.Second, automations.EnqueueDueSends)
	a.addJob("enqueue notification emails", 30*time.Second, notifications.SendDueEmails)
	a.addJob("delete expired notifications", time.Hour, notifications.DeleteExpired)
	a.addJob("delete expired message quotas", time.Hour, chats.DeleteExpiredQuotas)

	sockets := realtime.NewService(a.apiServer, a.apiServer)
	a.Services.Realtime = sockets
	a.subscribersByChannel[realtime.NotifyChannel] = sockets
	a.workers = append(a.workers, sockets.CloseOnShutdown)
	a.Router.GET("/ws", gin.WrapH(sockets))
	return nil
}
