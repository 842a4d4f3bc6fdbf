DROP VIEW connectors;
DROP TABLE locations, hub_consents, hub_authorizations, entitlements, trials;
