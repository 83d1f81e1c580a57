package web

import (
	"context"
	"net/url"
	"slices"

	"github.com/google/uuid"

	"needlebook/server/internal/booking"
	"needlebook/server/internal/client"
	"needlebook/server/internal/database"
	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
)

const (
	threadPageSize        = 20
	threadCursorParameter = "before"
)

var messageNounByChannel = map[model.Channel]string{model.ChannelEmail: "email", model.ChannelWhatsapp: "WhatsApp message"}

type threadView struct {
	// Messages are oldest first.
	Messages   []messageView
	OlderPath  string
	LatestPath string
	Zone       string
	// OptOutNotice is set while the client has opted out.
	OptOutNotice string

	ReplyPath    string
	Alert        string
	SubmissionID string
	Body         field
	Photos       field
}

type messageView struct {
	IsFromClient bool
	Sender       string
	Body         string
	Image        *imageView
	SentAt       string
}

// loadThreadView returns the page of messages before cursor, with the reply form filled from posted.
func (h *Handler) loadThreadView(ctx context.Context, view booking.ClientView, cursor string, posted postedForm) (threadView, error) {
	messages, err := h.Chats.ListMessages(ctx, view.Artist.ID, view.Request.ID, database.PageRequest{Cursor: cursor, Limit: threadPageSize})
	if err != nil {
		return threadView{}, err
	}
	bookingPath := buildClientBookingPath(view.Request)
	thread := threadView{
		Zone:         display.NewArtistFormatter(view.Artist).FormatZone(),
		ReplyPath:    bookingPath + "/messages",
		Alert:        posted.Error,
		SubmissionID: uuid.NewString(),
		Body:         posted.fillField(field{Name: replyBodyField, Placeholder: "Write a message", IsOptional: true}),
		Photos:       h.fillImageField(view.Artist.ID, posted, field{Name: replyPhotosField, IsOptional: true}),
	}
	if messages.NextCursor != "" {
		thread.OlderPath = bookingPath + "?" + url.Values{threadCursorParameter: {messages.NextCursor}}.Encode() + "#messages"
	}
	if cursor != "" {
		thread.LatestPath = bookingPath + "#reply"
	}
	for _, message := range slices.Backward(messages.Items) {
		if message.State == model.MessageFailed && message.IsSuperseded {
			continue
		}
		thread.Messages = append(thread.Messages, h.buildMessageView(view.Artist, message))
	}
	thread.OptOutNotice, err = h.loadOptOutNotice(ctx, view)
	return thread, err
}

func (h *Handler) loadOptOutNotice(ctx context.Context, view booking.ClientView) (string, error) {
	contact, hasContact := client.GetPreferredContact(view.Client)
	if !hasContact {
		return "", nil
	}
	isOptedOut, err := client.IsOptedOut(h.DB.WithContext(ctx), view.Artist.ID, contact)
	if err != nil || !isOptedOut {
		return "", err
	}
	return "You’ve turned messages off, so " + view.Artist.DisplayName + " can’t answer or send you reminders. " +
		"To turn them back on, reply START to an earlier " + messageNounByChannel[contact.Channel] + ".", nil
}

func (h *Handler) buildMessageView(owner model.Artist, message model.Message) messageView {
	view := messageView{
		Sender: owner.DisplayName,
		Body:   message.Body,
		SentAt: formatShortDateTime(display.NewArtistFormatter(owner), message.CreatedAt),
	}
	if message.Direction == model.DirectionIn {
		view.IsFromClient, view.Sender = true, "You"
	}
	if message.ImageID != nil {
		view.Image = new(buildImageView(h.Media.SignURLs(*message.ImageID)))
	}
	return view
}
