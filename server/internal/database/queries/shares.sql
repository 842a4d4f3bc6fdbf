-- name: LockPanelForSharing :one
SELECT users.email AS owner_email
FROM panels JOIN users ON users.id = panels.owner_id
WHERE panels.id = @id
FOR NO KEY UPDATE OF panels;

-- name: RevokeEndedShares :exec
UPDATE shares SET state = 'revoked', revoked_at = ends_at
WHERE panel_id = @panel_id AND state <> 'revoked' AND ends_at <= @now::timestamptz;

-- name: ListOpenShares :many
SELECT sqlc.embed(shares), users.display_name AS user_name
FROM shares LEFT JOIN users ON users.id = shares.user_id
WHERE panel_id = @panel_id AND state <> 'revoked' AND (ends_at IS NULL OR ends_at > @now::timestamptz)
ORDER BY shares.created_at, invitee_email;

-- name: CreateShare :one
INSERT INTO shares (id, panel_id, invitee_email, role, state, token_hmac, ends_at, invited_at, created_at)
VALUES (@id, @panel_id, @invitee_email, @role, 'pending', @token_hmac, @ends_at, @now, @now)
RETURNING *;

-- name: GetShare :one
SELECT * FROM shares WHERE id = @id;

-- name: UpdateShare :one
UPDATE shares SET
    role = coalesce(sqlc.narg(new_role)::text, role),
    ends_at = CASE WHEN @has_ends_at::boolean THEN sqlc.narg(ends_at)::timestamptz ELSE ends_at END
WHERE id = @id AND state <> 'revoked'
RETURNING *;

-- name: RevokeShare :one
UPDATE shares SET state = 'revoked', revoked_at = coalesce(revoked_at, @now::timestamptz)
WHERE id = @id
RETURNING *;

-- name: RenewInvitation :one
UPDATE shares SET invited_at = @now, is_mail_due = true
WHERE id = @id AND state = 'pending'
RETURNING *;

-- name: LockShareByToken :one
SELECT * FROM shares WHERE token_hmac = @token_hmac FOR UPDATE;

-- name: ActivateShare :one
UPDATE shares SET state = 'active', user_id = @user_id::uuid, accepted_at = @now::timestamptz
WHERE id = @id
RETURNING *;

-- name: ListSharesWithMailDue :many
SELECT * FROM shares WHERE is_mail_due AND state = 'pending' AND invited_at > @invited_after;

-- name: GetDueInvitation :one
SELECT sqlc.embed(shares), panels.name AS panel_name, users.display_name AS owner_name, users.email AS owner_email
FROM shares
JOIN panels ON panels.id = shares.panel_id
JOIN users ON users.id = panels.owner_id
WHERE shares.id = @id AND is_mail_due AND state = 'pending';

-- name: MarkInvitationMailed :exec
UPDATE shares SET is_mail_due = false WHERE id = @id;

-- name: DeleteSharesByInvitee :exec
DELETE FROM shares WHERE invitee_email = @invitee_email;
