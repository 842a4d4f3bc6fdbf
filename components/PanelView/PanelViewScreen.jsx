import { useLivePanel } from '../../hooks/useLivePanel';
import { NetworkError } from '../../utils/errors';
import ErrorState from '../ErrorState';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';
import AccessRemovedView from './AccessRemovedView';
import LoadedPanelView from './LoadedPanelView';
import PanelSkeleton from './PanelSkeleton';

const LOAD_ERROR = new NetworkError('the panel snapshot did not load');

export default function PanelViewScreen({ panelId }) {
    const { status, retry } = useLivePanel(panelId);

    if (status === 'ready') return <LoadedPanelView />;
    if (status === 'removed') return <AccessRemovedView />;
    return (
        <Screen>
            <ScreenHeader title={status === 'failed' ? 'Panel' : 'Loading…'} backHref="/panels" />
            {status === 'failed' ? <ErrorState error={LOAD_ERROR} onRetry={retry} /> : <PanelSkeleton />}
        </Screen>
    );
}
