package client

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"needlebook/server/internal/database"
	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
)

// FindOrCreate returns the client with this channel, contact and name, ignoring case and accents
// in the name, or inserts one. It never changes a stored client, so a WhatsApp client without
// recorded consent does not match: the consent given on the form goes on a new record.
func (s *Service) FindOrCreate(tx *gorm.DB, artistID uuid.UUID, name string, contact Contact) (model.Client, error) {
	name = display.CollapseWhitespace(name)
	// The lock keeps a concurrent erasure from deleting the match before its request is inserted.
	query := tx.Clauses(clause.Locking{Strength: "KEY SHARE"}).Scopes(MatchContact(contact)).
		Where("artist_id = ? AND preferred_channel = ? AND search_name = normalize_search_text(?)", artistID, contact.Channel, name)
	if contact.Channel == model.ChannelWhatsapp {
		query = query.Where("whatsapp_consent_at IS NOT NULL")
	}
	var client model.Client
	err := query.Take(&client).Error
	if err == nil {
		return client, nil
	}
	if !errors.Is(err, gorm.ErrRecordNotFound) {
		return model.Client{}, fmt.Errorf("match client of artist %s: %w", artistID, err)
	}

	now := s.Clock.Now()
	client = model.Client{ID: database.NewID(), ArtistID: artistID, Name: name, PreferredChannel: &contact.Channel, CreatedAt: now}
	if contact.Channel == model.ChannelWhatsapp {
		client.WhatsappNumber, client.WhatsappConsentAt = &contact.Address, &now
	} else {
		client.Email = &contact.Address
	}
	if err := tx.Create(&client).Error; err != nil {
		return model.Client{}, fmt.Errorf("insert client of artist %s: %w", artistID, err)
	}
	return client, nil
}

// IsSubmissionDenied reports whether the artist denies submissions from contact, under any name.
func IsSubmissionDenied(db *gorm.DB, artistID uuid.UUID, contact Contact) (bool, error) {
	var deniedCount int64
	err := db.Model(&model.Client{}).Scopes(MatchContact(contact)).
		Where("artist_id = ? AND is_submission_denied", artistID).Count(&deniedCount).Error
	if err != nil {
		return false, fmt.Errorf("look up denied clients of artist %s: %w", artistID, err)
	}
	return deniedCount > 0, nil
}
