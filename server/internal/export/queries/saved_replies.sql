SELECT title, template
FROM reply_templates
WHERE artist_id = @artist_id
ORDER BY sequence
