import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Play from 'lucide-react-native/icons/play';
import Unlink from 'lucide-react-native/icons/unlink';
import { StyleSheet } from 'react-native';
import { useColumnLayout } from '../../hooks/useColumnLayout';
import { usePanels } from '../../hooks/usePanels';
import { useTimeout } from '../../hooks/useTimeout';
import { confirmAction } from '../../stores/confirmation';
import { startKiosk } from '../../stores/kioskStore';
import { signOut, useSessionStore } from '../../stores/session';
import Button from '../Button';
import EmptyState from '../EmptyState';
import FormScrollView from '../FormScrollView';
import KioskSettingsForm from '../Kiosk/Settings/KioskSettingsForm';
import ListRow from '../ListRow';
import QueryPlaceholder from '../QueryPlaceholder';
import RowGroup from '../RowGroup';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';
import Section from '../Section';

// No stream is open on this screen, so only a request reveals that the device was unpaired.
const POLL_INTERVAL_MS = 4_000;

async function unpairDevice() {
    const isConfirmed = await confirmAction({
        title: 'Unpair this screen?',
        message: 'It shows no panels until you pair it again.',
        confirmLabel: 'Unpair',
        isDestructive: true,
    });
    if (isConfirmed) await signOut();
}

function PairedPanelList() {
    const panelsQuery = usePanels();
    const { data: panels, dataUpdatedAt, errorUpdatedAt, refetch } = panelsQuery;
    useTimeout(refetch, POLL_INTERVAL_MS, Math.max(dataUpdatedAt, errorUpdatedAt));

    if (!panels) return <QueryPlaceholder query={panelsQuery} rowHeights={[66]} />;
    if (panels.length === 0) {
        return (
            <EmptyState
                icon={LayoutGrid}
                title="No panels left"
                message="Unpair this screen, then pair it again to choose new panels."
            />
        );
    }
    return (
        <RowGroup>
            {panels.map(({ id, name, locationName }) => (
                <ListRow
                    key={id}
                    icon={Play}
                    title={name}
                    subtitle={locationName}
                    aria-label={`Show ${name}`}
                    hasChevron
                    onPress={() => startKiosk(id)}
                />
            ))}
        </RowGroup>
    );
}

/** All that a paired device has outside kiosk mode: its panels and its kiosk settings. */
export default function PairedHomeScreen() {
    const email = useSessionStore((state) => state.user?.email);
    const { maxWidth } = useColumnLayout();
    return (
        <Screen>
            <ScreenHeader
                title="Wall display"
                subtitle={`Paired by ${email}`}
                style={[styles.header, { maxWidth }]}
            />
            <FormScrollView maxWidth={maxWidth}>
                <KioskSettingsForm
                    header={
                        <Section title="Show a panel">
                            <PairedPanelList />
                        </Section>
                    }
                    footer={
                        <Button
                            label="Unpair this screen"
                            icon={Unlink}
                            variant="destructive"
                            onPress={unpairDevice}
                        />
                    }
                />
            </FormScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: { alignSelf: 'center', width: '100%' },
});
