import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Tablet from 'lucide-react-native/icons/tablet';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/tokens';
import { useServerTime } from '../../hooks/useServerTime';
import { formatAge } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import IconDisc from '../IconDisc';
import StatusChip from '../StatusChip';
import KioskCommandBar from './KioskCommandBar';
import KioskMenu from './KioskMenu';

const LOW_BATTERY_PERCENT = 20;

function getStateChip({ isOnline, panelId, screenState }) {
    if (!panelId) return { label: 'No panel open' };
    if (!isOnline) return { label: 'Offline', tone: 'error' };
    return screenState === 'dimmed'
        ? { label: 'Dimmed', tone: 'accent' }
        : { label: 'Awake', tone: 'success' };
}

function getBatteryChip({ batteryPercent, isCharging }) {
    const label = `${batteryPercent}%`;
    if (isCharging) return { label, icon: BatteryCharging };
    return batteryPercent <= LOW_BATTERY_PERCENT
        ? { label, icon: BatteryLow, tone: 'warning' }
        : { label, icon: BatteryMedium };
}

export default function KioskCard({ kiosk }) {
    const nowMs = useServerTime();
    return (
        <Card role="group" aria-label={kiosk.name} style={styles.card}>
            <View style={styles.header}>
                <IconDisc size={44} backgroundColor={kiosk.isOnline ? COLORS.accentSoft : COLORS.fill}>
                    <Tablet size={20} color={kiosk.isOnline ? COLORS.textAccent : COLORS.textSecondary} />
                </IconDisc>
                <View style={styles.textBlock}>
                    <AppText variant="label" numberOfLines={2}>
                        {kiosk.name}
                    </AppText>
                    {kiosk.panelName ? (
                        <AppText variant="caption" numberOfLines={1}>
                            {kiosk.panelName}
                        </AppText>
                    ) : null}
                    <AppText variant="caption">{`Seen ${formatAge(kiosk.lastSeenAt, nowMs)}`}</AppText>
                </View>
                <KioskMenu kiosk={kiosk} />
            </View>
            <View style={styles.chips}>
                <StatusChip {...getStateChip(kiosk)} />
                {kiosk.batteryPercent !== undefined && <StatusChip {...getBatteryChip(kiosk)} />}
                {kiosk.isPaired && <StatusChip label="Paired" />}
                {kiosk.isCurrent && <StatusChip label="This device" />}
            </View>
            {kiosk.remoteAdmin ? (
                <KioskCommandBar kiosk={kiosk} />
            ) : (
                <AppText variant="caption">
                    To control it from here, turn on Remote admin in its kiosk settings.
                </AppText>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 14 },
    header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    textBlock: { flex: 1 },
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
