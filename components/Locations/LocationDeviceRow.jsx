import { memo } from 'react';
import { DEFAULT_THEME } from '../../constants/tokens';
import { createPalette, getTileColors } from '../../utils/palette';
import { describeTileOption } from '../../utils/tiles/describeTile';
import ListRow from '../ListRow';
import TileIcon from '../Tiles/TileIcon';

const PALETTE = createPalette(DEFAULT_THEME);

function LocationDeviceRow({ device, style }) {
    const { iconId, stateText, tone, accent } = describeTileOption(device);
    const { disc, glyph } = getTileColors(PALETTE, tone, undefined, accent);
    return (
        <ListRow
            accessible
            style={style}
            title={device.label}
            subtitle={stateText}
            leading={<TileIcon iconId={iconId} size={40} color={glyph} discColor={disc} />}
        />
    );
}

export default memo(LocationDeviceRow);
