package artist

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/media"
	"needlebook/server/internal/model"
)

// Profile is an artist with the FAQs in display order.
type Profile struct {
	model.Artist
	Faqs []model.Faq
}

// GetProfile returns the profile of an artist.
func (s *Service) GetProfile(ctx context.Context, artistID uuid.UUID) (Profile, error) {
	artist, err := Load(s.DB.WithContext(ctx), artistID)
	if err != nil {
		return Profile{}, err
	}
	faqs, err := s.ListFaqs(ctx, artistID)
	return Profile{Artist: artist, Faqs: faqs}, err
}

// ListFaqs returns the Question and Answer of each FAQ of an artist in display order.
func (s *Service) ListFaqs(ctx context.Context, artistID uuid.UUID) ([]model.Faq, error) {
	var faqs []model.Faq
	if err := s.DB.WithContext(ctx).Select("question", "answer").Order("position").Find(&faqs, "artist_id = ?", artistID).Error; err != nil {
		return nil, fmt.Errorf("list FAQs of artist %s: %w", artistID, err)
	}
	return faqs, nil
}

// UpdateProfile applies all of patch or none of it.
func (s *Service) UpdateProfile(ctx context.Context, artistID uuid.UUID, patch Patch) (Profile, error) {
	err := RunLocked(s.DB.WithContext(ctx), artistID, func(tx *gorm.DB, artist model.Artist) error {
		if fieldErrors := applyPatch(&artist, patch); len(fieldErrors) > 0 {
			return apperror.NewValidationError(fieldErrors)
		}
		if patch.Faqs != nil {
			if err := replaceFaqs(tx, artistID, *patch.Faqs); err != nil {
				return err
			}
		}
		if patch.AvatarImageID != nil {
			if err := s.replaceAvatar(tx, &artist, *patch.AvatarImageID); err != nil {
				return err
			}
		}
		return updateArtist(tx, artist)
	})
	if err != nil {
		return Profile{}, err
	}
	return s.GetProfile(ctx, artistID)
}

// updateArtist writes every column of an artist that Lock returned in tx.
func updateArtist(tx *gorm.DB, artist model.Artist) error {
	if err := tx.Select("*").Updates(&artist).Error; err != nil {
		return fmt.Errorf("update artist %s: %w", artist.ID, err)
	}
	return nil
}

func replaceFaqs(tx *gorm.DB, artistID uuid.UUID, inputs []FaqInput) error {
	faqs, fieldErrors := buildFaqs(artistID, inputs)
	if len(fieldErrors) > 0 {
		return apperror.NewValidationError(fieldErrors)
	}
	if err := tx.Delete(&model.Faq{}, "artist_id = ?", artistID).Error; err != nil {
		return fmt.Errorf("delete FAQs of artist %s: %w", artistID, err)
	}
	if len(faqs) == 0 {
		return nil
	}
	if err := tx.Create(&faqs).Error; err != nil {
		return fmt.Errorf("insert FAQs of artist %s: %w", artistID, err)
	}
	return nil
}

func (s *Service) replaceAvatar(tx *gorm.DB, artist *model.Artist, imageID uuid.NullUUID) error {
	if previousID := artist.AvatarImageID; previousID != nil {
		if *previousID == imageID.UUID {
			return nil
		}
		if err := media.Delete(tx, artist.ID, *previousID); err != nil {
			return err
		}
	}
	if !imageID.Valid {
		artist.AvatarImageID = nil
		return nil
	}
	artist.AvatarImageID = &imageID.UUID
	return s.Media.Attach(tx, artist.ID, imageID.UUID, media.Attachment{IsPublic: true})
}
