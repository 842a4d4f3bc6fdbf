-- name: LockHeartbeat :one
-- Returns the time of the last heartbeat, or the epoch if there is none.
INSERT INTO heartbeat (recorded_at) VALUES ('epoch')
ON CONFLICT (is_singleton) DO UPDATE SET recorded_at = heartbeat.recorded_at
RETURNING recorded_at;

-- name: RecordHeartbeat :exec
UPDATE heartbeat SET recorded_at = greatest(recorded_at, @now::timestamptz);

-- name: InvalidateLocations :execrows
-- Marks the active locations of install_ids, or all if it is NULL, as stale and due for a sync. The
-- revision skips every number that a crash or failover can have rolled back after streams received it.
UPDATE locations
SET unreachable_since = coalesce(unreachable_since, @now::timestamptz), next_sync_at = least(next_sync_at, @now),
    revision = revision + 1000000
FROM connectors
WHERE connectors.location_id = locations.id
    AND connectors.refused_at IS NULL AND greatest(connectors.trial_ends_at, connectors.license_ends_at) > @now
    AND (sqlc.narg(install_ids)::text[] IS NULL OR locations.authorization_id IN (
        SELECT hub_authorizations.id FROM hub_authorizations WHERE install_id = ANY(sqlc.narg(install_ids))
    ));
