-- Enough accounts that the planner prefers an index wherever it can use one. The rows of one account share its id.
CREATE TEMPORARY TABLE ids AS SELECT md5(number::text)::uuid AS id, '2027-01-01'::timestamptz AS at FROM generate_series(1, 10000) AS number;

INSERT INTO users SELECT id, id, 'Owner', at FROM ids;
INSERT INTO sessions SELECT id, id, 'Phone', NULL, at, at, at, at FROM ids;
INSERT INTO trials SELECT id, at FROM ids;
INSERT INTO entitlements SELECT id, id, id FROM ids;
INSERT INTO licenses SELECT id, id, 'ios', id, id, 'active', at, at, false, at, at FROM ids;
INSERT INTO hub_authorizations SELECT id, id, '', at FROM ids;
INSERT INTO locations (
    id, owner_id, hub_location_id, purchase_ref, authorization_id, name, temperature_scale,
    last_sync_attempt_at, next_sync_at, next_full_sync_at, created_at
)
SELECT id, id, id, id, id, 'Home', 'C', at, at, at, at FROM ids;
INSERT INTO devices SELECT id, id, id, 'Lamp', NULL, 'Switch', '{}', true, '{}', false, at FROM ids;
INSERT INTO device_states SELECT id, 'main', 'switch', 'switch', '"on"' FROM ids;
INSERT INTO device_events SELECT id, 'main', 'switch', 'switch', '"on"', at FROM ids;
INSERT INTO scenes SELECT id, id, id, 'Good night' FROM ids;
INSERT INTO command_logs SELECT id, id, id, NULL, id, NULL, 'Lamp', 'switch', 'on', '[]', 'ok', NULL, at FROM ids;
INSERT INTO media_assets SELECT id, id, 'jpg', 1, 1, 1, at FROM ids;
INSERT INTO media_sources SELECT id, id, NULL, id, 'jpg', 0, 'cover', 'everyone' FROM ids;
INSERT INTO themes SELECT id, id, 'Theme', '#000000', '#000000', '#000000', '#000000', '#000000' FROM ids;
INSERT INTO panels SELECT id, id, id, 'Hall', 6, 160, 10, 1, id, 0, 0, at FROM ids;
INSERT INTO tiles (id, panel_id, kind, device_id, media_id, scene_id, target_panel_id, x, y, w, h, icon_id)
SELECT id, id, 'device', id, id, id, id, 0, 0, 1, 1, '' FROM ids;
INSERT INTO shares SELECT id, id, id, id, 'member', 'active', uuid_send(id), NULL, at, false, at, NULL, at FROM ids;
INSERT INTO session_panels SELECT id, id FROM ids;
INSERT INTO kiosks SELECT id, id, id, NULL, NULL, true, true, true, 'awake', uuid_send(id), at FROM ids;

ANALYZE;
