SELECT scheduled_sends.kind, due_at, state, skip_reason, appointment_id
FROM scheduled_sends
JOIN appointments ON appointments.id = scheduled_sends.appointment_id
WHERE appointments.artist_id = @artist_id
ORDER BY due_at, scheduled_sends.id
