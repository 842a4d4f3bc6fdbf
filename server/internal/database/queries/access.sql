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

-- name: ListPanelViews :many
-- Returns a row for each (session_ids[i], panel_ids[i]) that has access.
SELECT panel_grants.session_id, panel_grants.panel_id, panel_grants.role, sqlc.embed(connectors),
    panels.revision AS panel_revision, locations.revision AS location_revision,
    ARRAY(
        SELECT DISTINCT tiles.target_panel_id
        FROM tiles
        JOIN panel_grants AS target_grants ON target_grants.panel_id = tiles.target_panel_id
        WHERE tiles.panel_id = panels.id AND tiles.target_panel_id IS NOT NULL AND tiles.removed_at IS NULL
            AND target_grants.session_id = panel_grants.session_id AND target_grants.ends_at > @now
        ORDER BY tiles.target_panel_id
    )::uuid[] AS linked_panel_ids
FROM (
    -- The subqueries hide the array lengths, so PostgreSQL reuses one plan. Planning costs far more than one lookup.
    SELECT unnest((SELECT @session_ids::uuid[])) AS session_id, unnest((SELECT @panel_ids::uuid[])) AS panel_id
) AS requested
JOIN panel_grants ON panel_grants.session_id = requested.session_id AND panel_grants.panel_id = requested.panel_id
JOIN panels ON panels.id = panel_grants.panel_id
-- Joined within the first 8 tables (join_collapse_limit). After them, PostgreSQL scans the whole view.
JOIN connectors ON connectors.location_id = panels.location_id
JOIN locations ON locations.id = panels.location_id
WHERE panel_grants.ends_at > @now;

-- name: GetAccessRemovalReason :one
SELECT (CASE
    WHEN NOT EXISTS (SELECT FROM sessions WHERE sessions.id = @session_id AND expires_at > @now) THEN 'signedOut'
    WHEN NOT EXISTS (SELECT FROM panels WHERE panels.id = @panel_id) THEN 'deleted'
    ELSE 'revoked'
END)::text;
