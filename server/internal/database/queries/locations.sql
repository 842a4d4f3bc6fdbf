-- name: ListLocationSummaries :many
SELECT sqlc.embed(locations), sqlc.embed(connectors),
    (SELECT count(*) FROM devices WHERE devices.location_id = locations.id AND NOT devices.is_removed) AS device_count,
    (SELECT count(*) FROM panels WHERE panels.location_id = locations.id) AS panel_count
FROM locations
JOIN connectors ON connectors.location_id = locations.id
WHERE locations.owner_id = @owner_id
ORDER BY locations.created_at, locations.id;

-- name: GetLocationWithConnector :one
SELECT sqlc.embed(locations), sqlc.embed(connectors)
FROM locations
JOIN connectors ON connectors.location_id = locations.id
WHERE locations.id = @id;

-- name: ListInstallConnectors :many
SELECT connectors.*
FROM hub_authorizations
JOIN locations ON locations.authorization_id = hub_authorizations.id
JOIN connectors ON connectors.location_id = locations.id
WHERE hub_authorizations.install_id = @install_id;

-- name: StartTrial :exec
INSERT INTO trials (hub_location_id, ends_at) VALUES (@hub_location_id, @ends_at) ON CONFLICT DO NOTHING;

-- name: UpsertEntitlement :one
INSERT INTO entitlements (purchase_ref, owner_id, hub_location_id)
VALUES (gen_random_uuid(), @owner_id, @hub_location_id)
ON CONFLICT (owner_id, hub_location_id) DO UPDATE SET owner_id = excluded.owner_id
RETURNING purchase_ref;

-- name: CreateLocation :exec
INSERT INTO locations (
    id, owner_id, hub_location_id, purchase_ref, authorization_id, name, temperature_scale,
    last_sync_attempt_at, next_sync_at, next_full_sync_at, created_at
)
VALUES (@id, @owner_id, @hub_location_id, @purchase_ref, @authorization_id, @name, @temperature_scale, @now, @now, @now, @now);

-- name: ReplaceLocationAuthorization :exec
UPDATE locations
SET authorization_id = @authorization_id, temperature_scale = @temperature_scale, subscribed_capabilities = '{}',
    next_sync_at = @now, next_full_sync_at = @now, revision = revision + 1
WHERE id = @id;

-- name: RenameLocation :exec
UPDATE locations SET name = @name, revision = revision + 1 WHERE id = @id;

-- name: DeleteLocations :many
-- Without id, deletes every location of the owner.
DELETE FROM locations WHERE owner_id = @owner_id AND id = coalesce(sqlc.narg(id), id) RETURNING id, authorization_id;
