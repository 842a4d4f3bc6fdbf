import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/tokens';
import { getValueRange } from '../../utils/history/chartPaths';
import { describeAttribute } from '../../utils/tiles/attributes';
import AppText from '../AppText';
import Card from '../Card';
import LineChart from './LineChart';
import TimeAxis from './TimeAxis';

const CHART_FRAME = { height: 110, lineTop: 4, lineBottom: 94 };

export default function ChartCard({ state, intervals, nowMs }) {
    const [width, setWidth] = useState(0);
    const { minimum, maximum } = getValueRange(intervals);
    const [low, high] = [minimum, maximum].map((value) => describeAttribute({ ...state, value }));

    return (
        <Card style={styles.card}>
            <AppText variant="label">{`Low ${low.text} · High ${high.text}`}</AppText>
            <View style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
                <LineChart
                    intervals={intervals}
                    frame={{ ...CHART_FRAME, width }}
                    color={high.accent ?? COLORS.textAccent}
                />
            </View>
            <TimeAxis startMs={intervals[0].startMs} nowMs={nowMs} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 8 },
    chart: { height: CHART_FRAME.height },
});
