import { useCalendars } from 'expo-localization';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FONTS } from '../../constants/tokens';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { formatClockTime } from '../../utils/timeFormat';
import AppText from '../AppText';

const MINUTE_MS = 60_000;
// The clock's largest size, plus a margin for notches.
const RESERVED_WIDTH_PX = 320;
const RESERVED_HEIGHT_PX = 220;

/** A faint clock. It moves each minute along a Lissajous curve, which prevents burn-in. */
export default function DimClock() {
    const { width, height } = useWindowDimensions();
    const [{ uses24hourClock }] = useCalendars();
    const minuteStartMs = useCurrentMinute();
    const { digits, period } = formatClockTime(new Date(minuteStartMs), uses24hourClock);
    const minuteIndex = minuteStartMs / MINUTE_MS;
    const transform = [
        { translateX: (Math.sin(minuteIndex / 7) * (width - RESERVED_WIDTH_PX)) / 2 },
        { translateY: (Math.sin(minuteIndex / 5) * (height - RESERVED_HEIGHT_PX)) / 2 },
    ];

    return (
        <View style={styles.container}>
            <AppText testID="dimClock" allowFontScaling={false} style={[styles.digits, { transform }]}>
                {digits}
                <AppText allowFontScaling={false} style={styles.period}>{` ${period}`}</AppText>
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    digits: { opacity: 0.42, fontFamily: FONTS.semiBold, fontSize: 88, lineHeight: 100, letterSpacing: -2 },
    period: { fontFamily: FONTS.semiBold, fontSize: 24, letterSpacing: 0 },
});
