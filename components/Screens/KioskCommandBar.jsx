import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Moon from 'lucide-react-native/icons/moon';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sun from 'lucide-react-native/icons/sun';
import SunDim from 'lucide-react-native/icons/sun-dim';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/tokens';
import { useServerMutation } from '../../hooks/useServerMutation';
import { sendKioskCommand } from '../../services/api/kiosks';
import { confirmAction } from '../../stores/confirmation';
import AppText from '../AppText';
import IconDisc from '../IconDisc';
import PanelPickerSheet from '../Kiosk/PanelPickerSheet';
import Touchable from '../Touchable';

function CommandButton({ icon: Icon, label, ...touchableProps }) {
    return (
        <Touchable aria-label={label} style={styles.button} {...touchableProps}>
            <IconDisc size={44}>
                <Icon size={20} color={COLORS.text} />
            </IconDisc>
            <AppText variant="caption" style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}

export default function KioskCommandBar({ kiosk }) {
    const [isPanelSheetOpen, setIsPanelSheetOpen] = useState(false);
    const { mutate } = useServerMutation({
        mutationFn: (body) => sendKioskCommand(kiosk.id, body),
        successTitle: `Sent to ${kiosk.name}`,
        failureTitle: 'Not sent',
    });
    const disabled = !kiosk.isOnline;

    async function handleTurnOff() {
        const isConfirmed = await confirmAction({
            title: `Turn off ${kiosk.name}?`,
            message: 'Only its power button turns the screen back on.',
            confirmLabel: 'Turn screen off',
        });
        if (isConfirmed) mutate({ command: 'turnScreenOff' });
    }

    function getAllowedPanels(panels) {
        return kiosk.isPaired ? panels.filter(({ id }) => kiosk.pairedPanelIds?.includes(id)) : panels;
    }

    return (
        <View style={styles.bar}>
            <CommandButton
                icon={Sun}
                label="Wake"
                disabled={disabled}
                onPress={() => mutate({ command: 'wakeScreen' })}
            />
            <CommandButton
                icon={SunDim}
                label="Dim"
                disabled={disabled}
                onPress={() => mutate({ command: 'dimScreen' })}
            />
            {kiosk.adminGranted && (
                <CommandButton icon={Moon} label="Turn off" disabled={disabled} onPress={handleTurnOff} />
            )}
            <CommandButton
                icon={LayoutGrid}
                label="Panel"
                disabled={disabled}
                onPress={() => setIsPanelSheetOpen(true)}
            />
            <CommandButton
                icon={RefreshCw}
                label="Reload"
                disabled={disabled}
                onPress={() => mutate({ command: 'reloadPanel' })}
            />
            {isPanelSheetOpen && (
                <PanelPickerSheet
                    title="Show a panel"
                    subtitle="It returns to its start panel when idle"
                    selectedId={kiosk.panelId}
                    getOptions={getAllowedPanels}
                    onSelect={(panelId) => mutate({ command: 'openPanel', panelId })}
                    onClose={() => setIsPanelSheetOpen(false)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', paddingTop: 14, borderTopWidth: 1, borderTopColor: COLORS.border },
    button: { flex: 1, alignItems: 'center', gap: 6 },
    label: { textAlign: 'center' },
});
