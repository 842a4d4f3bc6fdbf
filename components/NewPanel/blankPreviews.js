import { SPACING } from '../../constants/tokens';

function createBlankPreview(gridName, columns, tileSizePx) {
    const tiles = Array.from({ length: columns * columns }, (_, index) => ({
        kind: 'empty',
        x: index % columns,
        y: Math.floor(index / columns),
        w: 1,
        h: 1,
    }));
    return {
        template: 'blank',
        name: 'My panel',
        gridName,
        columns,
        tileSizePx,
        spacerPx: SPACING.gap,
        tiles,
    };
}

const PHONE_PREVIEW = createBlankPreview('Phone', 3, 110);
const TABLET_PREVIEW = createBlankPreview('Wall tablet', 8, 140);

/** Returns the empty grids in the shape of a PanelPreview, starting with the one that suits this screen. */
export function getBlankPreviews(isWide) {
    return isWide ? [TABLET_PREVIEW, PHONE_PREVIEW] : [PHONE_PREVIEW, TABLET_PREVIEW];
}
