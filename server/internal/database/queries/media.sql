-- name: SumMediaAssetBytes :one
SELECT coalesce(sum(byte_count), 0)::bigint FROM media_assets WHERE owner_id = @owner_id::uuid;

-- name: CreateMediaAsset :exec
INSERT INTO media_assets (id, owner_id, format, width, height, byte_count, created_at)
VALUES (@id, @owner_id::uuid, @format, @width, @height, @byte_count, @created_at);

-- name: GetOwnedMediaAsset :one
SELECT * FROM media_assets WHERE id = @id AND owner_id = @owner_id::uuid;

-- name: ListMediaAssetGrants :many
SELECT DISTINCT panel_grants.role, media_sources.visibility
FROM media_sources
JOIN tiles ON tiles.media_id = media_sources.id AND tiles.removed_at IS NULL
JOIN panel_grants ON panel_grants.panel_id = tiles.panel_id
WHERE media_sources.uploaded_asset_id = @asset_id::uuid
    AND panel_grants.session_id = @session_id AND panel_grants.ends_at > @now;

-- name: ListUnusedMediaAssetIDs :many
SELECT id FROM media_assets
WHERE (owner_id IS NULL OR created_at <= @created_before)
    AND NOT EXISTS (SELECT FROM media_sources WHERE media_sources.uploaded_asset_id = media_assets.id);

-- name: DeleteMediaAsset :exec
DELETE FROM media_assets WHERE id = @id;

-- name: CreateMediaSource :one
-- The no-op update returns the stored row to its owner's retry, and no row to another user.
INSERT INTO media_sources (id, owner_id, encrypted_url, uploaded_asset_id, format, refresh_sec, fit, visibility)
VALUES (@id, @owner_id, @encrypted_url, @uploaded_asset_id, @format, @refresh_sec, @fit, @visibility)
ON CONFLICT (id) DO UPDATE SET owner_id = excluded.owner_id WHERE media_sources.owner_id = excluded.owner_id
RETURNING *;

-- name: GetOwnedMediaSource :one
SELECT * FROM media_sources WHERE id = @id AND owner_id = @owner_id;

-- name: UpdateMediaSource :exec
UPDATE media_sources
SET encrypted_url = @encrypted_url, uploaded_asset_id = @uploaded_asset_id, format = @format,
    refresh_sec = @refresh_sec, fit = @fit, visibility = @visibility
WHERE id = @id;

-- name: IncrementMediaSourcePanelRevisions :many
UPDATE panels SET revision = revision + 1
WHERE panels.id IN (SELECT panel_id FROM tiles WHERE media_id = @media_id::uuid)
RETURNING panels.id;

-- name: ListPanelMediaSources :many
SELECT * FROM media_sources
WHERE media_sources.id IN (SELECT media_id FROM tiles WHERE panel_id = @panel_id AND removed_at IS NULL)
ORDER BY media_sources.id;

-- name: MarkUnusedMediaSources :exec
-- Sets unused_since on sources that lost their last tile, and clears it on those that gained one.
UPDATE media_sources SET unused_since = CASE WHEN unused_since IS NULL THEN @now::timestamptz END
WHERE (unused_since IS NULL) <> EXISTS (SELECT FROM tiles WHERE tiles.media_id = media_sources.id);

-- name: DeleteUnusedMediaSources :exec
DELETE FROM media_sources
WHERE unused_since <= @unused_before::timestamptz
    AND NOT EXISTS (SELECT FROM tiles WHERE tiles.media_id = media_sources.id);
