import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useLocations } from '../../hooks/useLocations';
import CardGridPage from '../CardGridPage';
import PageHeader from '../PageHeader';
import ConsentButton from './ConsentButton';
import LocationCard from './LocationCard';
import LocationSheets from './LocationSheets';
import NoLocationState from './NoLocationState';

const MIN_CARD_WIDTH_PX = 350;

function getGridLayout(contentWidth) {
    return { columnCount: Math.max(1, Math.floor(contentWidth / MIN_CARD_WIDTH_PX)), cardHeight: 130 };
}

export default function LocationsScreen() {
    const locationsQuery = useLocations();
    const { data: locations = [], isSuccess } = locationsQuery;
    const [sheet, setSheet] = useState(null);
    const hasLocations = locations.length > 0;

    return (
        <>
            <CardGridPage
                query={locationsQuery}
                sections={[{ key: 'locations', items: locations }]}
                getGridLayout={getGridLayout}
                renderCard={(location) => (
                    <LocationCard
                        location={location}
                        onMenuPress={() => setSheet({ type: 'menu', location })}
                    />
                )}
                header={
                    <PageHeader
                        overline={hasLocations ? `${locations.length} linked` : isSuccess && 'Welcome'}
                        title="Locations"
                    >
                        {hasLocations && (
                            <ConsentButton
                                label="Add location"
                                icon={Plus}
                                variant="secondary"
                                size="small"
                            />
                        )}
                    </PageHeader>
                }
                emptyState={<NoLocationState />}
            />
            {sheet && <LocationSheets sheet={sheet} onChange={setSheet} />}
        </>
    );
}
