import { StyleSheet, View } from 'react-native';
import { formatAge } from '../../utils/text';
import AppText from '../AppText';

export default function TimeAxis({ startMs, nowMs }) {
    return (
        <View aria-hidden style={styles.axis}>
            <AppText variant="caption">{formatAge(startMs, nowMs)}</AppText>
            <AppText variant="caption">Now</AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
