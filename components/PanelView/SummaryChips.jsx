import Lightbulb from 'lucide-react-native/icons/lightbulb';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { SPACING } from '../../constants/tokens';
import { usePanelStore } from '../../stores/panelStore';
import { getStatusColor } from '../../utils/palette';
import { formatCount } from '../../utils/text';
import { joinStateText } from '../../utils/tiles/describeTile';
import { summarizePanel } from '../../utils/tiles/panelSummary';
import StatusChip from '../StatusChip';

export default function SummaryChips({ palette }) {
    const { firstAlertText, alertCount, lightOnCount } = usePanelStore(useShallow(summarizePanel));
    return (
        <View aria-live="polite" style={styles.row}>
            {alertCount > 0 && (
                <StatusChip
                    icon={TriangleAlert}
                    label={joinStateText(firstAlertText, alertCount > 1 && `${alertCount - 1} more`)}
                    color={getStatusColor(palette, 'alert')}
                    numberOfLines={1}
                    style={styles.alertChip}
                />
            )}
            {lightOnCount > 0 && (
                <StatusChip
                    icon={Lightbulb}
                    label={`${formatCount(lightOnCount, 'light')} on`}
                    color={getStatusColor(palette, 'lightOn')}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, maxWidth: '45%' },
    alertChip: { flexShrink: 1 },
});
