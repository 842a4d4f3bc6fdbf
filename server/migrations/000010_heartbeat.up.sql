-- One row: when any instance last confirmed that it can store hub events. The table is unlogged, so a
-- crash or a failover of PostgreSQL empties it, which is how the server detects either.
CREATE UNLOGGED TABLE heartbeat (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    recorded_at timestamptz NOT NULL
);
