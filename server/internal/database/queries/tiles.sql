-- name: GetTile :one
SELECT * FROM tiles WHERE id = @id;

-- name: ListTiles :many
SELECT * FROM tiles WHERE panel_id = @panel_id AND removed_at IS NULL ORDER BY y, x;

-- name: ListThumbnailTiles :many
SELECT tiles.panel_id, tiles.kind, tiles.x, tiles.y, tiles.w, tiles.h, tiles.color_override, tiles.attribute,
    (CASE WHEN jsonb_typeof(device_states.value) = 'string' THEN device_states.value #>> '{}' ELSE '' END)::text AS state
FROM tiles
LEFT JOIN device_states USING (device_id, component, capability, attribute)
WHERE tiles.panel_id = ANY(@panel_ids::uuid[]) AND tiles.y < @row_count AND tiles.removed_at IS NULL
ORDER BY tiles.y, tiles.x;

-- name: ListTileScenes :many
SELECT scenes.id, scenes.is_removed, scenes.name FROM scenes
WHERE scenes.id IN (SELECT scene_id FROM tiles WHERE panel_id = @panel_id AND removed_at IS NULL)
ORDER BY scenes.name, scenes.id;

-- name: IsTileTargetUsable :one
SELECT EXISTS (
    SELECT 1 FROM scenes WHERE scenes.id = sqlc.narg(scene_id) AND scenes.location_id = @location_id
    UNION ALL
    SELECT 1 FROM media_sources WHERE media_sources.id = sqlc.narg(media_id) AND media_sources.owner_id = @owner_id
    UNION ALL
    SELECT 1 FROM panels WHERE panels.id = sqlc.narg(target_panel_id) AND panels.owner_id = @owner_id
);

-- name: CreateTiles :copyfrom
INSERT INTO tiles (
    id, panel_id, kind, device_id, component, capability, attribute, media_id, scene_id, target_panel_id, x, y, w, h,
    icon_id, label, color_override, pin_hash, pin_length, failed_attempt_count, pin_locked_until, removed_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21, $22);

-- name: LockTile :one
-- PIN attempts update a tile without locking its panel.
SELECT * FROM tiles WHERE id = @id FOR NO KEY UPDATE;

-- name: UpdateTile :exec
UPDATE tiles SET kind = $3, device_id = $4, component = $5, capability = $6, attribute = $7, media_id = $8,
    scene_id = $9, target_panel_id = $10, x = $11, y = $12, w = $13, h = $14, icon_id = $15, label = $16,
    color_override = $17, pin_hash = $18, pin_length = $19, failed_attempt_count = $20, pin_locked_until = $21,
    removed_at = $22
WHERE id = $1 AND panel_id = $2;

-- name: UpdateTilePositions :exec
UPDATE tiles SET x = requested.x, y = requested.y, w = requested.w, h = requested.h
FROM jsonb_to_recordset(@positions::jsonb) AS requested (id uuid, x integer, y integer, w integer, h integer)
WHERE tiles.panel_id = @panel_id AND tiles.id = requested.id
    AND (tiles.x, tiles.y, tiles.w, tiles.h) <> (requested.x, requested.y, requested.w, requested.h);

-- name: DeleteRemovedTiles :exec
DELETE FROM tiles WHERE removed_at <= @removed_before::timestamptz;

-- name: GetLocationTile :one
SELECT tiles.* FROM tiles
JOIN panels ON panels.id = tiles.panel_id
WHERE tiles.id = @id AND panels.location_id = @location_id AND tiles.removed_at IS NULL;
