-- +goose Up
CREATE TABLE users (
    id                    uuid PRIMARY KEY,
    email                 text NOT NULL UNIQUE,
    password_hash         text,
    email_verified_at     timestamptz,
    deletion_requested_at timestamptz,
    created_at            timestamptz NOT NULL
);
