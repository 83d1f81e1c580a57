// Package chat keeps the message thread of each request and builds its envelopes for the outbox.
package chat

import (
	"context"

	"gorm.io/gorm"

	"needlebook/server/internal/client"
	"needlebook/server/internal/clock"
	"needlebook/server/internal/config"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/link"
	"needlebook/server/internal/media"
	"needlebook/server/internal/model"
	"needlebook/server/internal/notification"
	"needlebook/server/internal/token"
)

// Service keeps threads and implements delivery.MessageSource.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Links         link.Builder
	Signer        token.Signer
	RateLimits    config.RateLimits
	Clients       *client.Service
	Media         *media.Service
	Deliveries    *delivery.Service
	Notifications *notification.Service
	Automations   AutomationSource
}

// AutomationSource owns the content of the messages of kind automation.
type AutomationSource interface {
	// PrepareContent applies the skip rules and renders the template, before each attempt.
	PrepareContent(ctx context.Context, thread Thread, message model.Message) (AutomatedContent, error)
	// RecordResult copies the result of an attempt to the scheduled send of message.
	RecordResult(tx *gorm.DB, message model.Message, result delivery.Result) error
}

// AutomatedContent is an automated message as it is at the time of an attempt.
type AutomatedContent struct {
	IsSkipped bool
	Body      string
	Action    *model.MessageAction
}
