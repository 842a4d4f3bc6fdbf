-- Keyed by hub location and never deleted, so relinking from any account restarts no trial.
CREATE TABLE trials (
    hub_location_id text PRIMARY KEY,
    ends_at timestamptz NOT NULL
);

-- One owner's paid time for one hub location. It outlives the location, so relinking keeps the license.
CREATE TABLE entitlements (
    purchase_ref uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    hub_location_id text NOT NULL REFERENCES trials,
    license_ends_at timestamptz,
    UNIQUE (owner_id, hub_location_id)
);

-- One OAuth install. The spec's tokenRef is its id.
CREATE TABLE hub_authorizations (
    id uuid PRIMARY KEY,
    install_id text NOT NULL UNIQUE,
    encrypted_token bytea NOT NULL,
    refresh_at timestamptz NOT NULL,
    refused_at timestamptz
);

CREATE TABLE hub_consents (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    reconnect_location_id uuid,
    return_url text NOT NULL,
    state_hmac bytea UNIQUE,
    code_hmac bytea UNIQUE,
    authorization_id uuid REFERENCES hub_authorizations ON DELETE CASCADE,
    -- The hub locations that the consent covers. Set when its code is redeemed, which makes it a grant.
    hub_locations jsonb,
    expires_at timestamptz NOT NULL
);
CREATE INDEX hub_consents_user_id_idx ON hub_consents (user_id);

CREATE TABLE locations (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    hub_location_id text NOT NULL REFERENCES trials,
    purchase_ref uuid NOT NULL UNIQUE REFERENCES entitlements ON DELETE CASCADE,
    authorization_id uuid NOT NULL REFERENCES hub_authorizations,
    name text NOT NULL,
    temperature_scale text NOT NULL CHECK (temperature_scale IN ('C', 'F')),
    unreachable_since timestamptz,
    is_hub_reachable boolean NOT NULL GENERATED ALWAYS AS (unreachable_since IS NULL) STORED,
    -- Incremented by every write that open streams must receive.
    revision bigint NOT NULL DEFAULT 0,
    -- Room names by hub room id, as of the last full sync.
    room_names jsonb NOT NULL DEFAULT '{}',
    subscribed_capabilities text[] NOT NULL DEFAULT '{}',
    last_sync_at timestamptz,
    last_sync_attempt_at timestamptz NOT NULL,
    next_sync_at timestamptz NOT NULL,
    -- A full sync also reads rooms and scenes, and checks the subscriptions.
    next_full_sync_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (owner_id, hub_location_id)
);
CREATE INDEX locations_authorization_id_idx ON locations (authorization_id);
CREATE INDEX locations_next_sync_at_idx ON locations (next_sync_at);

-- The inputs of a location's connectorState.
CREATE VIEW connectors AS
SELECT locations.id AS location_id, trials.ends_at AS trial_ends_at, entitlements.license_ends_at,
    hub_authorizations.refused_at
FROM locations
JOIN trials ON trials.hub_location_id = locations.hub_location_id
JOIN entitlements ON entitlements.purchase_ref = locations.purchase_ref
JOIN hub_authorizations ON hub_authorizations.id = locations.authorization_id;
