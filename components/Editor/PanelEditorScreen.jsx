import { Redirect, router, Stack, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/tokens';
import { useLivePanel } from '../../hooks/useLivePanel';
import { usePanelStore } from '../../stores/panelStore';
import DetailScreen from '../DetailScreen';
import ErrorState from '../ErrorState';
import PanelSkeleton from '../PanelView/PanelSkeleton';
import PanelEditor from './PanelEditor';

// iOS 26 goes back on a right swipe anywhere, which is also how a user moves a tile or scrolls the grid.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export default function PanelEditorScreen() {
    const { id: panelId } = useLocalSearchParams();
    const { status, retry } = useLivePanel(panelId);
    const role = usePanelStore((state) => state.role);
    const panelHref = `/panels/${panelId}`;

    // Panel View explains a deleted panel, and is all that a shared user may open.
    if (status === 'removed' || (status === 'ready' && role !== 'owner'))
        return <Redirect href={panelHref} />;

    if (status !== 'ready') {
        return (
            <DetailScreen title="Edit panel" backHref={panelHref} maxWidth="100%">
                {status === 'failed' ? (
                    <ErrorState error={{ code: 'unavailable' }} onRetry={retry} />
                ) : (
                    <PanelSkeleton />
                )}
            </DetailScreen>
        );
    }
    return (
        <View style={styles.screen}>
            <Stack.Screen options={SCREEN_OPTIONS} />
            <PanelEditor key={panelId} onDone={() => router.dismissTo(panelHref)} />
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, flexDirection: 'row', backgroundColor: COLORS.page },
});
