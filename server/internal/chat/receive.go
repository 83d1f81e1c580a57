package chat

import (
	"cmp"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/database"
	"needlebook/server/internal/display"
	"needlebook/server/internal/media"
	"needlebook/server/internal/model"
	"needlebook/server/internal/notification"
)

const maxNoteLength = 2000

// ValidateNote refuses an overlong text in the field "note" of a client page.
func ValidateNote(note string) error {
	if utf8.RuneCountInString(note) > maxNoteLength {
		return apperror.NewFieldError("note", "Please keep your note to 2,000 characters.")
	}
	return nil
}

// Incoming is a message of a client, from a channel or from the private page.
type Incoming struct {
	ID      *uuid.UUID
	Request model.BookingRequest
	// Channel defaults to the preferred channel of the client.
	Channel  model.Channel
	Kind     model.MessageKind
	Body     string
	ImageIDs []uuid.UUID
	// ProviderID is the Message-ID of an email or the ID of a WhatsApp message.
	ProviderID string
	// SenderAddress is set when the reply came from another address than that of the client.
	SenderAddress string
}

// Receive appends incoming to its thread, marks the thread unread and notifies the artist.
// It ignores an empty message, and a repeated ID or ProviderID.
func (s *Service) Receive(tx *gorm.DB, incoming Incoming) error {
	if strings.TrimSpace(incoming.Body) == "" && len(incoming.ImageIDs) == 0 {
		return nil
	}
	thread, err := lockThread(tx, incoming.Request.ArtistID, incoming.Request.ID)
	if err != nil {
		return err
	}
	messages := s.buildInboundMessages(thread, incoming)
	// One email can be addressed to several requests. A WhatsApp message belongs to one.
	isRepeated, err := hasMessage(tx,
		"id = ? OR (direction = 'in' AND provider_id = ? AND (request_id = ? OR channel = 'whatsapp'))",
		messages[0].ID, incoming.ProviderID, thread.ID)
	if err != nil || isRepeated {
		return err
	}

	for _, imageID := range incoming.ImageIDs {
		if err := s.Media.Attach(tx, thread.ArtistID, imageID, media.Attachment{RequestID: &thread.ID}); err != nil {
			return err
		}
	}
	if err := appendMessages(tx, messages...); err != nil {
		return err
	}
	if err := setUnread(tx, thread, true); err != nil {
		return err
	}
	return s.Notifications.Notify(tx, notification.Input{
		ArtistID:  thread.ArtistID,
		RequestID: &thread.ID,
		Kind:      model.NotificationReply,
		Title:     thread.Client.Name + " replied",
		Body:      cmp.Or(messages[0].Body, "Sent "+display.FormatCount(len(incoming.ImageIDs), "photo")),
	})
}

// buildInboundMessages returns one message per image, or a single one. The first has the text.
func (s *Service) buildInboundMessages(thread Thread, incoming Incoming) []model.Message {
	messages := make([]model.Message, max(1, len(incoming.ImageIDs)))
	for index := range messages {
		messages[index] = model.Message{
			ID:            database.NewID(),
			ArtistID:      thread.ArtistID,
			RequestID:     thread.ID,
			Direction:     model.DirectionIn,
			Kind:          cmp.Or(incoming.Kind, model.MessageChat),
			Channel:       cmp.Or(incoming.Channel, *cmp.Or(thread.Client.PreferredChannel, new(model.ChannelEmail))),
			State:         model.MessageReceived,
			SenderAddress: convertEmptyToNil(incoming.SenderAddress),
			CreatedAt:     s.Clock.Now(),
		}
	}
	for index, imageID := range incoming.ImageIDs {
		messages[index].ImageID = &imageID
	}
	messages[0].ID = database.ResolveID(incoming.ID)
	messages[0].Body = redactPrivateLinks(strings.TrimSpace(incoming.Body), thread.PageToken)
	messages[0].ProviderID = convertEmptyToNil(incoming.ProviderID)
	return messages
}

func convertEmptyToNil(value string) *string {
	if value == "" {
		return nil
	}
	return &value
}
