CREATE TABLE licenses (
    id uuid PRIMARY KEY,
    purchase_ref uuid NOT NULL REFERENCES entitlements ON DELETE CASCADE,
    platform text NOT NULL,
    payment_ref text NOT NULL,
    -- What the store's API takes to find the purchase.
    lookup_key text NOT NULL,
    state text NOT NULL CHECK (state IN ('active', 'refunded', 'lapsed')),
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    needs_consumption boolean NOT NULL,
    checked_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    -- A repeated receipt adds no time.
    UNIQUE (platform, payment_ref)
);
CREATE INDEX licenses_purchase_ref_idx ON licenses (purchase_ref);
CREATE INDEX licenses_needs_consumption_idx ON licenses (id) WHERE needs_consumption;

-- Receipts that the store has not answered for yet. A row stays until the store confirms or refuses it.
CREATE TABLE pending_receipts (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    platform text NOT NULL,
    receipt text NOT NULL,
    retry_at timestamptz NOT NULL
);

CREATE TABLE license_reminders (
    purchase_ref uuid NOT NULL REFERENCES entitlements ON DELETE CASCADE,
    ends_at timestamptz NOT NULL,
    is_final boolean NOT NULL,
    PRIMARY KEY (purchase_ref, ends_at, is_final)
);
