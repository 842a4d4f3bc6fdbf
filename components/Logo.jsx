import { Image } from 'expo-image';
import { View } from 'react-native';

// The SVG surrounds the mark with a margin for its glow, which must not affect layout.
const MARGIN_RATIO = 26 / 68;

export default function Logo({ size }) {
    const marginPx = size * MARGIN_RATIO;
    const imageSizePx = size + 2 * marginPx;
    return (
        <View aria-hidden style={{ width: size, height: size, pointerEvents: 'none' }}>
            <Image
                source={require('../assets/logo.svg')}
                alt=""
                style={{ width: imageSizePx, height: imageSizePx, margin: -marginPx }}
            />
        </View>
    );
}
