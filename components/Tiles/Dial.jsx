import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { COLORS } from '../../constants/tokens';
import { getArcPath, getArcPoint } from '../../utils/tiles/dialGeometry';
import { fitFontSize } from '../../utils/tiles/textMetrics';
import TileText from './TileText';
import TileValue from './TileValue';

const ARC_RADIUS = 46;
const ARC_PROPS = { fill: 'none', strokeWidth: 7.5, strokeLinecap: 'round' };

/** Draws a thermostat's setpoints on an arc. `dial` comes from `describeClimate`. */
export default function Dial({ dial, size, colors }) {
    const { caption, valueText, footnote, minimum, maximum, setpoints } = dial;
    const captionSize = fitFontSize(caption, size * 0.55, Math.max(11, size * 0.07));

    return (
        <View style={[styles.dial, { width: size, height: size }]}>
            <Svg viewBox="-50 -50 100 100" width={size} height={size} style={StyleSheet.absoluteFill}>
                <Path d={getArcPath(0, 1, ARC_RADIUS)} stroke={colors.track} {...ARC_PROPS} />
                {setpoints.map(({ attribute, value, color: setpointColor }, index) => {
                    const ratio = clamp((value - minimum) / (maximum - minimum), 0, 1);
                    const color = setpoints.length === 1 ? colors.accentText : setpointColor;
                    const path =
                        index === 0 ? getArcPath(0, ratio, ARC_RADIUS) : getArcPath(ratio, 1, ARC_RADIUS);
                    const { x, y } = getArcPoint(ratio, ARC_RADIUS);
                    return (
                        <G key={attribute}>
                            <Path d={path} stroke={color} {...ARC_PROPS} />
                            <Circle
                                cx={x}
                                cy={y}
                                r={3.2}
                                fill={COLORS.white}
                                stroke={color}
                                strokeWidth={1.1}
                            />
                        </G>
                    );
                })}
            </Svg>
            <TileText size={captionSize} color={colors.accentText} weight="semiBold">
                {caption}
            </TileText>
            <TileValue
                value={valueText}
                size={fitFontSize(valueText, size * 0.72, size * 0.24)}
                colors={colors}
            />
            <TileText size={captionSize} color={colors.stateText}>
                {footnote}
            </TileText>
        </View>
    );
}

const styles = StyleSheet.create({
    dial: { alignItems: 'center', justifyContent: 'center' },
});
