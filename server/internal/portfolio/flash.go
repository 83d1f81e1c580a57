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
	"needlebook/server/internal/realtime"
)

const maxFlashDesignCount = 200

var errTooManyFlashDesigns = apperror.New(apperror.CodeValidation,
	fmt.Sprintf("You can list %d flash designs. Remove one to add another.", maxFlashDesignCount))

// FlashInput describes a design. PriceMinor is in the currency of the profile.
type FlashInput struct {
	// ID is client-generated. Repeating it on creation returns the stored design.
	ID *uuid.UUID
	// ImageID is required on creation. On update, nil keeps the image.
	ImageID      *uuid.UUID
	Title        string
	SizeCm       float64
	PriceMinor   int64
	DurationMin  int
	IsRepeatable bool
}

// LoadFlashDesign also returns an archived design, which its requests still show.
func LoadFlashDesign(db *gorm.DB, artistID, designID uuid.UUID) (model.FlashDesign, error) {
	return database.LoadOwned[model.FlashDesign](db, artistID, designID)
}

// ListFlashDesigns returns the designs that are not archived: available ones first, then newest first.
func (s *Service) ListFlashDesigns(ctx context.Context, artistID uuid.UUID) ([]model.FlashDesign, error) {
	var designs []model.FlashDesign
	err := selectListedDesigns(s.DB.WithContext(ctx)).Order("is_taken, created_at DESC, id DESC").
		Find(&designs, "artist_id = ?", artistID).Error
	if err != nil {
		return nil, fmt.Errorf("list flash designs of artist %s: %w", artistID, err)
	}
	return designs, nil
}

// CreateFlashDesign publishes a design with an unattached image.
func (s *Service) CreateFlashDesign(ctx context.Context, artistID uuid.UUID, input FlashInput) (model.FlashDesign, error) {
	if input.ImageID == nil {
		return model.FlashDesign{}, apperror.NewFieldError("imageId", "Add a picture of the design.")
	}
	design := model.FlashDesign{ID: database.ResolveID(input.ID), ArtistID: artistID, ImageID: *input.ImageID, CreatedAt: s.Clock.Now()}
	err := artist.RunLocked(s.DB.WithContext(ctx), artistID, func(tx *gorm.DB, owner model.Artist) error {
		if _, err := LoadFlashDesign(tx, artistID, design.ID); !errors.Is(err, gorm.ErrRecordNotFound) {
			return err
		}
		if err := applyFlashInput(&design, input, owner.Currency); err != nil {
			return err
		}
		if err := s.Media.Attach(tx, artistID, design.ImageID, media.Attachment{IsPublic: true}); err != nil {
			return err
		}
		return insertFlashDesign(tx, design)
	})
	if err != nil {
		return model.FlashDesign{}, err
	}
	return LoadFlashDesign(s.DB.WithContext(ctx), artistID, design.ID)
}

// UpdateFlashDesign replaces the description of a design.
func (s *Service) UpdateFlashDesign(ctx context.Context, artistID, designID uuid.UUID, input FlashInput) (model.FlashDesign, error) {
	err := artist.RunLocked(s.DB.WithContext(ctx), artistID, func(tx *gorm.DB, owner model.Artist) error {
		design, err := LoadFlashDesign(selectListedDesigns(tx), artistID, designID)
		if err != nil {
			return err
		}
		if err := applyFlashInput(&design, input, owner.Currency); err != nil {
			return err
		}
		if input.ImageID != nil && *input.ImageID != design.ImageID {
			if err := s.replaceFlashImage(tx, design, *input.ImageID); err != nil {
				return err
			}
		}
		err = tx.Select("title", "size_cm", "price_minor", "currency", "duration_min", "is_repeatable").Updates(&design).Error
		if err != nil {
			return fmt.Errorf("update flash design %s: %w", designID, err)
		}
		return realtime.PublishRequestUpdates(tx, "flash_design_id = ?", design.ID)
	})
	if err != nil {
		return model.FlashDesign{}, err
	}
	return LoadFlashDesign(s.DB.WithContext(ctx), artistID, designID)
}

// ArchiveFlashDesign takes a design and its image off the public page. Its requests keep it.
func (s *Service) ArchiveFlashDesign(ctx context.Context, artistID, designID uuid.UUID) error {
	return artist.RunLocked(s.DB.WithContext(ctx), artistID, func(tx *gorm.DB, _ model.Artist) error {
		design, err := LoadFlashDesign(selectListedDesigns(tx), artistID, designID)
		if err != nil {
			return err
		}
		if err := tx.Model(&design).Update("archived_at", s.Clock.Now()).Error; err != nil {
			return fmt.Errorf("archive flash design %s: %w", designID, err)
		}
		return media.SetPublic(tx, artistID, design.ImageID, false)
	})
}

func selectListedDesigns(db *gorm.DB) *gorm.DB {
	return db.Model(&model.FlashDesign{}).Where("archived_at IS NULL")
}

func applyFlashInput(design *model.FlashDesign, input FlashInput, currencyCode string) error {
	design.Title = display.CollapseWhitespace(input.Title)
	design.SizeCm = input.SizeCm
	design.PriceMinor = input.PriceMinor
	design.Currency = currencyCode
	design.DurationMin = input.DurationMin
	design.IsRepeatable = input.IsRepeatable
	if design.Title == "" {
		return apperror.NewFieldError("title", "Give the design a name.")
	}
	return nil
}

func insertFlashDesign(tx *gorm.DB, design model.FlashDesign) error {
	var designCount int64
	if err := selectListedDesigns(tx).Where("artist_id = ?", design.ArtistID).Count(&designCount).Error; err != nil {
		return fmt.Errorf("count flash designs of artist %s: %w", design.ArtistID, err)
	}
	if designCount >= maxFlashDesignCount {
		return errTooManyFlashDesigns
	}
	return database.InsertUnique(tx, &design)
}

// replaceFlashImage also updates the requests that use the previous image as their cover.
func (s *Service) replaceFlashImage(tx *gorm.DB, design model.FlashDesign, imageID uuid.UUID) error {
	previousImageID := design.ImageID
	if err := s.Media.Attach(tx, design.ArtistID, imageID, media.Attachment{IsPublic: true}); err != nil {
		return err
	}
	err := tx.Model(&model.BookingRequest{}).Where("cover_image_id = ?", previousImageID).UpdateColumn("cover_image_id", imageID).Error
	if err != nil {
		return fmt.Errorf("replace request covers of flash design %s: %w", design.ID, err)
	}
	if err := tx.Model(&design).Update("image_id", imageID).Error; err != nil {
		return fmt.Errorf("replace image of flash design %s: %w", design.ID, err)
	}
	return media.Delete(tx, design.ArtistID, previousImageID)
}
