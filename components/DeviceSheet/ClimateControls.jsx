import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { getSteppedValue } from '../../utils/tiles/climate';
import { findCommandSpec } from '../../utils/tiles/deviceStates';
import AppText from '../AppText';
import IconButton from '../IconButton';
import ChoiceChips from './ChoiceChips';
import DialControl from './DialControl';

const MODE_GROUPS = [
    { label: 'Mode', command: 'setThermostatMode', attribute: 'thermostatMode' },
    { label: 'Mode', command: 'setAirConditionerMode', attribute: 'airConditionerMode' },
    { label: 'Fan', command: 'setThermostatFanMode', attribute: 'thermostatFanMode' },
    { label: 'Fan', command: 'setFanMode', attribute: 'fanMode' },
];

function SetpointStepper({ setpoint, isNamed, onCommand }) {
    const { name, value, color, command, minimum, maximum } = setpoint;
    const targetName = isNamed ? `${name.toLowerCase()} target` : 'target';
    const handleStep = (direction) =>
        onCommand(command, [getSteppedValue(value, direction, setpoint)], { isDebounced: true });

    return (
        <View style={[styles.stepper, isNamed && styles.stepperNamed]}>
            <IconButton
                icon={Minus}
                label={`Lower ${targetName}`}
                disabled={value <= minimum}
                onPress={() => handleStep(-1)}
                style={styles.stepButton}
            />
            {isNamed && (
                <AppText variant="captionStrong" color={color}>
                    {name}
                </AppText>
            )}
            <IconButton
                icon={Plus}
                label={`Raise ${targetName}`}
                disabled={value >= maximum}
                onPress={() => handleStep(1)}
                style={styles.stepButton}
            />
        </View>
    );
}

export default function ClimateControls({ tile, description, values, onCommand }) {
    const { setpoints } = description.dial;
    return (
        <>
            <DialControl tile={tile} values={values} onCommand={onCommand} />
            <View style={styles.steppers}>
                {setpoints.map((setpoint) => (
                    <SetpointStepper
                        key={setpoint.attribute}
                        setpoint={setpoint}
                        isNamed={setpoints.length > 1}
                        onCommand={onCommand}
                    />
                ))}
            </View>
            {MODE_GROUPS.map(({ label, command, attribute }) => (
                <ChoiceChips
                    key={command}
                    label={label}
                    choices={findCommandSpec(tile, command)?.values}
                    value={values[attribute]}
                    onChange={(mode) => onCommand(command, [mode])}
                />
            ))}
        </>
    );
}

const styles = StyleSheet.create({
    steppers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', gap: 12 },
    stepper: { flexDirection: 'row', alignItems: 'center', gap: 28 },
    stepperNamed: { gap: 8 },
    stepButton: { width: 52, height: 52 },
});
