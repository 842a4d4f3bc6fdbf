import { StyleSheet, View } from 'react-native';
import { UNIT_SCALE } from '../../utils/tiles/tileLayout';
import TileText from './TileText';

export default function TileValue({ value, unit, size, colors, unitScale = UNIT_SCALE }) {
    return (
        <View style={[styles.row, { gap: size * 0.08 }]}>
            <TileText size={size} color={colors.text} weight="bold" style={{ letterSpacing: size * -0.03 }}>
                {value}
            </TileText>
            {unit ? (
                <TileText size={size * unitScale} color={colors.stateText} weight="semiBold">
                    {unit}
                </TileText>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'baseline' },
});
