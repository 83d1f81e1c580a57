package inbound

import (
	"context"
	"errors"
	"time"

	"needlebook/server/internal/delivery"
)

// Email is one parsed inbound mail.
type Email struct {
	// MessageID is the same each time that the mail is read.
	MessageID string
	From      string
	// Recipients holds every address that the mail was sent or delivered to.
	Recipients []string
	// Body has no quoted history.
	Body   string
	Images [][]byte
	// UnsupportedLabels names each part that the thread cannot show, such as "Voice note".
	UnsupportedLabels []string
	// IsAutomatic is true for out-of-office mail, calendar responses and delivery reports.
	IsAutomatic bool
	// Bounce is set when the mail reports that an outbound mail has failed.
	Bounce *delivery.StatusReport
}

// WhatsappMessage is one inbound WhatsApp message. It has a WaID, a UserID or both.
type WhatsappMessage struct {
	ProviderID string
	// WaID is the number of the sender in digits, which can differ from the dialled one.
	WaID string
	// UserID is the business-scoped ID of the sender.
	UserID           string
	QuotedProviderID string
	SentAt           time.Time
	Body             string
	// MediaID identifies a photo for MediaDownloader.
	MediaID string
	// UnsupportedLabel names content that the thread cannot show, such as "Voice note".
	UnsupportedLabel string
}

// WhatsappUpdates is the content of one webhook payload.
type WhatsappUpdates struct {
	Messages []WhatsappMessage
	Statuses []delivery.StatusReport
}

// ErrMediaUnavailable means that no later download of the same media can succeed.
var ErrMediaUnavailable = errors.New("media has expired or exceeds the size limit")

// MediaDownloader fetches the photos of WhatsApp messages.
type MediaDownloader interface {
	// DownloadMedia returns ErrMediaUnavailable for a permanent failure. Any other error is transient.
	DownloadMedia(ctx context.Context, mediaID string) ([]byte, error)
}
