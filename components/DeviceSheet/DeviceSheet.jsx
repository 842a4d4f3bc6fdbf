import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useTileDevice } from '../../hooks/useTileDevice';
import { usePanelStore } from '../../stores/panelStore';
import { runTileCommand } from '../../stores/tileActions';
import { getStaleReason, isPanelReadOnly } from '../../utils/panelState';
import { formatAge } from '../../utils/text';
import { describeDeviceState, describeTile, joinStateText } from '../../utils/tiles/describeTile';
import { getLastChangeTime } from '../../utils/tiles/deviceReadings';
import { createCommand, getComponentValues } from '../../utils/tiles/deviceStates';
import HistorySection from '../History/HistorySection';
import Sheet from '../Sheet';
import ClimateControls from './ClimateControls';
import CommandButtons from './CommandButtons';
import DeviceNotice from './DeviceNotice';
import FanControls from './FanControls';
import LightControls from './LightControls';
import ReadingList from './ReadingList';
import ShadeControls from './ShadeControls';
import SpeakerControls from './SpeakerControls';
import StateSummary from './StateSummary';

/** Control types that need more than a state summary and `CommandButtons`. */
const CONTROLS_BY_TYPE = {
    light: LightControls,
    thermostat: ClimateControls,
    airConditioner: ClimateControls,
    shade: ShadeControls,
    fan: FanControls,
    speaker: SpeakerControls,
};

export default function DeviceSheet({ tile, onClose }) {
    const nowMs = useCurrentMinute();
    const { device } = useTileDevice(tile);
    const isStale = usePanelStore((state) => getStaleReason(state) !== null);
    const hasControlAccess = usePanelStore((state) => state.role !== 'viewer' && !isPanelReadOnly(state));
    if (!device) return null;

    const { label, iconId, isUnavailable } = describeTile(tile, { device });
    const description = { ...describeDeviceState(tile, device), iconId };
    const updatedAt = getLastChangeTime(tile, device);
    const canControl = hasControlAccess && !isUnavailable && tile.commands?.length > 0;
    const Controls = canControl ? (CONTROLS_BY_TYPE[tile.controlType] ?? StateSummary) : StateSummary;
    const controlProps = {
        tile,
        description,
        values: getComponentValues(device, tile.component),
        onCommand: (commandName, commandArguments = [], options = {}) =>
            runTileCommand(tile, label, createCommand(tile, commandName, ...commandArguments), options),
    };

    return (
        <Sheet
            title={label}
            subtitle={joinStateText(device.roomName, updatedAt && `Changed ${formatAge(updatedAt, nowMs)}`)}
            footer={canControl && tile.controlType !== 'thermostat' && <CommandButtons {...controlProps} />}
            onClose={onClose}
        >
            <DeviceNotice device={device} isStale={isStale} isDelayed={tile.isDelayed} nowMs={nowMs} />
            <Controls {...controlProps} isStale={isStale || isUnavailable} />
            <ReadingList tile={tile} device={device} hasControls={canControl} nowMs={nowMs} />
            <HistorySection tile={tile} device={device} />
        </Sheet>
    );
}
