SELECT 'photos/' || image_id || '.jpg' AS photo, caption, style_tag, placement, is_healed AS healed, created_at
FROM portfolio_items
WHERE artist_id = @artist_id
ORDER BY position
