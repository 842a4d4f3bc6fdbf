const ON_TILE = { attribute: 'switch', state: 'on' };

function createThumbnailTiles(columnCount, rowCount) {
    return Array.from({ length: columnCount * rowCount }, (_, index) => ({
        x: index % columnCount,
        y: Math.floor(index / columnCount),
        w: 1,
        h: 1,
        ...(index % 5 === 0 && ON_TILE),
    }));
}

/** The grids that a new panel can start with. `settings` are PanelCreate fields. */
export const GRID_PRESETS = {
    phone: {
        label: 'Phone',
        settings: { columns: 3, tileSizePx: 110 },
        thumbnailTiles: createThumbnailTiles(3, 2),
    },
    tablet: {
        label: 'Wall tablet',
        settings: { columns: 8, tileSizePx: 140 },
        thumbnailTiles: createThumbnailTiles(8, 5),
    },
};
