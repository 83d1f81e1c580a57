package client

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
	"needlebook/server/internal/realtime"
)

// Input is a client that the artist enters or imports. Only Name is required.
type Input struct {
	// ID is client-generated. Repeating it returns the stored client.
	ID    *uuid.UUID
	Name  string
	Email string
	// WhatsappNumber must include its country code.
	WhatsappNumber string
	// PreferredChannel defaults to email, then to WhatsApp with consent.
	PreferredChannel   *model.Channel
	HasWhatsappConsent bool
	Notes              string
	Allergies          string
}

// Load returns the row of one client of the artist.
func Load(db *gorm.DB, artistID, clientID uuid.UUID) (model.Client, error) {
	return database.LoadOwned[model.Client](db, artistID, clientID)
}

// Create adds a client.
func (s *Service) Create(ctx context.Context, artistID uuid.UUID, input Input) (Detail, error) {
	client, err := s.Insert(s.DB.WithContext(ctx), artistID, input)
	if err != nil {
		return Detail{}, err
	}
	return s.Get(ctx, artistID, client.ID)
}

// Insert validates input and adds a client in tx.
func (s *Service) Insert(tx *gorm.DB, artistID uuid.UUID, input Input) (model.Client, error) {
	client := model.Client{ID: database.ResolveID(input.ID), ArtistID: artistID, CreatedAt: s.Clock.Now()}
	err := applyPatch(&client, Patch{
		Name:               &input.Name,
		Email:              &input.Email,
		WhatsappNumber:     &input.WhatsappNumber,
		PreferredChannel:   input.PreferredChannel,
		HasWhatsappConsent: &input.HasWhatsappConsent,
		Notes:              &input.Notes,
		Allergies:          &input.Allergies,
	}, client.CreatedAt)
	if err != nil {
		return model.Client{}, err
	}
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&client)
	if result.Error != nil {
		return model.Client{}, fmt.Errorf("insert client %s: %w", client.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return Load(tx, artistID, client.ID)
	}
	return client, nil
}

// Update applies all of patch or none of it. Replacing or removing a contact rotates the tokens of
// the client, because a mistyped address belongs to a third party.
func (s *Service) Update(ctx context.Context, artistID, clientID uuid.UUID, patch Patch) (Detail, error) {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Requests are locked before their client, in the order that erasure uses.
		if _, err := lockRequests(tx, artistID, clientID); err != nil {
			return err
		}
		stored, err := database.LockOwned[model.Client](tx, artistID, clientID)
		if err != nil {
			return err
		}
		client := stored
		if err := applyPatch(&client, patch, s.Clock.Now()); err != nil {
			return err
		}
		if err := tx.Select("*").Updates(&client).Error; err != nil {
			return fmt.Errorf("update client %s: %w", clientID, err)
		}
		if isAddressRevoked(stored.Email, client.Email) || isAddressRevoked(stored.WhatsappNumber, client.WhatsappNumber) {
			if err := rotateTokens(tx, client); err != nil {
				return err
			}
		}
		return realtime.PublishRequestUpdates(tx, "client_id = ?", clientID)
	})
	if err != nil {
		return Detail{}, err
	}
	return s.Get(ctx, artistID, clientID)
}
