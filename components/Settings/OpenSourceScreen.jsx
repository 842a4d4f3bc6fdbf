import { useState } from 'react';
import { FlatList } from 'react-native';
import { useDetailContentStyle } from '../../hooks/useDetailContentStyle';
import { useOpenSourcePackages } from '../../hooks/useOpenSourcePackages';
import AppText from '../AppText';
import DetailScreen from '../DetailScreen';
import GroupedListRow from '../GroupedListRow';
import QueryPlaceholder from '../QueryPlaceholder';
import Sheet from '../Sheet';

export default function OpenSourceScreen() {
    const packagesQuery = useOpenSourcePackages();
    const { data: packages = [] } = packagesQuery;
    const contentStyle = useDetailContentStyle();
    const [selectedPackage, setSelectedPackage] = useState(null);

    function renderPackage({ item, index }) {
        return (
            <GroupedListRow
                title={item.name}
                value={item.license}
                hasChevron
                isFirst={index === 0}
                isLast={index === packages.length - 1}
                onPress={() => setSelectedPackage(item)}
            />
        );
    }

    return (
        <DetailScreen
            title="Open-source licenses"
            subtitle="Tilelight is built with this software"
            backHref="/settings"
        >
            <FlatList
                data={packages}
                keyExtractor={({ name }) => name}
                renderItem={renderPackage}
                initialNumToRender={20}
                contentContainerStyle={contentStyle}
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
