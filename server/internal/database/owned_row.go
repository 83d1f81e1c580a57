package database

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"needlebook/server/internal/apperror"
)

// LoadOwned returns the row with id. That of another artist is not found.
func LoadOwned[Row any](db *gorm.DB, artistID, id uuid.UUID) (Row, error) {
	var row Row
	if err := db.Take(&row, "id = ? AND artist_id = ?", id, artistID).Error; err != nil {
		return row, fmt.Errorf("load %T %s: %w", row, id, err)
	}
	return row, nil
}

// LockOwned is LoadOwned with the lock ForNoKeyUpdate.
func LockOwned[Row any](tx *gorm.DB, artistID, id uuid.UUID) (Row, error) {
	return LoadOwned[Row](tx.Clauses(ForNoKeyUpdate), artistID, id)
}

// MatchOwnedIDs restricts query to the rows of artistID among ids. No index serves IS NOT DISTINCT FROM:
// with an equality, a plan cached for an artist of average size would read every row of a large one.
func MatchOwnedIDs(query *gorm.DB, artistID uuid.UUID, ids []uuid.UUID) *gorm.DB {
	table := clause.Table{Name: clause.CurrentTable}
	return query.Where("?.id IN ? AND ?.artist_id IS NOT DISTINCT FROM ?", table, ids, table, artistID)
}

// DeleteOwned deletes the row with id. That of another artist is not found.
func DeleteOwned[Row any](db *gorm.DB, artistID, id uuid.UUID) error {
	var row Row
	result := db.Delete(&row, "id = ? AND artist_id = ?", id, artistID)
	if result.Error != nil {
		return fmt.Errorf("delete %T %s: %w", row, id, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.ErrNotFound
	}
	return nil
}

// InsertUnique inserts a row whose ID may be client-generated. The caller has ruled out a
// repeat, so an ID in use is that of another request or artist, and gives apperror.ErrNotFound.
func InsertUnique[Row any](tx *gorm.DB, row *Row) error {
	result := tx.Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoNothing: true}).Create(row)
	if result.Error != nil {
		return fmt.Errorf("insert %T: %w", *row, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.ErrNotFound
	}
	return nil
}

// ContainsID reports whether query selects a row with the client-generated id, which may be nil.
func ContainsID(query *gorm.DB, id *uuid.UUID) (bool, error) {
	if id == nil {
		return false, nil
	}
	var rowCount int64
	if err := query.Where("id = ?", *id).Count(&rowCount).Error; err != nil {
		return false, fmt.Errorf("look up client-generated ID %s: %w", *id, err)
	}
	return rowCount > 0, nil
}
