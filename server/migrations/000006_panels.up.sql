-- Provides the uuid equality operator class for the tiles_no_overlap constraint.
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE themes (
    id uuid PRIMARY KEY,
    -- NULL for a built-in theme.
    owner_id uuid REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    background text NOT NULL,
    tile_on text NOT NULL,
    tile_off text NOT NULL,
    alert text NOT NULL,
    text text NOT NULL
);
CREATE INDEX themes_owner_id_idx ON themes (owner_id);

INSERT INTO themes (id, name, background, tile_on, tile_off, alert, text) VALUES
    ('00000000-0000-4000-8000-000000000001', 'Twilight', '#09091A', '#7B3FD0', '#13132A', '#FF5C6C', '#EDEDF5'),
    ('00000000-0000-4000-8000-000000000002', 'Ember', '#100904', '#E08A2B', '#24170D', '#FF6B5E', '#F7ECDF'),
    ('00000000-0000-4000-8000-000000000003', 'Harbor', '#04141C', '#14759B', '#0E2733', '#FF6673', '#E6F3F8'),
    ('00000000-0000-4000-8000-000000000004', 'Forest', '#06130C', '#1E7D52', '#12271C', '#FF7566', '#E8F4EC'),
    ('00000000-0000-4000-8000-000000000005', 'Linen', '#F3EFE8', '#1F7A6D', '#FFFFFF', '#C8372D', '#22201C'),
    ('00000000-0000-4000-8000-000000000006', 'Daylight', '#E9EEF7', '#2F62D9', '#FFFFFF', '#CC2F44', '#161C2D');

CREATE TABLE panels (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    location_id uuid NOT NULL REFERENCES locations ON DELETE CASCADE,
    name text NOT NULL,
    column_count integer NOT NULL CHECK (column_count BETWEEN 2 AND 12),
    tile_size_px integer NOT NULL CHECK (tile_size_px BETWEEN 60 AND 300),
    spacer_px integer NOT NULL CHECK (spacer_px BETWEEN 0 AND 40),
    font_scale double precision NOT NULL CHECK (font_scale BETWEEN 0.5 AND 2),
    theme_id uuid REFERENCES themes ON DELETE SET NULL,
    sort_order integer NOT NULL,
    -- Incremented by every write that open streams must receive.
    revision bigint NOT NULL DEFAULT 0,
    updated_at timestamptz NOT NULL
);
CREATE INDEX panels_owner_id_idx ON panels (owner_id);
CREATE INDEX panels_location_id_idx ON panels (location_id);
CREATE INDEX panels_theme_id_idx ON panels (theme_id);

CREATE TABLE tiles (
    id uuid PRIMARY KEY,
    panel_id uuid NOT NULL REFERENCES panels ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('device', 'spacer', 'media', 'clock', 'scene', 'panelLink')),
    device_id uuid REFERENCES devices ON DELETE CASCADE,
    component text,
    capability text,
    attribute text,
    media_id uuid REFERENCES media_sources ON DELETE CASCADE,
    scene_id uuid REFERENCES scenes ON DELETE CASCADE,
    target_panel_id uuid REFERENCES panels ON DELETE SET NULL,
    x integer NOT NULL CHECK (x >= 0),
    y integer NOT NULL CHECK (y >= 0),
    w integer NOT NULL CHECK (w BETWEEN 1 AND 4),
    h integer NOT NULL CHECK (h BETWEEN 1 AND 4),
    icon_id text NOT NULL,
    label text,
    color_override text,
    pin_hash text,
    pin_length integer,
    failed_attempt_count integer NOT NULL DEFAULT 0,
    pin_locked_until timestamptz,
    -- A removed tile is kept for a day, so that restoring it also restores its PIN.
    removed_at timestamptz,
    -- Deferred, so that one transaction can swap two tiles. A box includes its edges, hence the - 1.
    CONSTRAINT tiles_no_overlap EXCLUDE USING gist (
        panel_id WITH =, box(point(x, y), point(x + w - 1, y + h - 1)) WITH &&
    ) WHERE (removed_at IS NULL) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX tiles_panel_id_idx ON tiles (panel_id, removed_at, y);
CREATE INDEX tiles_device_id_idx ON tiles (device_id);
CREATE INDEX tiles_media_id_idx ON tiles (media_id) WHERE media_id IS NOT NULL;
CREATE INDEX tiles_scene_id_idx ON tiles (scene_id) WHERE scene_id IS NOT NULL;
CREATE INDEX tiles_target_panel_id_idx ON tiles (target_panel_id) WHERE target_panel_id IS NOT NULL;
-- The periodic access check reads the links of every open panel.
CREATE INDEX tiles_links_idx ON tiles (panel_id, target_panel_id) WHERE target_panel_id IS NOT NULL AND removed_at IS NULL;
CREATE INDEX tiles_removed_at_idx ON tiles (removed_at) WHERE removed_at IS NOT NULL;

CREATE TABLE pin_grants (
    tile_id uuid NOT NULL REFERENCES tiles ON DELETE CASCADE,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (tile_id, session_id)
);
