// Package client manages the clients of an artist, their contacts and their opt-outs.
package client

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/clock"
	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
)

// listedColumns are the columns that a list row shows or sorts by.
const listedColumns = "id, name, search_name, email, whatsapp_number, preferred_channel, allergies, is_submission_denied"

const derivedColumns = `
	(SELECT count(*) FROM booking_requests WHERE client_id = clients.id) AS request_count,
	to_json(NULLIF(ARRAY(SELECT allergy_answer FROM booking_requests
		WHERE client_id = clients.id AND allergy_answer <> '' ORDER BY submitted_at, id), '{}')) AS allergy_answers,
	(SELECT count(*) FROM booking_requests JOIN appointments ON appointments.request_id = booking_requests.id
		WHERE booking_requests.client_id = clients.id AND appointments.is_no_show) AS no_show_count`

// Service manages clients.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}

// Summary is a client with the counts that a list shows.
type Summary struct {
	model.Client
	// SearchName is Name without case and accents. Lists sort by it.
	SearchName   string
	RequestCount int
	NoShowCount  int
	// AllergyAnswers are those of all requests of the client, oldest first.
	AllergyAnswers []string `gorm:"serializer:json"`
}

// Detail is a Summary with the opt-out state of the preferred channel.
type Detail struct {
	Summary
	IsOptedOut bool
}

type sortKey struct {
	SearchName string    `json:"searchName"`
	ID         uuid.UUID `json:"id"`
}

// Get returns one client of the artist.
func (s *Service) Get(ctx context.Context, artistID, clientID uuid.UUID) (Detail, error) {
	db := s.DB.WithContext(ctx)
	var detail Detail
	err := selectSummaries(db, artistID, "clients.*").Take(&detail.Summary, "clients.id = ?", clientID).Error
	if err != nil {
		return Detail{}, fmt.Errorf("load client %s: %w", clientID, err)
	}
	if preferred, hasContact := GetPreferredContact(detail.Client); hasContact {
		detail.IsOptedOut, err = IsOptedOut(db, artistID, preferred)
	}
	return detail, err
}

// List returns the clients that match search, ordered by name. Of the stored columns, only listedColumns are set.
func (s *Service) List(
	ctx context.Context, artistID uuid.UUID, search string, page database.PageRequest,
) (database.Page[Summary], error) {
	return RunSearch(s.DB.WithContext(ctx), search, func(db *gorm.DB) (database.Page[Summary], error) {
		return loadPage(db, artistID, search, page)
	})
}

func loadPage(db *gorm.DB, artistID uuid.UUID, search string, page database.PageRequest) (database.Page[Summary], error) {
	query := selectSummaries(db, artistID, listedColumns).Scopes(MatchName(search))
	if page.Cursor != "" {
		after, err := database.DecodeCursor[sortKey](page.Cursor)
		if err != nil {
			return database.Page[Summary]{}, err
		}
		query = query.Where("(clients.search_name, clients.id) > (?, ?)", after.SearchName, after.ID)
	}
	var summaries []Summary
	if err := query.Order("clients.search_name, clients.id").Limit(page.Limit + 1).Find(&summaries).Error; err != nil {
		return database.Page[Summary]{}, fmt.Errorf("list clients of artist %s: %w", artistID, err)
	}
	return database.NewPage(summaries, page.Limit, func(summary Summary) sortKey {
		return sortKey{SearchName: summary.SearchName, ID: summary.ID}
	})
}

func selectSummaries(db *gorm.DB, artistID uuid.UUID, storedColumns string) *gorm.DB {
	return db.Table("clients").Select(storedColumns+","+derivedColumns).Where("clients.artist_id = ?", artistID)
}
