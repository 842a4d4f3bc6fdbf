-- name: UpsertKiosk :one
INSERT INTO kiosks (
    id, session_id, panel_id, battery_percent, is_charging, remote_admin, js_interface, admin_granted,
    screen_state, last_seen_at
) VALUES (
    @id, @session_id, @panel_id, @battery_percent, @is_charging, @remote_admin, @js_interface, @admin_granted,
    @screen_state, @last_seen_at
)
ON CONFLICT (session_id) DO UPDATE SET
    panel_id = excluded.panel_id,
    battery_percent = excluded.battery_percent,
    is_charging = excluded.is_charging,
    remote_admin = excluded.remote_admin,
    js_interface = excluded.js_interface,
    admin_granted = excluded.admin_granted,
    screen_state = excluded.screen_state,
    last_seen_at = excluded.last_seen_at
RETURNING id;

-- name: ListKiosks :many
SELECT sqlc.embed(kiosks), sessions.device_name, sessions.paired_role, panels.name AS panel_name,
    ARRAY(SELECT panel_id FROM session_panels WHERE session_panels.session_id = sessions.id)::uuid[] AS paired_panel_ids
FROM kiosks
JOIN sessions ON sessions.id = kiosks.session_id
LEFT JOIN panels ON panels.id = kiosks.panel_id AND EXISTS (
    SELECT FROM panel_grants
    WHERE panel_grants.session_id = sessions.id AND panel_grants.panel_id = panels.id AND panel_grants.ends_at > @now
)
WHERE sessions.user_id = @user_id AND (sqlc.narg(kiosk_id)::uuid IS NULL OR kiosks.id = sqlc.narg(kiosk_id))
ORDER BY lower(sessions.device_name), kiosks.id;

-- name: RenameSession :exec
UPDATE sessions SET device_name = @device_name WHERE id = @id;

-- name: SetScriptToken :one
UPDATE kiosks SET script_token_hmac = @script_token_hmac
WHERE session_id = @session_id AND js_interface
RETURNING id;

-- name: GetKioskByScriptToken :one
SELECT * FROM kiosks WHERE script_token_hmac = @script_token_hmac;

-- name: CreatePairing :execrows
INSERT INTO pairings (secret_hmac, code_hmac, device_name, expires_at)
VALUES (@secret_hmac, @code_hmac, @device_name, @expires_at)
ON CONFLICT (code_hmac) DO NOTHING;

-- name: ConsumePairingCode :one
UPDATE pairings SET code_hmac = NULL WHERE code_hmac = @code_hmac AND expires_at > @now RETURNING *;

-- name: ConfirmPairing :exec
UPDATE pairings SET session_id = @session_id::uuid, start_panel_id = @start_panel_id::uuid, expires_at = @expires_at
WHERE secret_hmac = @secret_hmac;

-- name: GetPairing :one
SELECT pairings.session_id, pairings.start_panel_id, sessions.user_id
FROM pairings LEFT JOIN sessions ON sessions.id = pairings.session_id
WHERE secret_hmac = @secret_hmac AND pairings.expires_at > @now;

-- name: AddSessionPanels :exec
INSERT INTO session_panels (session_id, panel_id)
SELECT @session_id, unnest(@panel_ids::uuid[])
ON CONFLICT DO NOTHING;

-- name: DeleteExpiredPairings :exec
DELETE FROM pairings WHERE expires_at <= @now;
