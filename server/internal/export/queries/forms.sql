SELECT purpose AS form, version, is_current AS current, text, created_at
FROM form_versions
WHERE artist_id = @artist_id
ORDER BY purpose, version
