-- +goose Up
CREATE TABLE users (
    id                    uuid PRIMARY KEY,
    email                 text NOT NULL,
    password_hash         text,
    email_verified_at     timestamptz,
    deletion_requested_at timestamptz,
    created_at            timestamptz NOT NULL
);
-- The address of a deleted account is free before the account is erased.
CREATE UNIQUE INDEX users_active_email ON users (email) WHERE deletion_requested_at IS NULL;
CREATE INDEX ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

CREATE TABLE sessions (
    id            uuid PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    is_magic_link boolean NOT NULL,
    generation    integer NOT NULL,
    rotated_at    timestamptz NOT NULL,
    expires_at    timestamptz NOT NULL,
    created_at    timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE one_time_codes (
    id            uuid PRIMARY KEY,
    user_id       uuid REFERENCES users ON DELETE CASCADE,
    purpose       text NOT NULL,
    subject       text NOT NULL,
    token_hash    text NOT NULL UNIQUE,
    code_hash     text NOT NULL,
    failure_count integer NOT NULL,
    expires_at    timestamptz NOT NULL,
    consumed_at   timestamptz,
    created_at    timestamptz NOT NULL
);
CREATE INDEX ON one_time_codes (subject, purpose);
CREATE INDEX ON one_time_codes (user_id);
CREATE INDEX ON one_time_codes (expires_at);
