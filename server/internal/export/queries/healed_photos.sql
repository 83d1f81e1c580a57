SELECT 'photos/' || image_id || '.jpg' AS photo, is_posting_permitted AS permission_to_post,
    is_touch_up_requested AS touch_up_requested, created_at, request_id
FROM healed_photos
WHERE artist_id = @artist_id
ORDER BY id
