import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET_PX } from '../../constants/tokens';
import { formatCount } from '../../utils/text';
import AppText from '../AppText';
import Button from '../Button';
import ConnectorChip from './ConnectorChip';
import ConsentButton from './ConsentButton';

const STATE_EXPLANATIONS = {
    expired: 'Its panels are view-only and no longer update.',
    unauthorized: 'SmartThings needs your permission again. Your panels are kept.',
};
const HUB_OUTAGE_EXPLANATION = "SmartThings isn't responding, so states may be out of date.";

/** The connector's chip, with the action and the explanation that its state calls for. */
export default function ConnectorStatus({ location }) {
    const { id, connectorState, isHubReachable, panelCount } = location;
    const explanation = STATE_EXPLANATIONS[connectorState] ?? (!isHubReachable && HUB_OUTAGE_EXPLANATION);
    return (
        <View style={styles.status}>
            <View style={styles.row}>
                <ConnectorChip location={location} />
                {(connectorState === 'trial' || connectorState === 'expired') && (
                    <Button
                        label="Buy license"
                        variant={connectorState === 'trial' && panelCount === 0 ? 'secondary' : 'primary'}
                        size="small"
                        onPress={() => router.navigate(`/locations/${id}/checkout`)}
                    />
                )}
                {connectorState === 'licensed' && (
                    <AppText variant="caption">{formatCount(panelCount, 'panel')}</AppText>
                )}
                {connectorState === 'unauthorized' && (
                    <ConsentButton label="Reconnect" size="small" locationId={id} />
                )}
            </View>
            {explanation && <AppText variant="caption">{explanation}</AppText>}
        </View>
    );
}

const styles = StyleSheet.create({
    status: { gap: SPACING.gap },
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        justifyContent: 'space-between',
        gap: SPACING.gap,
        minHeight: TOUCH_TARGET_PX,
    },
});
