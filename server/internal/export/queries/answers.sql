SELECT clients.name AS client_name, label AS question, format_exported_answer(value) AS answer, request_id
FROM answers
JOIN questions ON questions.id = answers.question_id
JOIN booking_requests ON booking_requests.id = answers.request_id
JOIN clients ON clients.id = booking_requests.client_id
WHERE booking_requests.artist_id = @artist_id
ORDER BY submitted_at, request_id, position
