SELECT name, email, whatsapp_number AS phone, notes, allergies, preferred_channel,
    whatsapp_consent_at IS NOT NULL AS whatsapp_consent,
    EXISTS (
        SELECT FROM opt_outs
        WHERE (opt_outs.artist_id = clients.artist_id AND address_hash = hash_text(email))
            OR (opt_outs.artist_id IS NULL AND address_hash = hash_text(whatsapp_number))
    ) AS opted_out,
    is_submission_denied AS blocked, created_at, id
FROM clients
WHERE artist_id = @artist_id
ORDER BY search_name, id
