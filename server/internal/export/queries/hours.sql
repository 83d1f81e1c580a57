SELECT (ARRAY['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'])[weekday + 1] AS weekday,
    left(date, 10) AS date,
    to_char("startMin" * interval '1 minute', 'HH24:MI') AS start_time,
    to_char("endMin" * interval '1 minute', 'HH24:MI') AS end_time
FROM availability_settings,
    jsonb_to_recordset(rules || date_overrides) AS hours(weekday integer, date text, "startMin" integer, "endMin" integer)
WHERE artist_id = @artist_id
ORDER BY hours.weekday, hours.date
