import { router, useIsFocused } from 'expo-router';
import chunk from 'lodash/chunk';
import Plug from 'lucide-react-native/icons/plug';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/tokens';
import { useDevices } from '../../hooks/useDevices';
import { useFormFactor } from '../../hooks/useFormFactor';
import { groupDevicesByRoom, searchDevices } from '../../utils/deviceRooms';
import { formatCount } from '../../utils/text';
import Button from '../Button';
import Card from '../Card';
import EmptyState from '../EmptyState';
import GroupedList from '../GroupedList';
import QueryPlaceholder from '../QueryPlaceholder';
import SearchField from '../SearchField';
import StaleDataBanner from '../StaleDataBanner';
import ConnectorStatus from './ConnectorStatus';
import LocationDeviceRow from './LocationDeviceRow';

const REFETCH_INTERVAL_MS = 15_000;

function EmptyList({ query }) {
    if (!query.data) return <QueryPlaceholder query={query} rowHeights={[46, 200, 134]} />;
    if (query.data.length > 0)
        return <EmptyState icon={SearchX} title="No matches" message="Try a device name or a room." />;
    return (
        <EmptyState
            icon={Plug}
            title="No devices yet"
            message="Devices that you add in the SmartThings app show up here."
        />
    );
}

export default function LocationDeviceList({ location }) {
    const devicesQuery = useDevices(location.id, {
        refetchInterval: REFETCH_INTERVAL_MS,
        subscribed: useIsFocused(),
    });
    const { data: devices = [] } = devicesQuery;
    const [searchText, setSearchText] = useState('');
    const columnCount = useFormFactor().isWide ? 2 : 1;
    const sections = groupDevicesByRoom(searchDevices(devices, searchText)).map((section) => ({
        ...section,
        data: chunk(section.data, columnCount),
    }));

    function renderRow(rowDevices) {
        return (
            <View style={styles.row}>
                {rowDevices.map((device) => (
                    <LocationDeviceRow key={device.id} device={device} style={styles.cell} />
                ))}
            </View>
        );
    }

    return (
        <GroupedList
            sections={sections}
            renderRow={renderRow}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            onRefresh={devicesQuery.refetch}
            ListEmptyComponent={<EmptyList query={devicesQuery} />}
            ListHeaderComponent={
                <View style={styles.header}>
                    <StaleDataBanner query={devicesQuery} />
                    <Card style={styles.summary}>
                        <ConnectorStatus location={location} />
                        {location.panelCount === 0 && (
                            <Button
                                label="Create first panel"
                                icon={Plus}
                                onPress={() => router.navigate(`/panels/new?locationId=${location.id}`)}
                            />
                        )}
                    </Card>
                    {devices.length > 0 && (
                        <SearchField
                            value={searchText}
                            onChangeText={setSearchText}
                            placeholder={`Search ${formatCount(devices.length, 'device')}`}
                        />
                    )}
                </View>
            }
        />
    );
}

const styles = StyleSheet.create({
    header: { gap: 12, marginBottom: SPACING.gap },
    summary: { gap: 14 },
    row: { flexDirection: 'row', gap: 16 },
    cell: { flex: 1 },
});
