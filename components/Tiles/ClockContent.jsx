import { useCalendars } from 'expo-localization';
import { StyleSheet, View } from 'react-native';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { estimateTextWidth, fitFontSize } from '../../utils/tiles/textMetrics';
import { LINE_HEIGHT } from '../../utils/tiles/tileLayout';
import { formatClockTime } from '../../utils/timeFormat';
import TileText from './TileText';
import TileValue from './TileValue';

const PERIOD_SCALE = 0.34;
const MIN_DATE_SIZE = 8;

function formatDate(date, length) {
    return date.toLocaleDateString(undefined, { weekday: length, month: length, day: 'numeric' });
}

export default function ClockContent({ tile, box, colors }) {
    const date = new Date(useCurrentMinute());
    const [{ uses24hourClock }] = useCalendars();
    const { digits, period } = formatClockTime(date, uses24hourClock);

    const preferredSize = Math.min(box.fontSize, box.innerHeight * 0.2);
    const longDate = formatDate(date, 'long');
    const dateText =
        estimateTextWidth(longDate) * preferredSize <= box.innerWidth ? longDate : formatDate(date, 'short');
    const captionSize = fitFontSize(dateText, box.innerWidth, preferredSize);
    const captions = captionSize < MIN_DATE_SIZE ? [] : [dateText, tile.label].filter(Boolean);
    const timeSize = Math.min(
        box.fontSize * box.span * 3.9,
        box.innerWidth / (estimateTextWidth(digits) + estimateTextWidth(` ${period}`) * PERIOD_SCALE),
        box.innerHeight / LINE_HEIGHT - captions.length * captionSize,
    );

    return (
        <View style={styles.clock}>
            <TileValue
                value={digits}
                unit={period}
                size={timeSize}
                unitScale={PERIOD_SCALE}
                colors={colors}
            />
            {captions.map((caption) => (
                <TileText key={caption} size={captionSize} color={colors.stateText}>
                    {caption}
                </TileText>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    clock: { flex: 1, justifyContent: 'center' },
});
