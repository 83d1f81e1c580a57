SELECT title, 'photos/' || image_id || '.jpg' AS photo, size_cm, price_minor, currency, duration_min AS duration_minutes,
    is_repeatable AS repeatable, is_taken AS taken, created_at, archived_at AS removed_at, id
FROM flash_designs
WHERE artist_id = @artist_id
ORDER BY created_at, id
