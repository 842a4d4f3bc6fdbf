CREATE TABLE devices (
    id uuid PRIMARY KEY,
    location_id uuid NOT NULL REFERENCES locations ON DELETE CASCADE,
    hub_device_id text NOT NULL,
    label text NOT NULL,
    room_name text,
    category text NOT NULL,
    capabilities text[] NOT NULL,
    supported boolean NOT NULL,
    -- The components and tile options that the capability catalog derived at the last sync.
    profile jsonb NOT NULL,
    -- A device that left the hub is kept, so that its tiles can be pointed at another one.
    is_removed boolean NOT NULL DEFAULT false,
    updated_at timestamptz NOT NULL,
    UNIQUE (location_id, hub_device_id)
);

-- A device's health is its row main/healthCheck/health.
CREATE TABLE device_states (
    device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    component text NOT NULL,
    capability text NOT NULL,
    attribute text NOT NULL,
    value jsonb NOT NULL,
    unit text,
    -- When value last changed.
    updated_at timestamptz,
    -- The hub's time of the latest report, changed or not, in whole seconds.
    reported_at timestamptz,
    -- The location's revision at the last change.
    revision bigint NOT NULL DEFAULT 0,
    PRIMARY KEY (device_id, component, capability, attribute)
);

CREATE TABLE device_events (
    device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    component text NOT NULL,
    capability text NOT NULL,
    attribute text NOT NULL,
    value jsonb NOT NULL,
    occurred_at timestamptz NOT NULL
);
CREATE INDEX device_events_series_idx ON device_events (device_id, attribute, occurred_at);
CREATE INDEX device_events_occurred_at_idx ON device_events (occurred_at);

CREATE TABLE scenes (
    id uuid PRIMARY KEY,
    location_id uuid NOT NULL REFERENCES locations ON DELETE CASCADE,
    hub_scene_id text NOT NULL,
    name text NOT NULL,
    is_removed boolean NOT NULL DEFAULT false,
    UNIQUE (location_id, hub_scene_id)
);

CREATE TABLE command_logs (
    id uuid PRIMARY KEY,
    location_id uuid NOT NULL REFERENCES locations ON DELETE CASCADE,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    kiosk_name text,
    device_id uuid,
    scene_id uuid,
    target_label text NOT NULL,
    capability text,
    command text NOT NULL,
    arguments jsonb NOT NULL,
    result text NOT NULL CHECK (result IN ('ok', 'failed', 'denied')),
    error_code text,
    created_at timestamptz NOT NULL
);
CREATE INDEX command_logs_location_idx ON command_logs (location_id, created_at DESC, id DESC);
CREATE INDEX command_logs_user_id_idx ON command_logs (user_id);
CREATE INDEX command_logs_created_at_idx ON command_logs (created_at);
