-- name: ListThemes :many
SELECT * FROM themes
WHERE owner_id IS NULL OR owner_id = @owner_id::uuid
ORDER BY CASE WHEN owner_id IS NULL THEN id END NULLS LAST, lower(name), id;

-- name: GetTheme :one
SELECT * FROM themes WHERE id = @id;

-- name: CountThemes :one
SELECT count(*) FROM themes WHERE owner_id = @owner_id::uuid;

-- name: CreateTheme :one
INSERT INTO themes (id, owner_id, name, background, tile_on, tile_off, alert, text)
VALUES (@id, @owner_id::uuid, @name, @background, @tile_on, @tile_off, @alert, @text)
-- The update changes nothing. It makes a repeated id return the owner's existing row.
ON CONFLICT (id) DO UPDATE SET name = themes.name WHERE themes.owner_id = excluded.owner_id
RETURNING *;

-- name: UpdateTheme :one
UPDATE themes SET
    name = coalesce(sqlc.narg(name), name),
    background = coalesce(sqlc.narg(background), background),
    tile_on = coalesce(sqlc.narg(tile_on), tile_on),
    tile_off = coalesce(sqlc.narg(tile_off), tile_off),
    alert = coalesce(sqlc.narg(alert), alert),
    text = coalesce(sqlc.narg(text), text)
WHERE id = @id
RETURNING *;

-- name: DeleteTheme :exec
DELETE FROM themes WHERE id = @id;

-- name: IncrementThemePanelRevisions :many
UPDATE panels SET revision = revision + 1, updated_at = @now WHERE theme_id = @theme_id::uuid RETURNING id;
