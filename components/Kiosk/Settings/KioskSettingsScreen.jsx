import { useColumnLayout } from '../../../hooks/useColumnLayout';
import { startKiosk, useKioskConfig } from '../../../stores/kioskStore';
import Button from '../../Button';
import DetailScreen from '../../DetailScreen';
import FormScrollView from '../../FormScrollView';
import KioskSettingsForm from './KioskSettingsForm';

export default function KioskSettingsScreen() {
    const { startPanelId } = useKioskConfig();
    const { maxWidth } = useColumnLayout();
    const startButton = startPanelId && (
        <Button
            label="Start"
            aria-label="Start kiosk mode"
            size="small"
            onPress={() => startKiosk(startPanelId)}
        />
    );
    return (
        <DetailScreen
            title="Kiosk"
            subtitle="Settings for this device"
            backHref="/settings"
            actions={startButton}
            maxWidth={maxWidth}
        >
            <FormScrollView maxWidth={maxWidth}>
                <KioskSettingsForm />
            </FormScrollView>
        </DetailScreen>
    );
}
