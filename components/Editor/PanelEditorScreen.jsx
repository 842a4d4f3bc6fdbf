import { Redirect, router, useLocalSearchParams } from 'expo-router';
import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/tokens';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useLivePanel } from '../../hooks/useLivePanel';
import { usePanelStore } from '../../stores/panelStore';
import ErrorState from '../ErrorState';
import Sidebar from '../Navigation/Sidebar';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';
import Skeleton from '../Skeleton';
import PanelEditor from './PanelEditor';

function EditorSkeleton() {
    return (
        <View style={styles.skeletons}>
            {range(9).map((index) => (
                <Skeleton key={index} style={styles.skeleton} />
            ))}
        </View>
    );
}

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
                        <EditorSkeleton />
                    )}
                </Screen>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, flexDirection: 'row', backgroundColor: COLORS.page },
    skeletons: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: SPACING.gap,
        padding: SPACING.gutter,
        paddingTop: 8,
    },
    skeleton: { flexGrow: 1, flexBasis: '30%', height: 110 },
});
