-- name: CreateHubConsent :exec
INSERT INTO hub_consents (id, user_id, reconnect_location_id, return_url, state_hmac, expires_at)
VALUES (gen_random_uuid(), @user_id, @reconnect_location_id, @return_url, @state_hmac, @expires_at);

-- name: GetHubConsentByState :one
SELECT * FROM hub_consents WHERE state_hmac = @state_hmac;

-- name: ClaimHubConsent :execrows
UPDATE hub_consents SET code_hmac = @code_hmac WHERE id = @id AND code_hmac IS NULL AND expires_at > @now;

-- name: SetHubConsentAuthorization :exec
UPDATE hub_consents SET authorization_id = @authorization_id, expires_at = @expires_at WHERE id = @id;

-- name: GetHubConsentByCode :one
SELECT * FROM hub_consents
WHERE code_hmac = @code_hmac AND user_id = @user_id AND expires_at > @now
    AND authorization_id IS NOT NULL AND hub_locations IS NULL;

-- name: RedeemHubConsent :one
UPDATE hub_consents SET hub_locations = @hub_locations WHERE id = @id AND hub_locations IS NULL RETURNING id;

-- name: ConsumeHubGrant :one
DELETE FROM hub_consents
WHERE id = @id AND user_id = @user_id AND expires_at > @now AND hub_locations IS NOT NULL
RETURNING *;

-- name: DeleteExpiredHubConsents :exec
DELETE FROM hub_consents WHERE expires_at <= @now;
