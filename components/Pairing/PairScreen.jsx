import { router, useLocalSearchParams } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { usePanels } from '../../hooks/usePanels';
import Button from '../Button';
import DetailScreen from '../DetailScreen';
import EmptyState from '../EmptyState';
import FormScrollView from '../FormScrollView';
import QueryPlaceholder from '../QueryPlaceholder';
import PairingForm from './PairingForm';

export default function PairScreen() {
    const { code = '' } = useLocalSearchParams();
    const panelsQuery = usePanels();
    const panels = panelsQuery.data;
    return (
        <DetailScreen
            title="Pair a screen"
            subtitle="It gets only the panels you choose"
            backHref="/settings/screens"
        >
            <FormScrollView>
                {!panels && <QueryPlaceholder query={panelsQuery} rowHeights={[76, 76, 200]} />}
                {panels?.length > 0 && <PairingForm key={code} initialCode={String(code)} panels={panels} />}
                {panels?.length === 0 && (
                    <EmptyState
                        icon={LayoutGrid}
                        title="No panels to show yet"
                        message="Create a panel first, then pair the screen."
                    >
                        <Button label="Create a panel" onPress={() => router.push('/panels/new')} />
                    </EmptyState>
                )}
            </FormScrollView>
        </DetailScreen>
    );
}
