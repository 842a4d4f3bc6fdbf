import { StyleSheet, View } from 'react-native';
import { COLORS, GRADIENTS, RADII, SHADOWS } from '../constants/tokens';
import GradientFill from './GradientFill';
import TileIcon from './Tiles/TileIcon';

const CELL_SIZE_PX = 64;
const GAP_PX = 8;

function Cell({ iconId }) {
    return (
        <View style={[styles.cell, iconId ? styles.cellOff : styles.cellEmpty]}>
            {iconId && <TileIcon iconId={iconId} size={28} color={COLORS.textSecondary} />}
        </View>
    );
}

/** The picture of an empty state: a tilted grid whose one lit tile shows `iconId`. */
export default function TileIllustration({ iconId }) {
    return (
        <View aria-hidden style={styles.grid}>
            <Cell iconId="fan" />
            <Cell />
            <Cell iconId="thermometer" />
            <Cell />
            <View style={[styles.cell, styles.cellOn]}>
                <GradientFill colors={[...GRADIENTS.button].reverse()} isDiagonal borderRadius={RADII.card} />
                <TileIcon iconId={iconId} size={30} color={COLORS.white} />
            </View>
            <Cell iconId="lock" />
        </View>
    );
}

const styles = StyleSheet.create({
    grid: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: GAP_PX,
        width: 3 * (CELL_SIZE_PX + GAP_PX),
        marginBottom: 10,
        transform: [{ rotate: '-6deg' }],
    },
    cell: {
        width: CELL_SIZE_PX,
        height: CELL_SIZE_PX,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.card,
    },
    cellOff: { borderWidth: 1, borderColor: COLORS.border, backgroundColor: COLORS.card },
    cellEmpty: { borderWidth: 1, borderStyle: 'dashed', borderColor: COLORS.fillStrong },
    cellOn: { boxShadow: SHADOWS.glow },
});
