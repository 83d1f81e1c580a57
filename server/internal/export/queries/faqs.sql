SELECT question, answer
FROM faqs
WHERE artist_id = @artist_id
ORDER BY position
