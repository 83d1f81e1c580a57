SELECT kind, enabled, template
FROM automations
WHERE artist_id = @artist_id
ORDER BY kind
