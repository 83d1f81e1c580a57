SELECT signer_name, to_char(date_of_birth, 'YYYY-MM-DD') AS date_of_birth, is_underage AS under_18,
    signed_at, appointment_start_at, id_checked_at, erase_at,
    CASE WHEN signature_path = '' THEN 'typed name' ELSE 'signatures/' || consent_records.id || '.svg' END AS signature,
    version, text, consent_records.id, request_id
FROM consent_records
JOIN form_versions ON form_versions.id = consent_records.form_version_id
WHERE consent_records.artist_id = @artist_id
ORDER BY signed_at, consent_records.id
