package database

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
)

const reconnectDelay = 500 * time.Millisecond

// Subscriber receives the notifications of one channel. Neither method may block.
type Subscriber interface {
	// HandleNotification receives the payload of one NOTIFY.
	HandleNotification(payload string)
	// HandleConnect runs once LISTEN is in effect. Earlier notifications may have been missed.
	HandleConnect()
}

// Notify sends payload to the listeners of every replica when tx commits.
func Notify(tx *gorm.DB, channel, payload string) error {
	if err := tx.Exec("SELECT pg_notify(?, ?)", channel, payload).Error; err != nil {
		return fmt.Errorf("notify channel %s: %w", channel, err)
	}
	return nil
}

// Listen dispatches notifications over one connection, and reconnects, until ctx ends.
func Listen(ctx context.Context, databaseURL string, subscribersByChannel map[string]Subscriber) {
	for {
		err := listenUntilDisconnect(ctx, databaseURL, subscribersByChannel)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
			slog.WarnContext(ctx, "database listener is reconnecting", "error", err)
		}
	}
}

func listenUntilDisconnect(ctx context.Context, databaseURL string, subscribersByChannel map[string]Subscriber) (err error) {
	connectCtx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	conn, err := pgx.Connect(connectCtx, databaseURL)
	if err != nil {
		return fmt.Errorf("connect listener: %w", err)
	}
	defer func() { err = errors.Join(err, conn.Close(context.WithoutCancel(ctx))) }()

	for channel, subscriber := range subscribersByChannel {
		if _, err := conn.Exec(ctx, "LISTEN "+pgx.Identifier{channel}.Sanitize()); err != nil {
			return fmt.Errorf("listen on channel %s: %w", channel, err)
		}
		subscriber.HandleConnect()
	}
	for {
		notification, err := conn.WaitForNotification(ctx)
		if err != nil {
			return fmt.Errorf("wait for notification: %w", err)
		}
		subscribersByChannel[notification.Channel].HandleNotification(notification.Payload)
	}
}
