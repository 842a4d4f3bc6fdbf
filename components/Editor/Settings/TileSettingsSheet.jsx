import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RANGES } from '../../../constants/limits';
import { SPACING } from '../../../constants/tokens';
import { useTileSubject } from '../../../hooks/editor/useTileSubject';
import { tileLabelSchema } from '../../../utils/editor/schemas';
import { describeTile, joinStateText } from '../../../utils/tiles/describeTile';
import Button from '../../Button';
import ListRow from '../../ListRow';
import MediaSourceRow from '../../Media/Form/MediaSourceRow';
import RowGroup from '../../RowGroup';
import Toggle from '../../Toggle';
import DockableSheet from '../DockableSheet';
import AutosaveField from './AutosaveField';
import ColorSection from './ColorSection';
import IconSection from './IconSection';
import NewPinSheet from './NewPinSheet';
import StepperRow from './StepperRow';
import TargetRow, { TARGET_KINDS } from './TargetRow';

const SETTINGS_BY_KIND = {
    device: ['label', 'icon', 'color', 'pin'],
    scene: ['label', 'icon', 'color', 'pin'],
    panelLink: ['label', 'icon', 'color'],
    media: ['label', 'pin'],
    clock: ['color'],
    spacer: [],
};

export default function TileSettingsSheet({ tile, panel, theme, actions, isDocked, onCommand, onClose }) {
    const [isPinSheetOpen, setIsPinSheetOpen] = useState(false);
    const subject = useTileSubject(tile);
    const defaults = describeTile({ ...tile, label: '', iconId: '' }, subject);
    const hasSetting = (name) => SETTINGS_BY_KIND[tile.kind].includes(name);
    const hasPin = Boolean(tile.pinLength);
    const updateTile = (changes) => actions.updateTile(tile.id, changes);

    const footer = (
        <View style={styles.footer}>
            <Button
                label="Duplicate"
                icon={Copy}
                variant="secondary"
                style={styles.footerButton}
                onPress={() => onCommand('duplicate', tile)}
            />
            <Button
                label="Remove"
                icon={Trash}
                variant="destructive"
                style={styles.footerButton}
                onPress={() => onCommand('remove', tile)}
            />
        </View>
    );

    return (
        <DockableSheet
            title="Edit tile"
            subtitle={joinStateText(subject.device?.roomName, subject.device?.label ?? defaults.label)}
            isDocked={isDocked}
            revealsScreen
            footer={isDocked && footer}
            onClose={onClose}
        >
            {hasSetting('label') && (
                <AutosaveField
                    name="label"
                    label="Label"
                    schema={tileLabelSchema}
                    value={tile.label ?? ''}
                    placeholder={defaults.label}
                    onSave={(label) => updateTile({ label: label || null })}
                />
            )}
            {hasSetting('icon') && (
                <IconSection
                    tile={tile}
                    defaultIconId={defaults.iconId}
                    onChange={(iconId) => updateTile({ iconId })}
                />
            )}
            {hasSetting('color') && (
                <ColorSection
                    color={tile.colorOverride ?? null}
                    themeColor={theme.tileOn}
                    onChange={(colorOverride) => updateTile({ colorOverride })}
                />
            )}
            <RowGroup>
                {tile.kind === 'media' && <MediaSourceRow tile={tile} onChange={updateTile} />}
                <StepperRow
                    label="Width"
                    value={tile.w}
                    min={RANGES.tileSpan.min}
                    max={Math.min(RANGES.tileSpan.max, panel.columns)}
                    onChange={(w) => actions.placeTile(tile.id, { w })}
                />
                <StepperRow
                    label="Height"
                    value={tile.h}
                    {...RANGES.tileSpan}
                    onChange={(h) => actions.placeTile(tile.id, { h })}
                />
                {tile.kind in TARGET_KINDS && (
                    <TargetRow tile={tile} subject={subject} panel={panel} onChange={updateTile} />
                )}
                {hasSetting('pin') && (
                    <ListRow
                        title="Require PIN"
                        trailing={
                            <Toggle
                                label="Require PIN"
                                value={hasPin}
                                onChange={() =>
                                    hasPin ? actions.setPin(tile, null) : setIsPinSheetOpen(true)
                                }
                            />
                        }
                    />
                )}
                {hasPin && <ListRow title="Change PIN" hasChevron onPress={() => setIsPinSheetOpen(true)} />}
            </RowGroup>
            {isPinSheetOpen && (
                <NewPinSheet
                    subtitle="Everyone enters it to use this tile, you too"
                    onSave={(pin) => actions.setPin(tile, pin)}
                    onClose={() => setIsPinSheetOpen(false)}
                />
            )}
        </DockableSheet>
    );
}

const styles = StyleSheet.create({
    footer: { flexDirection: 'row', gap: SPACING.gap },
    footerButton: { flex: 1 },
});
