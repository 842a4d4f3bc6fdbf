import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import House from 'lucide-react-native/icons/house';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sofa from 'lucide-react-native/icons/sofa';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../utils/text';
import CheckMark from '../CheckMark';
import Chip from '../Chip';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import Section from '../Section';

const TEMPLATE_ROWS = {
    wholeHome: { icon: House, title: 'Whole home', subtitle: 'Everything at a glance' },
    room: { icon: Sofa, title: 'One room', subtitle: 'Just the devices nearby' },
    security: { icon: ShieldCheck, title: 'Security', subtitle: 'Doors, locks, alarms' },
    batteries: { icon: BatteryMedium, title: 'Batteries', subtitle: "See what's running low" },
    blank: { icon: SquareDashed, title: 'Blank', subtitle: 'Add your own tiles' },
};

/** Distinguishes the previews of one template: the rooms, or the blank grids. */
export function getVariantName(preview) {
    return preview.roomName ?? preview.gridName;
}

function TemplateOption({ template, previews, selectedPreview, onSelect }) {
    const isSelected = selectedPreview.template === template;
    const defaultPreview = template === 'room' ? maxBy(previews, 'tiles.length') : previews[0];
    const hasVariants = getVariantName(previews[0]) !== undefined;
    return (
        <>
            <ListRow
                {...TEMPLATE_ROWS[template]}
                role="radio"
                aria-checked={isSelected}
                value={hasVariants ? undefined : formatCount(previews[0].tiles.length, 'tile')}
                trailing={<CheckMark isChecked={isSelected} />}
                onPress={() => isSelected || onSelect(defaultPreview)}
            />
            {isSelected && hasVariants && (
                <View role="radiogroup" aria-label={TEMPLATE_ROWS[template].title} style={styles.variants}>
                    {previews.map((preview) => (
                        <Chip
                            key={getVariantName(preview)}
                            role="radio"
                            label={getVariantName(preview)}
                            isSelected={preview === selectedPreview}
                            onPress={() => onSelect(preview)}
                        />
                    ))}
                </View>
            )}
        </>
    );
}

export default function TemplatePicker({ previews, ...selectionProps }) {
    const previewsByTemplate = groupBy(previews, 'template');
    const templates = Object.keys(TEMPLATE_ROWS).filter((template) => template in previewsByTemplate);
    return (
        <Section title="Start with">
            <RowGroup role="radiogroup" aria-label="Start with">
                {templates.map((template) => (
                    <TemplateOption
                        key={template}
                        template={template}
                        previews={previewsByTemplate[template]}
                        {...selectionProps}
                    />
                ))}
            </RowGroup>
        </Section>
    );
}

const styles = StyleSheet.create({
    variants: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingBottom: 14 },
});
