DROP TABLE pairings, kiosks;
