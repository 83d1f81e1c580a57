SELECT display_name, handle, users.email, timezone, city, studio_address, bio, style_tags, policies, published,
    'photos/' || avatar_image_id || '.jpg' AS avatar,
    currency, clock_format, payment_instructions, deposit_due_hours,
    intake_mode AS books, intake_opens_at AS books_open_at, intake_closes_at AS books_close_at,
    granularity_min AS slot_interval_minutes, buffer_min AS buffer_minutes, min_notice_days, horizon_days,
    COALESCE(consent_settings.is_enabled, false) AS consent_form_enabled,
    muted_kinds AS muted_notifications, is_email_fallback_enabled AS email_alerts,
    appointment_reminder_min AS own_reminder_minutes, artists.created_at
FROM artists
JOIN users ON users.id = artists.auth_user_id
LEFT JOIN availability_settings ON availability_settings.artist_id = artists.id
LEFT JOIN consent_settings ON consent_settings.artist_id = artists.id
LEFT JOIN notification_preferences ON notification_preferences.artist_id = artists.id
WHERE artists.id = @artist_id
