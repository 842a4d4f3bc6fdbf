DROP VIEW panel_grants;
DROP TABLE session_panels;
