-- +goose Up
CREATE TABLE consent_settings (
    artist_id  uuid PRIMARY KEY REFERENCES artists ON DELETE CASCADE,
    is_enabled boolean NOT NULL
);

CREATE TABLE consent_records (
    id                   uuid PRIMARY KEY,
    artist_id            uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    request_id           uuid REFERENCES booking_requests ON DELETE CASCADE,
    appointment_id       uuid UNIQUE REFERENCES appointments ON DELETE CASCADE,
    form_version_id      uuid NOT NULL REFERENCES form_versions ON DELETE CASCADE,
    appointment_start_at timestamptz NOT NULL,
    timezone             text NOT NULL,
    signer_name          text NOT NULL,
    date_of_birth        date NOT NULL,
    is_underage          boolean NOT NULL,
    answers              jsonb NOT NULL,
    signature_path       text NOT NULL,
    signed_at            timestamptz NOT NULL,
    id_checked_at        timestamptz,
    erase_at             timestamptz,
    -- A record outlives its request only while its erasure is scheduled.
    CHECK (request_id IS NOT NULL OR erase_at IS NOT NULL)
);
CREATE INDEX ON consent_records (artist_id, signed_at, id);
CREATE INDEX ON consent_records (request_id);
CREATE INDEX ON consent_records (form_version_id);
CREATE INDEX ON consent_records (erase_at) WHERE erase_at IS NOT NULL;

CREATE TABLE healed_photos (
    id                    uuid PRIMARY KEY,
    artist_id             uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    request_id            uuid NOT NULL REFERENCES booking_requests ON DELETE CASCADE,
    image_id              uuid NOT NULL UNIQUE REFERENCES images ON DELETE CASCADE,
    submission_id         uuid NOT NULL,
    is_posting_permitted  boolean NOT NULL,
    is_touch_up_requested boolean NOT NULL,
    created_at            timestamptz NOT NULL
);
CREATE INDEX ON healed_photos (artist_id);
CREATE INDEX ON healed_photos (request_id);

CREATE TABLE import_files (
    id         uuid PRIMARY KEY,
    artist_id  uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    content    bytea NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON import_files (artist_id);
CREATE INDEX ON import_files (created_at);

-- The start that a booking had in its file, so that a repeated import recognises it after it was moved or cancelled.
CREATE TABLE import_origins (
    request_id uuid PRIMARY KEY REFERENCES booking_requests ON DELETE CASCADE,
    start_at   timestamptz NOT NULL
);

-- An answer as one cell of an export. Images are the paths of their files in the archive.
CREATE FUNCTION format_exported_answer(value jsonb) RETURNS text
    LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
    RETURN COALESCE(value ->> 'text', value ->> 'number', value ->> 'boolean',
        (SELECT string_agg(choice, ', ') FROM jsonb_array_elements_text(value -> 'choices') AS choice),
        (SELECT string_agg('photos/' || id || '.jpg', ', ') FROM jsonb_array_elements_text(value -> 'imageIds') AS id));
