import { StyleSheet, View } from 'react-native';
import { THEME_COLOR_LABELS } from '../../constants/themeColors';
import { SPACING } from '../../constants/tokens';
import RowGroup from '../RowGroup';
import SectionLabel from '../SectionLabel';
import ColorRow from './ColorRow';

export default function PaletteFields({ control, colors }) {
    return (
        <View style={styles.section}>
            <SectionLabel>Palette</SectionLabel>
            <RowGroup>
                {Object.entries(THEME_COLOR_LABELS).map(([name, label]) => (
                    <ColorRow key={name} control={control} name={name} label={label} color={colors[name]} />
                ))}
            </RowGroup>
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: SPACING.gap },
});
