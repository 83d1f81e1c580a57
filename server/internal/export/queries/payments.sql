SELECT recorded_at, clients.name AS client_name, kind, amount_minor, payments.currency, note, request_id
FROM payments
LEFT JOIN booking_requests ON booking_requests.id = payments.request_id
LEFT JOIN clients ON clients.id = booking_requests.client_id
WHERE payments.artist_id = @artist_id
ORDER BY payments.sequence
