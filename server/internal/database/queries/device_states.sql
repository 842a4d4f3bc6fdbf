-- name: ListDeviceStates :many
SELECT * FROM device_states WHERE device_id = ANY(@device_ids::uuid[]) ORDER BY device_id, component, capability, attribute;

-- name: ApplyStateReports :many
-- Stores reports, which holds at most one per attribute, records the history, increments the location's
-- revision if anything changed, and returns the changed states. The location row is locked first, so
-- that revisions follow the order of commits and concurrent writers cannot deadlock.
--
-- The commit does not wait for the disk, which would hold that lock several times longer. The outage
-- monitor detects a crash of PostgreSQL and has every location synced.
WITH locked AS (
    SELECT locations.id, locations.revision + 1 AS next_revision, locations.temperature_scale,
        set_config('synchronous_commit', 'off', true) AS commit_mode
    FROM locations WHERE locations.id = @location_id FOR NO KEY UPDATE
), reports AS MATERIALIZED (
    SELECT (
            SELECT devices.id FROM devices
            WHERE devices.location_id = locked.id AND devices.hub_device_id = item ->> 'hubDeviceId'
        ) AS device_id,
        item ->> 'component' AS component, item ->> 'capability' AS capability, item ->> 'attribute' AS attribute,
        item -> 'value' AS value, item ->> 'unit' AS unit,
        (item ->> 'changedAt')::timestamptz AS changed_at, (item ->> 'reportedAt')::timestamptz AS reported_at
    FROM locked, jsonb_array_elements(@reports::jsonb) AS item
), accepted AS (
    SELECT reports.device_id, reports.component, reports.capability, reports.attribute, reports.value,
        coalesce(reports.unit, stored.unit) AS unit,
        CASE
            WHEN reports.value = stored.value THEN stored.updated_at
            -- Changes within one second keep their order in the history.
            WHEN reports.changed_at <= stored.updated_at THEN stored.updated_at + interval '1 millisecond'
            ELSE reports.changed_at
        END AS updated_at,
        coalesce(reports.reported_at, stored.reported_at) AS reported_at,
        reports.value <> stored.value AS has_new_value,
        reports.value <> stored.value OR coalesce(reports.unit, stored.unit) IS DISTINCT FROM stored.unit AS is_changed
    FROM reports
    JOIN device_states AS stored USING (device_id, component, capability, attribute)
    -- The planner assumes 100 reports, and without this condition would scan the whole table.
    WHERE stored.device_id = ANY(ARRAY(SELECT reports.device_id FROM reports))
    -- The later time wins. On a tie or a missing time the report wins, unless it comes from a read that
    -- began at read_revision and the state has changed since.
    AND CASE
        WHEN reports.reported_at <> stored.reported_at THEN reports.reported_at > stored.reported_at
        ELSE stored.revision <= coalesce(sqlc.narg(read_revision)::bigint, stored.revision)
    END
    FOR NO KEY UPDATE OF stored
), updated AS (
    UPDATE device_states
    SET value = accepted.value, unit = accepted.unit, updated_at = accepted.updated_at, reported_at = accepted.reported_at,
        revision = CASE WHEN accepted.is_changed THEN (SELECT next_revision FROM locked) ELSE device_states.revision END
    FROM accepted
    WHERE device_states.device_id = accepted.device_id AND device_states.component = accepted.component
        AND device_states.capability = accepted.capability AND device_states.attribute = accepted.attribute
    RETURNING device_states.*
), recorded AS (
    INSERT INTO device_events (device_id, component, capability, attribute, value, occurred_at)
    SELECT device_id, component, capability, attribute, value, coalesce(updated_at, @now::timestamptz)
    FROM accepted WHERE has_new_value AND value <> 'null'
), revised AS (
    UPDATE locations SET revision = (SELECT next_revision FROM locked)
    WHERE locations.id = @location_id AND EXISTS (SELECT FROM accepted WHERE is_changed)
)
SELECT updated.device_id, updated.component, updated.capability, updated.attribute, updated.value, updated.unit,
    updated.updated_at, updated.revision, locked.temperature_scale
FROM updated
JOIN locked ON locked.next_revision = updated.revision
ORDER BY updated.device_id;

-- name: HasCapabilityChanged :one
SELECT EXISTS (
    SELECT FROM device_states
    WHERE device_id = @device_id AND component = @component AND capability = @capability AND revision > @since_revision
);

-- name: DeleteOldDeviceEvents :exec
DELETE FROM device_events WHERE occurred_at < @cutoff;
