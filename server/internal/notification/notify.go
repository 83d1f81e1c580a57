package notification

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/database"
	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
	"needlebook/server/internal/realtime"
)

const (
	// burstInterval is the longest gap between two new requests of one group.
	burstInterval = 10 * time.Minute
	emailDelay    = 5 * time.Minute
	maxBodyLength = 300
)

// Input describes one event. A Title or Body that names a client needs RequestID, with which
// the notification is erased.
type Input struct {
	ArtistID  uuid.UUID
	RequestID *uuid.UUID
	Kind      model.NotificationKind
	Title     string
	Body      string
}

// Notify adds a notification to the feed. It only inserts, so concurrent callers share no lock.
func (s *Service) Notify(tx *gorm.DB, input Input) error {
	now := s.Clock.Now()
	groupID, err := resolveGroupID(tx, input, now)
	if err != nil {
		return err
	}
	err = tx.Create(&model.Notification{
		ID:         database.NewID(),
		GroupID:    groupID,
		ArtistID:   input.ArtistID,
		RequestID:  input.RequestID,
		Kind:       input.Kind,
		Title:      input.Title,
		Body:       display.TruncateText(display.CollapseWhitespace(input.Body), maxBodyLength),
		EmailDueAt: new(now.Add(emailDelay)),
		CreatedAt:  now,
	}).Error
	if err != nil {
		return fmt.Errorf("create %s notification: %w", input.Kind, err)
	}
	return realtime.Publish(tx, realtime.NotificationNew, input.ArtistID, groupID)
}

// resolveGroupID puts a new request in the group of the previous one while that is unread and
// within burstInterval. The ID of a new group is derived from committed data, so that
// submissions that start a burst concurrently compute the same one.
func resolveGroupID(tx *gorm.DB, input Input, now time.Time) (uuid.UUID, error) {
	if input.Kind != model.NotificationNewRequest {
		return database.NewID(), nil
	}
	var previous model.Notification
	err := tx.Raw(`SELECT id, group_id, is_read, created_at FROM notifications
		WHERE artist_id = ? AND kind = 'newRequest' ORDER BY id DESC LIMIT 1`, input.ArtistID).Scan(&previous).Error
	if err != nil {
		return uuid.Nil, fmt.Errorf("load previous notification of artist %s: %w", input.ArtistID, err)
	}
	if previous.ID != uuid.Nil && !previous.IsRead && now.Sub(previous.CreatedAt).Abs() <= burstInterval {
		return previous.GroupID, nil
	}
	return uuid.NewSHA1(input.ArtistID, []byte(previous.ID.String()+now.Format(time.DateOnly))), nil
}
