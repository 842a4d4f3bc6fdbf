import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useLocations } from '../../hooks/useLocations';
import { usePanels } from '../../hooks/usePanels';
import { useRefetchWhileFocused } from '../../hooks/useRefetchWhileFocused';
import { getGreeting, getPanelCaption, groupPanels } from '../../utils/panelList';
import Button from '../Button';
import CardGridPage from '../CardGridPage';
import { createDeferredComponent } from '../createDeferredComponent';
import EmptyState from '../EmptyState';
import ConnectorChip from '../Locations/ConnectorChip';
import PageHeader from '../PageHeader';
import PreviewCard, { getPreviewGridLayout } from '../PreviewCard';
import TileIllustration from '../TileIllustration';
import PanelThumbnail from './PanelThumbnail';

const PanelSheets = createDeferredComponent('PanelSheets');

function openNewPanel() {
    router.navigate('/panels/new');
}

export default function PanelsHomeScreen() {
    const panelsQuery = usePanels();
    const { data: panels = [] } = panelsQuery;
    const locationsQuery = useLocations();
    useRefetchWhileFocused(locationsQuery);
    const locations = locationsQuery.data ?? [];
    const { hasSidebar } = useFormFactor();
    const hour = new Date(useCurrentMinute()).getHours();
    const [sheet, setSheet] = useState(null);

    const sections = groupPanels(panels, locations).map(({ location, ...group }) => ({
        ...group,
        trailing: location && location.connectorState !== 'licensed' && <ConnectorChip location={location} />,
    }));

    function renderCard(panel) {
        return (
            <PreviewCard
                title={panel.name}
                subtitle={getPanelCaption(panel)}
                onPress={() => router.navigate(`/panels/${panel.id}`)}
                onMenuPress={() => setSheet({ type: 'menu', panel })}
            >
                <PanelThumbnail
                    tiles={panel.thumbnailTiles}
                    columnCount={panel.columns}
                    theme={panel.theme}
                />
            </PreviewCard>
        );
    }

    return (
        <>
            <CardGridPage
                query={panelsQuery}
                sections={sections}
                getGridLayout={getPreviewGridLayout}
                renderCard={renderCard}
                header={
                    <PageHeader overline={getGreeting(hour)} title="Your panels">
                        {hasSidebar && panels.length > 0 && (
                            <Button label="New panel" icon={Plus} size="small" onPress={openNewPanel} />
                        )}
                    </PageHeader>
                }
                emptyState={
                    <EmptyState
                        illustration={<TileIllustration iconId="lightbulb" />}
                        title="No panels yet"
                        message="A panel puts your lights, locks and sensors on one screen."
                    >
                        <Button label="Create first panel" icon={Plus} onPress={openNewPanel} />
                    </EmptyState>
                }
            />
            {sheet && (
                <PanelSheets
                    sheet={sheet}
                    panels={panels}
                    onChange={setSheet}
                    onClose={() => setSheet(null)}
                />
            )}
        </>
    );
}
