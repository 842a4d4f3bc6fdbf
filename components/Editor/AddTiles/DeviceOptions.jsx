import sortBy from 'lodash/sortBy';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/tokens';
import { useDevices } from '../../../hooks/useDevices';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { filterDevices, getRoomNames } from '../../../utils/editor/deviceOptions';
import { formatCount } from '../../../utils/text';
import Chip from '../../Chip';
import EmptyState from '../../EmptyState';
import SearchField from '../../SearchField';
import DeviceOptionRow from './DeviceOptionRow';
import OptionList from './OptionList';

// The stream carries only the devices on the panel, so this list polls. It costs no hub request.
const REFRESH_INTERVAL_MS = 5000;

export default function DeviceOptions({ panel, selection, firstDeviceId }) {
    const query = useDevices(panel.locationId, { refetchInterval: REFRESH_INTERVAL_MS });
    const [searchText, setSearchText] = useState('');
    const [selectedRoomName, setSelectedRoomName] = useState(null);
    const isKeyboardVisible = useIsKeyboardVisible();
    const devices = query.data && sortBy(query.data, ({ id }) => id !== firstDeviceId);
    const roomNames = getRoomNames(devices ?? []);
    const emptyMessage = devices?.length
        ? 'Try another name or room.'
        : 'Add devices in the SmartThings app, and they appear here.';

    const header = (
        <>
            <SearchField
                value={searchText}
                placeholder={`Search ${devices ? formatCount(devices.length, 'device') : 'devices'}`}
                onChangeText={setSearchText}
            />
            {roomNames.length > 1 && (selectedRoomName !== null || !isKeyboardVisible) && (
                <ScrollView
                    role="radiogroup"
                    aria-label="Room"
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    keyboardShouldPersistTaps="handled"
                    style={styles.rooms}
                    contentContainerStyle={styles.roomsContent}
                >
                    {[null, ...roomNames].map((roomName) => (
                        <Chip
                            key={roomName}
                            role="radio"
                            label={roomName ?? 'All'}
                            isSelected={roomName === selectedRoomName}
                            onPress={() => setSelectedRoomName(roomName)}
                        />
                    ))}
                </ScrollView>
            )}
        </>
    );

    return (
        <OptionList
            header={header}
            query={query}
            items={devices && filterDevices(devices, searchText, selectedRoomName)}
            emptyState={<EmptyState icon={SearchX} title="No devices found" message={emptyMessage} />}
            renderRow={(device) => <DeviceOptionRow device={device} selection={selection} />}
        />
    );
}

const styles = StyleSheet.create({
    rooms: { marginHorizontal: -SPACING.gutter },
    roomsContent: { gap: 8, paddingHorizontal: SPACING.gutter },
});
