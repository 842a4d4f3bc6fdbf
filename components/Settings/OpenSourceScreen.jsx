import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useOpenSourcePackages } from '../../hooks/useOpenSourcePackages';
import AppText from '../AppText';
import DetailScreen from '../DetailScreen';
import GroupedList from '../GroupedList';
import ListRow from '../ListRow';
import QueryPlaceholder from '../QueryPlaceholder';
import Sheet from '../Sheet';

function groupByLicense(packages) {
    const sections = Object.entries(groupBy(packages, 'license')).map(([title, data]) => ({ title, data }));
    return sortBy(sections, ({ data }) => -data.length);
}

export default function OpenSourceScreen() {
    const packagesQuery = useOpenSourcePackages();
    const [selectedPackage, setSelectedPackage] = useState(null);

    function renderPackage(item) {
        return <ListRow title={item.name} hasChevron onPress={() => setSelectedPackage(item)} />;
    }

    return (
        <DetailScreen
            title="Open-source licenses"
            subtitle="Tilelight is built with this software"
            backHref="/settings"
        >
            <GroupedList
                sections={groupByLicense(packagesQuery.data)}
                keyExtractor={({ name }) => name}
                renderRow={renderPackage}
                onRefresh={packagesQuery.refetch}
                ListEmptyComponent={<QueryPlaceholder query={packagesQuery} rowHeights={[540]} />}
            />
            {selectedPackage && (
                <Sheet
                    title={selectedPackage.name}
                    subtitle={selectedPackage.license}
                    onClose={() => setSelectedPackage(null)}
                >
                    <AppText variant="caption" selectable>
                        {selectedPackage.text || `Distributed under the ${selectedPackage.license} license.`}
                    </AppText>
                </Sheet>
            )}
        </DetailScreen>
    );
}
