package database

import (
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// The row locks. ForNoKeyUpdate does not block inserts that reference the row.
var (
	ForUpdate      = clause.Locking{Strength: clause.LockingStrengthUpdate}
	ForNoKeyUpdate = clause.Locking{Strength: "NO KEY UPDATE"}
)

// LockKey takes an advisory lock on key until tx ends, for work that has no row to lock yet.
func LockKey(tx *gorm.DB, key string) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", key).Error; err != nil {
		return fmt.Errorf("take advisory lock: %w", err)
	}
	return nil
}
