CREATE TABLE media_assets (
    id uuid PRIMARY KEY,
    -- NULL after the owner's account is deleted, until the cleanup job removes the file.
    owner_id uuid REFERENCES users ON DELETE SET NULL,
    format text NOT NULL CHECK (format IN ('jpg', 'png', 'gif')),
    width integer NOT NULL,
    height integer NOT NULL,
    byte_count integer NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX media_assets_owner_id_idx ON media_assets (owner_id);

CREATE TABLE media_sources (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    encrypted_url bytea,
    uploaded_asset_id uuid REFERENCES media_assets,
    format text NOT NULL CHECK (format IN ('jpg', 'png', 'gif', 'mjpg')),
    refresh_sec integer NOT NULL CHECK (refresh_sec = 0 OR refresh_sec BETWEEN 5 AND 3600),
    fit text NOT NULL CHECK (fit IN ('cover', 'contain')),
    visibility text NOT NULL CHECK (visibility IN ('owner', 'members', 'everyone')),
    -- When the cleanup job first found no tile using the source. NULL while a tile uses it.
    unused_since timestamptz,
    CHECK (num_nonnulls(encrypted_url, uploaded_asset_id) = 1)
);
CREATE INDEX media_sources_owner_id_idx ON media_sources (owner_id);
CREATE INDEX media_sources_uploaded_asset_id_idx ON media_sources (uploaded_asset_id);
