import { useColumnLayout } from '../../hooks/useColumnLayout';
import { usePanels } from '../../hooks/usePanels';
import DetailScreen from '../DetailScreen';
import FormScrollView from '../FormScrollView';
import MissingItemScreen from '../MissingItemScreen';
import ResponsiveColumns from '../ResponsiveColumns';
import InvitationForm from './InvitationForm';
import ShareList from './ShareList';

export default function SharingScreen({ panelId }) {
    const query = usePanels();
    const { maxWidth } = useColumnLayout();
    const panel = query.data?.find(({ id, role }) => id === panelId && role === 'owner');

    if (!panel) return <MissingItemScreen query={query} title="Panel" backHref="/panels" />;
    return (
        <DetailScreen
            title={`Share ${panel.name}`}
            subtitle={panel.locationName}
            backHref="/panels"
            maxWidth={maxWidth}
        >
            <FormScrollView maxWidth={maxWidth}>
                <ResponsiveColumns leading={<InvitationForm panelId={panelId} />}>
                    <ShareList panel={panel} />
                </ResponsiveColumns>
            </FormScrollView>
        </DetailScreen>
    );
}
