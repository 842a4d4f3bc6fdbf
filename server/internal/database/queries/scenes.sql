-- name: ListPresentScenes :many
SELECT * FROM scenes WHERE location_id = @location_id AND NOT is_removed ORDER BY lower(name), id;

-- name: GetLocationScene :one
SELECT * FROM scenes WHERE id = @id AND location_id = @location_id;

-- name: ReplaceScenes :exec
WITH removed AS (
    UPDATE scenes SET is_removed = true WHERE location_id = @location_id AND hub_scene_id <> ALL(@hub_scene_ids::text[])
)
INSERT INTO scenes (id, location_id, hub_scene_id, name)
SELECT gen_random_uuid(), @location_id, unnest(@hub_scene_ids::text[]), unnest(@names::text[])
ON CONFLICT (location_id, hub_scene_id) DO UPDATE SET name = excluded.name, is_removed = false;
