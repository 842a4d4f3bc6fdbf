-- name: ListHistoryPoints :many
-- series_index is the position of the point's series in the array parameters, starting at 0.
SELECT series.series_index::integer AS series_index, points.occurred_at::timestamptz AS occurred_at,
    points.value::jsonb AS value
FROM (
    SELECT generate_subscripts(@device_ids::uuid[], 1) - 1 AS series_index, unnest(@device_ids::uuid[]) AS device_id,
        unnest(@components::text[]) AS component, unnest(@capabilities::text[]) AS capability,
        unnest(@attributes::text[]) AS attribute
) AS series
CROSS JOIN LATERAL (
    (
        SELECT max(numbers.occurred_at) AS occurred_at, to_jsonb(trim_scale(round(avg(numbers.value::numeric), 3))) AS value
        FROM device_events AS numbers
        WHERE (numbers.device_id, numbers.component, numbers.capability, numbers.attribute)
                = (series.device_id, series.component, series.capability, series.attribute)
            AND numbers.occurred_at >= @starts_at::timestamptz AND jsonb_typeof(numbers.value) = 'number'
        GROUP BY date_bin(make_interval(secs => sqlc.arg(bucket_sec)::float8), numbers.occurred_at, @starts_at::timestamptz)
    )
    UNION ALL
    (
        SELECT strings.occurred_at, strings.value
        FROM device_events AS strings
        WHERE (strings.device_id, strings.component, strings.capability, strings.attribute)
                = (series.device_id, series.component, series.capability, series.attribute)
            AND strings.occurred_at >= @starts_at::timestamptz AND jsonb_typeof(strings.value) = 'string'
        ORDER BY strings.occurred_at DESC
        LIMIT @max_change_count::integer
    )
) AS points
ORDER BY 1, 2;
