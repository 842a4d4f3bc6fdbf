-- The panels that a paired session may open, provided that its user still can.
CREATE TABLE session_panels (
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    panel_id uuid NOT NULL REFERENCES panels ON DELETE CASCADE,
    PRIMARY KEY (session_id, panel_id)
);
CREATE INDEX session_panels_panel_id_idx ON session_panels (panel_id);

-- The role of each session on each panel. A row is in force until ends_at.
CREATE VIEW panel_grants AS
SELECT sessions.id AS session_id, user_grants.panel_id, user_grants.accepted_at,
    (CASE WHEN user_grants.role = 'viewer' THEN 'viewer'
        ELSE coalesce(sessions.paired_role, user_grants.role) END)::text AS role,
    least(user_grants.ends_at, sessions.expires_at)::timestamptz AS ends_at
FROM sessions
JOIN (
    -- A branch with its own WHERE clause is not flattened, and every join would scan its whole table.
    SELECT user_id, panel_id, role, state, accepted_at, ends_at FROM shares
    UNION ALL
    SELECT owner_id, id, 'owner', 'active', NULL, NULL FROM panels
) AS user_grants ON user_grants.user_id = sessions.user_id AND user_grants.state = 'active'
WHERE sessions.paired_role IS NULL OR EXISTS (
    SELECT FROM session_panels
    WHERE session_panels.session_id = sessions.id AND session_panels.panel_id = user_grants.panel_id
);
