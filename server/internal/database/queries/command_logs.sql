-- name: UpsertCommandLog :exec
INSERT INTO command_logs (
    id, location_id, user_id, kiosk_name, device_id, scene_id, target_label, capability, command, arguments,
    result, error_code, created_at
)
VALUES (
    @id, @location_id, @user_id, @kiosk_name, @device_id, @scene_id, @target_label, @capability, @command, @arguments,
    @result, @error_code, @created_at
)
ON CONFLICT (id) DO UPDATE SET result = excluded.result, error_code = excluded.error_code;

-- name: ListCommandLogs :many
SELECT sqlc.embed(command_logs), users.display_name
FROM command_logs
LEFT JOIN users ON users.id = command_logs.user_id
WHERE command_logs.location_id = @location_id AND (
    sqlc.narg(cursor_id)::uuid IS NULL OR (command_logs.created_at, command_logs.id) < (
        SELECT previous.created_at, previous.id FROM command_logs AS previous
        WHERE previous.id = sqlc.narg(cursor_id) AND previous.location_id = @location_id
    )
)
ORDER BY command_logs.created_at DESC, command_logs.id DESC
LIMIT @row_count::integer;

-- name: DeleteOldCommandLogs :exec
DELETE FROM command_logs WHERE created_at < @cutoff;
