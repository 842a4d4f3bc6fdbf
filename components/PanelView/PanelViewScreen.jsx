import { useState } from 'react';
import { useLivePanel } from '../../hooks/useLivePanel';
import { useTimeout } from '../../hooks/useTimeout';
import { NetworkError } from '../../utils/errors';
import ErrorState from '../ErrorState';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';
import AccessRemovedView from './AccessRemovedView';
import LoadedPanelView from './LoadedPanelView';
import PanelSkeleton from './PanelSkeleton';

const LOAD_ERROR = new NetworkError('the panel snapshot did not load');
// A cached or quickly loaded panel opens without a flash of the skeleton.
const SKELETON_DELAY_MS = 250;

export default function PanelViewScreen({ panelId }) {
    const { status, retry } = useLivePanel(panelId);
    const [isSkeletonDue, setIsSkeletonDue] = useState(false);
    useTimeout(() => setIsSkeletonDue(true), status === 'loading' ? SKELETON_DELAY_MS : 0);

    if (status === 'loading' && !isSkeletonDue) return null;
    if (status === 'ready') return <LoadedPanelView />;
    if (status === 'removed') return <AccessRemovedView />;
    return (
        <Screen>
            <ScreenHeader title={status === 'failed' ? 'Panel' : 'Loading…'} backHref="/panels" />
            {status === 'failed' ? <ErrorState error={LOAD_ERROR} onRetry={retry} /> : <PanelSkeleton />}
        </Screen>
    );
}
