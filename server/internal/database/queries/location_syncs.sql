-- name: ListLocationsToSync :many
SELECT id FROM locations WHERE next_sync_at <= @now ORDER BY next_sync_at;

-- name: ScheduleFullSync :execrows
-- Changes no row if an equal or earlier full sync is already scheduled.
UPDATE locations
SET next_sync_at = least(next_sync_at, @sync_at::timestamptz), next_full_sync_at = least(next_full_sync_at, @sync_at)
WHERE id = @id AND greatest(next_sync_at, next_full_sync_at) > @sync_at;

-- name: ScheduleAuthorizationSyncs :exec
UPDATE locations SET next_sync_at = @now, next_full_sync_at = @now, revision = revision + 1
WHERE authorization_id = @authorization_id;

-- name: ForceFullSync :exec
UPDATE locations SET next_sync_at = @now, next_full_sync_at = @now, last_sync_attempt_at = @now
WHERE id = @id AND last_sync_attempt_at <= @latest_attempt_at;

-- name: ClaimSync :one
-- Of several concurrent callers, one gets the row. Returns whether the sync is a full one. The sync is
-- due again at lease_ends_at, unless FinishSync follows.
WITH due AS (
    SELECT locations.id, next_full_sync_at <= @now::timestamptz AS is_full
    FROM locations
    WHERE locations.id = @id AND next_sync_at <= @now
    FOR NO KEY UPDATE
)
UPDATE locations
SET last_sync_attempt_at = @now, next_sync_at = @lease_ends_at,
    next_full_sync_at = CASE WHEN due.is_full THEN @lease_ends_at ELSE next_full_sync_at END
FROM due
WHERE locations.id = due.id
RETURNING due.is_full::boolean;

-- name: FinishSync :exec
-- Replaces the lease only, so a sync that was requested in the meantime stays scheduled.
UPDATE locations
SET next_sync_at = coalesce(nullif(next_sync_at, @lease_ends_at::timestamptz), @next_sync_at::timestamptz),
    next_full_sync_at = coalesce(nullif(next_full_sync_at, @lease_ends_at), @next_full_sync_at::timestamptz)
WHERE id = @id;

-- name: RecordSync :execrows
-- Changes no row if a sync that began later has stored its result since previous_sync_at was read.
UPDATE locations
SET last_sync_at = @synced_at::timestamptz, room_names = @room_names, unreachable_since = NULL, revision = revision + 1
WHERE id = @id AND (last_sync_at IS NOT DISTINCT FROM sqlc.narg(previous_sync_at) OR last_sync_at <= @synced_at);

-- name: SetSubscribedCapabilities :exec
UPDATE locations
SET subscribed_capabilities = coalesce(@capabilities::text[], '{}'), next_sync_at = least(next_sync_at, @follow_up_at::timestamptz)
WHERE id = @id;

-- name: MarkHubUnreachable :execrows
UPDATE locations SET unreachable_since = @now::timestamptz, revision = revision + 1
WHERE id = @id AND unreachable_since IS NULL;
