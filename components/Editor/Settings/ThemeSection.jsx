import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../../constants/tokens';
import { useThemes } from '../../../hooks/useThemes';
import AppText from '../../AppText';
import QueryPlaceholder from '../../QueryPlaceholder';
import Section from '../../Section';
import Touchable from '../../Touchable';

const SAMPLE_FIELDS = ['tileOn', 'tileOff', 'tileOff', 'alert'];

function ThemeOption({ theme, isSelected, onPress }) {
    return (
        <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.option}>
            <View style={[styles.ring, isSelected && styles.ringSelected]}>
                <View style={[styles.sample, { backgroundColor: theme.background }]}>
                    {SAMPLE_FIELDS.map((field, index) => (
                        <View key={index} style={[styles.sampleTile, { backgroundColor: theme[field] }]} />
                    ))}
                </View>
            </View>
            <AppText
                variant="captionStrong"
                color={isSelected ? COLORS.text : COLORS.textSecondary}
                numberOfLines={1}
            >
                {theme.name}
            </AppText>
        </Touchable>
    );
}

export default function ThemeSection({ themeId, onChange }) {
    const query = useThemes();
    const themes = query.data;
    return (
        <Section title="Theme">
            {!themes && <QueryPlaceholder query={query} rowHeights={[74]} columnCount={4} />}
            {themes && (
                <View role="radiogroup" aria-label="Theme" style={styles.options}>
                    {themes.map((theme) => (
                        <ThemeOption
                            key={theme.id}
                            theme={theme}
                            isSelected={theme.id === themeId}
                            onPress={() => onChange(theme.id)}
                        />
                    ))}
                </View>
            )}
        </Section>
    );
}

const styles = StyleSheet.create({
    options: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
    option: { width: '25%', minWidth: 74, alignItems: 'center', gap: 4 },
    ring: { padding: 3, borderRadius: RADII.row + 5, borderWidth: 2, borderColor: COLORS.transparent },
    ringSelected: { borderColor: COLORS.white },
    sample: {
        width: 64,
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        gap: 4,
        paddingVertical: 8,
        borderRadius: RADII.row,
        borderWidth: 1,
        borderColor: COLORS.borderStrong,
    },
    sampleTile: { width: 21, height: 21, borderRadius: 6 },
});
