DROP TABLE pin_grants, tiles, panels, themes;
