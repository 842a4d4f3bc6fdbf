import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../../constants/tokens';
import { getOptionName } from '../../../utils/editor/deviceOptions';
import { createTemplate } from '../../../utils/editor/tileTemplates';
import { describeTileOption } from '../../../utils/tiles/describeTile';
import Chip from '../../Chip';
import ListRow from '../../ListRow';
import TileIconDisc from '../TileIconDisc';
import OptionRow from './OptionRow';

/** A device with one tile option is a checkbox. One with several expands into a chip for each. */
export default function DeviceOptionRow({ device, selection }) {
    const templates = device.tileOptions.map((option) =>
        createTemplate('device', { ...option, deviceId: device.id }),
    );
    const selectedCount = templates.filter(selection.isSelected).length;
    const [isExpanded, setIsExpanded] = useState(selectedCount > 0);
    const { iconId, stateText } = describeTileOption(device);
    const detail = device.supported ? stateText : 'Limited control';

    if (templates.length === 1) {
        return <OptionRow template={templates[0]} device={device} detail={detail} selection={selection} />;
    }

    function getSubtitle() {
        if (isExpanded) return 'Choose what to show';
        if (selectedCount > 0) return `${selectedCount} selected`;
        return templates.some(selection.isOnPanel) ? `${detail} · already on this panel` : detail;
    }

    const Chevron = isExpanded ? ChevronUp : ChevronDown;
    return (
        <View>
            <ListRow
                aria-expanded={isExpanded}
                leading={<TileIconDisc iconId={iconId} />}
                title={device.label}
                subtitle={getSubtitle()}
                trailing={<Chevron size={22} color={COLORS.textSecondary} />}
                onPress={() => setIsExpanded(!isExpanded)}
            />
            {isExpanded && (
                <View style={styles.chips}>
                    {templates.map((template, index) => (
                        <Chip
                            key={index}
                            label={`${getOptionName(device, template)}: ${describeTileOption(device, template).stateText}`}
                            isSelected={selection.isSelected(template)}
                            onPress={() => selection.toggle(template)}
                        />
                    ))}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingBottom: 14 },
});
