-- +goose Up
CREATE TABLE portfolio_items (
    id         uuid PRIMARY KEY,
    artist_id  uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    image_id   uuid NOT NULL UNIQUE REFERENCES images ON DELETE CASCADE,
    caption    text NOT NULL,
    style_tag  text NOT NULL,
    placement  text NOT NULL,
    is_healed  boolean NOT NULL,
    position   integer NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON portfolio_items (artist_id, position);

CREATE TABLE waitlist_entries (
    id                   uuid PRIMARY KEY,
    artist_id            uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    email                text NOT NULL,
    token                text NOT NULL UNIQUE,
    confirmation_count   integer NOT NULL,
    confirmation_sent_at timestamptz NOT NULL,
    confirmed_at         timestamptz,
    next_opening_number  integer NOT NULL,
    created_at           timestamptz NOT NULL,
    UNIQUE (artist_id, email)
);
CREATE INDEX ON waitlist_entries (artist_id, next_opening_number) WHERE confirmed_at IS NOT NULL;
CREATE INDEX ON waitlist_entries (email) WHERE confirmed_at IS NULL;
CREATE INDEX ON waitlist_entries (confirmation_sent_at) WHERE confirmed_at IS NULL;
