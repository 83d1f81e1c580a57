-- +goose Up
CREATE TABLE messages (
    id               uuid PRIMARY KEY,
    sequence         bigint GENERATED ALWAYS AS IDENTITY,
    artist_id        uuid NOT NULL,
    request_id       uuid NOT NULL REFERENCES booking_requests ON DELETE CASCADE,
    direction        text NOT NULL,
    kind             text NOT NULL,
    automation_kind  text,
    body             text NOT NULL,
    image_id         uuid REFERENCES images ON DELETE SET NULL,
    offer_id         uuid REFERENCES slot_offers ON DELETE SET NULL,
    channel          text NOT NULL,
    state            text NOT NULL,
    provider_id      text,
    sender_address   text,
    purpose          text NOT NULL,
    calendar         jsonb,
    supersession_key text NOT NULL,
    is_superseded    boolean NOT NULL,
    attempt_count    integer NOT NULL,
    failure_reason   text,
    next_attempt_at  timestamptz,
    created_at       timestamptz NOT NULL
);
CREATE INDEX ON messages (request_id, sequence);
CREATE INDEX ON messages (image_id) WHERE image_id IS NOT NULL;
CREATE INDEX ON messages (offer_id) WHERE offer_id IS NOT NULL;
CREATE UNIQUE INDEX ON messages (provider_id, request_id) WHERE direction = 'in';

-- One row per thread that holds more than a receipt.
CREATE TABLE chats (
    request_id            uuid PRIMARY KEY REFERENCES booking_requests ON DELETE CASCADE,
    artist_id             uuid NOT NULL,
    last_message_sequence bigint NOT NULL
);
CREATE INDEX ON chats (artist_id, last_message_sequence);

CREATE TABLE message_quotas (
    key_hash       text PRIMARY KEY,
    artist_id      uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    used_count     integer NOT NULL,
    window_ends_at timestamptz NOT NULL
);
CREATE INDEX ON message_quotas (artist_id);

CREATE TABLE reply_templates (
    id        uuid PRIMARY KEY,
    sequence  bigint GENERATED ALWAYS AS IDENTITY,
    artist_id uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    title     text NOT NULL,
    template  text NOT NULL
);
CREATE INDEX ON reply_templates (artist_id, sequence);

CREATE TABLE automations (
    artist_id uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    kind      text NOT NULL,
    enabled   boolean NOT NULL,
    template  text NOT NULL,
    PRIMARY KEY (artist_id, kind)
);

CREATE TABLE scheduled_sends (
    id             uuid PRIMARY KEY,
    request_id     uuid NOT NULL,
    appointment_id uuid NOT NULL REFERENCES appointments ON DELETE CASCADE,
    kind           text NOT NULL,
    due_at         timestamptz NOT NULL,
    state          text NOT NULL,
    attempts       integer NOT NULL,
    skip_reason    text,
    message_id     uuid REFERENCES messages ON DELETE CASCADE,
    UNIQUE (appointment_id, kind)
);
CREATE INDEX ON scheduled_sends (due_at) WHERE state = 'pending' AND message_id IS NULL;
CREATE UNIQUE INDEX ON scheduled_sends (message_id) WHERE message_id IS NOT NULL;

CREATE TABLE notifications (
    id           uuid PRIMARY KEY,
    group_id     uuid NOT NULL,
    artist_id    uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    request_id   uuid REFERENCES booking_requests ON DELETE CASCADE,
    kind         text NOT NULL,
    title        text NOT NULL,
    body         text NOT NULL,
    is_read      boolean NOT NULL,
    email_due_at timestamptz,
    created_at   timestamptz NOT NULL
);
CREATE INDEX ON notifications (artist_id, id);
CREATE INDEX ON notifications (artist_id, id) WHERE kind = 'newRequest';
CREATE INDEX ON notifications (artist_id, group_id) WHERE NOT is_read;
CREATE INDEX ON notifications (group_id, id);
CREATE INDEX ON notifications (request_id);
CREATE INDEX ON notifications (email_due_at) WHERE email_due_at IS NOT NULL;

CREATE TABLE notification_preferences (
    artist_id                 uuid PRIMARY KEY REFERENCES artists ON DELETE CASCADE,
    muted_kinds               jsonb NOT NULL,
    is_email_fallback_enabled boolean NOT NULL,
    appointment_reminder_min  integer NOT NULL
);

CREATE TABLE push_installations (
    id        uuid PRIMARY KEY,
    artist_id uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
    token     uuid NOT NULL,
    UNIQUE (artist_id, token)
);

CREATE TABLE push_claims (
    notification_id uuid NOT NULL REFERENCES notifications ON DELETE CASCADE,
    installation_id uuid NOT NULL REFERENCES push_installations ON DELETE CASCADE,
    PRIMARY KEY (notification_id, installation_id)
);
CREATE INDEX ON push_claims (installation_id);
