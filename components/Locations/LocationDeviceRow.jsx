import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, DEFAULT_THEME, RADII } from '../../constants/tokens';
import { createPalette, getTileColors } from '../../utils/palette';
import { describeTileOption } from '../../utils/tiles/describeTile';
import ListRow from '../ListRow';
import TileIcon from '../Tiles/TileIcon';

const PALETTE = createPalette(DEFAULT_THEME);

/** Each row draws its own part of the room's card, so that the list can virtualize rows. */
function LocationDeviceRow({ device, isFirst, isLast }) {
    const { iconId, stateText, tone, accent } = describeTileOption(device);
    const { disc, glyph } = getTileColors(PALETTE, tone, undefined, accent);
    return (
        <View style={[styles.cell, isFirst && styles.cellFirst, isLast && styles.cellLast]}>
            <ListRow
                accessible
                title={device.label}
                subtitle={stateText}
                leading={<TileIcon iconId={iconId} size={40} color={glyph} discColor={disc} />}
                style={!isFirst && styles.divider}
            />
        </View>
    );
}

export default memo(LocationDeviceRow);

const styles = StyleSheet.create({
    cell: {
        paddingHorizontal: 16,
        borderLeftWidth: 1,
        borderRightWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.card,
    },
    cellFirst: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
    cellLast: {
        borderBottomWidth: 1,
        borderBottomLeftRadius: RADII.card,
        borderBottomRightRadius: RADII.card,
    },
    divider: { borderTopWidth: 1, borderTopColor: COLORS.fill },
});
