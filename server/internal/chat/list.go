package chat

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/client"
	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
)

// Summary is one row of the chats list.
type Summary struct {
	RequestID         uuid.UUID
	ClientName        string
	PreferredChannel  *model.Channel
	Status            model.RequestStatus
	CoverImageID      *uuid.UUID
	HasUnreadMessages bool
	LastMessage       Preview `gorm:"embedded"`
}

// Preview is the start of a message.
type Preview struct {
	Sequence  int64
	Body      string
	Direction model.MessageDirection
	Kind      model.MessageKind
	State     model.MessageState
	HasImage  bool
	CreatedAt time.Time
}

// ListChats returns the threads that hold more than a receipt, by latest message. search, unless
// empty, matches the name of the client.
func (s *Service) ListChats(
	ctx context.Context, artistID uuid.UUID, search string, page database.PageRequest,
) (database.Page[Summary], error) {
	return client.RunSearch(s.DB.WithContext(ctx), search, func(db *gorm.DB) (database.Page[Summary], error) {
		return loadChatPage(db, artistID, search, page)
	})
}

func loadChatPage(db *gorm.DB, artistID uuid.UUID, search string, page database.PageRequest) (database.Page[Summary], error) {
	// The page is cut before the joins, so that they read only its rows.
	pageRows := db.Table("chats").Where("artist_id = ?", artistID).Order("last_message_sequence DESC").Limit(page.Limit + 1)
	if search != "" {
		pageRows = pageRows.Where("request_id IN (?)", db.Table("clients").Select("requests.id").
			Joins("JOIN booking_requests requests ON requests.client_id = clients.id").
			Where("clients.artist_id = ?", artistID).Scopes(client.MatchName(search)))
	}
	if page.Cursor != "" {
		sequence, err := database.DecodeCursor[int64](page.Cursor)
		if err != nil {
			return database.Page[Summary]{}, err
		}
		pageRows = pageRows.Where("last_message_sequence < ?", sequence)
	}

	var summaries []Summary
	err := db.Raw(`
		SELECT chats.request_id, clients.name AS client_name, clients.preferred_channel,
			requests.status, requests.cover_image_id, requests.has_unread_messages,
			messages.sequence, left(messages.body, 200) AS body, messages.direction, messages.kind, messages.state,
			messages.image_id IS NOT NULL AS has_image, messages.created_at
		FROM (?) chats
		JOIN booking_requests requests ON requests.id = chats.request_id
		JOIN clients ON clients.id = requests.client_id
		JOIN messages ON messages.request_id = chats.request_id AND messages.sequence = chats.last_message_sequence
		ORDER BY chats.last_message_sequence DESC`, pageRows).Scan(&summaries).Error
	if err != nil {
		return database.Page[Summary]{}, fmt.Errorf("list chats of artist %s: %w", artistID, err)
	}
	return database.NewPage(summaries, page.Limit, func(summary Summary) int64 { return summary.LastMessage.Sequence })
}
