CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    display_name text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    device_name text NOT NULL,
    -- Set on a paired kiosk's session: the highest role that it has on its session_panels.
    paired_role text CHECK (paired_role IN ('member', 'viewer')),
    -- When the user last redeemed an email code on this session.
    verified_at timestamptz,
    created_at timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);

CREATE TABLE email_codes (
    email text NOT NULL,
    purpose text NOT NULL CHECK (purpose IN ('signIn', 'verification')),
    code_hmac bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (email, purpose)
);

CREATE TABLE rate_limits (
    key text PRIMARY KEY,
    hit_count integer NOT NULL,
    window_ends_at timestamptz NOT NULL
);
