-- name: UpsertEmailCode :exec
INSERT INTO email_codes (email, purpose, code_hmac, expires_at)
VALUES (@email, @purpose, @code_hmac, @expires_at)
ON CONFLICT (email, purpose) DO UPDATE
SET code_hmac = excluded.code_hmac, expires_at = excluded.expires_at, attempt_count = 0;

-- name: CountEmailCodeAttempt :one
UPDATE email_codes SET attempt_count = attempt_count + 1
WHERE email = @email AND purpose = @purpose AND expires_at > @now AND attempt_count < @max_attempt_count
RETURNING attempt_count;

-- name: ConsumeEmailCode :execrows
DELETE FROM email_codes WHERE email = @email AND purpose = @purpose AND code_hmac = @code_hmac;

-- name: DeleteExpiredEmailCodes :exec
DELETE FROM email_codes WHERE expires_at <= @now;

-- name: UpsertUser :one
INSERT INTO users (id, email, display_name, created_at)
VALUES (@id, @email, @display_name, @created_at)
ON CONFLICT (email) DO UPDATE SET email = excluded.email
RETURNING *;

-- name: GetUser :one
SELECT * FROM users WHERE id = @id;

-- name: UpdateDisplayName :one
UPDATE users SET display_name = @display_name WHERE id = @id RETURNING *;

-- name: CreateSession :exec
INSERT INTO sessions (id, user_id, device_name, paired_role, verified_at, created_at, last_used_at, expires_at)
VALUES (@id, @user_id, @device_name, @paired_role, @verified_at, @now, @now, @expires_at);

-- name: GetActiveSession :one
SELECT * FROM sessions WHERE id = @id AND expires_at > @now;

-- name: ListSessions :many
SELECT * FROM sessions WHERE user_id = @user_id AND expires_at > @now ORDER BY last_used_at DESC, id;

-- name: RenewSession :exec
UPDATE sessions SET last_used_at = @now, expires_at = @expires_at WHERE id = @id;

-- name: MarkSessionVerified :exec
UPDATE sessions SET verified_at = @now::timestamptz WHERE id = @id;

-- name: DeleteSession :execrows
DELETE FROM sessions WHERE id = @id AND user_id = @user_id;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= @now;

-- name: DeleteUser :one
DELETE FROM users WHERE id = @id RETURNING email;
