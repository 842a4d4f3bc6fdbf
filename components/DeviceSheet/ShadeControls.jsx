import Blinds from 'lucide-react-native/icons/blinds';
import { STATUS_COLORS } from '../../constants/tokens';
import { findCommandSpec } from '../../utils/tiles/deviceStates';
import PercentSlider from './PercentSlider';
import StateSummary from './StateSummary';

export default function ShadeControls({ tile, description, values, onCommand }) {
    const levelSpec = findCommandSpec(tile, 'setShadeLevel') ?? findCommandSpec(tile, 'setLevel');
    if (!levelSpec) return <StateSummary description={description} />;

    return (
        <PercentSlider
            label="Position"
            icon={Blinds}
            color={STATUS_COLORS.water}
            percent={values.shadeLevel ?? values.level ?? 0}
            idleText={description.text}
            onChange={(percent, options) => onCommand(levelSpec.command, [percent], options)}
        />
    );
}
