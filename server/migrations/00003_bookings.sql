-- +goose Up
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE booking_requests (
    id                        uuid PRIMARY KEY,
    artist_id                 uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    client_id                 uuid NOT NULL REFERENCES clients ON DELETE CASCADE,
    form_version_id           uuid REFERENCES form_versions ON DELETE CASCADE,
    flash_design_id           uuid REFERENCES flash_designs ON DELETE SET NULL,
    source                    text NOT NULL,
    status                    text NOT NULL,
    decline_reason            text,
    page_token                text NOT NULL UNIQUE,
    reply_token               text NOT NULL UNIQUE,
    idea                      text NOT NULL,
    placement                 text,
    size_cm                   double precision,
    budget_minor              bigint,
    cover_image_id            uuid REFERENCES images ON DELETE SET NULL,
    is_first_tattoo           boolean NOT NULL,
    is_shortlisted            boolean NOT NULL,
    has_unread_messages       boolean NOT NULL,
    planned_appointment_count integer NOT NULL,
    currency                  text NOT NULL,
    price_minor               bigint,
    deposit_minor             bigint,
    deposit_due_at            timestamptz,
    deposit_reported_at       timestamptz,
    deposit_reminded_at       timestamptz,
    overdue_notified_at       timestamptz,
    submitted_at              timestamptz NOT NULL,
    updated_at                timestamptz NOT NULL
);
CREATE INDEX ON booking_requests (artist_id, status, submitted_at, id);
CREATE INDEX ON booking_requests (client_id);
CREATE INDEX ON booking_requests (cover_image_id) WHERE cover_image_id IS NOT NULL;
CREATE INDEX ON booking_requests (flash_design_id) WHERE flash_design_id IS NOT NULL;
ALTER TABLE images ADD FOREIGN KEY (request_id) REFERENCES booking_requests ON DELETE CASCADE;

CREATE TABLE appointments (
    id                   uuid PRIMARY KEY,
    artist_id            uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    request_id           uuid NOT NULL REFERENCES booking_requests ON DELETE CASCADE,
    kind                 text NOT NULL,
    status               text NOT NULL,
    is_no_show           boolean NOT NULL,
    is_messaging_enabled boolean NOT NULL,
    start_at             timestamptz NOT NULL,
    end_at               timestamptz NOT NULL CHECK (end_at > start_at),
    timezone             text NOT NULL,
    address              text NOT NULL,
    revision             integer NOT NULL,
    updated_at           timestamptz NOT NULL,
    CONSTRAINT appointments_do_not_overlap EXCLUDE USING gist
        (artist_id WITH =, tstzrange(start_at, end_at) WITH &&) WHERE (status <> 'cancelled')
);
CREATE INDEX ON appointments (artist_id, start_at);
CREATE INDEX ON appointments (request_id);

CREATE TABLE slot_offers (
    id             uuid PRIMARY KEY,
    artist_id      uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    request_id     uuid NOT NULL REFERENCES booking_requests ON DELETE CASCADE,
    appointment_id uuid REFERENCES appointments ON DELETE CASCADE,
    kind           text NOT NULL,
    state          text NOT NULL,
    starts         jsonb NOT NULL,
    duration_min   integer NOT NULL,
    token          text NOT NULL UNIQUE,
    expires_at     timestamptz NOT NULL,
    chosen_start   timestamptz,
    created_at     timestamptz NOT NULL
);
CREATE INDEX ON slot_offers (request_id);
CREATE INDEX ON slot_offers (artist_id, state);
CREATE INDEX ON slot_offers (appointment_id) WHERE appointment_id IS NOT NULL;
CREATE INDEX ON slot_offers (expires_at) WHERE state = 'open';
CREATE UNIQUE INDEX slot_offers_one_open ON slot_offers (request_id) WHERE state = 'open';
