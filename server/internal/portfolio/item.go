package portfolio

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/artist"
	"needlebook/server/internal/database"
	"needlebook/server/internal/display"
	"needlebook/server/internal/media"
	"needlebook/server/internal/model"
)

const maxItemCount = 200

var errPortfolioFull = apperror.New(apperror.CodeValidation,
	fmt.Sprintf("Your portfolio can hold %d photos. Remove one to add another.", maxItemCount))

// ItemPatch changes the fields that are not nil.
type ItemPatch struct {
	Caption   *string
	Placement *string
	StyleTag  *string
}

// ItemInput is a new item. Repeating its ID returns the stored item.
type ItemInput struct {
	ItemPatch
	ID      *uuid.UUID
	ImageID uuid.UUID
}

// ListItems returns the portfolio in display order.
func (s *Service) ListItems(ctx context.Context, artistID uuid.UUID) ([]model.PortfolioItem, error) {
	// The public page reads this on every visit, so the columns that nothing shows are left out.
	return loadItems(s.DB.WithContext(ctx).Omit("artist_id", "position", "created_at"), artistID)
}

// CreateItem publishes an unattached image at the start of the portfolio.
func (s *Service) CreateItem(ctx context.Context, artistID uuid.UUID, input ItemInput) (model.PortfolioItem, error) {
	itemID := database.ResolveID(input.ID)
	var item model.PortfolioItem
	err := artist.RunLocked(s.DB.WithContext(ctx), artistID, func(tx *gorm.DB, _ model.Artist) (err error) {
		if item, err = database.LoadOwned[model.PortfolioItem](tx, artistID, itemID); !errors.Is(err, gorm.ErrRecordNotFound) {
			return err
		}
		if err := s.Media.Attach(tx, artistID, input.ImageID, media.Attachment{IsPublic: true}); err != nil {
			return err
		}
		item = model.PortfolioItem{ID: itemID, ArtistID: artistID, ImageID: input.ImageID}
		applyItemPatch(&item, input.ItemPatch)
		return s.prependItem(tx, &item)
	})
	return item, err
}

// AddHealedImage publishes an image of a request, once. The caller has checked that the client
// permits it. The image stays part of the request, and is erased with it. It takes artist.Lock.
func (s *Service) AddHealedImage(tx *gorm.DB, artistID, imageID uuid.UUID) (model.PortfolioItem, error) {
	if _, err := artist.Lock(tx, artistID); err != nil {
		return model.PortfolioItem{}, err
	}
	var item model.PortfolioItem
	result := tx.Find(&item, "image_id = ? AND artist_id = ?", imageID, artistID)
	if result.Error != nil {
		return model.PortfolioItem{}, fmt.Errorf("load portfolio item of image %s: %w", imageID, result.Error)
	}
	if result.RowsAffected > 0 {
		return item, nil
	}
	if err := media.SetPublic(tx, artistID, imageID, true); err != nil {
		return model.PortfolioItem{}, err
	}
	item = model.PortfolioItem{ID: database.NewID(), ArtistID: artistID, ImageID: imageID, IsHealed: true}
	err := s.prependItem(tx, &item)
	return item, err
}

// UpdateItem changes the texts of an item.
func (s *Service) UpdateItem(ctx context.Context, artistID, itemID uuid.UUID, patch ItemPatch) (model.PortfolioItem, error) {
	var item model.PortfolioItem
	err := artist.RunLocked(s.DB.WithContext(ctx), artistID, func(tx *gorm.DB, _ model.Artist) (err error) {
		if item, err = database.LoadOwned[model.PortfolioItem](tx, artistID, itemID); err != nil {
			return err
		}
		applyItemPatch(&item, patch)
		if err := tx.Select("caption", "placement", "style_tag").Updates(&item).Error; err != nil {
			return fmt.Errorf("update portfolio item %s: %w", itemID, err)
		}
		return nil
	})
	return item, err
}

// DeleteItem removes an item and erases its image. A healed photo becomes private again instead.
func (s *Service) DeleteItem(ctx context.Context, artistID, itemID uuid.UUID) error {
	return artist.RunLocked(s.DB.WithContext(ctx), artistID, func(tx *gorm.DB, _ model.Artist) error {
		item, err := database.LoadOwned[model.PortfolioItem](tx, artistID, itemID)
		if err != nil {
			return err
		}
		if err := tx.Delete(&item).Error; err != nil {
			return fmt.Errorf("delete portfolio item %s: %w", itemID, err)
		}
		if item.IsHealed {
			return media.SetPublic(tx, artistID, item.ImageID, false)
		}
		return media.Delete(tx, artistID, item.ImageID)
	})
}

// prependItem inserts item before the others. tx holds artist.Lock.
func (s *Service) prependItem(tx *gorm.DB, item *model.PortfolioItem) error {
	items, err := loadItems(tx, item.ArtistID)
	if err != nil {
		return err
	}
	if len(items) >= maxItemCount {
		return errPortfolioFull
	}
	if len(items) > 0 {
		item.Position = items[0].Position - 1
	}
	item.CreatedAt = s.Clock.Now()
	return database.InsertUnique(tx, item)
}

func applyItemPatch(item *model.PortfolioItem, patch ItemPatch) {
	if patch.Caption != nil {
		item.Caption = display.CollapseWhitespace(*patch.Caption)
	}
	if patch.Placement != nil {
		item.Placement = display.CollapseWhitespace(*patch.Placement)
	}
	if patch.StyleTag != nil {
		item.StyleTag = display.CollapseWhitespace(*patch.StyleTag)
	}
}

func loadItems(db *gorm.DB, artistID uuid.UUID) ([]model.PortfolioItem, error) {
	var items []model.PortfolioItem
	if err := db.Order("position").Find(&items, "artist_id = ?", artistID).Error; err != nil {
		return nil, fmt.Errorf("list portfolio of artist %s: %w", artistID, err)
	}
	return items, nil
}
