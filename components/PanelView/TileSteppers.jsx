import { Pressable, StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../constants/tokens';
import { useTapHandlers } from '../../hooks/useTapHandlers';
import { runTileCommand } from '../../stores/tileActions';
import { getSteppedValue } from '../../utils/tiles/climate';
import { createCommand } from '../../utils/tiles/deviceStates';
import { getDialLayout } from '../../utils/tiles/tileLayout';

function StepperButton({ frame, onTap, ...pressableProps }) {
    const tapHandlers = useTapHandlers(onTap);
    return (
        <Pressable
            role="button"
            {...tapHandlers}
            style={({ pressed }) => [styles.stepper, frame, pressed && styles.stepperPressed]}
            {...pressableProps}
        />
    );
}

/** Touch targets over a dial tile's steppers. Inside the tile's button, a screen reader could not reach them. */
export default function TileSteppers({ tile, description, box, disabled, style }) {
    const { label, dial } = description;

    function stepSetpoint(direction) {
        const [setpoint] = dial.setpoints;
        const command = createCommand(
            tile,
            setpoint.command,
            getSteppedValue(setpoint.value, direction, setpoint),
        );
        runTileCommand(tile, label, command, { isDebounced: true });
    }

    return (
        <View style={[style, styles.layer]}>
            {getDialLayout(description, box).steppers.map(({ direction, frame }) => (
                <StepperButton
                    key={direction}
                    aria-label={`${direction > 0 ? 'Raise' : 'Lower'} ${label}`}
                    disabled={disabled}
                    frame={frame}
                    onTap={() => stepSetpoint(direction)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { borderWidth: 1, borderColor: COLORS.transparent, pointerEvents: 'box-none' },
    stepper: { position: 'absolute', borderRadius: RADII.capsule },
    stepperPressed: { backgroundColor: COLORS.accentSoft },
});
