-- The importer reads this file. Amounts belong to the request, so only its last appointment has them.
SELECT clients.name AS client_name, email, whatsapp_number AS phone, start_at, end_at, kind,
    CASE WHEN is_no_show THEN 'no-show' ELSE appointments.status END AS status,
    idea, placement, currency,
    CASE WHEN row_number() OVER latest_first = 1 THEN price_minor END AS price_minor,
    CASE WHEN row_number() OVER latest_first = 1 AND deposit_minor > 0 THEN LEAST(deposit_minor, paid_minor) END AS deposit_paid_minor,
    timezone, address, is_messaging_enabled AS reminders, appointments.id, request_id
FROM appointments
JOIN booking_requests ON booking_requests.id = appointments.request_id
JOIN clients ON clients.id = booking_requests.client_id
WHERE appointments.artist_id = @artist_id
WINDOW latest_first AS (PARTITION BY request_id ORDER BY appointments.status = 'cancelled', start_at DESC)
ORDER BY start_at, appointments.id
