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
    allergy_answer            text NOT NULL DEFAULT '',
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
-- One index for each list order. The expressions equal those in internal/booking/sort.go.
CREATE INDEX ON booking_requests (artist_id, submitted_at, id);
CREATE INDEX ON booking_requests (artist_id, status, submitted_at, id);
CREATE INDEX ON booking_requests (artist_id, status, COALESCE(size_cm, 'Infinity'), submitted_at, id);
CREATE INDEX ON booking_requests (artist_id, status, COALESCE(size_cm, -1), submitted_at, id);
CREATE INDEX ON booking_requests (artist_id, status, (budget_minor IS NULL), COALESCE(budget_minor, -1), submitted_at, id);
CREATE INDEX ON booking_requests (artist_id, status, COALESCE(budget_minor, -1), submitted_at, id);
CREATE INDEX ON booking_requests
    (artist_id, status, (placement IS NULL), normalize_search_text(COALESCE(placement, '')), submitted_at, id);
CREATE INDEX ON booking_requests (artist_id, status, is_shortlisted, submitted_at, id);

CREATE INDEX ON booking_requests (artist_id) WHERE has_unread_messages;
CREATE INDEX ON booking_requests (client_id);
CREATE INDEX ON booking_requests (client_id, submitted_at, id) WHERE allergy_answer <> '';
CREATE INDEX ON booking_requests (client_id) WHERE allergy_answer <> '';
CREATE INDEX ON booking_requests (form_version_id);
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
CREATE INDEX ON appointments (artist_id, end_at) WHERE status = 'scheduled';
CREATE INDEX ON appointments (request_id);
CREATE INDEX ON appointments (request_id) WHERE is_no_show;

CREATE TABLE slot_offers (
    id                    uuid PRIMARY KEY,
    artist_id             uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    request_id            uuid NOT NULL REFERENCES booking_requests ON DELETE CASCADE,
    appointment_id        uuid REFERENCES appointments ON DELETE CASCADE,
    kind                  text NOT NULL,
    state                 text NOT NULL,
    starts                jsonb NOT NULL,
    duration_min          integer NOT NULL,
    token                 text NOT NULL UNIQUE,
    expires_at            timestamptz NOT NULL,
    chosen_start          timestamptz,
    picked_appointment_id uuid REFERENCES appointments ON DELETE CASCADE,
    created_at            timestamptz NOT NULL
);
CREATE INDEX ON slot_offers (request_id);
CREATE INDEX ON slot_offers (artist_id, state);
CREATE INDEX ON slot_offers (appointment_id) WHERE appointment_id IS NOT NULL;
CREATE INDEX ON slot_offers (picked_appointment_id) WHERE picked_appointment_id IS NOT NULL;
CREATE INDEX ON slot_offers (expires_at) WHERE state = 'open';
CREATE UNIQUE INDEX slot_offers_one_open ON slot_offers (request_id) WHERE state = 'open';

CREATE TABLE answers (
    request_id  uuid NOT NULL REFERENCES booking_requests ON DELETE CASCADE,
    question_id uuid NOT NULL REFERENCES questions ON DELETE CASCADE,
    value       jsonb NOT NULL,
    PRIMARY KEY (request_id, question_id)
);
CREATE INDEX ON answers (question_id);

CREATE TABLE status_changes (
    request_id  uuid NOT NULL REFERENCES booking_requests ON DELETE CASCADE,
    id          uuid NOT NULL,
    sequence    bigint GENERATED ALWAYS AS IDENTITY,
    from_status text NOT NULL,
    to_status   text NOT NULL,
    changed_at  timestamptz NOT NULL,
    PRIMARY KEY (request_id, id)
);

-- request_counts makes the cost of the tab counts independent of the history of an artist. It
-- omits the status 'new', because concurrent submissions would queue on that one row.
CREATE TABLE request_counts (
    artist_id     uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    status        text NOT NULL,
    request_count bigint NOT NULL,
    PRIMARY KEY (artist_id, status)
);

-- +goose StatementBegin
CREATE FUNCTION add_request_count(owner_id uuid, counted_status text, delta bigint) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    IF counted_status = 'new' THEN
        RETURN;
    ELSIF delta > 0 THEN
        INSERT INTO request_counts VALUES (owner_id, counted_status, delta)
        ON CONFLICT (artist_id, status) DO UPDATE SET request_count = request_counts.request_count + delta;
    ELSE
        -- A decrement never inserts: the artist row may be deleted by the same statement.
        UPDATE request_counts SET request_count = request_count + delta
        WHERE artist_id = owner_id AND status = counted_status;
    END IF;
END
$$;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE FUNCTION update_request_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'UPDATE' THEN
        PERFORM add_request_count(OLD.artist_id, OLD.status, -1), add_request_count(NEW.artist_id, NEW.status, 1);
    ELSE
        PERFORM add_request_count(artist_id, status, CASE TG_OP WHEN 'INSERT' THEN count(*) ELSE -count(*) END)
        FROM changed_rows GROUP BY artist_id, status;
    END IF;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER count_inserted_requests AFTER INSERT ON booking_requests
    REFERENCING NEW TABLE AS changed_rows FOR EACH STATEMENT EXECUTE FUNCTION update_request_counts();
CREATE TRIGGER count_deleted_requests AFTER DELETE ON booking_requests
    REFERENCING OLD TABLE AS changed_rows FOR EACH STATEMENT EXECUTE FUNCTION update_request_counts();
CREATE TRIGGER count_status_change AFTER UPDATE OF status ON booking_requests
    FOR EACH ROW WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION update_request_counts();
