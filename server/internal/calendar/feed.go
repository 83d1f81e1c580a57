package calendar

import (
	"context"
	"errors"
	"fmt"
	"time"

	ics "github.com/arran4/golang-ical"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"needlebook/server/internal/model"
	"needlebook/server/internal/token"
)

// The path of a feed is FeedPathPrefix, its token and FeedPathSuffix.
const (
	FeedPathPrefix = "/calendars/"
	FeedPathSuffix = ".ics"
)

const (
	feedHistory         = 90 * 24 * time.Hour
	feedRefreshInterval = "PT1H"
)

// feedColumns are the columns that buildFeed and addEvent read. The other fields of a feedEntry are zero.
const feedColumns = `appointments.id, kind, appointments.status, start_at, end_at, address, revision,
	appointments.updated_at, clients.name AS client_name, placement`

type feedEntry struct {
	model.Appointment
	ClientName string
	Placement  *string
}

// GetFeedURL returns the feed address of an artist, or nil while the feed is off.
func (s *Service) GetFeedURL(ctx context.Context, artistID uuid.UUID) (*string, error) {
	var feed model.CalendarFeed
	err := s.DB.WithContext(ctx).Take(&feed, "artist_id = ?", artistID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("load calendar feed of artist %s: %w", artistID, err)
	}
	return new(s.buildFeedURL(feed)), nil
}

// CreateFeed returns a new feed address and revokes the previous one.
func (s *Service) CreateFeed(ctx context.Context, artistID uuid.UUID) (string, error) {
	feed := model.CalendarFeed{ArtistID: artistID, Token: token.Generate()}
	if err := s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&feed).Error; err != nil {
		return "", fmt.Errorf("create calendar feed of artist %s: %w", artistID, err)
	}
	return s.buildFeedURL(feed), nil
}

// DeleteFeed revokes the feed address of an artist, if there is one.
func (s *Service) DeleteFeed(ctx context.Context, artistID uuid.UUID) error {
	if err := s.DB.WithContext(ctx).Delete(&model.CalendarFeed{}, "artist_id = ?", artistID).Error; err != nil {
		return fmt.Errorf("delete calendar feed of artist %s: %w", artistID, err)
	}
	return nil
}

// RenderFeed returns the calendar of feedToken: the appointments that are not cancelled and start
// after now less feedHistory. It holds no contact details and no health answers.
func (s *Service) RenderFeed(ctx context.Context, feedToken string) (string, error) {
	db := s.DB.WithContext(ctx)
	var artist model.Artist
	err := db.Select("id", "display_name").
		Joins("JOIN calendar_feeds ON calendar_feeds.artist_id = artists.id").
		Take(&artist, "calendar_feeds.token = ? AND deletion_requested_at IS NULL", feedToken).Error
	if err != nil {
		return "", fmt.Errorf("load artist of calendar feed: %w", err)
	}
	var entries []feedEntry
	err = db.Table("appointments").
		Select(feedColumns).
		Joins("JOIN booking_requests ON booking_requests.id = appointments.request_id").
		Joins("JOIN clients ON clients.id = booking_requests.client_id").
		Where("appointments.artist_id = ? AND appointments.status <> ? AND appointments.start_at > ?",
			artist.ID, model.AppointmentCancelled, s.Clock.Now().Add(-feedHistory)).
		Order("appointments.start_at").
		Find(&entries).Error
	if err != nil {
		return "", fmt.Errorf("load feed appointments of artist %s: %w", artist.ID, err)
	}
	return buildFeed(artist.DisplayName, entries), nil
}

func (s *Service) buildFeedURL(feed model.CalendarFeed) string {
	return s.PublicURL + FeedPathPrefix + feed.Token + FeedPathSuffix
}

func buildFeed(artistName string, entries []feedEntry) string {
	calendar := newCalendar()
	calendar.SetName(sanitizeText(artistName + " (Needlebook)"))
	calendar.SetRefreshInterval(feedRefreshInterval)
	calendar.SetXPublishedTTL(feedRefreshInterval)
	for _, entry := range entries {
		event := addEvent(calendar, entry.Appointment, entry.ClientName)
		if entry.Placement != nil {
			event.SetDescription(sanitizeText("Placement: " + *entry.Placement))
		}
	}
	if len(entries) == 0 {
		// RFC 5545 requires at least one component. A time zone is one that no calendar displays.
		observance := calendar.AddTimezone("UTC").AddStandard()
		observance.SetProperty(ics.ComponentPropertyDtStart, "19700101T000000")
		observance.SetProperty(ics.ComponentProperty(ics.PropertyTzoffsetfrom), "+0000")
		observance.SetProperty(ics.ComponentProperty(ics.PropertyTzoffsetto), "+0000")
	}
	return serializeCalendar(calendar)
}
