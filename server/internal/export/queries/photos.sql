SELECT 'photos/' || id || '.jpg' AS photo, is_public AS public, created_at, request_id
FROM images
WHERE artist_id = @artist_id AND attached_at IS NOT NULL
ORDER BY created_at, id
