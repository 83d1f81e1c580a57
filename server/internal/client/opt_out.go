package client

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/model"
	"needlebook/server/internal/realtime"
)

// optOut is a row of opt_outs, with the address in place of its hash.
type optOut struct {
	// ArtistID is null for a WhatsApp number.
	ArtistID uuid.NullUUID
	Address  string
}

// IsOptedOut reports whether contact has sent STOP: to any artist on WhatsApp, to artistID by email.
func IsOptedOut(db *gorm.DB, artistID uuid.UUID, contact Contact) (bool, error) {
	optOuts, err := loadOptOuts(db, contact.Address)
	return slices.Contains(optOuts, buildOptOut(artistID, contact)), err
}

// SetOptOut records STOP or START, and publishes an update of each request that it affects.
// artistID is ignored on WhatsApp.
func (s *Service) SetOptOut(tx *gorm.DB, artistID uuid.UUID, contact Contact, isOptedOut bool) error {
	statement := "DELETE FROM opt_outs WHERE artist_id IS NOT DISTINCT FROM ? AND address_hash = hash_text(?)"
	if isOptedOut {
		statement = "INSERT INTO opt_outs (artist_id, address_hash) VALUES (?, hash_text(?)) ON CONFLICT DO NOTHING"
	}
	owner := buildOptOut(artistID, contact).ArtistID
	result := tx.Exec(statement, owner, contact.Address)
	if result.Error != nil {
		return fmt.Errorf("set %s opt-out to %t: %w", contact.Channel, isOptedOut, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}

	clients := tx.Model(&model.Client{}).Scopes(MatchContact(contact))
	if owner.Valid {
		clients = clients.Where("artist_id = ?", artistID)
	}
	var clientIDs []uuid.UUID
	if err := clients.Pluck("id", &clientIDs).Error; err != nil {
		return fmt.Errorf("list clients of %s opt-out: %w", contact.Channel, err)
	}
	return realtime.PublishRequestUpdates(tx, "client_id IN ?", clientIDs)
}

func buildOptOut(artistID uuid.UUID, contact Contact) optOut {
	if contact.Channel == model.ChannelWhatsapp {
		return optOut{Address: contact.Address}
	}
	return optOut{ArtistID: uuid.NullUUID{UUID: artistID, Valid: true}, Address: contact.Address}
}

// loadOptOuts returns the opt-outs of addresses for every artist. A normalised address has no comma.
func loadOptOuts(db *gorm.DB, addresses ...string) ([]optOut, error) {
	var optOuts []optOut
	// The subquery hides the number of addresses from the planner, which would otherwise plan each call.
	err := db.Raw(`SELECT artist_id, address FROM unnest(string_to_array((SELECT ?::text), ',')) AS address
		JOIN opt_outs ON address_hash = hash_text(address)`, strings.Join(addresses, ",")).Scan(&optOuts).Error
	if err != nil {
		return nil, fmt.Errorf("load opt-outs of %d addresses: %w", len(addresses), err)
	}
	return optOuts, nil
}
