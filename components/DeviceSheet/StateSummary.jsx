import { StyleSheet, View } from 'react-native';
import TileIcon from '../Tiles/TileIcon';
import Readout from './Readout';
import { getSheetColors } from './sheetColors';

export default function StateSummary({ description, isStale }) {
    const colors = getSheetColors(description, isStale);
    return (
        <View aria-live="polite" style={styles.summary}>
            <TileIcon iconId={description.iconId} size={104} color={colors.glyph} discColor={colors.disc} />
            <Readout>{description.text}</Readout>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { alignItems: 'center', gap: 8, paddingTop: 8 },
});
