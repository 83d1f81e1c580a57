SELECT from_status, to_status, changed_at, request_id
FROM status_changes
JOIN booking_requests ON booking_requests.id = status_changes.request_id
WHERE artist_id = @artist_id
ORDER BY status_changes.sequence
