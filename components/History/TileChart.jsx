import { StyleSheet, View } from 'react-native';
import { useTileHistory } from '../../hooks/useTileHistory';
import LineChart from './LineChart';

/** The 24-hour chart behind a wide reading tile. `frame` comes from `getChartFrame`. */
export default function TileChart({ tile, frame, radius, color }) {
    const { intervals } = useTileHistory(tile);
    if (intervals.length < 2) return null;

    return (
        <View style={[styles.chart, { borderBottomLeftRadius: radius, borderBottomRightRadius: radius }]}>
            <LineChart intervals={intervals} frame={frame} color={color} fadeRatio={0.35} />
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { position: 'absolute', right: 0, bottom: 0, overflow: 'hidden' },
});
