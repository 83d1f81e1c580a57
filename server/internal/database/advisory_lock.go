package database

import (
	"fmt"

	"gorm.io/gorm"
)

// LockKey takes an advisory lock on key until tx ends, for work that has no row to lock yet.
func LockKey(tx *gorm.DB, key string) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", key).Error; err != nil {
		return fmt.Errorf("take advisory lock: %w", err)
	}
	return nil
}
