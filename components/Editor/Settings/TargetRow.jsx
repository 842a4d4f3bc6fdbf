import { useState } from 'react';
import { getOptionName } from '../../../utils/editor/deviceOptions';
import { getTarget, hasSameTarget } from '../../../utils/editor/tileTemplates';
import ListRow from '../../ListRow';
import Sheet from '../../Sheet';
import DeviceOptions from '../AddTiles/DeviceOptions';
import PanelLinkOptions from '../AddTiles/PanelLinkOptions';
import SceneOptions from '../AddTiles/SceneOptions';

/** The kinds of tile that can be pointed at something else. `getName` is undefined for a removed target. */
export const TARGET_KINDS = {
    device: {
        title: 'Shows',
        sheetTitle: 'Choose what to show',
        Options: DeviceOptions,
        getName: (tile, { device }) =>
            device?.health === 'removed' ? undefined : getOptionName(device, tile),
    },
    scene: {
        title: 'Runs',
        sheetTitle: 'Choose a scene',
        Options: SceneOptions,
        getName: (_tile, { scene }) => (scene?.isRemoved ? undefined : scene?.name),
    },
    panelLink: {
        title: 'Opens',
        sheetTitle: 'Choose a panel',
        Options: PanelLinkOptions,
        getName: (tile) => tile.targetPanelName,
    },
};

export default function TargetRow({ tile, subject, panel, onChange }) {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const { title, sheetTitle, Options, getName } = TARGET_KINDS[tile.kind];
    const targetName = getName(tile, subject);

    const selection = {
        isSelected: (template) => hasSameTarget(tile, template),
        isOnPanel: () => false,
        toggle(template) {
            setIsSheetOpen(false);
            onChange(getTarget(template));
        },
    };

    return (
        <>
            <ListRow
                title={title}
                subtitle={targetName ? undefined : 'No longer available. Choose another.'}
                value={targetName}
                hasChevron
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && (
                <Sheet title={sheetTitle} isScrollable={false} isTall onClose={() => setIsSheetOpen(false)}>
                    <Options panel={panel} selection={selection} firstDeviceId={tile.deviceId} />
                </Sheet>
            )}
        </>
    );
}
