-- A kiosk's name is its session's device_name.
CREATE TABLE kiosks (
    id uuid PRIMARY KEY,
    session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
    panel_id uuid REFERENCES panels ON DELETE SET NULL,
    battery_percent integer,
    is_charging boolean,
    remote_admin boolean NOT NULL,
    js_interface boolean NOT NULL,
    admin_granted boolean NOT NULL,
    screen_state text NOT NULL CHECK (screen_state IN ('awake', 'dimmed')),
    script_token_hmac bytea UNIQUE,
    last_seen_at timestamptz NOT NULL
);
CREATE INDEX kiosks_panel_id_idx ON kiosks (panel_id);

CREATE TABLE pairings (
    secret_hmac bytea PRIMARY KEY,
    -- Cleared on confirmation, so a code works once.
    code_hmac bytea UNIQUE,
    device_name text NOT NULL,
    session_id uuid REFERENCES sessions ON DELETE CASCADE,
    start_panel_id uuid,
    expires_at timestamptz NOT NULL
);
