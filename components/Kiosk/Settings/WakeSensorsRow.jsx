import { useQuery } from '@tanstack/react-query';
import xor from 'lodash/xor';
import Radar from 'lucide-react-native/icons/radar';
import { useState } from 'react';
import { getPanelSnapshot } from '../../../services/api/snapshots';
import { updateKioskConfig, useKioskConfig } from '../../../stores/kioskStore';
import { isWakeSensor } from '../../../utils/kiosk/wakeTriggers';
import { formatCount } from '../../../utils/text';
import Button from '../../Button';
import CheckRow from '../../CheckRow';
import EmptyState from '../../EmptyState';
import ListRow from '../../ListRow';
import QueryPlaceholder from '../../QueryPlaceholder';
import RowGroup from '../../RowGroup';
import Sheet from '../../Sheet';

/** A kiosk receives events only for the devices on its panel, so no other sensor is offered. */
function SensorList({ panelId, wakeDeviceIds }) {
    const sensorsQuery = useQuery({
        queryKey: ['wakeSensors', panelId],
        queryFn: async () => (await getPanelSnapshot(panelId)).devices.filter(isWakeSensor),
    });

    if (!sensorsQuery.data) return <QueryPlaceholder query={sensorsQuery} rowHeights={[56, 56]} />;
    if (sensorsQuery.data.length === 0) {
        return (
            <EmptyState
                icon={Radar}
                title="No sensors on the start panel"
                message="Add a motion or door sensor to that panel, then choose it here."
            />
        );
    }
    return (
        <RowGroup>
            {sensorsQuery.data.map(({ id, label, roomName }) => (
                <CheckRow
                    key={id}
                    role="checkbox"
                    title={label}
                    subtitle={roomName}
                    isChecked={wakeDeviceIds.includes(id)}
                    onPress={() => updateKioskConfig({ wakeDeviceIds: xor(wakeDeviceIds, [id]) })}
                />
            ))}
        </RowGroup>
    );
}

export default function WakeSensorsRow() {
    const [isOpen, setIsOpen] = useState(false);
    const { startPanelId, wakeDeviceIds } = useKioskConfig();
    const closeSheet = () => setIsOpen(false);
    const summary = wakeDeviceIds.length > 0 ? formatCount(wakeDeviceIds.length, 'sensor') : 'Alarms only';

    return (
        <>
            <ListRow
                icon={Radar}
                title="Wake on sensors"
                subtitle={startPanelId ? summary : 'Choose a start panel first'}
                hasChevron
                disabled={!startPanelId}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <Sheet
                    title="Wake on sensors"
                    subtitle="Smoke, CO and leak alarms on the panel always wake it"
                    footer={<Button label="Done" onPress={closeSheet} />}
                    onClose={closeSheet}
                >
                    <SensorList panelId={startPanelId} wakeDeviceIds={wakeDeviceIds} />
                </Sheet>
            )}
        </>
    );
}
