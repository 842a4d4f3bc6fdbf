import Sun from 'lucide-react-native/icons/sun';
import { getLightColor } from '../../utils/tiles/descriptors';
import { findCommandSpec } from '../../utils/tiles/deviceStates';
import ColorSwatches from './ColorSwatches';
import PercentSlider from './PercentSlider';
import StateSummary from './StateSummary';

export default function LightControls({ tile, description, values, onCommand }) {
    const hasLevel = description.level !== undefined;
    return (
        <>
            {findCommandSpec(tile, 'setLevel') ? (
                <PercentSlider
                    label="Brightness"
                    icon={Sun}
                    color={getLightColor(values)}
                    percent={hasLevel ? values.level : 0}
                    idleText={!hasLevel && description.text}
                    onChange={(percent, options) => onCommand('setLevel', [percent], options)}
                />
            ) : (
                <StateSummary description={description} />
            )}
            <ColorSwatches tile={tile} values={values} onCommand={onCommand} />
        </>
    );
}
