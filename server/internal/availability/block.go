package availability

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/artist"
	"needlebook/server/internal/clock"
	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
)

const distantBlockMessage = "Choose a date within 5 years of today."

// BlockInput is the period and note of a block.
type BlockInput struct {
	Interval
	Note string
}

// BlockDetail is a block with the number of scheduled appointments that it overlaps.
type BlockDetail struct {
	model.Block
	OverlappingAppointmentCount int
}

// ListBlocks returns the blocks that overlap period, earliest first.
func (s *Service) ListBlocks(ctx context.Context, artistID uuid.UUID, period Interval) ([]BlockDetail, error) {
	if period.IsEmpty() {
		return nil, errEmptyRange
	}
	var blocks []BlockDetail
	err := selectBlockDetails(s.DB.WithContext(ctx), artistID).
		Where("tstzrange(start_at, end_at) && tstzrange(?, ?)", period.StartAt, period.EndAt).
		Order("start_at, id").
		Find(&blocks).Error
	if err != nil {
		return nil, fmt.Errorf("list blocks of artist %s: %w", artistID, err)
	}
	return blocks, nil
}

// CreateBlock blocks a period and keeps the appointments in it. Repeating requestedID returns
// the first block.
func (s *Service) CreateBlock(ctx context.Context, artistID uuid.UUID, requestedID *uuid.UUID, input BlockInput) (BlockDetail, error) {
	return s.writeBlock(ctx, artistID, database.ResolveID(requestedID), input, func(tx *gorm.DB, block *model.Block) error {
		return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(block).Error
	})
}

// UpdateBlock replaces the period and note of a block.
func (s *Service) UpdateBlock(ctx context.Context, artistID, blockID uuid.UUID, input BlockInput) (BlockDetail, error) {
	return s.writeBlock(ctx, artistID, blockID, input, func(tx *gorm.DB, block *model.Block) error {
		return tx.Where("id = ? AND artist_id = ?", blockID, artistID).Select("start_at", "end_at", "note").Updates(block).Error
	})
}

// DeleteBlock frees the period of a block.
func (s *Service) DeleteBlock(ctx context.Context, artistID, blockID uuid.UUID) error {
	return database.DeleteOwned[model.Block](s.DB.WithContext(ctx), artistID, blockID)
}

// writeBlock validates input, calls write under artist.Lock so that it is ordered against picks,
// and returns the stored block. A blockID of another artist is not found.
func (s *Service) writeBlock(ctx context.Context, artistID, blockID uuid.UUID, input BlockInput, write func(*gorm.DB, *model.Block) error) (BlockDetail, error) {
	block := model.Block{
		ID:       blockID,
		ArtistID: artistID,
		StartAt:  input.StartAt.Truncate(time.Microsecond),
		EndAt:    input.EndAt.Truncate(time.Microsecond),
		Note:     strings.TrimSpace(input.Note),
	}
	if err := validateBlock(block, s.Clock.Now()); err != nil {
		return BlockDetail{}, err
	}
	var detail BlockDetail
	err := artist.RunLocked(s.DB.WithContext(ctx), artistID, func(tx *gorm.DB, _ model.Artist) error {
		if err := write(tx, &block); err != nil {
			return err
		}
		return selectBlockDetails(tx, artistID).Take(&detail, "id = ?", blockID).Error
	})
	if err != nil {
		return BlockDetail{}, fmt.Errorf("write block %s: %w", blockID, err)
	}
	return detail, nil
}

func validateBlock(block model.Block, now time.Time) error {
	switch {
	case clock.IsDistant(block.StartAt, now):
		return apperror.NewFieldError("startAt", distantBlockMessage)
	case clock.IsDistant(block.EndAt, now):
		return apperror.NewFieldError("endAt", distantBlockMessage)
	case !block.EndAt.After(block.StartAt):
		return apperror.NewFieldError("endAt", endBeforeStartMessage)
	default:
		return nil
	}
}

func selectBlockDetails(db *gorm.DB, artistID uuid.UUID) *gorm.DB {
	return db.Table("blocks").Where("artist_id = ?", artistID).Select(`blocks.*, (
		SELECT count(*) FROM appointments
		WHERE appointments.artist_id = blocks.artist_id AND appointments.status = 'scheduled'
			AND tstzrange(appointments.start_at, appointments.end_at) && tstzrange(blocks.start_at, blocks.end_at)
	) AS overlapping_appointment_count`)
}
