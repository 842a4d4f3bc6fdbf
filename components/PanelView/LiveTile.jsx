import { memo } from 'react';
import { View } from 'react-native';
import { useTileDescription } from '../../hooks/useTileDescription';
import { useTileDevice } from '../../hooks/useTileDevice';
import { switchPanel } from '../../stores/kioskStore';
import {
    authorizeTile,
    openDeviceSheet,
    openMediaViewer,
    runSceneTile,
    runTileCommand,
} from '../../stores/tileActions';
import { getTileBox, hasDial } from '../../utils/tiles/tileLayout';
import TileSurface from '../Tiles/TileSurface';
import TileButton from './TileButton';
import TileSteppers from './TileSteppers';

async function openLinkedPanel(tile, label) {
    if (await authorizeTile(tile, { label, actionLabel: 'Open' })) switchPanel(tile.targetPanelId);
}

/** Returns `{onTap, onLongPress?, sendsCommand?}`, or null if the tile does nothing. */
function getTileActions(tile, { label, tapCommand, isUnavailable }) {
    if (tile.kind === 'device') {
        const onLongPress = () => openDeviceSheet(tile, label);
        return tapCommand
            ? { onTap: () => runTileCommand(tile, label, tapCommand), onLongPress, sendsCommand: true }
            : { onTap: onLongPress, onLongPress };
    }
    if (isUnavailable) return null;
    if (tile.kind === 'media') return { onTap: () => openMediaViewer(tile, label) };
    if (tile.kind === 'scene') return { onTap: () => runSceneTile(tile, label), sendsCommand: true };
    return tile.kind === 'panelLink' ? { onTap: () => openLinkedPanel(tile, label) } : null;
}

/** Subscribes to its own device, so that an event renders only the tiles that show it. */
function LiveTile({ tile, scene, palette, fontScale, isReadOnly, isMotionReduced, isOffScreen, ...frame }) {
    const { device, isPending } = useTileDevice(tile);
    const description = useTileDescription(tile, { device, scene });
    const box = getTileBox(frame.width, frame.height, fontScale, tile);
    const surface = (
        <TileSurface
            tile={tile}
            description={description}
            palette={palette}
            box={box}
            isOffScreen={isOffScreen}
        />
    );
    const style = { position: 'absolute', borderRadius: box.radius, ...frame };

    const actions = getTileActions(tile, description);
    if (!actions) return <View style={style}>{surface}</View>;

    const { label, stateText } = description;
    const labelParts = [
        label,
        stateText,
        (palette.isStale || tile.isDelayed) && 'last known state',
        tile.pinLength && 'PIN protected',
    ];
    return (
        <>
            <TileButton
                aria-label={labelParts.filter(Boolean).join(', ')}
                aria-busy={isPending}
                disabled={isReadOnly && actions.sendsCommand}
                isMotionReduced={isMotionReduced}
                onTap={actions.onTap}
                onLongPress={actions.onLongPress}
                style={style}
            >
                {surface}
            </TileButton>
            {hasDial(description, box) && (
                <TileSteppers
                    tile={tile}
                    description={description}
                    box={box}
                    disabled={isReadOnly}
                    style={style}
                />
            )}
        </>
    );
}

export default memo(LiveTile);
