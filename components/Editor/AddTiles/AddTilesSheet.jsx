import xorWith from 'lodash/xorWith';
import { useState } from 'react';
import { MAX_TILE_COUNT } from '../../../constants/limits';
import { useFormFactor } from '../../../hooks/useFormFactor';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { createTemplate, hasSameTarget } from '../../../utils/editor/tileTemplates';
import { formatCount } from '../../../utils/text';
import Banner from '../../Banner';
import Button from '../../Button';
import MediaTileForm from '../../Media/Form/MediaTileForm';
import SegmentedControl from '../../SegmentedControl';
import DockableSheet from '../DockableSheet';
import DeviceOptions from './DeviceOptions';
import MoreOptions from './MoreOptions';
import SceneOptions from './SceneOptions';

const TABS = [
    { value: 'devices', label: 'Devices', Options: DeviceOptions },
    { value: 'scenes', label: 'Scenes', Options: SceneOptions },
    { value: 'media', label: 'Media' },
    { value: 'more', label: 'More', Options: MoreOptions },
];

function includesTarget(tiles, template) {
    return tiles.some((tile) => hasSameTarget(tile, template));
}

export default function AddTilesSheet({ draft, isDocked, onAdd, onClose }) {
    const [tab, setTab] = useState(TABS[0].value);
    const [templates, setTemplates] = useState([]);
    // Above a phone's keyboard, the tabs and an idle footer would leave no room for search results.
    const isKeyboardVisible = useIsKeyboardVisible();
    const isCompact = useFormFactor().isShort || isKeyboardVisible;
    const { Options } = TABS.find(({ value }) => value === tab);
    const remainingCount = MAX_TILE_COUNT - draft.tiles.length;
    const isOverLimit = templates.length > remainingCount;

    const selection = {
        isSelected: (template) => includesTarget(templates, template),
        isOnPanel: (template) => template.kind !== 'spacer' && includesTarget(draft.tiles, template),
        toggle: (template) => setTemplates((current) => xorWith(current, [template], hasSameTarget)),
    };

    const footer = (
        <>
            {isOverLimit && (
                <Banner
                    tone="warning"
                    message={`A panel holds up to ${MAX_TILE_COUNT} tiles. This one has room for ${remainingCount} more.`}
                />
            )}
            <Button
                label={templates.length > 0 ? `Add ${formatCount(templates.length, 'tile')}` : 'Add tiles'}
                size={isCompact ? 'small' : 'large'}
                disabled={templates.length === 0 || isOverLimit}
                onPress={() => onAdd(templates)}
            />
        </>
    );

    return (
        <DockableSheet
            title="Add tiles"
            subtitle={Options ? 'Pick as many as you like' : 'A camera, a radar or a photo'}
            isDocked={isDocked}
            isScrollable={false}
            isTall
            footer={Options && (templates.length > 0 || !isCompact) && footer}
            onClose={onClose}
        >
            {!isKeyboardVisible && (
                <SegmentedControl label="Kind of tile" options={TABS} value={tab} onChange={setTab} />
            )}
            {Options ? (
                <Options panel={draft.panel} selection={selection} />
            ) : (
                <MediaTileForm onSaved={(fields) => onAdd([...templates, createTemplate('media', fields)])} />
            )}
        </DockableSheet>
    );
}
