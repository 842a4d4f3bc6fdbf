import { useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { getChartPaths } from '../../utils/history/chartPaths';

/** `frame` is `{width, height, lineTop, lineBottom}`. The chart fades in over `fadeRatio` of its width. */
export default function LineChart({ intervals, frame, color, fadeRatio = 0 }) {
    const gradientId = useId();
    const { linePath, areaPath } = getChartPaths(intervals, frame);
    const paint = `url(#${gradientId})`;

    return (
        <Svg testID="lineChart" width={frame.width} height={frame.height}>
            <Defs>
                <LinearGradient
                    id={gradientId}
                    gradientUnits="userSpaceOnUse"
                    x1={0}
                    y1={0}
                    x2={frame.width}
                    y2={0}
                >
                    <Stop offset={0} stopColor={color} stopOpacity={fadeRatio > 0 ? 0 : 1} />
                    <Stop offset={fadeRatio} stopColor={color} />
                </LinearGradient>
            </Defs>
            <Path d={areaPath} fill={paint} opacity={0.14} />
            <Path d={linePath} fill="none" stroke={paint} strokeWidth={2} strokeLinejoin="round" />
        </Svg>
    );
}
