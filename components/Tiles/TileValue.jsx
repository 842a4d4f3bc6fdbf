import { StyleSheet, Text } from 'react-native';
import { FONTS } from '../../constants/tokens';
import { UNIT_SCALE } from '../../utils/tiles/tileLayout';
import TileText from './TileText';

const THIN_SPACE = '\u2009';

export default function TileValue({ value, unit, size, colors, unitScale = UNIT_SCALE }) {
    return (
        <TileText size={size} color={colors.text} weight="bold" style={{ letterSpacing: size * -0.03 }}>
            {value}
            {unit ? (
                <Text style={[styles.unit, { color: colors.stateText, fontSize: size * unitScale }]}>
                    {THIN_SPACE + unit}
                </Text>
            ) : null}
        </TileText>
    );
}

const styles = StyleSheet.create({
    unit: { fontFamily: FONTS.semiBold, letterSpacing: 0 },
});
