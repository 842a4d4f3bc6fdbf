-- The panels that a paired session may open, provided that its user still can.
CREATE TABLE session_panels (
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    panel_id uuid NOT NULL REFERENCES panels ON DELETE CASCADE,
    PRIMARY KEY (session_id, panel_id)
);
CREATE INDEX session_panels_panel_id_idx ON session_panels (panel_id);
