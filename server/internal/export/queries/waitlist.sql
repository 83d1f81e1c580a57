SELECT email, confirmed_at
FROM waitlist_entries
WHERE artist_id = @artist_id AND confirmed_at IS NOT NULL
ORDER BY confirmed_at, id
