import { useCalendars } from 'expo-localization';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../constants/tokens';
import { HISTORY_WINDOW_MS } from '../../utils/history/series';
import { describeAttribute } from '../../utils/tiles/attributes';
import { formatRecentTime } from '../../utils/timeFormat';
import AppText from '../AppText';
import Card from '../Card';
import { getSheetColors } from '../DeviceSheet/sheetColors';
import TimeAxis from './TimeAxis';

const LISTED_CHANGE_COUNT = 8;

/** A 24-hour bar that marks when the device was open, unlocked or active, above its latest changes. */
export default function TimelineCard({ state, intervals, nowMs }) {
    const [{ uses24hourClock }] = useCalendars();
    const windowStartMs = nowMs - HISTORY_WINDOW_MS;
    const toPercent = (durationMs) => `${(Math.max(0, durationMs) / HISTORY_WINDOW_MS) * 100}%`;
    const entries = intervals.map(({ value, ...times }, index) => {
        const description = describeAttribute({ ...state, value });
        return { key: index, ...times, ...description, color: getSheetColors(description).accentText };
    });
    const activeEntries = entries.filter(({ tone }) => tone !== 'off');
    const changes = entries.filter(({ startMs }) => startMs > windowStartMs).reverse();

    return (
        <Card style={styles.card}>
            <View style={styles.bar}>
                {activeEntries.map(({ key, startMs, endMs, color }) => (
                    <View
                        key={key}
                        style={[
                            styles.segment,
                            {
                                right: toPercent(nowMs - endMs),
                                width: toPercent(endMs - startMs),
                                backgroundColor: color,
                            },
                        ]}
                    />
                ))}
            </View>
            <TimeAxis startMs={windowStartMs} nowMs={nowMs} />
            {changes.slice(0, LISTED_CHANGE_COUNT).map(({ key, startMs, text, color }) => (
                <View key={key} accessible style={styles.change}>
                    <View style={[styles.dot, { backgroundColor: color }]} />
                    <AppText variant="label" style={styles.changeText}>
                        {text}
                    </AppText>
                    <AppText variant="caption">{formatRecentTime(startMs, nowMs, uses24hourClock)}</AppText>
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 8 },
    bar: { height: 24, borderRadius: 6, backgroundColor: COLORS.fill, overflow: 'hidden' },
    segment: { position: 'absolute', height: '100%', minWidth: 3 },
    change: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingTop: 6 },
    dot: { width: 8, height: 8, borderRadius: RADII.capsule },
    changeText: { flex: 1 },
});
