-- name: GetPanelGrant :one
SELECT panel_grants.role, panel_grants.accepted_at
FROM panel_grants
WHERE session_id = @session_id AND panel_id = @panel_id AND ends_at > @now;

-- name: GetTileGrant :one
SELECT sqlc.embed(tiles), sqlc.embed(connectors), panel_grants.role,
    EXISTS (
        SELECT FROM pin_grants
        WHERE pin_grants.tile_id = tiles.id AND pin_grants.session_id = @session_id AND pin_grants.expires_at > @now
    ) AS has_pin_grant
FROM tiles
JOIN panels ON panels.id = tiles.panel_id
JOIN connectors ON connectors.location_id = panels.location_id
JOIN panel_grants ON panel_grants.panel_id = tiles.panel_id
WHERE tiles.id = @tile_id AND tiles.removed_at IS NULL
    AND panel_grants.session_id = @session_id AND panel_grants.ends_at > @now;

-- name: IsLocationOwner :one
SELECT EXISTS (SELECT FROM locations WHERE id = @id AND owner_id = @owner_id);
