import range from 'lodash/range';
import Fan from 'lucide-react-native/icons/fan';
import { STATUS_COLORS } from '../../constants/tokens';
import { formatFanSpeed } from '../../utils/tiles/descriptors';
import { findCommandSpec } from '../../utils/tiles/deviceStates';
import ChoiceChips from './ChoiceChips';
import PercentSlider from './PercentSlider';
import StateSummary from './StateSummary';

export default function FanControls({ tile, description, values, onCommand }) {
    const maxSpeed = findCommandSpec(tile, 'setFanSpeed')?.maximum;
    const speed = description.isOn ? values.fanSpeed : 0;
    const handleSpeedChange = (nextSpeed, options) => onCommand('setFanSpeed', [nextSpeed], options);

    return (
        <>
            {maxSpeed === 100 ? (
                <PercentSlider
                    label="Speed"
                    icon={Fan}
                    color={STATUS_COLORS.cool}
                    percent={speed ?? 0}
                    idleText={!speed && description.text}
                    onChange={handleSpeedChange}
                />
            ) : (
                <StateSummary description={description} />
            )}
            {maxSpeed < 100 && (
                <ChoiceChips
                    label="Speed"
                    choices={range(maxSpeed + 1)}
                    value={speed}
                    formatChoice={(choice) => formatFanSpeed(choice, maxSpeed)}
                    onChange={handleSpeedChange}
                />
            )}
            <ChoiceChips
                label="Mode"
                choices={findCommandSpec(tile, 'setFanMode')?.values}
                value={values.fanMode}
                onChange={(mode) => onCommand('setFanMode', [mode])}
            />
        </>
    );
}
