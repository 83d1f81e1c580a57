-- +goose Up
-- An imported deposit was paid on an unknown date, so it belongs to no month.
ALTER TABLE payments ADD COLUMN is_imported boolean NOT NULL DEFAULT false;
