package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/database"
	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
)

const retention = 90 * 24 * time.Hour

// Entry is one row of the feed: a notification, or the latest of a group with the state of all.
type Entry struct {
	model.Notification
	Count     int
	HasUnread bool
}

// Feed is one page of entries, with the number of unread entries on all pages.
type Feed struct {
	database.Page[Entry]
	UnreadCount int
}

// Selection picks notifications by group or by request. Its zero value picks all.
type Selection struct {
	GroupIDs  *[]uuid.UUID
	RequestID *uuid.UUID
}

// ListFeed returns a page of the feed, newest first.
func (s *Service) ListFeed(ctx context.Context, artistID uuid.UUID, page database.PageRequest) (Feed, error) {
	db := s.DB.WithContext(ctx)
	filter := db.Where("artist_id = ?", artistID)
	if page.Cursor != "" {
		lastID, err := database.DecodeCursor[uuid.UUID](page.Cursor)
		if err != nil {
			return Feed{}, err
		}
		filter = filter.Where("id < ?", lastID)
	}
	entries, err := loadEntries(db, filter, page.Limit+1)
	if err != nil {
		return Feed{}, err
	}
	var feed Feed
	err = db.Raw("SELECT count(*) FROM (SELECT DISTINCT group_id FROM notifications WHERE artist_id = ? AND NOT is_read) unread", artistID).
		Scan(&feed.UnreadCount).Error
	if err != nil {
		return Feed{}, fmt.Errorf("count unread notifications of artist %s: %w", artistID, err)
	}
	feed.Page, err = database.NewPage(entries, page.Limit, func(entry Entry) uuid.UUID { return entry.ID })
	return feed, err
}

// MarkRead marks the selected notifications as read, which also stops their push and email.
func (s *Service) MarkRead(ctx context.Context, artistID uuid.UUID, selection Selection) error {
	query := s.DB.WithContext(ctx)
	if selection.GroupIDs != nil {
		query = query.Where("group_id IN ?", *selection.GroupIDs)
	}
	if selection.RequestID != nil {
		query = query.Where("request_id = ?", *selection.RequestID)
	}
	return markRead(query, artistID)
}

// MarkRepliesRead marks the reply notifications of requestID as read.
func MarkRepliesRead(tx *gorm.DB, artistID, requestID uuid.UUID) error {
	return markRead(tx.Where("request_id = ? AND kind = ?", requestID, model.NotificationReply), artistID)
}

// DeleteExpired removes the notifications that are older than the retention period.
func (s *Service) DeleteExpired(ctx context.Context) error {
	err := s.DB.WithContext(ctx).Delete(&model.Notification{}, "created_at < ?", s.Clock.Now().Add(-retention)).Error
	if err != nil {
		return fmt.Errorf("delete expired notifications: %w", err)
	}
	return nil
}

func markRead(query *gorm.DB, artistID uuid.UUID) error {
	err := query.Model(&model.Notification{}).Where("artist_id = ? AND NOT is_read", artistID).
		Updates(map[string]any{"is_read": true, "email_due_at": nil}).Error
	if err != nil {
		return fmt.Errorf("mark notifications of artist %s as read: %w", artistID, err)
	}
	return nil
}

// loadEntries returns up to limit entries whose latest notification matches filter, newest first.
func loadEntries(db, filter *gorm.DB, limit int) ([]Entry, error) {
	// A row that follows another of its group is not the latest, so a burst costs one lookup and not one per row.
	candidates := filter.Model(&model.Notification{}).Select("*, lag(group_id) OVER (ORDER BY id DESC) AS newer_group_id")
	latest := db.Table("(?) AS candidates", candidates).Where("newer_group_id IS DISTINCT FROM group_id").
		Where("id = (SELECT id FROM notifications WHERE group_id = candidates.group_id ORDER BY id DESC LIMIT 1)").
		Order("id DESC").Limit(limit)
	var entries []Entry
	err := db.Raw(`
		SELECT latest.*, totals.* FROM (?) latest, LATERAL (
			SELECT count(*), bool_or(NOT is_read) AS has_unread FROM notifications WHERE group_id = latest.group_id
		) totals ORDER BY latest.id DESC`, latest).Scan(&entries).Error
	if err != nil {
		return nil, fmt.Errorf("load notification entries: %w", err)
	}
	for index, entry := range entries {
		if entry.Count > 1 {
			entries[index].RequestID = nil
			entries[index].Title = display.FormatCount(entry.Count, "new request")
			entries[index].Body = "They're waiting for you under New."
		}
	}
	return entries, nil
}
