SELECT clients.name AS client_name, messages.created_at, direction, channel, messages.kind, messages.state, body,
    'photos/' || image_id || '.jpg' AS photo, sender_address, request_id
FROM messages
JOIN booking_requests ON booking_requests.id = messages.request_id
JOIN clients ON clients.id = booking_requests.client_id
WHERE booking_requests.artist_id = @artist_id
ORDER BY submitted_at, request_id, messages.sequence
