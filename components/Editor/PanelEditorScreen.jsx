import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/tokens';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useLivePanel } from '../../hooks/useLivePanel';
import { usePanelStore } from '../../stores/panelStore';
import ErrorState from '../ErrorState';
import Sidebar from '../Navigation/Sidebar';
import PanelSkeleton from '../PanelView/PanelSkeleton';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';
import PanelEditor from './PanelEditor';

export default function PanelEditorScreen() {
    const { id: panelId } = useLocalSearchParams();
    const { hasSidebar } = useFormFactor();
    const { status, retry } = useLivePanel(panelId);
    const role = usePanelStore((state) => state.role);
    const panelHref = `/panels/${panelId}`;

    // Panel View explains a deleted panel, and is all that a shared user may open.
    if (status === 'removed' || (status === 'ready' && role !== 'owner'))
        return <Redirect href={panelHref} />;

    return (
        <View style={styles.screen}>
            {hasSidebar && <Sidebar />}
            {status === 'ready' ? (
                <PanelEditor key={panelId} onDone={() => router.dismissTo(panelHref)} />
            ) : (
                <Screen>
                    <ScreenHeader title="Edit panel" backHref={panelHref} />
                    {status === 'failed' ? (
                        <ErrorState error={{ code: 'unavailable' }} onRetry={retry} />
                    ) : (
                        <PanelSkeleton />
                    )}
                </Screen>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, flexDirection: 'row', backgroundColor: COLORS.page },
});
