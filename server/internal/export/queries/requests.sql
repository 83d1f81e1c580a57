SELECT clients.name AS client_name, status, source, idea, placement, size_cm, is_first_tattoo AS first_tattoo,
    is_shortlisted AS shortlisted, planned_appointment_count AS planned_sittings, decline_reason,
    currency, budget_minor, price_minor, deposit_minor, paid_minor, deposit_due_at, deposit_reported_at,
    submitted_at, updated_at, booking_requests.id, client_id, flash_design_id
FROM booking_requests
JOIN clients ON clients.id = booking_requests.client_id
WHERE booking_requests.artist_id = @artist_id
ORDER BY submitted_at, booking_requests.id
