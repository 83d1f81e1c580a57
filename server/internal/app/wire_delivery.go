package app

import (
	"time"

	"golang.org/x/sync/semaphore"

	"needlebook/server/internal/delivery"
)

const outboxConnectionCount = 3

func (a *App) wireDelivery() error {
	deliveries := &delivery.Service{
		DB:           a.DB,
		Clock:        a.clock,
		Signer:       a.signer,
		Channels:     a.dependencies.Channels,
		ReplyAddress: a.settings.Mail.ReplyAddress,
		Connections:  semaphore.NewWeighted(outboxConnectionCount),
	}
	a.Services.Deliveries = deliveries

	worker := delivery.NewWorker(deliveries)
	a.workers = append(a.workers, worker.Run)
	a.subscribersByChannel[delivery.NotifyChannel] = worker
	a.addJob("send due deliveries", 5*time.Second, deliveries.SendDue)
	a.addJob("delete expired deliveries", time.Hour, deliveries.DeleteExpired)
	return nil
}
