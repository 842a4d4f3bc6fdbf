-- name: UpsertHubAuthorization :one
-- A repeated consent can reuse an install, which invalidates its previous token.
INSERT INTO hub_authorizations (id, install_id, encrypted_token, refresh_at)
VALUES (gen_random_uuid(), @install_id, @encrypted_token, @refresh_at)
ON CONFLICT (install_id) DO UPDATE
SET encrypted_token = excluded.encrypted_token, refresh_at = excluded.refresh_at, refused_at = NULL
RETURNING *;

-- name: GetHubAuthorization :one
SELECT * FROM hub_authorizations WHERE id = @id;

-- name: LockHubAuthorization :one
SELECT * FROM hub_authorizations WHERE id = @id FOR NO KEY UPDATE;

-- name: RefuseHubAuthorization :many
-- With encrypted_token, a token that has since been replaced is not marked. Returns the affected locations.
WITH refused AS (
    UPDATE hub_authorizations SET refused_at = @now::timestamptz
    WHERE install_id = @install_id AND refused_at IS NULL
        AND encrypted_token = coalesce(sqlc.narg(encrypted_token), encrypted_token)
    RETURNING hub_authorizations.id
)
UPDATE locations SET revision = revision + 1
FROM refused
WHERE locations.authorization_id = refused.id
RETURNING locations.id;

-- name: ListHubAuthorizationsToRefresh :many
SELECT id FROM hub_authorizations WHERE refused_at IS NULL AND refresh_at <= @now;

-- name: ListUnusedHubAuthorizations :many
SELECT hub_authorizations.id
FROM hub_authorizations
WHERE NOT EXISTS (SELECT FROM locations WHERE locations.authorization_id = hub_authorizations.id)
    AND NOT EXISTS (SELECT FROM hub_consents WHERE hub_consents.authorization_id = hub_authorizations.id);

-- name: IsHubAuthorizationUnused :one
SELECT EXISTS (
    SELECT FROM hub_authorizations
    WHERE hub_authorizations.id = @id
        AND NOT EXISTS (SELECT FROM locations WHERE locations.authorization_id = @id)
        AND NOT EXISTS (SELECT FROM hub_consents WHERE hub_consents.authorization_id = @id)
);

-- name: DeleteHubAuthorization :exec
DELETE FROM hub_authorizations WHERE id = @id;
