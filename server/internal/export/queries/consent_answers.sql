SELECT signer_name, label AS question, format_exported_answer(answers -> questions.id::text) AS answer,
    consent_records.id AS consent_record_id
FROM consent_records
JOIN questions ON questions.form_version_id = consent_records.form_version_id
WHERE artist_id = @artist_id
ORDER BY signed_at, consent_records.id, position
