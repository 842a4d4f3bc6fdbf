import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { COLORS, RADII } from '../../constants/tokens';

export default function QrCode({ label, text, sizePx }) {
    const { data: rows, size } = encode(text, { border: 3, ecc: 'M' });
    const path = rows
        .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
        .join('');
    return (
        <View accessible role="img" aria-label={label} style={styles.frame}>
            <Svg width={sizePx} height={sizePx} viewBox={`0 0 ${size} ${size}`}>
                <Path d={path} fill={COLORS.ink} />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { borderRadius: RADII.card, backgroundColor: COLORS.white },
});
