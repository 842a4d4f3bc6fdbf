import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';
import { getPanelCaption } from '../../utils/panelList';
import Card from '../Card';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import ReorderHandle from '../ReorderHandle';
import PanelThumbnail from './PanelThumbnail';

export default function PanelOrderRow({ panel, isFirst, isLast, onMove }) {
    const thumbnail = (
        <View aria-hidden style={styles.thumbnail}>
            <PanelThumbnail tiles={panel.thumbnailTiles} columnCount={panel.columns} theme={panel.theme} />
        </View>
    );
    return (
        <Card style={styles.card}>
            <ReorderHandle />
            <ListRow
                leading={thumbnail}
                title={panel.name}
                subtitle={getPanelCaption(panel)}
                style={styles.row}
            />
            <IconButton
                icon={ChevronUp}
                label={`Move ${panel.name} up`}
                variant="plain"
                disabled={isFirst}
                onPress={() => onMove(-1)}
            />
            <IconButton
                icon={ChevronDown}
                label={`Move ${panel.name} down`}
                variant="plain"
                disabled={isLast}
                onPress={() => onMove(1)}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', marginBottom: 8, padding: 0 },
    row: { flex: 1 },
    thumbnail: { width: 66, height: 44, overflow: 'hidden', borderRadius: 8 },
});
