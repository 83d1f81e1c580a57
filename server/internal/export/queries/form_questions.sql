SELECT purpose AS form, version, label AS question, type, required, options
FROM questions
JOIN form_versions ON form_versions.id = questions.form_version_id
WHERE artist_id = @artist_id
ORDER BY purpose, version, position
