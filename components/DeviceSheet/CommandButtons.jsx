import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Power from 'lucide-react-native/icons/power';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/tokens';
import { getCommandLabel } from '../../utils/tiles/commandRules';
import { findCommandSpec } from '../../utils/tiles/deviceStates';
import Button from '../Button';

const ICONS = { on: Power, off: Power, lock: Lock, unlock: LockOpen };

function listCommandNames(tile, values) {
    const powerCommands = { on: ['off'], off: ['on'] }[values.camera ?? values.switch] ?? ['on', 'off'];
    const commandNames =
        tile.controlType === 'shade'
            ? ['open', 'pause', 'close']
            : [...powerCommands, 'unlock', 'lock', 'open', 'close'];
    return commandNames.filter((command) => findCommandSpec(tile, command));
}

export default function CommandButtons({ tile, values, onCommand }) {
    return (
        <View style={styles.row}>
            {listCommandNames(tile, values).map((command, index) => (
                <Button
                    // The power button keeps the focus when its command flips.
                    key={index}
                    variant="secondary"
                    icon={ICONS[command]}
                    label={getCommandLabel({ command })}
                    // "Close" alone is the name of the sheet's own button.
                    {...(command === 'close' && { 'aria-label': `Close ${tile.controlType}` })}
                    onPress={() => onCommand(command)}
                    style={styles.button}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.gap },
    button: { flex: 1, paddingHorizontal: 8 },
});
