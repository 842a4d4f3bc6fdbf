import uniq from 'lodash/uniq';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSuggestedIconIds } from '../../../utils/editor/iconSearch';
import Button from '../../Button';
import IconOption from '../../IconPicker/IconOption';
import IconPicker from '../../IconPicker/IconPicker';
import Section from '../../Section';
import Sheet from '../../Sheet';

const VISIBLE_ICON_COUNT = 6;

/** Choosing `defaultIconId` stores no icon, so that the tile's icon keeps following its state. */
export default function IconSection({ tile, defaultIconId, onChange }) {
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const suggestedIconIds = useMemo(() => getSuggestedIconIds(tile, defaultIconId), [tile, defaultIconId]);
    const selectedIconId = tile.iconId || defaultIconId;
    const visibleIconIds = uniq([
        ...suggestedIconIds.slice(0, VISIBLE_ICON_COUNT - 1),
        selectedIconId,
        ...suggestedIconIds,
    ]).slice(0, VISIBLE_ICON_COUNT);

    function handleSelect(iconId) {
        setIsPickerOpen(false);
        onChange(iconId === defaultIconId ? '' : iconId);
    }

    return (
        <Section
            title="Icon"
            trailing={
                <Button
                    label="Search all"
                    variant="plain"
                    size="small"
                    style={styles.search}
                    onPress={() => setIsPickerOpen(true)}
                />
            }
        >
            <View role="radiogroup" aria-label="Icon" style={styles.options}>
                {visibleIconIds.map((iconId) => (
                    <IconOption
                        key={iconId}
                        iconId={iconId}
                        size={46}
                        isSelected={iconId === selectedIconId}
                        onSelect={handleSelect}
                    />
                ))}
            </View>
            {isPickerOpen && (
                <Sheet
                    title="Choose an icon"
                    isScrollable={false}
                    isTall
                    onClose={() => setIsPickerOpen(false)}
                >
                    <IconPicker
                        suggestedIconIds={suggestedIconIds}
                        selectedIconId={selectedIconId}
                        onSelect={handleSelect}
                    />
                </Sheet>
            )}
        </Section>
    );
}

const styles = StyleSheet.create({
    search: { marginVertical: -12, paddingHorizontal: 0 },
    options: { flexDirection: 'row', justifyContent: 'space-between' },
});
