-- name: LockEntitlement :one
SELECT * FROM entitlements WHERE purchase_ref = @purchase_ref FOR NO KEY UPDATE;

-- name: GetEntitlementHolder :one
SELECT entitlements.owner_id, locations.id AS location_id
FROM entitlements
LEFT JOIN locations USING (purchase_ref)
WHERE entitlements.purchase_ref = @purchase_ref;

-- name: RecomputeLicenseEnd :execrows
WITH paid AS (
    SELECT max(ends_at) AS ends_at FROM licenses WHERE purchase_ref = @purchase_ref AND state <> 'refunded'
)
UPDATE entitlements SET license_ends_at = paid.ends_at
FROM paid
WHERE entitlements.purchase_ref = @purchase_ref AND license_ends_at IS DISTINCT FROM paid.ends_at;

-- name: IncrementEntitledLocationRevision :many
UPDATE locations SET revision = revision + 1 WHERE purchase_ref = @purchase_ref RETURNING id;

-- name: ListLocationsByOwnerEmail :many
SELECT locations.id, locations.name, locations.purchase_ref
FROM locations
JOIN users ON users.id = locations.owner_id
WHERE users.email = @email
ORDER BY locations.created_at, locations.name;

-- name: InsertLicense :exec
INSERT INTO licenses (
    id, purchase_ref, platform, payment_ref, lookup_key, state, starts_at, ends_at, needs_consumption,
    checked_at, created_at
) VALUES (
    @id, @purchase_ref, @platform, @payment_ref, @lookup_key, 'active', @starts_at, @ends_at, @needs_consumption,
    @now, @now
)
ON CONFLICT (platform, payment_ref) DO NOTHING;

-- name: GetLicense :one
SELECT * FROM licenses WHERE id = @id;

-- name: GetLicenseByPayment :one
SELECT * FROM licenses WHERE platform = @platform AND payment_ref = @payment_ref;

-- name: MarkLicenseRefunded :one
UPDATE licenses SET state = 'refunded', needs_consumption = false
WHERE id = @id AND state <> 'refunded'
RETURNING *;

-- name: ShiftLaterLicenses :exec
-- The interval is in seconds because a day is 23 or 25 hours at a daylight saving change.
UPDATE licenses
SET starts_at = starts_at + make_interval(secs => @offset_sec::float8),
    ends_at = ends_at + make_interval(secs => @offset_sec::float8)
WHERE purchase_ref = @purchase_ref AND state = 'active' AND starts_at >= @min_starts_at;

-- name: MarkLicensesLapsed :exec
UPDATE licenses SET state = 'lapsed' WHERE state = 'active' AND ends_at <= @now;

-- name: ClaimLicensesToRecheck :many
WITH due AS (
    SELECT id FROM licenses
    WHERE licenses.platform = @platform AND state = 'active' AND licenses.checked_at <= @max_checked_at
    ORDER BY checked_at
    LIMIT @batch_size
    FOR UPDATE SKIP LOCKED
)
UPDATE licenses SET checked_at = @now FROM due WHERE licenses.id = due.id RETURNING licenses.*;

-- name: ListLicensesToConsume :many
SELECT id FROM licenses WHERE needs_consumption;

-- name: MarkLicenseConsumed :exec
UPDATE licenses SET needs_consumption = false WHERE id = @id;

-- name: InsertPendingReceipt :exec
INSERT INTO pending_receipts (id, user_id, platform, receipt, retry_at)
VALUES (@id, @user_id, @platform, @receipt, @retry_at)
ON CONFLICT (id) DO NOTHING;

-- name: ClaimPendingReceipts :many
WITH due AS (
    SELECT id FROM pending_receipts
    WHERE pending_receipts.retry_at <= @now
    ORDER BY retry_at
    LIMIT @batch_size
    FOR UPDATE SKIP LOCKED
)
UPDATE pending_receipts SET retry_at = @next_retry_at FROM due WHERE pending_receipts.id = due.id
RETURNING pending_receipts.*;

-- name: DeletePendingReceipt :exec
DELETE FROM pending_receipts WHERE id = @id;

-- name: ListDueReminders :many
WITH ending AS (
    SELECT location_id, greatest(trial_ends_at, license_ends_at)::timestamptz AS ends_at, trial_ends_at
    FROM connectors
)
SELECT locations.id AS location_id, locations.name AS location_name, locations.purchase_ref, users.email,
    ending.ends_at, ending.ends_at = ending.trial_ends_at AS is_trial,
    ending.ends_at <= @max_final_ends_at::timestamptz AS is_final
FROM ending
JOIN locations ON locations.id = ending.location_id
JOIN users ON users.id = locations.owner_id
WHERE ending.ends_at > @now::timestamptz AND ending.ends_at <= @max_ends_at::timestamptz
    AND NOT EXISTS (
        SELECT FROM license_reminders AS sent
        WHERE sent.purchase_ref = locations.purchase_ref AND sent.ends_at = ending.ends_at
            AND sent.is_final = (ending.ends_at <= @max_final_ends_at::timestamptz)
    );

-- name: InsertLicenseReminder :execrows
INSERT INTO license_reminders (purchase_ref, ends_at, is_final)
VALUES (@purchase_ref, @ends_at, @is_final)
ON CONFLICT DO NOTHING;
