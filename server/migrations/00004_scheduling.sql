-- +goose Up
CREATE TABLE availability_settings (
    artist_id       uuid PRIMARY KEY REFERENCES artists ON DELETE CASCADE,
    rules           jsonb NOT NULL,
    date_overrides  jsonb NOT NULL,
    granularity_min integer NOT NULL CHECK (granularity_min > 0),
    min_notice_days integer NOT NULL,
    horizon_days    integer NOT NULL,
    buffer_min      integer NOT NULL,
    saved_at        timestamptz
);

CREATE TABLE blocks (
    id        uuid PRIMARY KEY,
    artist_id uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    start_at  timestamptz NOT NULL,
    end_at    timestamptz NOT NULL CHECK (end_at > start_at),
    note      text NOT NULL
);
CREATE INDEX ON blocks USING gist (artist_id, tstzrange(start_at, end_at));

CREATE TABLE calendar_feeds (
    artist_id uuid PRIMARY KEY REFERENCES artists ON DELETE CASCADE,
    token     text NOT NULL UNIQUE
);

CREATE TABLE payments (
    id           uuid PRIMARY KEY,
    sequence     bigint GENERATED ALWAYS AS IDENTITY,
    artist_id    uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    request_id   uuid REFERENCES booking_requests ON DELETE SET NULL,
    kind         text NOT NULL,
    amount_minor bigint NOT NULL CHECK (amount_minor > 0),
    currency     text NOT NULL,
    note         text NOT NULL,
    recorded_at  timestamptz NOT NULL,
    -- An imported deposit was paid on an unknown date, so it belongs to no month.
    is_imported  boolean NOT NULL DEFAULT false
);
CREATE INDEX ON payments (artist_id, recorded_at, sequence);
CREATE INDEX ON payments (request_id, sequence);

-- An amount outlives its request. The note can name the client, so it is erased with the request.
-- +goose StatementBegin
CREATE FUNCTION erase_payment_note() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.note := '';
    RETURN NEW;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER erase_payment_note BEFORE UPDATE OF request_id ON payments
    FOR EACH ROW WHEN (NEW.request_id IS NULL) EXECUTE FUNCTION erase_payment_note();

-- paid_minor and last_payment_kind summarise the ledger of a request, so that the two indexes
-- below hold outstanding deposits only.
ALTER TABLE booking_requests
    ADD COLUMN paid_minor          bigint NOT NULL DEFAULT 0 CHECK (paid_minor >= 0),
    ADD COLUMN last_payment_kind   text NOT NULL DEFAULT '',
    ADD COLUMN deposit_reminder_id uuid;
CREATE INDEX booking_requests_outstanding_deposits ON booking_requests (artist_id, deposit_due_at, id)
    INCLUDE (currency, deposit_minor, paid_minor)
    WHERE status = 'confirmed' AND deposit_minor > paid_minor AND last_payment_kind NOT IN ('refund', 'forfeit');
CREATE INDEX booking_requests_unnotified_deposits ON booking_requests (deposit_due_at)
    WHERE status = 'confirmed' AND deposit_minor > paid_minor AND last_payment_kind NOT IN ('refund', 'forfeit')
        AND overdue_notified_at IS NULL;
