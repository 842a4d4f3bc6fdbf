-- name: ListProtectedTiles :many
SELECT * FROM tiles
WHERE (device_id = ANY(@target_ids::uuid[]) OR scene_id = ANY(@target_ids::uuid[]))
    AND pin_hash IS NOT NULL AND removed_at IS NULL
ORDER BY pin_locked_until DESC NULLS LAST, failed_attempt_count DESC, id;

-- name: UpdatePINAttempts :exec
UPDATE tiles SET failed_attempt_count = @failed_attempt_count, pin_locked_until = @pin_locked_until WHERE id = @id;

-- name: RefundPINAttempt :exec
UPDATE rate_limits SET hit_count = hit_count - 1 WHERE key = @key AND hit_count > 0;

-- name: UpsertPINGrant :exec
INSERT INTO pin_grants (tile_id, session_id, expires_at) VALUES (@tile_id, @session_id, @expires_at)
ON CONFLICT (tile_id, session_id) DO UPDATE SET expires_at = excluded.expires_at;

-- name: HasPINGrant :one
SELECT EXISTS (SELECT FROM pin_grants WHERE tile_id = @tile_id AND session_id = @session_id AND expires_at > @now);

-- name: DeletePINGrants :exec
DELETE FROM pin_grants WHERE tile_id = @tile_id;

-- name: DeleteExpiredPINGrants :exec
DELETE FROM pin_grants WHERE expires_at <= @now;
