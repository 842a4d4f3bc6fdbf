CREATE TABLE licenses (
    id uuid PRIMARY KEY,
    purchase_ref uuid NOT NULL REFERENCES entitlements ON DELETE CASCADE,
    platform text NOT NULL,
    -- Unique, so a repeated receipt adds no time.
    payment_ref text NOT NULL UNIQUE,
    state text NOT NULL CHECK (state IN ('active', 'refunded', 'lapsed')),
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX licenses_purchase_ref_idx ON licenses (purchase_ref);
