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

/** "Close" alone reads as dismissing the sheet. A shade's three buttons have no room for the noun. */
function getLabelProps({ controlType }, command) {
    const label = getCommandLabel({ command });
    if (command !== 'open' && command !== 'close') return { label };
    const fullLabel = `${label} ${controlType}`;
    return controlType === 'shade' ? { label, 'aria-label': fullLabel } : { label: fullLabel };
}

export default function CommandButtons({ tile, description, values, onCommand }) {
    const securingCommand = description.tone === 'alert' && description.tapCommandName;
    return (
        <View style={styles.row}>
            {listCommandNames(tile, values).map((command, index) => (
                <Button
                    // The power button keeps the focus when its command flips.
                    key={index}
                    variant={command === securingCommand ? 'primary' : 'secondary'}
                    icon={ICONS[command]}
                    {...getLabelProps(tile, command)}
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
