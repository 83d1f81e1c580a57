package portfolio

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/artist"
	"needlebook/server/internal/model"
)

// ReorderItems sets the display order to itemIDs. Items that it omits, such as one just added on
// another device, come first in their present order.
func (s *Service) ReorderItems(ctx context.Context, artistID uuid.UUID, itemIDs []uuid.UUID) ([]model.PortfolioItem, error) {
	err := artist.RunLocked(s.DB.WithContext(ctx), artistID, func(tx *gorm.DB, _ model.Artist) error {
		items, err := loadItems(tx, artistID)
		if err != nil {
			return err
		}
		orderedIDs, err := completeOrder(items, itemIDs)
		if err != nil {
			return err
		}
		// GORM would expand a slice parameter into a list, so the IDs travel as one string.
		err = tx.Exec("UPDATE portfolio_items SET position = array_position(string_to_array(?, ','), id::text) WHERE artist_id = ?",
			strings.Join(orderedIDs.Strings(), ","), artistID).Error
		if err != nil {
			return fmt.Errorf("reorder portfolio of artist %s: %w", artistID, err)
		}
		return nil
	})
	if err != nil {
		return nil, err
	}
	return s.ListItems(ctx, artistID)
}

// completeOrder returns the IDs of items that requestedIDs omits, followed by requestedIDs.
func completeOrder(items []model.PortfolioItem, requestedIDs []uuid.UUID) (uuid.UUIDs, error) {
	for index, itemID := range requestedIDs {
		if slices.Contains(requestedIDs[:index], itemID) {
			return nil, apperror.NewFieldError("ids", "A photo is listed twice.")
		}
	}
	var omittedIDs uuid.UUIDs
	for _, item := range items {
		if !slices.Contains(requestedIDs, item.ID) {
			omittedIDs = append(omittedIDs, item.ID)
		}
	}
	if len(omittedIDs)+len(requestedIDs) > len(items) {
		return nil, apperror.ErrNotFound
	}
	return append(omittedIDs, requestedIDs...), nil
}
