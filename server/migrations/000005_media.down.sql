DROP TABLE media_sources, media_assets;
