-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;
CREATE EXTENSION IF NOT EXISTS btree_gin;

-- unaccent is only STABLE. Naming its dictionary makes it safe for a generated column. An SQL
-- function could not be inlined here, and would be planned again in every statement.
-- +goose StatementBegin
CREATE FUNCTION normalize_search_text(value text) RETURNS text LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE STRICT AS $$
BEGIN
    RETURN lower(public.unaccent('public.unaccent', value));
END
$$;
-- +goose StatementEnd

-- Wildcards are escaped after normalisation, which can produce them from their full-width forms.
-- The cost keeps a generic plan, which assumes an artist of average size, on the trigram index.
-- +goose StatementBegin
CREATE FUNCTION build_search_pattern(value text) RETURNS text LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE STRICT COST 10000 AS $$
BEGIN
    RETURN '%' || regexp_replace(normalize_search_text(value), '[\\%_]', '\\\&', 'g') || '%';
END
$$;
-- +goose StatementEnd

-- The hash has no key, so that opt-outs and reserved handles survive a change of SECRET_KEY.
CREATE FUNCTION hash_text(value text) RETURNS bytea
    LANGUAGE sql STABLE PARALLEL SAFE STRICT
    RETURN sha256(convert_to(value, 'UTF8'));

CREATE TABLE reserved_handles (
    handle_hash bytea PRIMARY KEY
);

CREATE TABLE artists (
    id                    uuid PRIMARY KEY,
    auth_user_id          uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    display_name          text NOT NULL,
    handle                text NOT NULL UNIQUE,
    timezone              text NOT NULL,
    city                  text NOT NULL,
    bio                   text NOT NULL,
    avatar_image_id       uuid,
    style_tags            jsonb NOT NULL,
    policies              text NOT NULL,
    published             boolean NOT NULL,
    studio_address        text NOT NULL,
    currency              text NOT NULL,
    clock_format          text NOT NULL,
    payment_instructions  text NOT NULL,
    deposit_due_hours     integer NOT NULL,
    intake_mode           text NOT NULL,
    intake_opens_at       timestamptz,
    intake_closes_at      timestamptz,
    intake_closed_at      timestamptz,
    intake_opening_number integer NOT NULL DEFAULT 0,
    created_at            timestamptz NOT NULL,
    deletion_requested_at timestamptz
);

CREATE TABLE faqs (
    id        uuid PRIMARY KEY,
    artist_id uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    question  text NOT NULL,
    answer    text NOT NULL,
    position  integer NOT NULL,
    UNIQUE (artist_id, position)
);

CREATE TABLE images (
    id          uuid PRIMARY KEY,
    artist_id   uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    request_id  uuid,
    is_public   boolean NOT NULL,
    attached_at timestamptz,
    created_at  timestamptz NOT NULL
);
CREATE INDEX ON images (artist_id);
CREATE INDEX ON images (request_id);
CREATE INDEX ON images (created_at) WHERE attached_at IS NULL;
ALTER TABLE artists ADD FOREIGN KEY (avatar_image_id) REFERENCES images ON DELETE SET NULL;
CREATE INDEX ON artists (avatar_image_id);

CREATE TABLE image_erasures (
    image_id uuid PRIMARY KEY
);

-- +goose StatementBegin
CREATE FUNCTION queue_image_erasure() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO image_erasures VALUES (OLD.id) ON CONFLICT DO NOTHING;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

-- A trigger also sees the rows that a cascade deletes.
CREATE TRIGGER queue_image_erasure AFTER DELETE ON images
    FOR EACH ROW EXECUTE FUNCTION queue_image_erasure();

CREATE TABLE form_versions (
    id         uuid PRIMARY KEY,
    artist_id  uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    purpose    text NOT NULL,
    version    integer NOT NULL,
    text       text NOT NULL,
    is_current boolean NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (artist_id, purpose, version)
);
CREATE UNIQUE INDEX ON form_versions (artist_id, purpose) WHERE is_current;

CREATE TABLE questions (
    id              uuid PRIMARY KEY,
    form_version_id uuid NOT NULL REFERENCES form_versions ON DELETE CASCADE,
    kind            text NOT NULL,
    preset_key      text,
    label           text NOT NULL,
    type            text NOT NULL,
    required        boolean NOT NULL,
    options         jsonb NOT NULL,
    position        integer NOT NULL,
    UNIQUE (form_version_id, position)
);

CREATE TABLE clients (
    id                   uuid PRIMARY KEY,
    artist_id            uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    name                 text NOT NULL,
    search_name          text GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
    email                text,
    whatsapp_number      text,
    preferred_channel    text,
    whatsapp_consent_at  timestamptz,
    notes                text NOT NULL,
    allergies            text NOT NULL,
    is_submission_denied boolean NOT NULL,
    created_at           timestamptz NOT NULL
);
CREATE INDEX ON clients (artist_id, search_name, id);
-- With fastupdate, every search would scan the names that were added since the last vacuum.
CREATE INDEX ON clients USING gin (artist_id, search_name gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX ON clients (artist_id, email);
CREATE INDEX ON clients (whatsapp_number) WHERE whatsapp_number IS NOT NULL;

-- An email opt-out belongs to one artist. A WhatsApp opt-out has no artist and applies to all.
CREATE TABLE opt_outs (
    artist_id    uuid REFERENCES artists ON DELETE CASCADE,
    address_hash bytea NOT NULL,
    UNIQUE (address_hash, artist_id)
);
CREATE INDEX ON opt_outs (artist_id);
CREATE UNIQUE INDEX ON opt_outs (address_hash) WHERE artist_id IS NULL;

CREATE TABLE flash_designs (
    id            uuid PRIMARY KEY,
    artist_id     uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    image_id      uuid NOT NULL REFERENCES images ON DELETE CASCADE,
    title         text NOT NULL,
    size_cm       double precision NOT NULL,
    price_minor   bigint NOT NULL,
    currency      text NOT NULL,
    duration_min  integer NOT NULL,
    is_repeatable boolean NOT NULL,
    booking_count integer NOT NULL DEFAULT 0,
    is_taken      boolean GENERATED ALWAYS AS (NOT is_repeatable AND booking_count > 0) STORED,
    archived_at   timestamptz,
    created_at    timestamptz NOT NULL
);
CREATE INDEX ON flash_designs (artist_id);
CREATE INDEX ON flash_designs (image_id);
