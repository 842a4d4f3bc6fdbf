import { StyleSheet, View } from 'react-native';
import { useTileHistory } from '../../hooks/useTileHistory';
import { getAttributeState } from '../../utils/tiles/deviceStates';
import AppText from '../AppText';
import ChartCard from './ChartCard';
import TimelineCard from './TimelineCard';

/** A device sheet's history. It draws nothing until the value has changed within the last 24 hours. */
export default function HistorySection({ tile, device }) {
    const { target, intervals, nowMs } = useTileHistory(tile);
    if (intervals.length < 2) return null;

    const cardProps = { state: getAttributeState(device, target), intervals, nowMs };
    return (
        <View style={styles.section}>
            <AppText variant="section">Last 24 hours</AppText>
            {target.isNumeric ? <ChartCard {...cardProps} /> : <TimelineCard {...cardProps} />}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: 8 },
});
