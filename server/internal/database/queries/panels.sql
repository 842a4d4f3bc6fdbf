-- name: LockOwner :exec
SELECT FROM users WHERE id = @id FOR NO KEY UPDATE;

-- name: GetPanel :one
SELECT * FROM panels WHERE id = @id;

-- name: GetPanelDetails :one
SELECT sqlc.embed(panels), sqlc.embed(locations), sqlc.embed(connectors), sqlc.embed(themes)
FROM panels
JOIN locations ON locations.id = panels.location_id
JOIN connectors ON connectors.location_id = panels.location_id
JOIN themes ON themes.id = coalesce(panels.theme_id, @default_theme_id::uuid)
WHERE panels.id = @id;

-- name: ListPanelSummaries :many
SELECT sqlc.embed(panels), sqlc.embed(connectors), sqlc.embed(themes), panel_grants.role,
    locations.name AS location_name, users.display_name AS owner_name, own_shares.id AS share_id,
    (SELECT count(*) FROM tiles WHERE tiles.panel_id = panels.id AND tiles.removed_at IS NULL)::integer AS tile_count,
    (
        SELECT count(*) FROM shares
        WHERE shares.panel_id = panels.id AND shares.state = 'active'
            AND (shares.ends_at IS NULL OR shares.ends_at > @now::timestamptz)
    )::integer AS share_count
FROM panel_grants
JOIN panels ON panels.id = panel_grants.panel_id
-- Joined within the first 8 tables (join_collapse_limit). After them, PostgreSQL scans the whole view.
JOIN connectors ON connectors.location_id = panels.location_id
JOIN users ON users.id = panels.owner_id
JOIN locations ON locations.id = panels.location_id
JOIN themes ON themes.id = coalesce(panels.theme_id, @default_theme_id::uuid)
LEFT JOIN shares AS own_shares
    ON own_shares.panel_id = panels.id AND own_shares.user_id = @user_id::uuid AND own_shares.state = 'active'
WHERE panel_grants.session_id = @session_id AND panel_grants.ends_at > @now::timestamptz
ORDER BY panels.sort_order, panels.id;

-- name: ListPanelNames :many
SELECT id, name FROM panels WHERE id = ANY(@ids::uuid[]);

-- name: ListOwnedPanelOrder :many
SELECT id, sort_order FROM panels WHERE owner_id = @owner_id ORDER BY sort_order;

-- name: CreatePanel :exec
INSERT INTO panels (
    id, owner_id, location_id, name, column_count, tile_size_px, spacer_px, font_scale, theme_id, sort_order,
    revision, updated_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12);

-- name: IncrementPanelRevision :one
UPDATE panels SET revision = revision + 1, updated_at = @now WHERE id = @id RETURNING *;

-- name: IncrementLinkingPanelRevisions :many
UPDATE panels SET revision = revision + 1
WHERE panels.id <> @target_panel_id::uuid
    AND panels.id IN (SELECT panel_id FROM tiles WHERE target_panel_id = @target_panel_id::uuid)
RETURNING panels.id;

-- name: UpdatePanelSettings :exec
UPDATE panels SET name = @name, column_count = @column_count, tile_size_px = @tile_size_px, spacer_px = @spacer_px,
    font_scale = @font_scale, theme_id = @theme_id
WHERE id = @id;

-- name: UpdatePanelOrder :exec
UPDATE panels SET sort_order = requested.sort_order
FROM (SELECT unnest(@ids::uuid[]) AS id, unnest(@sort_orders::integer[]) AS sort_order) AS requested
WHERE panels.id = requested.id;

-- name: DeletePanel :exec
DELETE FROM panels WHERE id = @id;
