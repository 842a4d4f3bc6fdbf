-- name: ListDevicesByID :many
SELECT sqlc.embed(devices), locations.temperature_scale
FROM devices
JOIN locations ON locations.id = devices.location_id
WHERE devices.id = ANY(@ids::uuid[])
ORDER BY lower(devices.label), devices.id;

-- name: ListPresentDeviceIDs :many
SELECT id FROM devices WHERE location_id = @location_id AND NOT is_removed;

-- name: GetLocationDevice :one
SELECT * FROM devices WHERE id = @id AND location_id = @location_id;

-- name: UpsertDevice :exec
-- Also makes the device's rows in device_states match attribute_keys. New rows have an unknown value.
WITH stored AS (
    INSERT INTO devices (id, location_id, hub_device_id, label, room_name, category, capabilities, supported, profile, updated_at)
    VALUES (gen_random_uuid(), @location_id, @hub_device_id, @label, @room_name, @category, @capabilities, @supported, @profile, @now)
    ON CONFLICT (location_id, hub_device_id) DO UPDATE
    SET label = excluded.label, room_name = excluded.room_name, category = excluded.category,
        capabilities = excluded.capabilities, supported = excluded.supported, profile = excluded.profile,
        is_removed = false, updated_at = excluded.updated_at
    RETURNING id
), keys AS (
    SELECT item ->> 'component' AS component, item ->> 'capability' AS capability, item ->> 'attribute' AS attribute
    FROM jsonb_array_elements(@attribute_keys::jsonb) AS item
), deleted AS (
    DELETE FROM device_states
    WHERE device_id = (SELECT id FROM stored)
        AND (component, capability, attribute) NOT IN (SELECT keys.component, keys.capability, keys.attribute FROM keys)
)
INSERT INTO device_states (device_id, component, capability, attribute, value)
SELECT stored.id, keys.component, keys.capability, keys.attribute, 'null' FROM stored, keys
ON CONFLICT DO NOTHING;

-- name: MarkOtherDevicesRemoved :exec
UPDATE devices SET is_removed = true, updated_at = @now
WHERE location_id = @location_id AND NOT is_removed AND hub_device_id <> ALL(@hub_device_ids::text[]);
