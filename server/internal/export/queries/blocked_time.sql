SELECT start_at, end_at, note
FROM blocks
WHERE artist_id = @artist_id
ORDER BY start_at, id
