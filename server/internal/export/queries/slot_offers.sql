SELECT offered.start_at::timestamptz, duration_min AS duration_minutes, kind, state,
    offered.start_at::timestamptz IS NOT DISTINCT FROM chosen_start AS picked,
    created_at, expires_at, id, request_id
FROM slot_offers, jsonb_array_elements_text(starts) AS offered(start_at)
WHERE artist_id = @artist_id
ORDER BY created_at, id, start_at
